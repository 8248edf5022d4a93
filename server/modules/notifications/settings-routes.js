import { isTimeZone } from '../../../domain/dates.js';
import { NOTIFICATION_LIMITS } from '../../../domain/limits/notifications.js';
import { NOTIFICATION_MODULES } from '../../../domain/notifications/modules.js';
import {
  isKindOn,
  moduleSettings,
  withChanges,
  withModuleChanges,
  withMute,
  withoutMute,
} from '../../../domain/notifications/settings.js';
import { badField, conflict } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { kindsOf } from './kinds.js';
import * as schemas from './schemas.js';
import { changeSettings, readSettings } from './settings.js';

const prefOf = (user, settings, module) => ({
  userId: user.id,
  module,
  ...moduleSettings(settings, module),
  kinds: Object.fromEntries(settings.kinds[module].map((kind) => [kind, isKindOn(settings, module, kind)])),
});

const tidyTime = (field, text) => text && schemas.readTime(field, text).toISOString();

async function changeModule(ctx, user, module, changes) {
  if (Object.keys(changes).length === 0) throw badField('enabled', 'field_missing', { field: 'enabled' });
  if (Object.keys(changes.kinds ?? {}).some((kind) => !kindsOf(ctx, module).includes(kind))) {
    throw badField('kinds', 'unknown_alert_kind');
  }
  const settings = await changeSettings(ctx, user, (before) => {
    const turnsOn =
      (changes.enabled && !moduleSettings(before, module).enabled) ||
      Object.entries(changes.kinds ?? {}).some(([kind, isOn]) => isOn && !isKindOn(before, module, kind));
    return withModuleChanges(before, module, { ...changes, ...(turnsOn && { onSince: ctx.clock.now() }) });
  });
  return prefOf(user, settings, module);
}

function changeGeneral(ctx, user, changes) {
  if (changes.timeZone && !isTimeZone(changes.timeZone)) throw badField('timeZone', 'unknown_alert_time_zone');
  return changeSettings(ctx, user, (before) => {
    const settings = withChanges(before, changes);
    if (settings.quietHours.from === settings.quietHours.to) throw badField('quietHours.to', 'quiet_hours_empty');
    return { ...settings, pausedUntil: tidyTime('pausedUntil', settings.pausedUntil) };
  });
}

/** A mute only ever silences its owner's alerts, so what its id names is not checked. */
const addMute = (ctx, user, mute) =>
  changeSettings(ctx, user, (before) => {
    const settings = withMute(before, { ...mute, until: tidyTime('until', mute.until) });
    if (settings.mutes.length > NOTIFICATION_LIMITS.mutes)
      throw conflict('too_many_mutes', { limit: NOTIFICATION_LIMITS.mutes });
    return settings;
  });

export function addSettingsRoutes(app, ctx) {
  app.get(
    '/notification-prefs',
    s.route({ summary: 'My switches', result: s.pageOf(schemas.pref) }),
    async ({ user }) => {
      const settings = await readSettings(ctx, user);
      return { items: NOTIFICATION_MODULES.map((module) => prefOf(user, settings, module)), next: null };
    },
  );

  app.put(
    '/notification-prefs/:module',
    s.route({
      summary: 'Change the switches that are sent, for one module',
      params: s.object({ module: schemas.module }),
      body: schemas.moduleChanges,
      result: schemas.pref,
    }),
    ({ user, params, body }) => changeModule(ctx, user, params.module, body),
  );

  app.get(
    '/notification-settings',
    s.route({ summary: 'All my notification settings', result: schemas.settings }),
    ({ user }) => readSettings(ctx, user),
  );

  app.patch(
    '/notification-settings',
    s.route({ summary: 'Pause, or set quiet hours', body: schemas.generalChanges, result: schemas.settings }),
    ({ user, body }) => changeGeneral(ctx, user, body),
  );

  app.put(
    '/notification-mutes/:id',
    s.route({ summary: 'Mute a conversation or a community', body: schemas.mute }),
    ({ user, params, body }) => addMute(ctx, user, { ...body, id: params.id }),
  );

  app.delete('/notification-mutes/:id', s.route({ summary: 'Unmute it' }), ({ user, params }) =>
    changeSettings(ctx, user, (settings) => withoutMute(settings, params.id)),
  );
}
