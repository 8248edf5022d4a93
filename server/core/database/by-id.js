import { sql } from 'kysely';
import { createBatcher } from '../batcher.js';

const readersByDatabase = new WeakMap();

async function readRows(db, table, idLists) {
  const ids = [...new Set(idLists.flat())];
  const { rows } = await sql`SELECT * FROM ${sql.table(table)} WHERE id = ANY (${ids})`.execute(db);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return idLists.map((wanted) => wanted.map((id) => byId.get(id)).filter(Boolean));
}

/**
 * The rows of `table` that have these ids, in their order. Reads that wait together share one statement, and so may
 * share a row: do not change it. Nothing is cached and the statement starts after the call, so no row is stale.
 */
export async function findByIds({ db }, table, ids) {
  if (db.isTransaction) return (await readRows(db, table, [ids]))[0];
  const readers = readersByDatabase.get(db) ?? readersByDatabase.set(db, {}).get(db);
  readers[table] ??= createBatcher((idLists) => readRows(db, table, idLists));
  return readers[table](ids);
}

export const findById = async (ctx, table, id) => (await findByIds(ctx, table, [id]))[0];
