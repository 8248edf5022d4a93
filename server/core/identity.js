import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { forbidden, unauthorized } from './refusal.js';

const CHANNEL = 'identity';
// Bounds how long a node that missed an event keeps an old answer.
const TRUST_CACHE_FOR_MS = 60_000;

export const hashToken = (token) => hash('sha256', token, 'base64url');

/** Answers who is asking. The accounts module supplies the look-up. */
export function createIdentity(bus) {
  const sessions = new LRUCache({ max: 50_000, ttl: TRUST_CACHE_FOR_MS });
  const lastChangeOf = new LRUCache({ ttl: 2 * TRUST_CACHE_FOR_MS, ttlAutopurge: true });
  const listeners = [];
  let changes = 0;
  let lookUp;

  bus.subscribe(CHANNEL, ({ userId }) => {
    lastChangeOf.set(userId, ++changes);
    for (const listener of listeners) listener(userId);
  });

  bus.onGap(() => sessions.clear());

  return {
    /** `find(tokenHash)` resolves to `{ sessionId, user }`, or to nothing. */
    useLookUp: (find) => void (lookUp = find),

    async identify(tokenHash) {
      const cached = sessions.get(tokenHash);
      if (cached && cached.readAt >= (lastChangeOf.get(cached.session.user.id) ?? 0)) return cached.session;
      const readAt = changes;
      const session = await lookUp(tokenHash);
      if (session) sessions.set(tokenHash, { session, readAt });
      return session;
    },

    /** Tells every node that this user's account or sessions have changed. */
    refresh: (userId) => bus.publish(CHANNEL, { userId }),
    onRefresh: (listener) => void listeners.push(listener),
  };
}

export const isModerator = (user) => user.roles.includes('moderator') && !user.isBlocked;

/** `access` is `public`, `user` (anyone signed in), `active` (and not blocked) or `moderator`. */
export function checkAccess(access, user) {
  if (access === 'public') return;
  if (!user) throw unauthorized('signed_out');
  if (access === 'user') return;
  if (user.isBlocked) throw forbidden('account_blocked');
  if (access === 'moderator' && !isModerator(user)) throw forbidden('moderators_only');
}
