// Bytes only: timings are for `npm run bench:app`. These need the full build, not the --quick one.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LANGUAGE_CODES } from '../../domain/languages.js';
import { startTestServer } from '../support/server.js';
import { launchBrowser } from './support/browser.js';
import { makeChat } from './support/chat.js';
import { keptOffline } from './support/kept-offline.js';
import { BYTE_BUDGETS, openMeteredLink } from './support/metered-link.js';
import { holdPhone } from './support/phone.js';
import { savedSession } from './support/saved-session.js';

const [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
after(async () => {
  await browser.close();
  await server.stop();
});

async function openPhone(t, settingsFor) {
  const link = await openMeteredLink(server.url);
  const context = await browser.newContext({ viewport: { width: 360, height: 740 }, ...settingsFor(link.url) });
  t.after(() => context.close().then(link.close));
  return { link, phone: holdPhone(await context.newPage(), link.url) };
}

function assertWithin(t, kind, bytes) {
  const message = `${kind}: ${bytes} bytes, of a budget of ${BYTE_BUDGETS[kind]}`;
  t.diagnostic(message);
  assert.ok(bytes <= BYTE_BUDGETS[kind], message);
}

for (const locale of LANGUAGE_CODES) {
  test(`a first visit in "${locale}" is within its budget`, async (t) => {
    const { link, phone } = await openPhone(t, () => ({ locale }));
    const bytes = await link.count(async () => {
      await phone.go('/');
      await phone.page.locator(`html[lang=${locale}] input`).waitFor();
      await phone.page.evaluate(() => document.fonts.ready.then(() => {}));
    });
    assertWithin(t, 'firstVisit', bytes);
  });
}

test('a later visit, and reconnecting with nothing new, are within theirs', async (t) => {
  const user = await server.signIn();
  await makeChat(user, [], 'Market friends');
  const me = await user.get('/me');
  const { link, phone } = await openPhone(t, (url) => ({ storageState: savedSession(url, user.token, me) }));
  const connects = () => phone.page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  const visit = async () => {
    await Promise.all([connects(), phone.go('/')]);
    await phone.sees('Market friends');
    await keptOffline(phone);
  };

  // Twice, so that a slow machine has also fetched all the screens that are kept for offline use.
  await link.count(visit);
  await link.count(visit);
  assertWithin(t, 'laterVisit', await link.count(visit));
  assertWithin(t, 'reconnect', await link.count(() => Promise.all([connects(), link.drop()])));
});
