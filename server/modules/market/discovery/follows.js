import { sql } from 'kysely';
import { HOUR, later } from '../../../../domain/durations.js';
import { DISCOVERY_LIMITS } from '../../../../domain/limits/discovery.js';
import { inTransaction, lockKey } from '../../../core/database/transaction.js';
import { conflict } from '../../../core/refusal.js';
import { announceChange } from '../../../core/socket/hub.js';
import { notify } from '../../notifications/notify.js';
import { getStall } from '../stalls.js';
import { isOnSale } from './scope.js';

const FOLLOWERS_AT_ONCE = 500;

export const readFollowing = (ctx, user, stallId) =>
  ctx.db
    .selectFrom('stallFollows')
    .select([sql`count(*)`.as('followerCount'), sql`coalesce(bool_or(user_id = ${user.id}), false)`.as('following')])
    .where('stallId', '=', stallId)
    .executeTakeFirst();

const followsOf = (ctx, user) =>
  ctx.db.selectFrom('stallFollows').select('stallId').where('userId', '=', user.id).execute();

export const follow = (ctx, user, stallId) =>
  inTransaction(ctx, async (ctx) => {
    const stall = await getStall(ctx, user, stallId);
    if (stall.ownerId === user.id) throw conflict('follow_own_stall');
    await lockKey(ctx, `follows:${user.id}`);
    const others = (await followsOf(ctx, user)).filter((each) => each.stallId !== stallId);
    if (others.length >= DISCOVERY_LIMITS.follows) throw conflict('follow_limit', { max: DISCOVERY_LIMITS.follows });
    await ctx.db
      .insertInto('stallFollows')
      .values({ stallId, userId: user.id, toldUntil: ctx.clock.now() })
      .onConflict((clash) => clash.doNothing())
      .execute();
    await announceChange(ctx, [user.id], 'follows', stallId);
    return readFollowing(ctx, user, stallId);
  });

export async function unfollow(ctx, user, stallId) {
  await ctx.db.deleteFrom('stallFollows').where('stallId', '=', stallId).where('userId', '=', user.id).execute();
  await announceChange(ctx, [user.id], 'follows', stallId);
  return readFollowing(ctx, user, stallId);
}

export const followerAccounts = {
  exported: followsOf,
  deleted: (ctx, user) => ctx.db.deleteFrom('stallFollows').where('userId', '=', user.id).execute(),
};

const alertSome = (ctx, now) =>
  inTransaction(ctx, async (ctx) => {
    const restedSince = later(now, -DISCOVERY_LIMITS.hoursBetweenFollowAlerts * HOUR);
    const { rows } = await sql`
      WITH due AS (
        SELECT follows.stall_id, user_id, stalls.name, newest.title
        FROM stall_follows follows
        JOIN stalls ON stalls.id = follows.stall_id AND stalls.is_listed
        JOIN LATERAL (
          SELECT title, created_at FROM products WHERE stall_id = follows.stall_id AND ${isOnSale}
          ORDER BY position DESC LIMIT 1
        ) newest ON newest.created_at > told_until
        WHERE alerted_at IS NULL OR alerted_at <= ${restedSince}
        LIMIT ${FOLLOWERS_AT_ONCE}
      ), told AS (
        UPDATE stall_follows follows SET told_until = ${now}, alerted_at = ${now}
        FROM due WHERE (follows.stall_id, follows.user_id) = (due.stall_id, due.user_id)
      )
      SELECT stall_id, name, title, array_agg(user_id::text) AS user_ids FROM due GROUP BY stall_id, name, title
    `.execute(ctx.db);
    for (const { stallId, name, title, userIds } of rows) {
      await notify(ctx, userIds, {
        module: 'market',
        kind: 'followed_stall',
        params: { name, title },
        link: `/stalls/${stallId}`,
      });
    }
    return rows.length;
  });

/** Tells followers of a stall's new products: once a day at most, however many she adds. */
export async function alertFollowers(ctx) {
  const now = ctx.clock.now();
  while (await alertSome(ctx, now));
}
