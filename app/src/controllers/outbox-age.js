const DAY_MS = 24 * 3_600_000;
const SMALLEST_JUMP_MS = 60_000;

/**
 * Tells how long an item has waited, on a phone whose clock may be wrong or may be changed.
 *
 * While the app is awake, a gap between the phone's clock and the elapsed time is a change of clock, and queueing
 * times move with it. While it sleeps or is closed only the phone's clock counts, less the amount by which that clock
 * was known to be slow: putting it right then does not look like waiting.
 */
export const createAgeKeeper = ({ clock, getClockLag, isAwake }) => {
  const look = () => ({ now: clock.now(), elapsed: clock.elapsed(), awake: isAwake() });
  let last = look();

  return {
    stamp: () => ({ queuedAt: clock.now(), clockLagMs: getClockLag() }),
    isOverdue: ({ queuedAt, clockLagMs }) => clock.now() - queuedAt - Math.max(0, clockLagMs) >= DAY_MS,
    /** If the clock has been changed since the last call, returns a function that restamps an item. */
    noticeJump: () => {
      const before = last;
      last = look();
      const jump = last.now - before.now - (last.elapsed - before.elapsed);
      const mayBeSleep = jump > 0 && !(before.awake && last.awake);
      if (Math.abs(jump) < SMALLEST_JUMP_MS || mayBeSleep) return null;
      return ({ queuedAt, clockLagMs }) => ({
        queuedAt: queuedAt + jump,
        clockLagMs: Math.min(clockLagMs, clockLagMs - jump),
      });
    },
  };
};
