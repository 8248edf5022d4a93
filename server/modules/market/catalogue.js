import { MINUTE, earlier } from '../../../domain/durations.js';
import { presentProduct } from './present.js';
import { productsOf } from './products.js';
import { findStallOf } from './stalls.js';

// Longer than any transaction, so that one which commits late is not skipped.
const OVERLAP = MINUTE;

/** The seller's stall and all her products, or only those that changed after an earlier answer's `since`. */
export async function readCatalogue(ctx, user, { since } = {}) {
  const next = earlier(ctx.clock.now(), OVERLAP);
  const stall = await findStallOf(ctx, user.id);
  if (!stall) return { stall: null, products: [], total: 0, since: next };
  const rows = await productsOf(ctx, stall.id)
    .$if(Boolean(since), (query) => query.where('updatedAt', '>=', new Date(Date.parse(since) || 0)))
    .execute();
  const { total } = await ctx.db
    .selectFrom('products')
    .select(({ fn }) => fn.countAll().as('total'))
    .where('stallId', '=', stall.id)
    .executeTakeFirst();
  return { stall, products: rows.map(presentProduct), total, since: next };
}
