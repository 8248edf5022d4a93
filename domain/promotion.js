import { DAY, later, MINUTE } from './durations.js';
import { DISCOVERY_LIMITS } from './limits/discovery.js';
import { MARKET_LIMITS } from './limits/market.js';

const { promotedSlots, promotedTurnMinutes } = DISCOVERY_LIMITS;

export const promotionEnd = (now) => later(now, MARKET_LIMITS.promotionDays * DAY);

export const turnAt = (now) => Math.floor(now / (promotedTurnMinutes * MINUTE));

/** Those of the nearest promotions that have a slot now. */
export const takeTurns = (pool, now) => {
  const first = (turnAt(now) * (pool.length > promotedSlots ? promotedSlots : 1)) % pool.length;
  return [...pool.slice(first), ...pool.slice(0, first)].slice(0, promotedSlots);
};
