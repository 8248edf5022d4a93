import { CompiledQuery, sql } from 'kysely';
import { isStalePlan, WITH_NEXT } from './dialect.js';

const DEADLOCK = '40P01';
const TRIES = 3;

/** PostgreSQL ends a deadlock by rolling one side back whole, so that side can simply run again. So can a stale plan. */
export async function retryDeadlocks(run) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await run();
    } catch (error) {
      if ((error.code !== DEADLOCK && !isStalePlan(error)) || attempt === TRIES) throw error;
    }
  }
}

/**
 * Runs `work` with a context whose `db` is the transaction. Name that parameter `ctx` too, so that the outer one is out
 * of reach: on the embedded database's one connection, a query outside the open transaction would wait for ever.
 * Inside another transaction, it joins that one. Effects outside the database belong in `afterCommit`.
 */
export async function inTransaction(ctx, work) {
  if (ctx.onCommit) return work(ctx);
  let onCommit;
  const result = await retryDeadlocks(() => {
    onCommit = [];
    return ctx.db.transaction().execute((db) => work({ ...ctx, db, onCommit }));
  });
  for (const effect of onCommit) await runEffect(ctx, effect);
  return result;
}

/**
 * Runs a write whose result is not needed. In a transaction it travels with the next statement or the commit, which
 * saves a round trip; if it fails, that one does, and the transaction with it.
 */
export async function writeWithNext({ db }, query) {
  const { sql: text, parameters } = query.compile(db);
  await db.executeQuery(CompiledQuery.raw(db.isTransaction ? WITH_NEXT + text : text, parameters));
}

// The write stands whatever happens to its effects, so their failure must not be reported as its own.
async function runEffect(ctx, effect) {
  try {
    await effect(ctx);
  } catch (error) {
    ctx.log.error({ err: error }, 'An effect failed after its commit');
  }
}

/** Calls `effect` with a context outside the transaction, once that has committed; at once if there is none. */
export function afterCommit(ctx, effect) {
  if (ctx.onCommit) return void ctx.onCommit.push(effect);
  return runEffect(ctx, effect);
}

/** Makes transactions that name the same key take turns, on every node. */
export const lockKey = (ctx, key) => sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(ctx.db);
