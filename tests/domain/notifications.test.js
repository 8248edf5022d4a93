import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decideAlert } from '../../domain/notifications/decide.js';
import { NOTIFICATION_MODULES } from '../../domain/notifications/modules.js';
import { isQuietTime } from '../../domain/notifications/quiet-hours.js';
import { DEFAULT_SETTINGS, withChanges, withModuleChanges, withMute } from '../../domain/notifications/settings.js';

const SEEDED = { seed: 7, numRuns: 2000 };
const KINDS = ['new_order', 'order_update', 'call', 'message', 'test'];

const moment = fc.date({ min: new Date('2027-01-01'), max: new Date('2027-12-31'), noInvalidDate: true });
const maybeTime = fc.option(moment.map((date) => date.toISOString()));
const timeOfDay = fc
  .integer({ min: 0, max: 1439 })
  .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
const module = fc.constantFrom(...NOTIFICATION_MODULES);
const kind = fc.constantFrom(...KINDS);
const muteId = fc.constantFrom('a', 'b');
const anyAlert = fc.record({ module, kind, muteId: fc.option(muteId), mentioned: fc.boolean() });
const anySettings = fc.record({
  modules: fc.dictionary(module, fc.record({ enabled: fc.boolean(), kinds: fc.dictionary(kind, fc.boolean()) })),
  mutes: fc.array(fc.record({ id: muteId, until: maybeTime, mentionsOnly: fc.boolean() }), { maxLength: 2 }),
  pausedUntil: maybeTime,
  timeZone: fc.constantFrom('Africa/Nairobi', 'Africa/Cairo', 'Africa/Casablanca', 'Atlantic/Cape_Verde'),
  quietHours: fc.record({
    enabled: fc.boolean(),
    from: timeOfDay,
    to: timeOfDay,
    allowOrders: fc.boolean(),
    allowCalls: fc.boolean(),
  }),
});

test('a module that is off never alerts, whatever else is set', () => {
  fc.assert(
    fc.property(anySettings, anyAlert, moment, (settings, alert, now) => {
      const off = withModuleChanges(settings, alert.module, { enabled: false });
      assert.deepEqual(decideAlert(off, alert, now), { alert: false, silencedBy: 'module' });
    }),
    SEEDED,
  );
});

test("one module's switch never changes another's alerts", () => {
  fc.assert(
    fc.property(anySettings, anyAlert, module, fc.boolean(), moment, (settings, alert, other, enabled, now) => {
      fc.pre(other !== alert.module);
      const changed = withModuleChanges(settings, other, { enabled });
      assert.deepEqual(decideAlert(changed, alert, now), decideAlert(settings, alert, now));
    }),
    SEEDED,
  );
});

test('everything starts on', () => {
  fc.assert(
    fc.property(anyAlert, moment, (alert, now) => decideAlert(DEFAULT_SETTINGS, alert, now).alert),
    SEEDED,
  );
});

test('swapping the ends of quiet hours swaps quiet and loud', () => {
  fc.assert(
    fc.property(anySettings, timeOfDay, timeOfDay, moment, (settings, from, to, now) => {
      fc.pre(from !== to);
      const isQuiet = (quietHours) =>
        isQuietTime(withChanges(settings, { quietHours: { enabled: true, ...quietHours } }), now);
      assert.notEqual(isQuiet({ from, to }), isQuiet({ from: to, to: from }));
    }),
    SEEDED,
  );
});

const night = withChanges(DEFAULT_SETTINGS, { timeZone: 'Africa/Nairobi', quietHours: { enabled: true } });
const midnight = new Date('2027-03-05T21:00:00Z');
const message = { module: 'chat', kind: 'message', muteId: 'group' };

test("quiet hours cross midnight in the user's time zone", () => {
  const quietAt = (time) => isQuietTime(night, new Date(`2027-03-05T${time}Z`));
  assert.deepEqual(['18:59:59', '19:00', '21:00', '02:59:59', '03:00'].map(quietAt), [false, true, true, true, false]);
});

test('quiet hours let through only what they are told to, and a pause lets nothing', () => {
  const orders = withChanges(night, { quietHours: { allowOrders: true } });
  const passes = (settings, module, kind) => decideAlert(settings, { module, kind }, midnight).alert;
  assert.equal(passes(orders, 'market', 'new_order'), true);
  assert.equal(passes(orders, 'market', 'low_stock'), false);
  assert.equal(passes(orders, 'chat', 'call'), false);
  assert.equal(passes(withChanges(night, { quietHours: { allowCalls: true } }), 'chat', 'call'), true);
  assert.equal(passes(withChanges(orders, { pausedUntil: '2027-03-06T00:00:00Z' }), 'market', 'new_order'), false);
});

test('the first setting that applies is the one named', () => {
  const paused = withChanges(night, { pausedUntil: '2027-03-06T00:00:00Z' });
  const muted = withMute(paused, { id: 'group' });
  const kindOff = withModuleChanges(muted, 'chat', { kinds: { message: false } });
  const moduleOff = withModuleChanges(kindOff, 'chat', { enabled: false });
  assert.deepEqual(
    [night, paused, muted, kindOff, moduleOff].map((settings) => decideAlert(settings, message, midnight).silencedBy),
    ['quiet_hours', 'pause', 'mute', 'kind', 'module'],
  );
});

test('a mute ends on time, and hears mentions only when set to', () => {
  const hears = (mute, mentioned) =>
    decideAlert(withMute(DEFAULT_SETTINGS, { id: 'group', ...mute }), { ...message, mentioned }, midnight).alert;
  assert.equal(hears({ until: '2027-03-05T21:00:01Z' }), false);
  assert.equal(hears({ until: '2027-03-05T21:00:00Z' }), true);
  assert.equal(hears({}, true), false);
  assert.equal(hears({ mentionsOnly: true }, true), true);
  assert.equal(hears({ mentionsOnly: true }, false), false);
  assert.equal(hears({ id: 'another' }), true);
});
