import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { switchOf } from './support/alerts.js';
import { startJourneys } from './support/index.js';
import { keptOffline } from './support/kept-offline.js';

const { server, open } = await startJourneys();

const modulesOff = async (user) =>
  (await user.get('/notification-prefs')).items.filter(({ enabled }) => !enabled).map(({ module }) => module);

test('the app opens with no network on what it has cached, and its worker keeps nothing of the API', async () => {
  const user = await server.signIn();
  await user.post('/notifications/test', { module: 'farms' });
  const phone = await open(user, '/notifications', { serviceWorkers: 'allow' });
  await phone.sees('Farms: test');
  await keptOffline(phone);

  await phone.setOffline(true);
  await (await phone.page.context().newCDPSession(phone.page)).send('Network.clearBrowserCache');
  await phone.page.reload();
  await phone.sees('Farms: test');
  await phone.sees('You’re offline');
  await phone.shot('offline-start');

  const kept = await phone.page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  assert.deepEqual(
    kept.filter((path) => !path.startsWith('/app/')),
    [],
  );
});

test('A2: behind a Wi-Fi sign-in page the app is offline, and keeps the session and the queue', async () => {
  const user = await server.signIn();
  const phone = await open(user, '/notifications/settings');
  await switchOf(phone, 'Farms').waitFor();
  const portal = (route) => route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Buy a voucher</h1>' });
  await phone.page.route((url) => !url.pathname.startsWith('/app/'), portal);

  await switchOf(phone, 'Farms').click();
  await phone.sees('You’re offline');
  await phone.page.reload();
  await switchOf(phone, 'Farms', { checked: false }).waitFor();
  assert.deepEqual(await modulesOff(user), []);

  await phone.page.unrouteAll();
  await eventually(async () => assert.deepEqual(await modulesOff(user), ['farms']));
  await phone.seesNo('You’re offline');
});

test('two tabs share one queue and one session', async () => {
  const user = await server.signIn();
  const first = await open(user, '/notifications/settings');
  const second = { page: await first.page.context().newPage() };
  await second.page.goto(first.page.url());
  await Promise.all([first, second].map((tab) => switchOf(tab, 'Feed').waitFor()));

  await first.setOffline(true);
  await Promise.all([switchOf(first, 'Farms').click(), switchOf(second, 'Feed').click()]);
  await switchOf(first, 'Feed', { checked: false }).waitFor();
  await switchOf(second, 'Farms', { checked: false }).waitFor();
  await first.setOffline(false);
  await eventually(async () => assert.deepEqual(await modulesOff(user), ['farms', 'feed']));
  assert.match((await user.get('/notification-settings')).version, /^2\./, 'Each change was sent once');

  await first.go('/more');
  await first.tap('Sign out');
  await first.sees('Sign out?');
  await first.tap('Sign out');
  await second.page.getByRole('textbox', { name: 'Phone number' }).waitFor();
  await eventually(() => assert.rejects(user.get('/me'), { status: 401 }));
});
