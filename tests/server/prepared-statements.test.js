import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { findById, findByIds } from '../../server/core/database/by-id.js';
import { inTransaction, writeWithNext } from '../../server/core/database/transaction.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ env: { DATABASE_POOL: '1' } });
after(server.stop);
const { ctx } = server;

await sql`CREATE TABLE jars (id uuid PRIMARY KEY, bean_count integer CHECK (bean_count >= 0))`.execute(ctx.db);
const insertJar = ({ db }, id, beanCount) => db.insertInto('jars').values({ id, beanCount });

async function newJar(beanCount) {
  const id = randomUUID();
  await insertJar(ctx, id, beanCount).execute();
  return id;
}

test('a write that travels with the next statement is seen by it, and is committed', async () => {
  const [first, last] = [randomUUID(), randomUUID()];
  await inTransaction(ctx, async (ctx) => {
    await writeWithNext(ctx, insertJar(ctx, first, 1));
    assert.deepEqual(await findById(ctx, 'jars', first), { id: first, beanCount: 1 });
    await writeWithNext(ctx, insertJar(ctx, last, 2));
  });
  assert.equal((await findByIds(ctx, 'jars', [first, last])).length, 2);
});

test('when such a write fails at the commit, or its transaction is given up, nothing is kept', async () => {
  const id = randomUUID();
  const endings = [
    [(ctx) => writeWithNext(ctx, insertJar(ctx, randomUUID(), -1)), { code: '23514' }],
    [() => Promise.reject(new Error('given up')), /given up/],
  ];
  for (const [end, error] of endings) {
    const work = (ctx) => writeWithNext(ctx, insertJar(ctx, id, 1)).then(() => end(ctx));
    await assert.rejects(inTransaction(ctx, work), error);
    assert.equal(await findById(ctx, 'jars', id), undefined);
  }
  await inTransaction(ctx, (ctx) => writeWithNext(ctx, insertJar(ctx, id, 3)));
  assert.equal((await findById(ctx, 'jars', id)).beanCount, 3);
});

test('reads that wait together each get their own rows, and a bad id fails alone', async () => {
  const [a, b] = [await newJar(1), await newJar(2)];
  const asked = [[b, a], [randomUUID()], ['nonsense'], [a]];
  const outcomes = await Promise.allSettled(asked.map((ids) => findByIds(ctx, 'jars', ids)));
  const counts = outcomes.map(({ value }) => value?.map(({ beanCount }) => beanCount));
  assert.deepEqual(counts, [[2, 1], [], undefined, [1]]);
});

test('a read that starts after a write sees it, even while an earlier read is under way', async () => {
  const id = await newJar(0);
  for (let beanCount = 1; beanCount <= 20; beanCount++) {
    const earlier = findById(ctx, 'jars', id);
    await ctx.db.updateTable('jars').set({ beanCount }).where('id', '=', id).execute();
    assert.equal((await findById(ctx, 'jars', id)).beanCount, beanCount);
    await earlier;
  }
});

test('a connection keeps a bounded number of statements', async () => {
  for (let n = 0; n < 400; n++) {
    const { rows } = await sql`SELECT ${sql.lit(n)} + ${1} AS total`.execute(ctx.db);
    assert.equal(rows[0].total, n + 1);
  }
  const { rows } = await sql`SELECT count(*) FROM pg_prepared_statements`.execute(ctx.db);
  assert.equal(rows[0].count, 250);
});

test('a migration under a running server fails no request', async () => {
  const id = await newJar(1);
  const read = (ctx) => findById(ctx, 'jars', id);
  await read(ctx);
  await ctx.pool.query('ALTER TABLE jars ADD has_lid boolean DEFAULT true');
  assert.equal((await read(ctx)).hasLid, true);
  await ctx.pool.query('ALTER TABLE jars ADD is_glass boolean DEFAULT true');
  assert.equal((await inTransaction(ctx, read)).isGlass, true);
});
