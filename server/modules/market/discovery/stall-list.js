import { sql } from 'kysely';
import { pageByOffset } from '../../../core/paging.js';
import { findMatching } from './matching.js';
import { toSearchQuery } from './query.js';
import { isOnSale, pageOfIds, presentNear, stallsIn } from './scope.js';

const GOODS_SHOWN = 3;

const firstGoods = sql`(
  SELECT coalesce(json_agg(goods), '[]') FROM (
    SELECT title, coalesce(photo_urls[1], stand_in_url) AS "pictureUrl" FROM products
    WHERE stall_id = stalls.id AND ${isOnSale} ORDER BY position LIMIT ${sql.lit(GOODS_SHOWN)}
  ) goods
)`;

async function loadStalls(ctx, page, pin) {
  const rows = await ctx.db
    .selectFrom(sql`unnest(ARRAY(${page})) WITH ORDINALITY`.as(sql`page (id, place)`))
    .innerJoin('stalls', 'stalls.id', 'page.id')
    .selectAll('stalls')
    .select(firstGoods.as('goods'))
    .orderBy('page.place')
    .execute();
  return rows.map((row) => presentNear(row, pin));
}

export function listStalls(ctx, user, { q, following, ...scope }) {
  const followed = ctx.db.selectFrom('stallFollows').select('stallId').where('userId', '=', user.id);
  const stalls = stallsIn(ctx, scope)
    .select('stalls.id')
    .$if(Boolean(following), (query) => query.where('stalls.id', 'in', followed));
  const load = (page) => loadStalls(ctx, page, scope.pin);

  return pageByOffset(scope, async (window) => {
    if (!q?.trim()) return load(pageOfIds(stalls, scope, window));
    const search = await toSearchQuery(ctx, scope.country, q);
    const ofStall = ctx.db.selectFrom('stalls').select('id').whereRef('stalls.id', '=', 'walked.id');
    return search
      ? findMatching(ctx, { table: 'stalls', search, stalls, rows: stalls, ofStall, load }, scope, window)
      : [];
  });
}
