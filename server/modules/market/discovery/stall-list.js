import { sql } from 'kysely';
import { toSearchQuery } from './query.js';
import { inStallOrder, isOnSale, pageByOffset, presentNear, stallsIn } from './scope.js';

const GOODS_SHOWN = 3;

const firstGoods = sql`(
  SELECT coalesce(json_agg(goods), '[]') FROM (
    SELECT title, coalesce(photo_urls[1], stand_in_url) AS "pictureUrl" FROM products
    WHERE stall_id = stalls.id AND ${isOnSale} ORDER BY position LIMIT ${sql.lit(GOODS_SHOWN)}
  ) goods
)`;

export async function listStalls(ctx, user, { q, following, ...scope }) {
  const search = q?.trim() ? await toSearchQuery(ctx, scope.country, q) : undefined;
  const followed = ctx.db.selectFrom('stallFollows').select('stallId').where('userId', '=', user.id);
  const matching = stallsIn(ctx, scope)
    .select('stalls.id')
    .$if(search !== undefined, (query) => query.where(sql`stalls.search @@ ${search}::tsquery`))
    .$if(Boolean(following), (query) => query.where('stalls.id', 'in', followed));

  return pageByOffset(scope, async ({ offset, limit }) => {
    // Only ids go through the sort, which may hold thousands of unrated stalls.
    const page = inStallOrder(matching, scope).offset(offset).limit(limit);
    const rows = await ctx.db
      .selectFrom(sql`unnest(ARRAY(${page})) WITH ORDINALITY`.as(sql`page (id, place)`))
      .innerJoin('stalls', 'stalls.id', 'page.id')
      .selectAll('stalls')
      .select(firstGoods.as('goods'))
      .orderBy('page.place')
      .execute();
    return rows.map((row) => presentNear(row, scope.pin));
  });
}
