/** `now` is the phone's clock, which people and flat batteries change. `elapsed` only ever counts forwards. */
export const systemClock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  setTimeout: (run, ms) => setTimeout(run, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};
