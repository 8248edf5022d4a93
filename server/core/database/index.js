import { setTimeout as pause } from 'node:timers/promises';
import { Kysely } from 'kysely';
import pg from 'pg';
import { StartupError } from '../startup-error.js';
import { Dialect } from './dialect.js';
import { createEmbedded } from './embedded.js';
import { types } from './round-trip.js';

const WAIT_FOR_CONNECTION_MS = 120_000;
// A connection's prepared statements go with it.
const KEEP_IDLE_CONNECTION_MS = 300_000;

export async function openDatabase({ url, poolSize }, { folder, log }) {
  const embedded = url ? undefined : createEmbedded(folder, log);
  const pool = new pg.Pool({
    types,
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
    idleTimeoutMillis: KEEP_IDLE_CONNECTION_MS,
    ...(embedded?.poolOptions ?? { connectionString: url, max: poolSize, options: '-c timezone=UTC -c jit=off' }),
  });
  const reportLoss = (error) => log.warn({ err: error }, 'A database connection was lost');
  pool.on('error', reportLoss);
  // A connection that drops while it is checked out would otherwise end the process.
  pool.on('connect', (client) => client.on('error', reportLoss));

  const close = async () => {
    // Ending the pool would leave queries that are still waiting for a connection unanswered for ever.
    while (pool.waitingCount > 0) await pause(10);
    await pool.end();
    await embedded?.stop();
  };
  await pool.query('SELECT 1').catch(async (error) => {
    await close();
    throw new StartupError(`The database cannot be reached: ${error.message || error.code}`);
  });

  return { db: new Kysely({ dialect: new Dialect(pool) }), pool, close };
}
