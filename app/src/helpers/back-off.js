export const BACK_OFF = { firstMs: 1000, longestMs: 30_000 };

/** Doubles with each failure. Half of it is random, so that phones cut off together do not return together. */
export const backOffDelay = (failures, { firstMs, longestMs } = BACK_OFF, random = Math.random) =>
  Math.min(longestMs, firstMs * 2 ** (failures - 1)) * (0.5 + random() / 2);
