import { setTimeout as rest, setImmediate as nextTurn } from 'node:timers/promises';

const BATCH_SIZE = 500;

/**
 * Returns `add(item)`, which resolves to that item's result. `run(items)` gives the results in order, and whatever
 * arrives while it runs, or in the `restMs` after it, goes into its next call.
 */
export function createBatcher(run, { restMs } = {}) {
  const waiting = [];
  let isRunning = false;

  async function settle(batch) {
    try {
      const results = await run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results?.[index]));
    } catch (error) {
      if (batch.length === 1) return batch[0].reject(error);
      // A deadlock, or one bad item, must not fail those that merely waited beside it.
      const half = Math.ceil(batch.length / 2);
      await settle(batch.slice(0, half));
      await settle(batch.slice(half));
    }
  }

  async function drain() {
    isRunning = true;
    await nextTurn();
    while (waiting.length > 0) {
      await settle(waiting.splice(0, BATCH_SIZE));
      await (restMs && waiting.length < BATCH_SIZE ? rest(restMs) : nextTurn());
    }
    isRunning = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isRunning) drain();
    });
}
