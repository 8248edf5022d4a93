import { earlier, MINUTE } from '../../../domain/durations.js';
import { NOTIFICATION_LIMITS } from '../../../domain/limits/notifications.js';
import { decideAlert } from '../../../domain/notifications/decide.js';
import * as s from '../../core/schema.js';
import { inboxOf } from './inbox.js';
import { toPush } from './notify.js';
import { readTime } from './schemas.js';
import { readSettings } from './settings.js';

/** An alert is stamped before it commits, so a catch-up looks this much further back. Devices drop repeats by id. */
const LATE_COMMIT = MINUTE;

async function findMissed(ctx, user, settings, since) {
  const unread = await inboxOf(ctx, user.id)
    .selectAll()
    .where('createdAt', '>', since)
    .where('readAt', 'is', null)
    .where('silencedBy', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(NOTIFICATION_LIMITS.missedAtOnce)
    .execute();
  const read = await inboxOf(ctx, user.id)
    .select('link')
    .distinct()
    .where('readAt', '>', since)
    .where('silencedBy', 'is', null)
    .limit(NOTIFICATION_LIMITS.readAtOnce)
    .execute();
  // The decision is made when an alert is sent, and for this device that is now.
  const items = unread.reverse().filter((row) => decideAlert(settings, row, ctx.clock.now()).alert);
  return {
    items: items.map(toPush),
    readLinks: read.map(({ link }) => link).filter((link) => !unread.some((row) => row.link === link)),
  };
}

/**
 * Answers `notification.sync {after, version}` with what the device has missed since the `now` of its last answer:
 * alerts, reads, and the settings if its version is old. A new device gets the settings and no backlog.
 */
export function serveCatchUp(ctx) {
  const schema = s.object({}, { after: s.nullable(s.dateTime), version: s.text(40) });
  ctx.sockets.on('notification.sync', { schema }, async ({ after, version }, connection) => {
    const now = ctx.clock.now();
    const since = after && earlier(readTime('after', after), LATE_COMMIT);
    const settings = await readSettings(ctx, connection.user);
    connection.send({
      type: 'notification.synced',
      now,
      ...(since && (await findMissed(ctx, connection.user, settings, since))),
      ...(settings.version !== version && { settings }),
    });
  });
}
