import { sql } from 'kysely';
import { DISCOVERY_LIMITS } from '../../../../domain/limits/discovery.js';
import { takeTurns, turnAt } from '../../../../domain/promotion.js';
import { productsIn, withStalls } from './product-search.js';
import { pageOfIds } from './scope.js';

const { promotedPool, promotedSlots } = DISCOVERY_LIMITS;

/** The nearest promotions take turns in the slots. Without a pin, each turn draws from the whole country. */
export async function listPromoted(ctx, { country, pin }) {
  const now = ctx.clock.now();
  const running = productsIn(ctx, { country }).where('products.promotedUntil', '>', now);
  if (!pin) {
    return withStalls(ctx, running.orderBy(sql`uuid_hash_extended(products.id, ${turnAt(now)})`).limit(promotedSlots));
  }
  const pool = await withStalls(ctx, pageOfIds(running, { pin, sort: 'distance' }, { limit: promotedPool }), pin);
  return takeTurns(pool, now);
}
