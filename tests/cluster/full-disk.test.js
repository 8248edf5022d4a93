import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { startProcess } from '../../scripts/services/process.js';
import { signIn } from '../support/client.js';
import { spawnServer } from '../support/command.js';
import { createTestData, removeFolder, temporaryFolder, withContextOn } from '../support/data-folder.js';
import { eventually } from '../support/eventually.js';
import { jpeg } from '../support/pictures.js';

const DISK_MB = 128;
const MOST_WRITES = 20_000;

/** A small disk, mounted in a namespace of its own so that it needs no root and vanishes with the test. */
async function mountSmallDisk(t) {
  const folder = await temporaryFolder();
  const script = `mount -t tmpfs -o size=${DISK_MB}m none "$0" && echo mounted && exec sleep 3600`;
  const holder = await startProcess('unshare', ['--user', '--map-root-user', '--mount', 'sh', '-c', script, folder], {
    isReady: (output) => output.includes('mounted'),
  });
  t.after(() => holder.stop().then(() => removeFolder(folder)));
  return `/proc/${holder.pid}/root${folder}`;
}

test('a full disk gives errors and no corruption, and the server carries on once there is room', async (t) => {
  const [disk, empty] = [await mountSmallDisk(t), await createTestData()];
  const data = { dataDir: path.join(disk, 'data'), env: { RATE_LIMITS: 'off' } };
  await cp(empty.dataDir, data.dataDir, { recursive: true }).finally(empty.remove);
  const server = await spawnServer(data);
  t.after(() => server.stop('SIGKILL'));

  const [sender, recipient] = [await signIn(server.url), await signIn(server.url)];
  const chat = await sender.post('/conversations', { type: 'direct', memberIds: [recipient.id] });
  const acknowledged = [];
  async function send(message) {
    const response = await sender.request('POST', `/conversations/${chat.id}/messages`, message);
    const answer = await response.json();
    if (response.ok) acknowledged.push(message.id);
    else assert.equal(answer.error.code, 'server_fault');
    return response.ok;
  }
  const newMessage = () => ({ id: randomUUID(), body: Array.from({ length: 100 }, () => randomUUID()).join(' ') });
  assert.ok(await send(newMessage()));

  const filler = path.join(disk, 'filler');
  await assert.rejects(writeFile(filler, Buffer.alloc(DISK_MB * 2 ** 20)), { code: 'ENOSPC' });
  await assert.rejects(sender.upload(await jpeg()), { status: 500 });
  const refused = [];
  for (let writes = 0; refused.length < 5; writes++) {
    assert.ok(writes < MOST_WRITES, 'No write was refused');
    const message = newMessage();
    if (!(await send(message))) refused.push(message);
  }

  await rm(filler);
  for (const message of refused) await eventually(async () => assert.ok(await send(message)));
  await server.stop('SIGKILL');
  await withContextOn(data, async ({ pool }) => {
    const { rows } = await pool.query("SELECT id, seq FROM messages WHERE kind = 'text' ORDER BY seq");
    assert.deepEqual(rows.map(({ id }) => id).sort(), acknowledged.toSorted());
    assert.equal(rows.at(-1).seq, rows.length);
    await pool.query('VACUUM FULL');
  });
});

test('the embedded database recovers from a disk that fills under its log', async (t) => {
  const [disk, empty] = [await mountSmallDisk(t), await createTestData()];
  await cp(empty.dataDir, disk, { recursive: true }).finally(empty.remove);
  await withContextOn({ dataDir: disk, env: { LOG_LEVEL: 'silent' } }, async ({ pool }) => {
    await pool.query('CREATE TABLE tally AS SELECT 0 AS count');
    const filler = path.join(disk, 'filler');
    await assert.rejects(writeFile(filler, Buffer.alloc(DISK_MB * 2 ** 20)), { code: 'ENOSPC' });

    let acknowledged = 0;
    const countInNewLogFile = async () => {
      await pool.query('SELECT pg_switch_wal()');
      await pool.query('UPDATE tally SET count = count + 1');
      acknowledged++;
    };
    await assert.rejects(async () => {
      while (acknowledged < DISK_MB) await countInNewLogFile();
    }, /No space left/);

    await rm(filler);
    await eventually(countInNewLogFile);
    assert.deepEqual((await pool.query('SELECT count FROM tally')).rows, [{ count: acknowledged }]);
  });
});
