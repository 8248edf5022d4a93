import { sql } from 'kysely';
import { DAY, earlier } from '../../../domain/durations.js';
import { NOTIFICATION_LIMITS } from '../../../domain/limits/notifications.js';
import { afterCommit } from '../../core/database/transaction.js';
import { pageByTime } from '../../core/paging.js';
import { announceChange } from '../../core/socket/hub.js';

export const inboxOf = (ctx, userId) => ctx.db.selectFrom('notifications').where('userId', '=', userId);

export function listInbox(ctx, user, { module, ...page }) {
  const query = inboxOf(ctx, user.id)
    .selectAll()
    .select((eb) => eb('readAt', 'is not', null).as('read'))
    .$if(Boolean(module), (all) => all.where('module', '=', module));
  return pageByTime(query, page, { table: 'notifications' });
}

export async function countUnread(ctx, user) {
  const rows = await inboxOf(ctx, user.id)
    .select(['module', sql`count(*)::int`.as('count')])
    .where('readAt', 'is', null)
    .groupBy('module')
    .execute();
  return {
    total: rows.reduce((sum, { count }) => sum + count, 0),
    modules: Object.fromEntries(rows.map(({ module, count }) => [module, count])),
  };
}

/** Marks what `narrow` picks as read, and tells its readers' devices to take those alerts down. */
async function markRead(ctx, narrow) {
  const unread = ctx.db.updateTable('notifications').set({ readAt: ctx.clock.now() }).where('readAt', 'is', null);
  const rows = await narrow(unread).returning(['userId', 'link']).execute();
  const linksByUser = new Map();
  for (const { userId, link } of rows) linksByUser.set(userId, (linksByUser.get(userId) ?? new Set()).add(link));
  await afterCommit(ctx, ({ sockets }) => {
    for (const [userId, links] of linksByUser) sockets.send([userId], { type: 'notification.read', links: [...links] });
  });
  await announceChange(ctx, [...linksByUser.keys()], 'notifications');
}

export const readInbox = (ctx, user, { ids, upTo, module }) =>
  markRead(ctx, (unread) =>
    unread
      .where('userId', '=', user.id)
      .$if(Boolean(ids), (query) => query.where('id', 'in', ids))
      .$if(Boolean(upTo), (query) => query.where('createdAt', '<=', upTo))
      .$if(Boolean(module), (query) => query.where('module', '=', module)),
  );

/** For alerts that no longer need attention, such as that of an order which has been accepted. */
export const markAlertsRead = (ctx, userIds, link) =>
  markRead(ctx, (unread) =>
    unread.where((eb) => eb('userId', '=', eb.fn.any(eb.val(userIds)))).where('link', '=', link),
  );

export async function pruneInboxes(ctx) {
  const { inboxDays, inboxSize } = NOTIFICATION_LIMITS;
  const now = ctx.clock.now();
  await ctx.db
    .deleteFrom('notifications')
    .where('createdAt', '<', earlier(now, inboxDays * DAY))
    .execute();
  // Only an inbox that has grown lately can be over its size.
  await sql`
    DELETE FROM notifications WHERE id IN (
      SELECT surplus.id
      FROM (SELECT DISTINCT user_id FROM notifications WHERE created_at > ${earlier(now, DAY)}) AS grown,
      LATERAL (
        SELECT id FROM notifications WHERE user_id = grown.user_id ORDER BY created_at DESC, id DESC OFFSET ${inboxSize}
      ) AS surplus
    )`.execute(ctx.db);
}
