import { Redis } from 'ioredis';
import { StartupError } from './startup-error.js';

export async function connectRedis(url, log) {
  // Nothing is queued while Redis is away: callers carry on without it, and catch up afterwards.
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    commandTimeout: 5000,
  });
  redis.on('error', (error) => log.warn({ cause: error.code ?? error.message }, 'Redis is not answering'));
  await redis.connect().catch(() => {
    redis.disconnect();
    throw new StartupError('The server at REDIS_URL cannot be reached.');
  });
  return redis;
}
