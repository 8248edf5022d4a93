import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import { tooMany } from './refusal.js';

function createLimiter({ name, points, seconds, isPerNode }, redis) {
  const options = { keyPrefix: name, points, duration: seconds };
  const onThisNode = new RateLimiterMemory(options);
  if (!redis || isPerNode) return onThisNode;
  return new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: onThisNode });
}

/** Returns `limit(rule, key, cost)`, which throws a 429 past the rule: `{ name, points, seconds, code?, isPerNode? }`. */
export function createRateLimits({ hasRateLimits }, redis) {
  const limiters = new Map();
  return async function limit(rule, key, cost = 1) {
    if (!hasRateLimits) return;
    if (!limiters.has(rule.name)) limiters.set(rule.name, createLimiter(rule, redis));
    try {
      await limiters.get(rule.name).consume(key, cost);
    } catch ({ msBeforeNext }) {
      throw tooMany(rule.code ?? 'too_many_requests', msBeforeNext);
    }
  };
}
