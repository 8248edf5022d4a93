import { randomUUID } from 'node:crypto';
import { afterCommit, writeWithNext } from '../../core/database/transaction.js';
import { announceChange } from '../../core/socket/hub.js';
import { decideAlerts } from './decide.js';
import { isAlertKind } from './kinds.js';

// PostgreSQL takes 65,535 parameters in a statement, and a channel may have any number of followers.
const ROWS_AT_ONCE = 2000;

/** What a device needs to show an alert. */
export const toPush = ({ id, module, kind, code, params, link, muteId, mentioned, onceKey, createdAt }) => ({
  ...{ id, module, kind, code, params, link, createdAt },
  ...(muteId && { muteId, mentioned }),
  ...(onceKey && { onceKey }),
});

async function record(ctx, userIds, alert) {
  const { module, kind, code = kind, params = {}, link, onceKey, muteId, mentionIds = [] } = alert;
  const shared = { module, kind, code, params, link, onceKey, muteId, createdAt: ctx.clock.now() };
  const rows = [...(await decideAlerts(ctx, userIds, alert))].map(([userId, { silencedBy }]) => ({
    ...shared,
    id: randomUUID(),
    userId,
    silencedBy,
    mentioned: mentionIds.includes(userId),
  }));
  const insert = ctx.db.insertInto('notifications').values(rows);
  if (!onceKey) return writeWithNext(ctx, insert).then(() => rows);
  const inserted = await insert
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .execute();
  const newIds = new Set(inserted.map(({ id }) => id));
  return rows.filter(({ id }) => newIds.has(id));
}

/**
 * Records an alert, decides on it and, once the cause has committed, sends it. Call it inside that transaction.
 * It is worded by `alerts.<code>.title` and `.body` with `params`, and a tap opens the app's path `link`.
 * A user gets one alert for each `onceKey`. `muteId` and `mentionIds` are as for `decideAlerts`.
 * Resolves to the rows that it added.
 */
export async function notify(ctx, userIds, alert) {
  if (!isAlertKind(ctx, alert.module, alert.kind)) {
    throw new Error(`The alert ${alert.module}.${alert.kind} is not registered`);
  }
  const rows = [];
  const recipients = [...new Set(userIds)];
  for (let at = 0; at < recipients.length; at += ROWS_AT_ONCE) {
    rows.push(...(await record(ctx, recipients.slice(at, at + ROWS_AT_ONCE), alert)));
  }

  await afterCommit(ctx, ({ sockets }) => {
    for (const row of rows) if (!row.silencedBy) sockets.send([row.userId], { type: 'notification', ...toPush(row) });
  });
  await announceChange(
    ctx,
    rows.map(({ userId }) => userId),
    'notifications',
  );
  return rows;
}
