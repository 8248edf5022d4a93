import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, later, MINUTE } from '../../domain/durations.js';
import { LANGUAGE_CODES } from '../../domain/languages.js';
import { NOTIFICATION_LIMITS } from '../../domain/limits/notifications.js';
import { NOTIFICATION_MODULES } from '../../domain/notifications/modules.js';
import { inTransaction } from '../../server/core/database/transaction.js';
import { word } from '../../server/core/wording.js';
import { markAlertsRead } from '../../server/modules/notifications/inbox.js';
import { allKinds } from '../../server/modules/notifications/kinds.js';
import { notify } from '../../server/modules/notifications/notify.js';
import { assertRefused } from '../support/client.js';
import { place, step } from '../support/orders.js';
import { startTestServer } from '../support/server.js';
import { openStall } from '../support/stalls.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);

const registered = Object.entries(allKinds(server.ctx)).flatMap(([module, kinds]) =>
  kinds.map((kind) => ({ module, kind })),
);

const alert = (user, fields, ctx = server.ctx) =>
  notify(ctx, [user.id], { module: 'market', kind: 'new_order', link: '/orders/1', ...fields });

const signInConnected = async () => {
  const user = await server.signIn();
  return [user, await user.connect()];
};

/** The pushes that `cause` brings about. */
async function pushesFrom(socket, cause) {
  const before = socket.all('notification').length;
  await cause();
  await socket.settle();
  return socket.all('notification').slice(before);
}

function sync(socket, fields) {
  socket.send({ type: 'notification.sync', ...fields });
  return socket.next('notification.synced');
}

test('for every registered kind, its module or its own switch stops the push and the inbox still updates', async () => {
  const [user, socket] = await signInConnected();
  for (const { module, kind } of registered) {
    const steps = [
      [{ enabled: false }, 'module'],
      [{ enabled: true, kinds: { [kind]: false } }, 'kind'],
      [{ kinds: { [kind]: true } }, null],
    ];
    for (const [changes, silencedBy] of steps) {
      await user.put(`/notification-prefs/${module}`, changes);
      server.clock.advance(1);
      const pushes = await pushesFrom(socket, () => alert(user, { module, kind }));
      assert.equal(pushes.length, silencedBy ? 0 : 1, `${module}.${kind}`);
      await socket.next('changed', { module: 'notifications' });
      const [newest] = (await user.get(`/notifications?module=${module}&limit=1`)).items;
      assert.deepEqual([newest.kind, newest.silencedBy], [kind, silencedBy]);
    }
  }
});

test('every registered kind has a name in each language', () => {
  for (const { module, kind } of registered) {
    const key = `alertKinds.${module}.${kind}`;
    for (const language of LANGUAGE_CODES) assert.notEqual(word(language, key), key);
  }
});

test('each module starts on and has a test that goes the real way, once for each id', async () => {
  const [user, socket] = await signInConnected();
  const { items } = await user.get('/notification-prefs');
  assert.deepEqual(
    items.map(({ module, enabled }) => [module, enabled]),
    NOTIFICATION_MODULES.map((module) => [module, true]),
  );
  for (const module of NOTIFICATION_MODULES) {
    const body = { id: randomUUID(), module };
    const pushes = await pushesFrom(socket, async () => {
      assert.equal((await user.post('/notifications/test', body)).alert, true);
      assert.equal((await user.post('/notifications/test', body)).alert, true);
      await user.put(`/notification-prefs/${module}`, { enabled: false });
      assert.deepEqual(await user.post('/notifications/test', { module }), { alert: false, silencedBy: 'module' });
    });
    assert.deepEqual(
      pushes.map((push) => push.module),
      [module],
    );
  }
});

test('an alert fires only after its cause commits, and once', async () => {
  const [user, socket] = await signInConnected();
  const rolledBack = () =>
    inTransaction(server.ctx, async (ctx) => {
      await alert(user, { onceKey: 'order' }, ctx);
      throw new Error('The cause failed');
    });
  assert.deepEqual(await pushesFrom(socket, () => assert.rejects(rolledBack)), []);
  const twice = () => Promise.all([alert(user, { onceKey: 'order' }), alert(user, { onceKey: 'order' })]);
  assert.equal((await pushesFrom(socket, twice)).length, 1);
  assert.equal((await user.get('/notifications')).items.length, 1);
});

