import { sql } from 'kysely';
import { createBatcher } from '../batcher.js';

const readersByDatabase = new WeakMap();

async function readRows(db, table, ids) {
  const { rows } = await sql`SELECT * FROM ${sql.table(table)} WHERE id = ANY (${[...new Set(ids)]})`.execute(db);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => byId.get(id));
}

/**
 * The row of `table` with this id, or nothing. Reads that wait together share one statement, and so may share a row:
 * do not change it. Nothing is cached, and the statement starts after the call, so the row is never stale.
 */
export async function findById({ db }, table, id) {
  if (db.isTransaction) return (await readRows(db, table, [id]))[0];
  const readers = readersByDatabase.get(db) ?? readersByDatabase.set(db, {}).get(db);
  readers[table] ??= createBatcher((ids) => readRows(db, table, ids));
  return readers[table](id);
}
