import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, mock, test } from 'node:test';
import WebSocket from 'ws';
import { createClient } from '../../app/src/controllers/client-core.js';
import { createSocket } from '../../app/src/controllers/socket-core.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

function clientOf(baseURL, user, options) {
  const events = { onReach: mock.fn(), onUnauthorized: mock.fn() };
  const api = createClient({ baseURL, getToken: () => user.token, newId: randomUUID, ...events, ...options });
  return {
    api,
    isOnline: () => events.onReach.mock.calls.at(-1).arguments[0],
    signOuts: () => events.onUnauthorized.mock.callCount(),
  };
}

/** Something between the phone and the server. */
async function startMiddlebox(t, handle) {
  const box = createServer(handle).listen(0, '127.0.0.1');
  await once(box, 'listening');
  t.after(() => box.close().closeAllConnections());
  return `http://127.0.0.1:${box.address().port}`;
}

test("the app's client gives the body, or the server's refusal", async () => {
  const user = await server.signIn({ name: 'Awa' });
  const { api, isOnline } = clientOf(server.url, user);
  assert.equal((await api.get('/me')).name, 'Awa');
  await assert.rejects(api.patch('/me', { name: 'x'.repeat(5000) }), {
    name: 'ApiError',
    status: 400,
    fields: { name: 'field_too_long' },
    permanent: true,
    offline: false,
  });
  assert.equal(isOnline(), true);
});

test('A2: a sign-in page is offline whatever its status, and only our own 401 ends the session', async (t) => {
  const user = await server.signIn();
  const portal = await startMiddlebox(t, (request, response) => {
    const [, status, kind] = request.url.split('/');
    response.writeHead(Number(status), { 'content-type': kind === 'json' ? 'application/json' : 'text/html' });
    response.end(kind === 'json' ? '{"error":"log in"}' : '<h1>Buy a voucher</h1>');
  });
  const trapped = clientOf(portal, user);
  for (const path of ['/200', '/401', '/403', '/404', '/502', '/511', '/401/json']) {
    await assert.rejects(trapped.api.post(path, {}), { offline: true, permanent: false }, path);
    await assert.rejects(trapped.api.get(path, {}, { responseType: 'arraybuffer' }), { offline: true }, path);
  }
  assert.deepEqual([trapped.isOnline(), trapped.signOuts()], [false, 0]);

  const direct = clientOf(server.url, user);
  await user.post('/auth/sign-out', {});
  await assert.rejects(direct.api.get('/me'), { status: 401, permanent: false });
  assert.deepEqual([direct.isOnline(), direct.signOuts()], [true, 1]);
});

test('a write whose answers are lost is repeated under one id, by the client and then by the user', async (t) => {
  const user = await server.signIn();
  const ids = [];
  let answers = false;
  const lossy = await startMiddlebox(t, async (request, response) => {
    const body = await json(request);
    ids.push(body.id);
    const result = await user.post(request.url, body);
    if (answers) response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(result));
  });
  const { api } = clientOf(lossy, user, { timeoutsMs: [200, 200] });
  const sendTest = (options) => api.post('/notifications/test', { module: 'chat' }, options);

  await assert.rejects(sendTest(), { offline: true });
  await eventually(() => assert.equal(ids.length, 2));
  answers = true;
  await sendTest({ timeouts: [0] });
  assert.deepEqual([ids.length, new Set(ids).size], [3, 1]);
  assert.equal((await user.get('/notifications')).items.length, 1);

  await sendTest({ timeouts: [0] });
  assert.equal((await user.get('/notifications')).items.length, 2);
});

test('an answer for a user who has since left is dropped', async () => {
  const session = { ...(await server.signIn()) };
  const asking = clientOf(server.url, session).api.get('/me');
  session.token = 'the next user';
  await assert.rejects(asking, { code: 'session_ended' });
});

test("the app's socket signs in, outlives a restart of the server, and stops when its session is revoked", async (t) => {
  const user = await server.signIn();
  const socket = createSocket({
    connect: () => new WebSocket(`${server.url.replace('http', 'ws')}/ws`),
    getToken: () => user.token,
    timing: { firstMs: 20, longestMs: 100 },
  });
  t.after(socket.stop);
  const next = (type) => new Promise((resolve) => socket.on(type, resolve));

  socket.start();
  await next('ready');
  await server.restart(() => assert.rejects(socket.request({ type: 'nothing' }, 'never'), { offline: true }));
  await eventually(() => socket.request({ type: 'ping' }, 'pong'));

  await Promise.all([next('unauthorized'), user.post('/auth/sign-out', {})]);
  assert.equal(socket.isReady(), false);
});
