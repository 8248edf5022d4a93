import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { buy, place } from '../support/orders.js';
import { openStall } from '../support/stalls.js';
import { openWatched, switchOf } from './support/alerts.js';
import { makeChat, say } from './support/chat.js';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys();

const caughtUp = (phone, times = 1) => eventually(() => assert.ok(phone.frames('notification.synced').length >= times));

const ONIONS = { title: 'Red onions', priceMinor: 12_000, stock: null };

const titlesShown = async (phone) => (await phone.notifications()).map(({ title }) => title.replace(/\s/g, ' '));

test('acceptance check 11: with Market off a new order makes no push, and the order list still updates', async () => {
  const { seller, products } = await openStall(server, { products: [ONIONS] });
  const [awa, baraka] = [await server.signIn({ name: 'Awa' }), await server.signIn({ name: 'Baraka' })];
  const phone = await openWatched(open, seller, '/incoming-orders');
  await caughtUp(phone);
  await phone.hide();
  await buy(awa, [[products[0], 1]]);
  await eventually(async () => assert.deepEqual(await titlesShown(phone), ['New order: KSh 120']));

  const settings = await open(seller, '/notifications/settings');
  await switchOf(settings, 'Market').click();
  await settings.tap('Keep it open');
  await eventually(() => assert.equal(phone.frames('notification.settings').length, 1));

  await buy(baraka, [[products[0], 2]]);
  await phone.sees('Baraka');
  // Frames keep their order, so once this one is shown, a push for the order would have been too.
  await seller.post('/notifications/test', { module: 'chat' });
  await eventually(async () => assert.deepEqual(await titlesShown(phone), ['New order: KSh 120', 'Chat: test']));
  assert.deepEqual(
    phone.frames('notification').map(({ kind }) => kind),
    ['new_order', 'test'],
  );
  assert.deepEqual(
    phone.frames('message.new').filter(({ alert }) => alert),
    [],
  );

  await settings.tap(/^Notification inbox/);
  await settings.sees('Silenced: Market was off');
  await settings.shot('notifications-inbox-orders');
});

test('N1: a direct message, a muted group and an order with Market off make one alert in all', async () => {
  const { seller, products } = await openStall(server, { products: [ONIONS] });
  const [otieno, buyer] = [await server.signIn({ name: 'Otieno' }), await server.signIn({ name: 'Awa' })];
  const [direct, group] = [await makeChat(otieno, [seller]), await makeChat(otieno, [seller], 'Gikomba traders')];
  await seller.put('/notification-prefs/market', { enabled: false });
  const phone = await openWatched(open, seller, '/');
  await caughtUp(phone);
  await phone.text('Gikomba traders').click({ delay: 700 });
  await phone.tap('Mute or unmute');
  await phone.shot('notifications-mute');
  await phone.tap('For 8 hours');
  await eventually(() => assert.equal(phone.frames('notification.settings').length, 1));
  await phone.hide();

  await say(otieno, group, 'Prices are up');
  await buy(buyer, [[products[0], 1]]);
  await say(otieno, direct, 'Habari');
  await phone.sees(/Prices are up/);
  await phone.sees('Awa');
  await eventually(async () => assert.deepEqual(await titlesShown(phone), ['Otieno']));
  assert.equal(
    phone.frames('message.new').filter(({ alert }) => alert).length + phone.frames('notification').length,
    1,
  );
  assert.equal((await seller.get('/conversations')).items.find(({ id }) => id === group.id).unread, 1);
  assert.equal((await seller.get('/orders?as=seller')).items.length, 1);
  await phone.shot('notifications-muted-chat');
});

test('alerts open their screen, collapse by chat, clear when read elsewhere, and arrive once after a gap', async () => {
  const { seller, products } = await openStall(server, { products: [ONIONS] });
  const awa = await server.signIn({ name: 'Awa' });
  const chat = await makeChat(awa, [seller]);
  const phone = await openWatched(open, seller, '/');
  await caughtUp(phone);

  const order = await place(awa, [[products[0], 1]], { paymentMethod: 'direct' });
  await phone.sees(/^New order/);
  await phone.shot('notifications-banner');
  await phone.tap(/^New order/);
  await phone.page.waitForURL(`**/orders/${order.id}`);
  await eventually(async () => assert.equal((await seller.get('/notifications/unread')).total, 0));

  await phone.hide();
  await say(awa, chat, 'Are they fresh?');
  await eventually(async () => assert.equal((await phone.notifications()).length, 1));
  await say(awa, chat, 'I am on my way');
  const latest = async () => (await phone.notifications()).at(-1);
  const collapsed = { title: 'Awa', body: '2 new · I am on my way', tag: `/chats/${chat.id}` };
  await eventually(async () => assert.deepEqual(await latest(), { ...collapsed, isClosed: false }));
  await open(await server.signIn({ phone: seller.phone }), `/chats/${chat.id}`);
  await eventually(async () => assert.deepEqual(await latest(), { ...collapsed, isClosed: true }));

  await phone.setOffline(true);
  await phone.sees('You’re offline');
  for (let count = 0; count < 4; count++) await buy(awa, [[products[0], 1]]);
  for (const times of [2, 3]) {
    await phone.setOffline(false);
    await caughtUp(phone, times);
    await eventually(async () => assert.equal((await latest()).body, '4 new while you were away'));
    await phone.setOffline(times === 2);
    if (times === 2) await phone.sees('You’re offline');
  }
  await phone.tapNotification();
  await phone.sees('Market · 4');
  assert.equal((await phone.notifications()).length, 3);
});

