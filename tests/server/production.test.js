import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { DEMO_CODE } from '../../domain/accounts.js';
import { DAY } from '../../domain/durations.js';
import { MEDIA_LIMITS } from '../../domain/limits/media.js';
import { freePort } from '../../scripts/services/process.js';
import { loadConfig } from '../../server/core/config.js';
import { startServer } from '../../server/start.js';
import { assertRefused, createClient, newPhone } from '../support/client.js';
import { startMailServer } from '../support/code-servers.js';
import { createTestData } from '../support/data-folder.js';
import { jpeg } from '../support/pictures.js';
import { assertStrictHeaders } from '../support/page-headers.js';
import { startTestServer } from '../support/server.js';
import { STALL } from '../support/stalls.js';

const CODES_PER_DAY = 5;

const mail = await startMailServer();
const env = { ...mail.env, METRICS_PORT: await freePort(), UPLOAD_QUOTA_MB: 1, CODES_PER_DAY };
const server = await startTestServer({ mode: 'serve', env });
after(() => server.stop().then(mail.stop));

const requestCode = (email = `${randomUUID()}@example.com`) => server.visitor.post('/auth/request-code', { email });

async function signInByMail() {
  const email = `${randomUUID()}@example.com`;
  await requestCode(email);
  const [code] = /\b\d{6}\b/.exec(/^Subject: .*/m.exec(mail.take()[0].text)[0]);
  const user = createClient(server.url, (await server.visitor.post('/auth/verify', { email, code })).token);
  await user.patch('/me', { name: 'Njeri', country: 'KE' });
  return user;
}

const [user, other] = [await signInByMail(), await signInByMail()];
const stall = await user.post('/stalls', STALL);

test('the server is ready only while its database answers, and healthy either way', async (t) => {
  assert.equal((await server.visitor.get('/ready')).status, 'ok');
  t.mock.method(server.ctx.pool, 'query', () => Promise.reject(new Error('The database is down')));
  await assertRefused(server.visitor.get('/ready'), 503, 'server_fault');
  assert.equal((await server.visitor.get('/health')).status, 'ok');
});

test('metrics are served only on their own port, and name routes but no ids', async () => {
  await assertRefused(user.get('/metrics'), 404, 'not_found');
  await user.get(`/stalls/${stall.id}`);
  await user.connect();
  const metrics = await (await fetch(`http://127.0.0.1:${env.METRICS_PORT}/metrics`)).text();
  assert.match(metrics, /^http_request_duration_seconds_count{method="GET",route="\/stalls\/:id",status="200"} 1$/m);
  assert.match(metrics, /^connected_users 1$/m);
  assert.ok(!metrics.includes(stall.id));

  const { metrics: byDefault } = loadConfig({ mode: 'serve' }, {});
  const { metrics: whenAsked } = loadConfig({ mode: 'serve' }, { METRICS_PORT: '9100' });
  assert.deepEqual([byDefault, whenAsked.host], [undefined, '127.0.0.1']);
});

test('public pages carry security headers and a strict content policy', async () => {
  for (const path of [`/s/${stall.id}`, `/s/${stall.id}/poster`, '/s/cut-short']) {
    assertStrictHeaders(await server.visitor.request('GET', path));
  }
});

test('uploads stop at the quota, for that user only, until the old ones no longer count', async () => {
  const side = MEDIA_LIMITS.pictureSide / 2;
  const noise = await sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } })
    .png()
    .toBuffer();
  const { bytes } = await user.upload(noise);
  for (let used = bytes; used + bytes <= 2 ** 20; used += bytes) await user.upload(noise);
  await assertRefused(user.upload(noise), 413, 'upload_quota_used');
  await other.upload(noise);
  server.clock.advance(MEDIA_LIMITS.quotaDays * DAY + 1);
  await user.upload(noise);
});

test('an upload that is never attached is removed with its file, and an attached one stays', async () => {
  const [unused, attached] = [await other.upload(await jpeg()), await other.upload(await jpeg())];
  await other.patch('/me', { photoUrl: attached.url });
  const { db } = server.ctx;
  const { fileKey } = await db.selectFrom('media').select('fileKey').where('id', '=', unused.id).executeTakeFirst();
  const statusesAfter = async (days) => {
    server.clock.advance(days * DAY);
    // The first sweep forgets the upload, and the second removes its file.
    for (let sweeps = 0; sweeps < 2; sweeps++) await server.sweep();
    return Promise.all([unused, attached].map(async ({ url }) => (await other.request('GET', url)).status));
  };
  const isOnDisk = async () =>
    (await readdir(server.dataDir, { recursive: true })).some((name) => name.includes(fileKey));

  assert.deepEqual([await statusesAfter(MEDIA_LIMITS.unusedDays - 1), await isOnDisk()], [[200, 200], true]);
  assert.deepEqual([await statusesAfter(2), await isOnDisk()], [[404, 200], false]);
});

test('codes stop at the day’s cap, whoever asks', async () => {
  const sentToSignIn = 2;
  for (let sent = sentToSignIn; sent < CODES_PER_DAY; sent++) await requestCode();
  await assertRefused(requestCode(), 429);
  assert.equal(mail.take().length, CODES_PER_DAY - sentToSignIn);
});

test('forwarding headers are believed only from TRUSTED_PROXIES, which is empty by default', async () => {
  const forwarded = { 'x-forwarded-proto': 'https', 'x-forwarded-host': 'shop.example.com' };
  const isBelieved = async () =>
    (await (await server.visitor.request('GET', `/s/${stall.id}`, undefined, forwarded)).text()).includes(
      'https://shop.example.com',
    );
  assert.equal(await isBelieved(), false);
  await server.restart(() => (env.TRUSTED_PROXIES = '127.0.0.1'));
  assert.equal(await isBelieved(), true);
});

test('demo --lan prints a random code and refuses the fixed one', async (t) => {
  const data = await createTestData();
  const config = loadConfig({ mode: 'demo', lan: true, port: 0, dataDir: data.dataDir }, data.env);
  assert.equal(config.host, '0.0.0.0');
  const lan = await startServer({ ...config, host: '127.0.0.1' }, { sweeping: false });
  t.after(() => lan.stop().then(data.remove));
  const visitor = createClient(`http://127.0.0.1:${lan.port}`);

  const phone = newPhone();
  const printed = t.mock.method(console, 'log', () => {});
  await visitor.post('/auth/request-code', { phone });
  const [, to, code] = /^Code for (\S+): (\d{6})$/.exec(printed.mock.calls[0].arguments[0]);
  assert.equal(to, phone);
  await assertRefused(visitor.post('/auth/verify', { phone, code: DEMO_CODE }), 400, 'code_wrong');
  assert.ok((await visitor.post('/auth/verify', { phone, code })).token);
});
