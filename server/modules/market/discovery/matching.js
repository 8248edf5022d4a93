import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../../../domain/durations.js';
import { pageOfIds } from './scope.js';

// PostgreSQL takes every prefix for a common word, and walks a whole market to look for a rare one. So we choose: a rare
// word is looked up in the index and its few rows are sorted, while a common one turns up among the first stalls.
const COMMON_FROM_ROWS = 300;
const STALLS_WALKED_A_RESULT = 60;

// Only a hint, so it may be stale, or shared by servers in one process.
const commonSearches = new LRUCache({ max: 5000, ttl: 10 * MINUTE });

const indexed = (table, search) => sql`SELECT id FROM ${sql.table(table)} WHERE search @@ ${search}::tsquery`;

/** As `@@`, but never through the index. */
export const matchesRow = (table, search) => sql`ts_match_vq(${sql.ref(`${table}.search`)}, ${search}::tsquery)`;

async function isCommon(ctx, table, search) {
  const known = commonSearches.get(table + search);
  if (known !== undefined) return known;
  const { rows } = await sql`WITH hits AS MATERIALIZED (${indexed(table, search)})
    SELECT FROM hits OFFSET ${COMMON_FROM_ROWS} LIMIT 1`.execute(ctx.db);
  commonSearches.set(table + search, rows.length > 0);
  return rows.length > 0;
}

/**
 * A page of the rows of `table` that match `search`. `stalls` and `rows` select the ids in scope, `ofStall` selects those
 * of the stall `walked.id` in order, and `load` turns a query of ids into the page.
 */
export async function findMatching(ctx, { table, search, stalls, rows, ofStall, load }, scope, window) {
  const { offset, limit } = window;
  if (await isCommon(ctx, table, search)) {
    const first = pageOfIds(stalls, scope, { limit: (offset + limit) * STALLS_WALKED_A_RESULT });
    const found = await load(sql`
      SELECT hit.id FROM unnest(ARRAY(${first})) WITH ORDINALITY AS walked (id, place),
      LATERAL ${ofStall.where(matchesRow(table, search)).limit(offset + limit)} hit
      ORDER BY walked.place OFFSET ${offset} LIMIT ${limit}`);
    if (found.length === limit) return found;
  }
  const hits = rows.where(sql`${sql.ref(`${table}.id`)} = ANY(ARRAY(${indexed(table, search)}))`);
  return load(pageOfIds(hits, scope, window));
}
