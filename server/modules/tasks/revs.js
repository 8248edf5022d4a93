import { sql } from 'kysely';
import { cursorReader, toPage } from '../../core/paging.js';
import * as s from '../../core/schema.js';

export const anyRev = s.integer(0, Number.MAX_SAFE_INTEGER);
const readCursor = cursorReader(anyRev, s.id);

/**
 * The row stays locked until the commit, so a scope's revs become visible in order and `since` can skip none. They keep
 * up with the clock, so that changes made after restoring a backup still follow what phones have seen.
 */
export async function nextRev(ctx, scopeId) {
  const { rev } = await ctx.db
    .insertInto('taskRevs')
    .values({ scopeId, rev: ctx.clock.now().getTime() })
    .onConflict((clash) => clash.column('scopeId').doUpdateSet({ rev: sql`greatest(task_revs.rev + 1, excluded.rev)` }))
    .returning('rev')
    .executeTakeFirstOrThrow();
  return rev;
}

/**
 * Pages `table`'s rows, oldest change first. Rows for which `isVisible` fails are left out of a plain list, and with
 * `since` come as `{id, rev, deleted}`, so that the app drops its copy.
 */
export async function pageByRev(query, { since, cursor, limit }, { table, key = 'id', isVisible }) {
  const [rev, id] = [sql.ref(`${table}.rev`), sql.ref(`${table}.${key}`)];
  const last = readCursor(cursor);
  const rows = await query
    .select((eb) => isVisible(eb).as('isVisible'))
    .where(since === undefined ? isVisible : sql`${rev} > ${since}`)
    .$if(Boolean(last), (rest) => rest.where(sql`(${rev}, ${id}) > (${last[0]}, ${last[1]})`))
    .orderBy(rev)
    .orderBy(id)
    .limit(limit + 1)
    .execute();
  const shown = rows.map((row) => (row.isVisible ? row : { id: row.id, rev: row.rev, deleted: true }));
  return toPage(shown, limit, (row) => [row.rev, row.id]);
}
