import PgBoss from 'pg-boss';
import { retryDeadlocks } from './database/transaction.js';

const RHYTHMS = { minute: '* * * * *', hour: '17 * * * *' };
const STOP_WITHIN_MS = 10_000;

/** Deadlines are rows that a sweep looks at; long work is a queued job. Either runs on one node at a time. */
export function createJobs(pool, log) {
  // Two nodes that start together deadlock while they create the queues.
  const boss = new PgBoss({ db: { executeSql: (text, values) => retryDeadlocks(() => pool.query(text, values)) } });
  boss.on('error', (error) => log.error({ err: error }, 'The job queue failed'));
  const sweeps = [];
  const queues = new Map();
  const workerIds = new Map();

  async function sweep(ctx, rhythm) {
    for (const { name, run } of sweeps.filter((entry) => entry.rhythm === rhythm)) {
      await run(ctx).catch((error) => log.error({ err: error, sweep: name }, 'A sweep failed'));
    }
  }

  async function startSweeping(ctx) {
    for (const [rhythm, cron] of Object.entries(RHYTHMS)) {
      const name = `sweep-${rhythm}`;
      await boss.createQueue(name, { name, policy: 'stately', retryLimit: 0, expireInSeconds: 300 });
      await boss.schedule(name, cron);
      await boss.work(name, { pollingIntervalSeconds: 5 }, () => sweep(ctx, rhythm));
    }
  }

  return {
    /** `rhythm` is `minute` or `hour`. `run(ctx)` reads the time from `ctx.clock`. */
    every: (rhythm, name, run) => void sweeps.push({ rhythm, name, run }),

    /** `options` are pg-boss's for a queue, such as `retryLimit` and `expireInSeconds`. */
    define: (name, options, run) => void queues.set(name, { options, run }),

    /** Call it outside a transaction, or from `afterCommit`. */
    async enqueue(name, data, options) {
      await boss.send(name, data, options ?? {});
      if (workerIds.has(name)) boss.notifyWorker(workerIds.get(name));
    },

    async sweepNow(ctx) {
      for (const { run } of sweeps) await run(ctx);
    },

    async start(ctx, { sweeping }) {
      await boss.start();
      for (const [name, { options, run }] of queues) {
        await boss.createQueue(name, { name, ...options });
        workerIds.set(name, await boss.work(name, { pollingIntervalSeconds: 5 }, ([job]) => run(ctx, job.data)));
      }
      if (sweeping) await startSweeping(ctx);
    },

    stop: () => boss.stop({ timeout: STOP_WITHIN_MS, graceful: workerIds.size > 0, close: false }),
  };
}
