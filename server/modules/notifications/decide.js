import { decideAlert } from '../../../domain/notifications/decide.js';

/**
 * Maps each user to `{ alert, silencedBy }` for `{ module, kind, muteId?, mentionIds? }`, with no query per user.
 * `muteId` is the conversation or community that a user might have muted.
 */
export async function decideAlerts(ctx, userIds, alert) {
  const off = await ctx.db
    .selectFrom('notificationPrefs')
    .select(['userId', 'module'])
    .where((eb) => eb('userId', '=', eb.fn.any(eb.val(userIds))))
    .where('enabled', '=', false)
    .execute();
  const settings = new Map(userIds.map((userId) => [userId, { modulesOff: [] }]));
  for (const { userId, module } of off) settings.get(userId).modulesOff.push(module);
  return new Map(userIds.map((userId) => [userId, decideAlert(settings.get(userId), alert)]));
}
