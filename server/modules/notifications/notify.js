import { randomUUID } from 'node:crypto';
import { afterCommit } from '../../core/database/transaction.js';
import { announceChange } from '../../core/socket/hub.js';
import { decideAlerts } from './decide.js';
import { isAlertKind } from './kinds.js';

/**
 * Records an alert, decides on it and, once the cause has committed, sends it. Call it inside that transaction.
 * It is worded by `alerts.<code>.title` and `.body` with `params`, and a tap opens the app's path `link`.
 * A user gets one alert for each `onceKey`. `muteId` and `mentionIds` are as for `decideAlerts`.
 */
export async function notify(ctx, userIds, alert) {
  const { module, kind, code = kind, params = {}, link, onceKey } = alert;
  if (!isAlertKind(ctx, module, kind)) throw new Error(`The alert ${module}.${kind} is not registered`);
  if (userIds.length === 0) return;

  const decisions = await decideAlerts(ctx, userIds, alert);
  const shared = { module, kind, code, params, link, onceKey, createdAt: ctx.clock.now() };
  const rows = await ctx.db
    .insertInto('notifications')
    .values([...decisions].map(([userId, { silencedBy }]) => ({ id: randomUUID(), userId, silencedBy, ...shared })))
    .onConflict((clash) => clash.doNothing())
    .returning(['id', 'userId', 'silencedBy'])
    .execute();

  for (const { id, userId, silencedBy } of rows) {
    const frame = { type: 'notification', id, module, kind, code, params, link };
    if (!silencedBy) await afterCommit(ctx, ({ sockets }) => sockets.send([userId], frame));
    await announceChange(ctx, [userId], 'notifications', id);
  }
}
