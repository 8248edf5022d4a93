import { DAY, HOUR, MINUTE } from './durations.js';

// A plain date is the text `2027-03-05`. It names the same day everywhere, and sorts and compares as text.
const PLAIN_DATE = /^\d{4}-\d{2}-\d{2}$/;

export const REPEATS = ['daily', 'weekly', 'monthly'];

const utcOf = (date) => Date.parse(`${date}T00:00:00Z`);
const plainOf = (utc) => new Date(utc).toISOString().slice(0, 10);
const monthNumberOf = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** False for 30 February, and for anything not written like `2027-03-05`. */
export const isPlainDate = (value) =>
  typeof value === 'string' && PLAIN_DATE.test(value) && !Number.isNaN(utcOf(value)) && plainOf(utcOf(value)) === value;

export const addDays = (date, days) => plainOf(utcOf(date) + days * DAY);

export const daysBetween = (from, to) => (utcOf(to) - utcOf(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(utcOf(date)).getUTCDay();

/** A day that the month lacks becomes its last. */
export const addMonths = (date, months) => {
  const [year, month, day] = date.split('-').map(Number);
  return plainOf(Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)));
};

/** The first repeat of `start` that falls after `date`. Counting from the start brings the 31st back after February. */
export const nextRepeat = (start, repeat, date) => {
  if (date < start) return start;
  if (repeat === 'monthly') {
    const months = monthNumberOf(date) - monthNumberOf(start);
    return addMonths(start, addMonths(start, months) > date ? months : months + 1);
  }
  const step = repeat === 'weekly' ? 7 : 1;
  return addDays(start, (Math.floor(daysBetween(start, date) / step) + 1) * step);
};

const clocks = new Map();

const clockIn = (timeZone) => {
  if (!clocks.has(timeZone)) {
    const fields = ['year', 'month', 'day', 'hour', 'minute', 'second'].map((field) => [field, 'numeric']);
    clocks.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...Object.fromEntries(fields) }));
  }
  return clocks.get(timeZone);
};

/** What the zone's clocks show at that instant, as if it were UTC. */
const wallTime = (timeZone, instant) => {
  const [month, day, year, hour, minute, second] = clockIn(timeZone).format(instant).match(/\d+/g).map(Number);
  // Some engines call midnight 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
};

export const isTimeZone = (name) => {
  try {
    return Boolean(name && new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
};

/** The plain date in that zone at `now`, which is a Date or milliseconds. */
export const todayIn = (timeZone, now) => plainOf(wallTime(timeZone, now));

/** Minutes since midnight on that zone's clocks. */
export const minutesIn = (timeZone, now) => Math.floor((wallTime(timeZone, now) % DAY) / MINUTE);

/** The Date at which the zone's clocks first show `minutes` past midnight on `date`, or would have had they not jumped. */
export const timeOn = (date, minutes, timeZone) => {
  const wanted = utcOf(date) + minutes * MINUTE;
  const [before, after] = [-24 * HOUR, 24 * HOUR].map((away) => 2 * wanted + away - wallTime(timeZone, wanted + away));
  return new Date([before, after].find((instant) => wallTime(timeZone, instant) === wanted) ?? before);
};

export const startOfDay = (date, timeZone) => timeOn(date, 0, timeZone);

/** The first instant that is no longer `date` in that zone. */
export const endOfDay = (date, timeZone) => startOfDay(addDays(date, 1), timeZone);
