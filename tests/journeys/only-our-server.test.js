import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PEOPLE } from '../../server/demo/people.js';
import { assertStrictHeaders } from '../support/page-headers.js';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({ samples: true });

// Each tab, and a list that it asks the server for.
const TABS = { Market: '/stalls', Feed: '/posts', Fireplace: '/videos' };

test('A3: starting the app and using every tab contacts only our server', async () => {
  // A request that the content policy stops never reaches the network, and in the phone app nothing would stop it.
  const phone = await open(await server.signIn(PEOPLE.njeri), '/../health', { bypassCSP: true });
  const { page } = phone;
  const contacted = [];
  await page.route(
    (url) => url.origin !== server.url,
    (route) => route.abort(),
  );
  page.on('request', (request) => contacted.push(request.url()));
  page.on('websocket', (socket) => contacted.push(socket.url()));

  await phone.go('/');
  await phone.sees(PEOPLE.otieno.name);
  for (const [tab, list] of Object.entries(TABS)) {
    await Promise.all([page.waitForResponse((response) => new URL(response.url()).pathname === list), phone.tab(tab)]);
    await page.mouse.wheel(0, 2000);
  }
  await phone.tab('More');
  await Promise.all([page.waitForResponse(/\/wifi-zones\?/), phone.tap('Wi-Fi zones')]);

  const remote = contacted.filter((url) => /^(http|ws)/.test(url));
  assert.ok(
    remote.some((url) => url.startsWith('ws')),
    'The socket was seen too',
  );
  assert.deepEqual(new Set(remote.map((url) => new URL(url).host)), new Set([new URL(server.url).host]));
});

test('the app’s page carries security headers and a strict content policy', async () =>
  assertStrictHeaders(await server.visitor.request('GET', '/app/')));