test('mutes, a pause and quiet hours silence until they end', async () => {
  server.clock.set('2027-03-05T12:00:00Z');
  const user = await server.signIn({ country: 'KE' });
  const silencer = async (fields) => (await alert(user, fields))[0].silencedBy;
  const inAnHour = () => later(server.ctx.clock.now(), HOUR);
  const muteId = randomUUID();

  await user.put(`/notification-mutes/${muteId}`, { name: 'Chama', until: inAnHour(), mentionsOnly: true });
  assert.deepEqual([await silencer({ muteId }), await silencer({ muteId, mentionIds: [user.id] })], ['mute', null]);
  server.clock.advance(HOUR);
  assert.equal(await silencer({ muteId }), null);
  assert.deepEqual((await user.get('/notification-settings')).mutes, []);
  await user.put(`/notification-mutes/${muteId}`, {});
  assert.equal(await silencer({ muteId, mentionIds: [user.id] }), 'mute');
  await user.delete(`/notification-mutes/${muteId}`);

  await user.patch('/notification-settings', { pausedUntil: inAnHour() });
  assert.equal(await silencer({ muteId }), 'pause');
  server.clock.advance(HOUR);

  // It is 17:00 in Nairobi, the zone of the user's country.
  await user.patch('/notification-settings', { quietHours: { enabled: true, from: '17:00', to: '05:00' } });
  assert.equal(await silencer(), 'quiet_hours');
  await user.patch('/notification-settings', { quietHours: { allowOrders: true } });
  assert.equal(await silencer(), null);
  await user.patch('/notification-settings', { timeZone: 'Africa/Dakar', quietHours: { allowOrders: false } });
  assert.equal(await silencer(), null);
});

test('settings reach every device, and changes made at the same moment both stand', async () => {
  const [user, socket] = await signInConnected();
  const other = await server.signIn({ phone: user.phone });
  const { settings } = await sync(socket);
  assert.equal((await sync(socket, { version: settings.version })).settings, undefined);
  await Promise.all([
    other.put('/notification-prefs/feed', { sound: false }),
    user.put('/notification-prefs/feed', { preview: false }),
  ]);
  await socket.next('notification.settings');
  const expected = { enabled: true, sound: false, preview: false, kinds: {} };
  assert.deepEqual((await socket.next('notification.settings')).settings.modules.feed, expected);
  assert.deepEqual((await sync(socket, { version: settings.version })).settings.modules.feed, expected);
});

test('an unknown module or kind, or a bad time, is refused and changes nothing', async () => {
  const user = await server.signIn();
  const before = await user.get('/notification-settings');
  const general = (body) => user.patch('/notification-settings', { quietHours: { enabled: true }, ...body });
  await assertRefused(user.put('/notification-prefs/games', { enabled: false }), 404);
  await assertRefused(user.put('/notification-prefs/chat', {}), 400);
  await assertRefused(user.put('/notification-prefs/chat', { enabled: 'no' }), 400);
  await assertRefused(
    user.put('/notification-prefs/chat', { enabled: false, kinds: { new_order: false } }),
    400,
    'unknown_alert_kind',
  );
  await assertRefused(user.post('/notifications/test', { module: 'games' }), 400);
  await assertRefused(user.get('/notifications?module=games'), 400);
  await assertRefused(user.post('/notifications/read', {}), 400);
  await assertRefused(general({ timeZone: 'Africa/Wakanda' }), 400, 'unknown_alert_time_zone');
  await assertRefused(general({ quietHours: { from: '06:00' } }), 400, 'quiet_hours_empty');
  for (const from of ['24:00', '7:00', '12:60', '']) await assertRefused(general({ quietHours: { from } }), 400);
  for (const time of ['soon', '2027-02-30T00:00:00Z', '2027-06-30T23:59:60Z', '0000-01-01T00:00:00Z']) {
    await assertRefused(general({ pausedUntil: time }), 400);
    await assertRefused(user.put(`/notification-mutes/${randomUUID()}`, { until: time }), 400);
    await assertRefused(user.post('/notifications/read', { upTo: time }), 400);
  }
  assert.deepEqual(await user.get('/notification-settings'), before);
});

