import { RateLimiterMemory } from 'rate-limiter-flexible';
import { tooMany } from './refusal.js';

/** Returns `limit(rule, key, cost)`, which throws a 429 past the rule: `{ name, points, seconds, code? }`. */
export function createRateLimits({ hasRateLimits }) {
  const limiters = new Map();
  return async function limit({ name, points, seconds, code = 'too_many_requests' }, key, cost = 1) {
    if (!hasRateLimits) return;
    if (!limiters.has(name)) limiters.set(name, new RateLimiterMemory({ points, duration: seconds }));
    try {
      await limiters.get(name).consume(key, cost);
    } catch ({ msBeforeNext }) {
      throw tooMany(code, msBeforeNext);
    }
  };
}
