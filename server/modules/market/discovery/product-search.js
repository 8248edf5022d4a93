import { sql } from 'kysely';
import { MARKET_LIMITS } from '../../../../domain/limits/market.js';
import { findByIds } from '../../../core/database/by-id.js';
import { pageByOffset } from '../../../core/paging.js';
import { presentProduct } from '../present.js';
import { findMatching, matchesRow } from './matching.js';
import { toLiteralQuery, toSearchQuery } from './query.js';
import { isOnSale, pageOfIds, presentNear, stallsIn } from './scope.js';

export const productsIn = (ctx, scope) =>
  stallsIn(ctx, scope).innerJoin('products', 'products.stallId', 'stalls.id').select('products.id').where(isOnSale);

// Reading the others, and their dates above all, would be a tenth of a search's work.
const SHOWN_COLUMNS = sql`products.id, stall_id, title, price_minor, currency, unit, pack_size, description, stock,
  photo_urls, stand_in_url, is_artwork, is_sold_out, is_archived, rating_sum, rating_count, promoted_until`;

/** The products whose ids `page` selects, in its order, each with its `stall`. */
export async function withStalls(ctx, page, pin) {
  const { rows: products } = await sql`SELECT ${SHOWN_COLUMNS}
    FROM unnest(ARRAY(${page})) WITH ORDINALITY AS page (id, place) JOIN products ON products.id = page.id
    ORDER BY page.place`.execute(ctx.db);
  const stallIds = [...new Set(products.map(({ stallId }) => stallId))];
  const rows = await findByIds(ctx, 'stalls', stallIds);
  const stalls = new Map(rows.map((row) => [row.id, presentNear(row, pin)]));
  return products.map((row) => Object.assign(presentProduct(row), { stall: stalls.get(row.stallId) }));
}

/** Within a stall, bananas come before the plantains that are also called so. */
const namedFirst = (q) =>
  sql`products.position - ${matchesRow('products', toLiteralQuery(q))}::integer * ${sql.lit(MARKET_LIMITS.productsEver)}`;

/** What is on sale, in the order of its stalls. */
export function searchProducts(ctx, { q, stallId, ...scope }) {
  const rows = productsIn(ctx, scope).$if(Boolean(stallId), (query) => query.where('stalls.id', '=', stallId));
  const load = (page) => withStalls(ctx, page, scope.pin);

  return pageByOffset(scope, async (range) => {
    if (!q?.trim()) return load(pageOfIds(rows, scope, { within: sql`products.position`, ...range }));
    const search = await toSearchQuery(ctx, scope.country, q);
    if (!search) return [];
    const window = { within: namedFirst(q), ...range };
    if (stallId) return load(pageOfIds(rows.where(matchesRow('products', search)), scope, window));

    const stalls = stallsIn(ctx, scope).select('stalls.id');
    const ofStall = ctx.db
      .selectFrom('products')
      .select('id')
      .whereRef('stallId', '=', 'walked.id')
      .where(isOnSale)
      .orderBy(window.within);
    return findMatching(ctx, { table: 'products', search, stalls, rows, ofStall, load }, scope, window);
  });
}
