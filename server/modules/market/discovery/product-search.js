import { sql } from 'kysely';
import { presentProduct } from '../present.js';
import { toSearchQuery } from './query.js';
import { inStallOrder, isOnSale, pageByOffset, presentNear, stallsIn } from './scope.js';

export const productsIn = (ctx, scope) =>
  stallsIn(ctx, scope).innerJoin('products', 'products.stallId', 'stalls.id').select('products.id').where(isOnSale);

/** The products whose ids `page` selects, in its order, each with its `stall`. */
export async function withStalls(ctx, page, pin) {
  const products = await ctx.db
    .selectFrom(sql`unnest(ARRAY(${page})) WITH ORDINALITY`.as(sql`page (id, place)`))
    .innerJoin('products', 'products.id', 'page.id')
    .selectAll('products')
    .orderBy('page.place')
    .execute();
  if (!products.length) return [];
  const rows = await ctx.db
    .selectFrom('stalls')
    .selectAll()
    .where(sql`id = ANY(${products.map(({ stallId }) => stallId)}::uuid[])`)
    .execute();
  const stalls = new Map(rows.map((row) => [row.id, presentNear(row, pin)]));
  return products.map((row) => ({ ...presentProduct(row), stall: stalls.get(row.stallId) }));
}

/** What is on sale, in the order of its stalls. */
export async function searchProducts(ctx, { q, stallId, ...scope }) {
  const search = q?.trim() ? await toSearchQuery(ctx, scope.country, q) : undefined;
  const matching = productsIn(ctx, scope)
    .$if(search !== undefined, (query) => query.where(sql`products.search @@ ${search}::tsquery`))
    .$if(Boolean(stallId), (query) => query.where('stalls.id', '=', stallId));
  const ordered = inStallOrder(matching, scope).orderBy('products.position');
  return pageByOffset(scope, ({ offset, limit }) => withStalls(ctx, ordered.offset(offset).limit(limit), scope.pin));
}
