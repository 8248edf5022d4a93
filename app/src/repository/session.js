import { create } from 'zustand';
import { deviceStorage } from './storage';
import { readSecret, removeSecret, writeSecret } from './secrets';

const KEY = 'session';
const TOKEN = 'session-token';
const ENDED_TOKENS = 'ended-tokens';
const ENDED_TOKENS_KEPT = 10;

export const SIGNED_OUT = { status: 'signedOut', user: null, token: null, storage: null, expired: false };

/** `status` is `loading`, `signedOut` or `signedIn`. `expired` says that the server ended the last session. */
export const useSession = create(() => ({ ...SIGNED_OUT, status: 'loading' }));

export const useMe = () => useSession((session) => session.user);

export const currentUser = () => useSession.getState().user;

/** The signed-in user's `{data, cache, lock}`, or null. */
export const userStorage = () => useSession.getState().storage;

/** `user` without `token` means that the session ended and that user's things are still on the phone. */
export const readSavedSession = async () => {
  const [saved, token] = await Promise.all([deviceStorage.data.get(KEY), readSecret(TOKEN)]);
  return { user: saved?.user ?? null, token: saved?.active ? token : null };
};

export const saveSession = async ({ user, token }) => {
  await (token ? writeSecret(TOKEN, token) : removeSecret(TOKEN));
  await deviceStorage.data.set(KEY, { user, active: !!token });
};

export const watchSavedSession = (listener) => deviceStorage.data.watch(KEY, listener);

/** Tokens that were signed out of and that the server has yet to revoke. */
export const readEndedTokens = async () => (await readSecret(ENDED_TOKENS))?.split(' ') ?? [];

export const writeEndedTokens = (tokens) =>
  tokens.length ? writeSecret(ENDED_TOKENS, tokens.slice(-ENDED_TOKENS_KEPT).join(' ')) : removeSecret(ENDED_TOKENS);
