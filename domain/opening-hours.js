import { countryPack } from './countries.js';
import { minutesIn, todayIn, weekdayOf } from './dates.js';

export const MINUTES_A_DAY = 24 * 60;
/** Monday is 1, as in ISO 8601. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The wall clock in a country: `{date, weekday, minute}`, counting minutes from midnight. */
export const localClock = (moment, country) => {
  const [{ timeZone }, instant] = [countryPack(country), new Date(moment)];
  const date = todayIn(timeZone, instant);
  return { date, weekday: weekdayOf(date) || 7, minute: minutesIn(timeZone, instant) };
};

/** `hours` is `{days, opens, closes}`. Closing at or before the opening time means closing on the next day. */
const isWithinHours = ({ days, opens, closes }, { weekday, minute }) => {
  if (opens < closes) return days.includes(weekday) && minute >= opens && minute < closes;
  return minute >= opens ? days.includes(weekday) : minute < closes && days.includes(weekday - 1 || 7);
};

/** A stall is open when its switch is on and, if it keeps hours, it is within them. */
export const isOpenNow = ({ isOpen, hours, country }, now) =>
  isOpen && (!hours || isWithinHours(hours, localClock(now, country)));

export const arePricesCheckedToday = ({ pricesCheckedAt, country }, now) =>
  Boolean(pricesCheckedAt) && localClock(pricesCheckedAt, country).date === localClock(now, country).date;

export const formatMinute = (minute) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
