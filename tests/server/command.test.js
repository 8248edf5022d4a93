import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { createClient, signIn } from '../support/client.js';
import { runCommandLine, spawnServer } from '../support/command.js';
import { createTestData } from '../support/data-folder.js';

const data = await createTestData();
const run = (args, env) => runCommandLine([...args, '--data', data.dataDir], { ...data.env, ...env });
let server = await spawnServer({ ...data, env: { ...data.env, LOG_LEVEL: 'debug' } });
after(() => server.stop().then(data.remove));
const [first, second] = [await signIn(server.url, { name: 'Wanjiku' }), await signIn(server.url)];

async function assertFails(running, message) {
  const { code, output } = await running;
  assert.equal(code, 1);
  assert.match(output, message);
  assert.doesNotMatch(output, /\n +at /);
}

test('a second server on the same data folder is refused', () =>
  assertFails(run(['demo', '--port', '0']), /Another server is using/));

test('grant-moderator reaches a running server, through a socket that only its owner can open', async () => {
  assert.deepEqual(await run(['grant-moderator', first.phone]), {
    code: 0,
    output: 'Wanjiku is now a platform moderator.\n',
  });
  assert.ok((await first.get('/me')).roles.includes('moderator'));
  await assertFails(run(['grant-moderator', '+254799999999']), /No account uses/);
  const socket = await readFile(path.join(data.dataDir, 'command-socket'), 'utf8');
  assert.equal((await stat(path.dirname(socket))).mode & 0o077, 0);
});

test('the log holds no token, number or text that users sent', async () => {
  await first.request('GET', '/reports?cursor=private-words');
  const socket = await first.connect();
  assert.equal(await server.stop(), 0);
  await socket.closed;
  assert.match(server.output(), /"route":"\/reports"/);
  for (const secret of [first.token, first.phone.slice(1), 'Wanjiku', 'private-words']) {
    assert.ok(!server.output().includes(secret), secret);
  }
});

test('serve refuses the data of demo, and settings that are not safe or not valid', async () => {
  const mail = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'codes@example.com', HOST: '127.0.0.1' };
  await assertFails(run(['serve'], mail), /belongs to `demo`/);
  await assertFails(run(['serve'], { ...mail, RATE_LIMITS: 'off' }), /only `demo`/);
  await assertFails(run(['demo'], { DATABASE_POOL: 'many' }), /DATABASE_POOL/);
});

test('grant-moderator works while the server is stopped, and sessions outlive a restart', async () => {
  assert.equal((await run(['grant-moderator', second.phone])).code, 0);
  server = await spawnServer(data);
  assert.ok((await createClient(server.url, second.token).get('/me')).roles.includes('moderator'));
});
