import { NOTIFICATION_LIMITS } from '../../../domain/limits/notifications.js';
import { NOTIFICATION_MODULES } from '../../../domain/notifications/modules.js';
import { TIME_OF_DAY } from '../../../domain/notifications/quiet-hours.js';
import { badField } from '../../core/refusal.js';
import * as s from '../../core/schema.js';

const mapOf = (value) => ({ type: 'object', additionalProperties: value });
const timeOfDay = { type: 'string', pattern: TIME_OF_DAY };

export const module = s.oneOf(NOTIFICATION_MODULES);

/** The `date-time` format lets through a leap second and the year 0, which neither JavaScript nor PostgreSQL takes. */
export function readTime(field, text) {
  const time = new Date(text);
  if (!(time.getTime() >= 0 && time.getUTCFullYear() <= 9999)) throw badField(field, 'field_invalid', { field });
  return time;
}

const switches = {
  enabled: s.boolean,
  sound: s.boolean,
  preview: s.boolean,
  kinds: { ...mapOf(s.boolean), maxProperties: 50 },
};
export const moduleChanges = s.object({}, switches);
export const pref = s.record({ userId: s.string, module: s.string, ...switches });

const quietHours = s.object(
  {},
  { enabled: s.boolean, from: timeOfDay, to: timeOfDay, allowOrders: s.boolean, allowCalls: s.boolean },
);
const general = { pausedUntil: s.nullable(s.dateTime), timeZone: s.filledText(64), quietHours };
export const generalChanges = s.object({}, general);

const muteFields = {
  name: s.text(NOTIFICATION_LIMITS.muteNameLength),
  until: s.nullable(s.dateTime),
  mentionsOnly: s.boolean,
};
export const mute = s.object({}, muteFields);

export const settings = s.record({
  ...general,
  modules: mapOf(s.record(switches)),
  mutes: s.array(s.record({ id: s.string, ...muteFields })),
  kinds: mapOf(s.array(s.string)),
  version: s.string,
});

export const notification = s.record({
  id: s.string,
  module: s.string,
  kind: s.string,
  code: s.string,
  params: s.anyObject,
  link: s.string,
  silencedBy: s.nullable(s.string),
  read: s.boolean,
  createdAt: s.dateTime,
});

export const unread = s.record({ total: s.number, modules: mapOf(s.number) });

export const whatWasRead = s.object(
  {},
  { ids: s.listOf(s.id, NOTIFICATION_LIMITS.readAtOnce, 1), upTo: s.dateTime, module },
);
