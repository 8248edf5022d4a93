import { createLimiter } from '../helpers/limiter';
import { wipeFiles } from '../repository/files';
import { readSavedSession, saveSession, SIGNED_OUT, useSession } from '../repository/session';
import { openUserStorage, wipeUserStorage } from '../repository/storage';
import { loadUserStores } from '../repository/user-store';
import { runOutbox } from './outbox';
import { queryClient } from './query-client';
import { runSocket } from './socket';

const inTurn = createLimiter(1);
const starters = new Set();
let stops = [];

const runStarter = (start) => {
  const { user, storage } = useSession.getState();
  stops.push(start({ user, storage }));
};

/** Runs `start({user, storage})` for each session, the present one included. What it returns is called at the end. */
export const onSession = (start) => {
  starters.add(start);
  if (useSession.getState().status === 'signedIn') runStarter(start);
};

const close = async (next) => {
  const { storage } = useSession.getState();
  const stopping = stops.reverse().map(async (stop) => typeof stop === 'function' && stop());
  stops = [];
  useSession.setState({ ...SIGNED_OUT, ...next });
  await Promise.allSettled(stopping);
  await storage?.close();
  await loadUserStores(null);
  if (storage) queryClient.removeQueries({ predicate: ({ meta }) => !meta?.isPublic });
};

const open = async ({ user, token }) => {
  const storage = openUserStorage(user.id);
  await loadUserStores(storage);
  useSession.setState({ user, token, storage });
  stops.push(await runOutbox(storage), runSocket());
  const waiting = [...starters];
  useSession.setState({ status: 'signedIn', expired: false });
  waiting.forEach(runStarter);
};

const wipe = () => Promise.allSettled([wipeUserStorage(), wipeFiles()]);

/** Takes up the saved session: at start-up, and when another browser tab signs in or out. */
export const restoreSession = () =>
  inTurn(async () => {
    const saved = await readSavedSession();
    const { token, status } = useSession.getState();
    if (token && token === saved.token) return useSession.setState({ user: saved.user });
    if (token) await close({ status: saved.token ? 'loading' : 'signedOut' });
    if (saved.token) await open(saved);
    else if (status === 'loading') useSession.setState({ ...SIGNED_OUT, expired: !!saved.user });
  });

export const beginSession = ({ user, token }) =>
  inTurn(async () => {
    await close();
    if ((await readSavedSession()).user?.id !== user.id) await wipe();
    await saveSession({ user, token });
    await open({ user, token });
  });

export const updateSessionUser = (user) =>
  inTurn(async () => {
    const { token, user: before } = useSession.getState();
    if (before?.id !== user.id || JSON.stringify(before) === JSON.stringify(user)) return;
    useSession.setState({ user });
    await saveSession({ user, token });
  });

/** The server refused the token. The user's things stay, and their outbox goes on if they are the next to sign in. */
export const expireSession = () => {
  const refused = useSession.getState().token;
  return inTurn(async () => {
    const { user, token } = useSession.getState();
    if (!token || token !== refused) return;
    await close({ expired: true });
    // Another tab may have signed out, or signed someone else in, since.
    if ((await readSavedSession()).token === token) await saveSession({ user, token: null });
  });
};

export const endSession = () =>
  inTurn(async () => {
    await close();
    await saveSession({ user: null, token: null });
    await wipe();
  });
