import { isTimeZone, minutesIn } from '../dates.js';

export const TIME_OF_DAY = '^([01]\\d|2[0-3]):[0-5]\\d$';

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function minutesNow(timeZone, now) {
  try {
    return minutesIn(timeZone, now);
  } catch (error) {
    if (isTimeZone(timeZone)) throw error;
    // An old phone may not know a zone that the server does, and then its own is the best guess.
    return now.getHours() * 60 + now.getMinutes();
  }
}

/** Quiet hours include `from` and end at `to`, which may be on the next day. */
export function isQuietTime({ quietHours, timeZone }, now) {
  if (!quietHours.enabled) return false;
  const [from, to, time] = [toMinutes(quietHours.from), toMinutes(quietHours.to), minutesNow(timeZone, now)];
  return from <= to ? from <= time && time < to : from <= time || time < to;
}
