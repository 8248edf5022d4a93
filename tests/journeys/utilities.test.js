import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { importZip, utilityZip } from '../support/utilities.js';
import { startJourneys } from './support/index.js';
import { keptOffline } from './support/kept-offline.js';

const { server, open } = await startJourneys();

// Playwright's frame locators do not look into an XHTML page.
const insideOf = ({ page }) =>
  eventually(() => page.frames().find((frame) => frame.url() === 'about:srcdoc') ?? assert.fail('No utility is open'));
const shows = async (phone, words) => (await insideOf(phone)).getByText(words).waitFor();
const press = (inside, name) =>
  inside
    .getByRole('button', { name, exact: typeof name === 'string' })
    .first()
    .click();

async function openUtility(phone, title) {
  await phone.tap(`Download: ${title}`);
  await phone.tap(`Open: ${title}`);
  return insideOf(phone);
}

test('check 10: a downloaded utility opens and works after a reload with no network', async () => {
  const phone = await open(await server.signIn(), '/more', { serviceWorkers: 'allow' });
  await phone.tap('Utilities');
  await phone.tap('Download: Counting and sums');
  await phone.sees('Works offline');
  await phone.shot('utilities-library');
  await keptOffline(phone);
  await phone.setOffline(true);
  await phone.page.reload();
  await phone.tap('Open: Counting and sums');

  const inside = await insideOf(phone);
  await press(inside, /^Add/);
  for (let question = 0; question < 8; question++) {
    const [first, second] = (await inside.getByText(/= \?/).textContent()).match(/\d+/g).map(Number);
    await press(inside, String(first + second));
    if (question === 5) await phone.shot('utility-sums');
    await press(inside, 'Next');
  }
  await inside.getByText('8 of 8 right first time').waitFor();
  await phone.shot('utility-finished');
  await phone.page.reload();
  await (await insideOf(phone)).getByRole('button', { name: 'Add Stars: 3 of 3' }).waitFor();
  await phone.shot('utility-counting');
});

test('the other three work, in the user’s money and measures, and right to left in Arabic', async () => {
  const phone = await open(await server.signIn({ country: 'NG' }), '/utilities');
  let inside = await openUtility(phone, 'Market maths');
  await press(inside, /^Give change/);
  await press(inside, '5');
  await phone.shot('utility-give');
  await press(inside, 'Menu');
  await press(inside, 'Work out change');
  await inside.getByLabel('Price').fill('٣٥٠');
  await inside.getByLabel('Customer pays').fill('1,000');
  assert.deepEqual(await inside.locator('.note').allTextContents(), ['500', '100', '50']);
  await phone.shot('utility-change');
  await phone.tap('Back');

  inside = await openUtility(phone, 'Weights and measures');
  await inside.getByLabel('Measure', { exact: true }).selectOption('Mudu');
  await inside.getByLabel('Amount').fill('4');
  await inside.getByLabel(/^Size in your market/).fill('1.25');
  await inside.getByText('≈ 5', { exact: true }).waitFor();
  await phone.shot('utility-measures');
  await phone.tap('Back');

  inside = await openUtility(phone, 'Letters and first words');
  await inside.getByLabel('Language').selectOption('ar');
  assert.equal(await inside.locator('html').getAttribute('dir'), 'rtl');
  await press(inside, /^تعلّم الحروف/);
  await phone.shot('utility-alphabet');
  await press(inside, 'ج');
  await phone.shot('utility-letter');
  await press(inside, 'القائمة');
  await press(inside, /^ركّب الكلمة/);
  for (const letter of await inside.locator('.stage img').getAttribute('alt')) {
    await inside.locator('.key:enabled', { hasText: letter }).first().click();
  }
  await inside.getByText('أحسنت!').waitFor();
  await phone.shot('utility-spell');
});

test('an update that arrives damaged keeps the installed version, and a whole one replaces it', async () => {
  const version = (number) =>
    utilityZip({ version: `${number}.0.0` }, { 'main.js': `document.body.append('Edition ${number}')\r\n` });
  await importZip(server, version(1));
  const phone = await open(await server.signIn(), '/utilities');
  await openUtility(phone, 'Greeting');
  await importZip(server, version(2));
  await phone.go('/utilities');

  const body = Buffer.from(version(2)).fill(0, 60, 70);
  await phone.page.route('**/package', (route) => route.fulfill({ body, contentType: 'application/zip' }), {
    times: 1,
  });
  await phone.tap('Update: Greeting');
  await phone.sees(/did not arrive whole/);
  await phone.tap('Open: Greeting');
  await shows(phone, 'Edition 1');
  await phone.tap('Back');
  await phone.tap('Update: Greeting');
  await phone.button('Update: Greeting').waitFor({ state: 'hidden' });
  await phone.tap('Open: Greeting');
  await shows(phone, 'Edition 2');
  await phone.tap('Back');
  await phone.tap('Remove: Greeting');
  await phone.tap('Remove');
  await phone.button('Download: Greeting').waitFor();
});

/** Runs as a utility's script. */
async function tryTheWalls(address) {
  const load = (tag) =>
    new Promise((onload, onerror) =>
      document.body.append(Object.assign(document.createElement(tag), { onload, onerror, src: address })),
    );
  const tries = {
    fetch: () => fetch(address, { mode: 'no-cors' }),
    picture: () => load('img'),
    script: () => load('script'),
    webrtc: () => new RTCPeerConnection(),
    storage: () => localStorage.length,
    database: () => indexedDB.open('any'),
    app: () => top.localStorage.length,
    holder: () => parent.document.body,
  };
  const allowed = [];
  for (const [name, attempt] of Object.entries(tries)) {
    await Promise.resolve()
      .then(attempt)
      .then(
        () => allowed.push(name),
        () => {},
      );
  }
  const leave = Object.assign(document.createElement('button'), { textContent: `Allowed: [${allowed}]` });
  leave.onclick = () => location.assign(address);
  document.body.append(leave);
}

test('a utility reaches neither the network nor the app’s storage', async (t) => {
  let [connections, requests] = [0, 0];
  const listener = createServer((request, response) => response.end()).on('connection', () => (connections += 1));
  listener.on('request', () => (requests += 1));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close().closeAllConnections());
  const address = `http://127.0.0.1:${listener.address().port}/`;
  await importZip(
    server,
    utilityZip({ id: 'walls', title: { en: 'Walls' } }, { 'main.js': `(${tryTheWalls})('${address}')` }),
  );

  const phone = await open(await server.signIn(), '/utilities');
  // The browser reports a request that it then blocks, so here the listener is the judge.
  phone.page.context().removeAllListeners('request');
  const inside = await openUtility(phone, 'Walls');
  await inside.getByText('Allowed: []').waitFor();
  assert.equal(connections, 0);

  // Chromium opens a connection ahead of any navigation, even one that it then refuses.
  const refused = phone.page.waitForEvent('console', (message) => message.text().includes('frame-src'));
  await press(inside, 'Allowed: []');
  await refused;
  assert.equal(requests, 0);
});
