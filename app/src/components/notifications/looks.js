import { DAY, HOUR } from '../../../../domain/durations.js';

export const MODULE_ICONS = {
  chat: 'chatbubbles-outline',
  market: 'storefront-outline',
  services: 'construct-outline',
  communities: 'people-outline',
  farms: 'leaf-outline',
  feed: 'newspaper-outline',
  fireplace: 'flame-outline',
};

const SPANS = { hour: HOUR, hours: 8 * HOUR, day: DAY, week: 7 * DAY };

/** When a span that starts now ends; null for `always`. Spans are named by `notifications.spans`. */
export const endOfSpan = (span) => (SPANS[span] ? new Date(Date.now() + SPANS[span]).toISOString() : null);