test('settings are changed offline, and then follow the account to its other devices', async () => {
  const user = await server.signIn();
  await user.put(`/notification-mutes/${randomUUID()}`, { name: 'Gikomba traders', mentionsOnly: true });
  const [phone, other] = await Promise.all([open(user, '/more'), open(user, '/notifications/settings')]);
  await phone.tap('Notifications');
  await phone.sees('Gikomba traders');
  await phone.sees(/Allow notifications to hear|Your browser blocks notifications/);
  await phone.shot('notifications-settings');

  await phone.setOffline(true);
  await switchOf(phone, 'Feed').click();
  await switchOf(phone, 'Quiet hours').click();
  await phone.tap('From, 22:00');
  await phone.tap('06');
  await phone.sees(/must end at a different time/);
  await phone.tap('21');
  await phone.tap(':30');
  await phone.shot('notifications-time');
  await phone.tap('Set 21:30');
  await switchOf(phone, 'Let orders through').click();
  await phone.text(/Once you close it, nothing arrives/).scrollIntoViewIfNeeded();
  await phone.shot('notifications-quiet');
  await phone.tap('Unmute Gikomba traders');
  await phone.tap(/^Pause everything/);
  await phone.tap('For 8 hours');
  await phone.sees(/All notifications are paused/);

  await phone.setOffline(false);
  await other.sees(/All notifications are paused/);
  await switchOf(other, 'Feed', { checked: false }).waitFor();
  const { quietHours, timeZone, mutes } = await user.get('/notification-settings');
  assert.deepEqual(
    [quietHours, timeZone, mutes],
    [{ enabled: true, from: '21:30', to: '06:00', allowOrders: true, allowCalls: false }, 'Africa/Nairobi', []],
  );
  await other.tap('Resume');
  await phone.seesNo(/All notifications are paused/);
});

test('a test goes the real way, and the inbox says what silenced one', async () => {
  const user = await server.signIn();
  const phone = await openWatched(open, user, '/notifications/settings');
  await caughtUp(phone);
  await phone.tap('Market options');
  await phone.tap('Send a test');
  await phone.sees('Test sent to each of your devices.');
  await eventually(async () => assert.equal((await phone.notifications())[0].title, 'Market: test'));
  await phone.shot('notifications-module');

  await switchOf(phone, 'Market notifications').click();
  await phone.tap('Send a test');
  await phone.sees('The test was silenced because Market is off.');
  await phone.shot('notifications-module-off');
  assert.equal((await phone.notifications()).length, 1);

  await user.post('/notifications/test', { module: 'farms' });
  await phone.tap('Back');
  await phone.tap(/^Notification inbox/);
  await phone.sees('Silenced: Market was off');
  await phone.sees('All · 3');
  await phone.shot('notifications-inbox');
  await phone.tap('Market · 2');
  await phone.seesNo('Farms: test');
  await phone.tap('Mark all as read');
  await phone.sees('All · 1');
  await phone.tap('Chat');
  await phone.sees('Nothing yet');
  await phone.shot('notifications-empty');
});

test('a seller who turns Market off is offered to close her stall, and is obeyed either way', async () => {
  const { seller, stall } = await openStall(server);
  const phone = await open(seller, '/notifications/settings');
  const isMarketOn = async () =>
    (await seller.get('/notification-prefs')).items.find(({ module }) => module === 'market').enabled;
  const isOpen = async () => (await seller.get(`/stalls/${stall.id}`)).isOpen;

  await switchOf(phone, 'Market').click();
  await phone.sees('Close my stall too?');
  await phone.shot('notifications-close-stall');
  await phone.tap('Keep it open');
  await eventually(async () => assert.deepEqual([await isMarketOn(), await isOpen()], [false, true]));

  await switchOf(phone, 'Market').click();
  await switchOf(phone, 'Market', { checked: true }).click();
  await phone.tap('Close my stall');
  await eventually(async () => assert.deepEqual([await isMarketOn(), await isOpen()], [false, false]));
});
