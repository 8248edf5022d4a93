import { createHash } from 'node:crypto';
import { countryPack } from '../../../domain/countries.js';
import { activeMutes, DEFAULT_SETTINGS } from '../../../domain/notifications/settings.js';
import { afterCommit, inTransaction, lockKey } from '../../core/database/transaction.js';
import { allKinds } from './kinds.js';

/** Maps each of these users to their settings, in one query. */
export async function settingsOf(ctx, userIds) {
  const rows = await ctx.db
    .selectFrom('notificationSettings')
    .select(['userId', 'settings'])
    .where((eb) => eb('userId', '=', eb.fn.any(eb.val(userIds))))
    .execute();
  const changed = new Map(rows.map(({ userId, settings }) => [userId, settings]));
  return new Map(userIds.map((userId) => [userId, changed.get(userId) ?? DEFAULT_SETTINGS]));
}

async function readRow(ctx, user) {
  const row = await ctx.db
    .selectFrom('notificationSettings')
    .selectAll()
    .where('userId', '=', user.id)
    .executeTakeFirst();
  const timeZone = user.country ? countryPack(user.country).timeZone : DEFAULT_SETTINGS.timeZone;
  const { settings, revision } = row ?? { settings: { ...DEFAULT_SETTINGS, timeZone }, revision: 0 };
  return { settings: { ...settings, mutes: activeMutes(settings, ctx.clock.now()) }, revision };
}

/** Adds the kinds that this server knows, and a `version` that changes with either. */
function present(ctx, { settings, revision }) {
  const kinds = allKinds(ctx);
  const version = `${revision}.${createHash('sha256').update(JSON.stringify(kinds)).digest('hex').slice(0, 8)}`;
  return { ...settings, kinds, version };
}

export const readSettings = async (ctx, user) => present(ctx, await readRow(ctx, user));

/** Stores `change(settings)`, and hands the result to each of the user's devices. */
export const changeSettings = (ctx, user, change) =>
  inTransaction(ctx, async (ctx) => {
    await lockKey(ctx, `notification-settings:${user.id}`);
    const before = await readRow(ctx, user);
    const row = { settings: change(before.settings), revision: before.revision + 1 };
    await ctx.db
      .insertInto('notificationSettings')
      .values({ userId: user.id, ...row })
      .onConflict((clash) => clash.column('userId').doUpdateSet(row))
      .execute();
    const settings = present(ctx, row);
    await afterCommit(ctx, ({ sockets }) => sockets.send([user.id], { type: 'notification.settings', settings }));
    return settings;
  });
