import { decideAlert } from '../../../domain/notifications/decide.js';
import { settingsOf } from './settings.js';

/**
 * Reads these users' settings in one query, and returns `decide(userId, alert)` for any number of alerts.
 * An alert is `{ module, kind, muteId?, mentionIds? }`, where `muteId` is its conversation or community.
 */
export async function loadDecider(ctx, userIds) {
  const settings = await settingsOf(ctx, userIds);
  const now = ctx.clock.now();
  return (userId, { module, kind, muteId, mentionIds }) =>
    decideAlert(settings.get(userId), { module, kind, muteId, mentioned: mentionIds?.includes(userId) }, now);
}

/** Maps each user to `{ alert, silencedBy }` for one alert. */
export async function decideAlerts(ctx, userIds, alert) {
  const decide = await loadDecider(ctx, userIds);
  return new Map(userIds.map((userId) => [userId, decide(userId, alert)]));
}