test("reading counts down, clears the other devices and touches nobody else's", async () => {
  const [user, socket] = await signInConnected();
  const [first] = await alert(user);
  await alert(user, { link: '/orders/2' });
  await user.post('/notifications/test', { module: 'feed' });
  await (await server.signIn()).post('/notifications/read', { ids: [first.id] });
  assert.deepEqual(await user.get('/notifications/unread'), { total: 3, modules: { market: 2, feed: 1 } });

  await user.post('/notifications/read', { ids: [first.id] });
  await socket.next('notification.read', { links: ['/orders/1'] });
  await markAlertsRead(server.ctx, [user.id], '/orders/2');
  await socket.next('notification.read', { links: ['/orders/2'] });
  assert.deepEqual(
    (await user.get('/notifications?module=market')).items.map(({ read }) => read),
    [true, true],
  );

  const upTo = server.ctx.clock.now();
  server.clock.advance(MINUTE);
  await alert(user);
  await user.post('/notifications/read', { upTo });
  assert.deepEqual(await user.get('/notifications/unread'), { total: 1, modules: { market: 1 } });
});

test('accepting an order reads its alert', async () => {
  const { seller, products } = await openStall(server, {
    products: [{ title: 'Onions', priceMinor: 5000, stock: null }],
  });
  const order = await place(await server.signIn(), [[products[0], 1]], { paymentMethod: 'direct' });
  assert.equal((await seller.get('/notifications/unread')).total, 1);
  await step(seller, order, 'accept');
  assert.equal((await seller.get('/notifications/unread')).total, 0);
});

test('a device that was away gets what is still due, and never what was silenced', async () => {
  const [user, socket] = await signInConnected();
  await alert(user, { link: '/before' });
  server.clock.advance(HOUR);
  const first = await sync(socket, { after: null });
  assert.equal(first.items, undefined);

  await alert(user, { link: '/due' });
  await alert(user, { link: '/read' });
  await markAlertsRead(server.ctx, [user.id], '/read');
  await user.put('/notification-prefs/market', { enabled: false });
  await alert(user, { link: '/silenced' });
  assert.deepEqual((await sync(socket, { after: first.now })).items, []);

  await user.put('/notification-prefs/market', { enabled: true });
  server.clock.advance(HOUR);
  const second = await sync(socket, { after: first.now });
  assert.deepEqual([second.items.map(({ link }) => link), second.readLinks], [['/due'], ['/read']]);
  assert.deepEqual((await sync(socket, { after: second.now })).items, []);
  assert.ok(second.settings.modules.market.onSince >= first.now);
});

test('an alert for 1,000 people takes two queries', async () => {
  const createdAt = server.ctx.clock.now();
  const people = Array.from({ length: 1000 }, () => ({
    id: randomUUID(),
    authId: randomUUID(),
    language: 'en',
    createdAt,
  }));
  await server.ctx.db.insertInto('users').values(people).execute();
  let queries = 0;
  const counter = { transformQuery: ({ node }) => (queries++, node), transformResult: async ({ result }) => result };
  const ctx = { ...server.ctx, db: server.ctx.db.withPlugin(counter) };
  const rows = await notify(
    ctx,
    people.map(({ id }) => id),
    { module: 'market', kind: 'new_order', link: '/' },
  );
  assert.deepEqual([rows.length, queries], [1000, 2]);
});

test('an inbox is pruned by size and by age', async () => {
  const { inboxSize, inboxDays } = NOTIFICATION_LIMITS;
  const user = await server.signIn();
  const [row] = await alert(user, { link: '/oldest' });
  const newer = Array.from({ length: inboxSize }, () => ({
    ...row,
    id: randomUUID(),
    link: '/newer',
    createdAt: later(row.createdAt, 1),
  }));
  await server.ctx.db.insertInto('notifications').values(newer).execute();
  await server.sweep();
  assert.equal((await user.get('/notifications/unread')).total, inboxSize);
  server.clock.advance(inboxDays * DAY + HOUR);
  await server.sweep();
  assert.deepEqual((await user.get('/notifications')).items, []);
});
