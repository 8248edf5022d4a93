import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { startTestServer } from '../../support/server.js';
import { launchBrowser } from './browser.js';
import { holdPhone } from './phone.js';
import { savedSession } from './saved-session.js';

const WAIT_MS = 20_000;
const SMALL_PHONE = {
  viewport: { width: 360, height: 740 },
  locale: 'en-KE',
  timezoneId: 'Africa/Nairobi',
  colorScheme: process.env.SCREENSHOTS === 'dark' ? 'dark' : 'light',
  // The worker would hide requests from `page.route`. A journey that starts the app offline allows it.
  serviceWorkers: 'block',
};

/**
 * A real demo server and a browser for one file of journeys; `options` are `startTestServer`'s. After each test its
 * phones are closed, and it fails if a page threw or contacted anyone but our server.
 */
export async function startJourneys({ start = startTestServer, ...options } = {}) {
  const [server, browser] = await Promise.all([start(options), launchBrowser()]);
  const faults = [];
  // Printed at once, since a test that then times out would report only the wait.
  const noteFault = (fault) => faults.push(fault) && console.error(fault);

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(faults.splice(0), []);
  });
  after(async () => {
    await browser.close();
    await server.stop();
  });

  /**
   * A phone of its own for `user` (from `server.signIn`, or null), showing `path`. `settings` are Playwright's,
   * and `script` runs in each page before the app.
   */
  async function open(user, path = '/', { script, ...settings } = {}) {
    const storageState = user ? savedSession(server.url, user.token, await user.get('/me')) : undefined;
    const context = await browser.newContext({ ...SMALL_PHONE, storageState, ...settings });
    if (script) await context.addInitScript(script);
    context.setDefaultTimeout(WAIT_MS);
    context.on('weberror', (fault) => noteFault(fault.error().stack));
    context.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(server.url))
        noteFault(`Contacted ${request.url()}`);
    });
    const phone = holdPhone(await context.newPage(), server.url);
    await phone.go(path);
    return phone;
  }

  return { server, open };
}
