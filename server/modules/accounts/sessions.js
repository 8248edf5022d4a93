import { randomUUID } from 'node:crypto';
import { afterCommit } from '../../core/database/transaction.js';
import { hashToken } from '../../core/identity.js';

export async function findSession(ctx, tokenHash) {
  const row = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) return undefined;
  const { sessionId, ...user } = row;
  return { sessionId, user };
}

export const openSession = (ctx, { userId, token, device = '' }) =>
  ctx.db
    .insertInto('sessions')
    .values({ id: randomUUID(), userId, tokenHash: hashToken(token), device, createdAt: ctx.clock.now() })
    .onConflict((clash) => clash.column('tokenHash').doNothing())
    .execute();

/** Ends one session of the user's, or all of them, and closes their sockets. */
export async function revokeSessions(ctx, userId, sessionId) {
  await ctx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(sessionId), (query) => query.where('id', '=', sessionId))
    .execute();
  await afterCommit(ctx, ({ identity }) => identity.refresh(userId));
}
