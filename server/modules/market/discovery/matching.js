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

/** The ids of all that match, or undefined when the search is a common one. */
export async function fewHits(ctx, table, search) {
  const { rows } = await sql`WITH hits AS MATERIALIZED (${indexed(table, search)})
    SELECT id FROM hits LIMIT ${COMMON_FROM_ROWS}`.execute(ctx.db);
  const isCommon = rows.length === COMMON_FROM_ROWS;
  commonSearches.set(table + search, isCommon);
  return isCommon ? undefined : rows.map(({ id }) => id);
}

/**
 * A page of the rows of `table` that match `search`. `stalls` and `rows` select the ids in scope, `ofStall` selects those
 * of the stall `walked.id` in order, and `load` turns a query of ids into the page.
 */
export async function findMatching(ctx, { table, search, stalls, rows, ofStall, load }, scope, window) {
  const { offset, limit } = window;
  // Inside ARRAY() their number is hidden from the planner, which then starts from them and not from the stalls.
  const sorted = (ids) =>
    load(pageOfIds(rows.where(sql`${sql.ref(`${table}.id`)} = ANY(ARRAY(${ids}))`), scope, window));

  const isCommon = commonSearches.get(table + search);
  if (isCommon === false) return sorted(indexed(table, search));
  const hits = !isCommon && (await fewHits(ctx, table, search));
  if (hits) return hits.length ? sorted(sql`SELECT unnest(${hits}::uuid[])`) : [];

  // A lateral join keeps the stalls' order, and stops once the page is full. An ORDER BY would read them all.
  const first = pageOfIds(stalls, scope, { limit: (offset + limit) * STALLS_WALKED_A_RESULT });
  const found = await load(sql`
    SELECT hit.id FROM (${first}) walked, LATERAL ${ofStall.where(matchesRow(table, search)).limit(offset + limit)} hit
    OFFSET ${offset} LIMIT ${limit}`);
  return found.length === limit ? found : sorted(indexed(table, search));
}
