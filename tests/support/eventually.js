import { setTimeout as pause } from 'node:timers/promises';

/** Tries `check` until it stops throwing, and gives its result. */
export async function eventually(check, { giveUpAfterMs = 20_000 } = {}) {
  const deadline = Date.now() + giveUpAfterMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(25);
    }
  }
}
