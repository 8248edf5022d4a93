import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { describeTables } from '../../server/backup/tables.js';
import { removeDiscardedFiles, whileFilesAreHeld } from '../../server/core/files.js';
import { createClient } from '../support/client.js';
import { runCommandLine, spawnServer } from '../support/command.js';
import { createTestData, removeFolder, temporaryFolder, withContextOn } from '../support/data-folder.js';
import { jpeg } from '../support/pictures.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ samples: true });
const [folder, target] = [await temporaryFolder(), await createTestData()];
after(() => Promise.all([server.stop(), removeFolder(folder), target.remove()]));

const backup = path.join(folder, 'backup.tar.gz');
const run = (command, file, { dataDir, env }) => runCommandLine([command, file, '--data', dataDir], env);
const user = await server.signIn({ name: 'Ẹ̀wà "Mama" \\ O’Neil' });
const photo = await user.upload(await jpeg());

async function contentsOf({ pool }) {
  const contents = {};
  for (const { name } of await describeTables(pool)) {
    contents[name] = (await pool.query(`SELECT t::text FROM ${name} t`)).rows.map(({ t }) => t).sort();
  }
  return contents;
}

test('a backup of a running server restores whole, and users stay signed in', async () => {
  assert.match((await run('backup', backup, server)).output, /^Backed up/);
  // On PostgreSQL, the rows pass through the embedded database on their way.
  const embedded = { dataDir: path.join(folder, 'embedded'), env: {} };
  if (target.env.DATABASE_URL) {
    assert.match((await run('restore', backup, embedded)).output, /^Restored/);
    assert.match((await run('backup', backup, embedded)).output, /^Backed up/);
  }
  assert.match((await run('restore', backup, target)).output, /^Restored/);
  assert.deepEqual(await withContextOn(target, contentsOf), await contentsOf(server.ctx));

  const restored = await spawnServer(target);
  try {
    const again = createClient(restored.url, user.token);
    assert.equal((await again.get('/me')).name, user.name);
    assert.equal((await (await again.request('GET', photo.url)).arrayBuffer()).byteLength, photo.bytes);
  } finally {
    await restored.stop();
  }
});

test('restore refuses a place that holds data, and a file that is cut short or is something else', async () => {
  assert.match((await run('restore', backup, target)).output, /already holds data/);
  const damaged = path.join(folder, 'damaged');
  for (const content of [(await readFile(backup)).subarray(0, -200), 'name,price']) {
    await writeFile(damaged, content);
    const { code, output } = await run('restore', damaged, target);
    assert.deepEqual([code, /not a whole backup/.test(output)], [1, true], output);
  }
});

test('a deleted file outlasts a backup that is under way, and no longer', async () => {
  const { fileKey } = await server.ctx.db.selectFrom('media').selectAll().where('id', '=', photo.id).executeTakeFirst();
  await whileFilesAreHeld(server.ctx, async () => {
    await user.delete('/me');
    await removeDiscardedFiles(server.ctx);
    (await server.ctx.files.read(fileKey)).destroy();
  });
  await removeDiscardedFiles(server.ctx);
  await assert.rejects(server.ctx.files.read(fileKey), { code: 'ENOENT' });
});

test('data and backups from a newer release are refused', async () => {
  await server.ctx.pool.query("INSERT INTO kysely_migration VALUES ('999-from-the-future', '2099-01-01T00:00:00Z')");
  await server.command('backup', backup);
  assert.match((await run('restore', backup, target)).output, /newer release/);
  await withContextOn(target, ({ pool }) =>
    pool.query("INSERT INTO kysely_migration VALUES ('999-future', '2099-01-01')"),
  );
  await assert.rejects(withContextOn(target, contentsOf), /newer release/);
});
