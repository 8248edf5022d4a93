import { sql } from 'kysely';
import { MINUTE } from '../../../../domain/durations.js';
import { DISCOVERY_LIMITS } from '../../../../domain/limits/discovery.js';
import { productsIn, withStalls } from './product-search.js';
import { pageOfIds } from './scope.js';

const { promotedPool, promotedSlots, promotedTurnMinutes } = DISCOVERY_LIMITS;

/** The nearest promotions take turns in the slots. Without a pin, each turn draws from the whole country. */
export async function listPromoted(ctx, { country, pin }) {
  const now = ctx.clock.now();
  const turn = Math.floor(now / (promotedTurnMinutes * MINUTE));
  const running = productsIn(ctx, { country }).where('products.promotedUntil', '>', now);
  if (!pin) {
    return withStalls(ctx, running.orderBy(sql`uuid_hash_extended(products.id, ${turn})`).limit(promotedSlots));
  }
  const pool = await withStalls(ctx, pageOfIds(running, { pin, sort: 'distance' }, { limit: promotedPool }), pin);
  const first = (turn * (pool.length > promotedSlots ? promotedSlots : 1)) % pool.length;
  return [...pool.slice(first), ...pool.slice(0, first)].slice(0, promotedSlots);
}
