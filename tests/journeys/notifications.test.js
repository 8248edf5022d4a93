import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { openStall } from '../support/stalls.js';
import { openWatched, switchOf } from './support/alerts.js';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys();

const caughtUp = (phone, times = 1) => eventually(() => assert.ok(phone.frames('notification.synced').length >= times));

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
