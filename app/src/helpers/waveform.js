const BARS = 40;
const QUIETEST_DB = -55;

/** A microphone's reading in decibels, as 0 to 1. */
export const loudness = (decibels = QUIETEST_DB) => Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DB));

/** Any number of loudness readings as a fixed number of bars, each from 0 to 100, the loudest at full height. */
export const waveformOf = (readings) => {
  const loudest = Math.max(0.2, ...readings);
  return Array.from({ length: BARS }, (_, bar) => {
    const start = Math.floor((bar * readings.length) / BARS);
    const end = Math.max(start + 1, Math.floor(((bar + 1) * readings.length) / BARS));
    return Math.round((100 * Math.max(0, ...readings.slice(start, end))) / loudest);
  });
};
