import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { after, mock, test } from 'node:test';
import { tidyEmbedded } from '../../server/core/database/embedded.js';
import { openDatabase } from '../../server/core/database/index.js';
import { openPglite } from '../../server/core/database/pglite.js';
import { afterCommit, inTransaction } from '../../server/core/database/transaction.js';
import { createLog } from '../../server/core/log.js';
import { removeFolder, temporaryFolder } from '../support/data-folder.js';

const root = await temporaryFolder();
const folder = path.join(root, 'database');
const log = createLog('silent');
after(() => removeFolder(root));

test('a folder that was killed half-made is made again, and a commit reaches the disk', async () => {
  fs.mkdirSync(`${folder}.new`);
  fs.writeFileSync(`${folder}.new/PG_VERSION`, 'half');
  const fsync = mock.method(fs, 'fsyncSync');
  syncBuiltinESMExports();

  const database = await openPglite(folder);
  await database.exec('CREATE TABLE things (id int PRIMARY KEY, filler text)');
  fsync.mock.resetCalls();
  await database.exec("INSERT INTO things VALUES (0, '')");
  assert.ok(fsync.mock.callCount() > 0);
  await database.close();
  assert.deepEqual(fs.readdirSync(root), ['database']);
});

test('behind the pg driver', async (t) => {
  const { db, pool, close } = await openDatabase({}, { folder, log });
  t.after(close);
  const count = async () => (await pool.query('SELECT count(*) FROM things')).rows[0].count;

  await t.test('a slow query leaves the event loop free', async () => {
    let turns = 0;
    const ticker = setInterval(() => turns++, 1);
    await pool.query('SELECT count(*) FROM generate_series(1, 500000)');
    clearInterval(ticker);
    assert.ok(turns > 1);
  });

  await t.test('a dropped connection takes its open transaction with it', async () => {
    const client = await pool.connect();
    await client.query("BEGIN; INSERT INTO things VALUES (1, '')");
    client.release(true);
    assert.equal(await count(), 1);
  });

  await t.test('a failed statement rolls back, runs no effect and leaves the session usable', async () => {
    const effects = [];
    const insert = (...ids) =>
      inTransaction({ db, log }, async (ctx) => {
        await afterCommit(ctx, (ctx) =>
          ctx.db
            .selectFrom('things')
            .selectAll()
            .execute()
            .then(() => effects.push(ids)),
        );
        for (const id of ids) await inTransaction(ctx, (ctx) => ctx.db.insertInto('things').values({ id }).execute());
      });
    const [failed] = await Promise.allSettled([insert(2, 0), insert(3)]);
    assert.deepEqual([failed.reason.code, effects, await count()], ['23505', [[3]], 2]);
  });

  await t.test('tidying keeps a table that is rewritten again and again from growing', async () => {
    await pool.query("INSERT INTO things SELECT n, repeat('x', 500) FROM generate_series(10, 2000) n");
    const size = async () => (await pool.query("SELECT pg_relation_size('things') AS bytes")).rows[0].bytes;
    const fresh = await size();
    for (let round = 0; round < 6; round++) {
      await pool.query('UPDATE things SET filler = reverse(filler)');
      await tidyEmbedded(pool);
    }
    assert.ok((await size()) < 2.5 * fresh);
  });
});
