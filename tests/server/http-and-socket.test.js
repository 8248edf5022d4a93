import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { CORE_LIMITS } from '../../domain/limits/core.js';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';

const server = await startTestServer();
after(server.stop);
const user = await server.signIn();

async function statusWith(path, headers) {
  const [response] = await once(http.get(server.url + path, { headers }), 'response');
  return response.resume().statusCode;
}

test('health and the OpenAPI description need no token', async () => {
  assert.equal((await server.visitor.get('/health')).status, 'ok');
  const { paths } = await server.visitor.get('/openapi.json');
  assert.ok(paths['/auth/verify'].post.requestBody);
});

test('demo answers only requests that are addressed to loopback and not forwarded', async () => {
  const upgrade = { connection: 'upgrade', upgrade: 'websocket', 'sec-websocket-version': '13' };
  assert.equal(await statusWith('/health', { host: 'localhost:8080' }), 200);
  for (const headers of [{ host: 'shop.example.com' }, { 'x-forwarded-for': '127.0.0.1' }, { forwarded: 'for=x' }]) {
    assert.equal(await statusWith('/health', headers), 403);
    assert.equal(await statusWith('/ws', { ...headers, ...upgrade }), 403);
  }
});

test('demo lets only pages on this machine read its answers', async () => {
  const allowed = async (origin) =>
    (await user.request('GET', '/health', undefined, { origin })).headers.get('access-control-allow-origin');
  assert.equal(await allowed('http://localhost:8081'), 'http://localhost:8081');
  assert.equal(await allowed('http://localhost.example.com'), null);
});

test('every bad request gets the one error shape', async () => {
  await assertRefused(user.get('/nowhere'), 404, 'not_found');
  await assertRefused(user.get('/users/not-an-id'), 404, 'not_found');
  await assertRefused(user.get('/users/%E0%A4%A'), 400, 'unreadable_request');
  await assertRefused(user.get('/reports?cursor=abc'), 400, 'bad_cursor');
  await assertRefused(user.get('/reports?limit=1e30'), 400, 'field_too_big');
  await assertRefused(user.patch('/me', { name: 'x'.repeat(CORE_LIMITS.bodyBytes) }), 413, 'body_too_large');
  const { fields } = await assertRefused(user.patch('/me', { isFindable: 'yes' }), 400, 'field_invalid');
  assert.deepEqual(fields, { isFindable: 'field_invalid' });

  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
  const broken = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body: '{"name":' });
  assert.deepEqual([broken.status, (await broken.json()).error.code], [400, 'unreadable_request']);
});

test('a socket must begin with a good token', async () => {
  for (const first of [{ type: 'auth', token: 'wrong' }, { type: 'ping' }]) {
    const socket = await openSocket(server.url);
    socket.send(first);
    assert.equal(await socket.closed, 4401);
  }
});

test('a broken or unknown frame gets an error, and the socket carries on', async () => {
  const socket = await user.connect();
  for (const text of ['{"type":', 'null', '{"type":"constructor"}']) socket.ws.send(text);
  await socket.settle();
  assert.deepEqual(
    socket.all('error').map(({ error }) => error.code),
    ['broken_frame', 'broken_frame', 'unknown_frame'],
  );
});

test('a flood is refused and an oversized frame closes only its own socket', async () => {
  const [flooder, oversized, bystander] = [await user.connect(), await user.connect(), await user.connect()];
  for (let sent = 0; sent < 3 * CORE_LIMITS.socketBurst; sent++) flooder.send({ type: 'ping' });
  assert.equal((await flooder.next('error')).error.code, 'too_many_requests');
  oversized.ws.send('x'.repeat(CORE_LIMITS.frameBytes + 1));
  assert.equal(await oversized.closed, 1009);
  await bystander.settle();
});
