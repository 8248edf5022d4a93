export const TIME_OF_DAY = '^([01]\\d|2[0-3]):[0-5]\\d$';

const FORMATS_KEPT = 500;
const formats = new Map();

// Making a format is slow, and one message to a large group asks for many.
function formatFor(timeZone) {
  if (formats.size > FORMATS_KEPT) formats.clear();
  if (!formats.has(timeZone)) {
    formats.set(
      timeZone,
      new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hour12: false }),
    );
  }
  return formats.get(timeZone);
}

export function isTimeZone(name) {
  try {
    return Boolean(formatFor(name));
  } catch {
    return false;
  }
}

function timeOfDay(now, timeZone) {
  // An old phone may not know a zone that the server does, and then its own is the best guess.
  const format = formatFor(isTimeZone(timeZone) ? timeZone : undefined);
  const [hours, minutes] = format.format(now).match(/\d+/g);
  return `${String(hours % 24).padStart(2, '0')}:${minutes}`;
}

/** Quiet hours include `from` and end at `to`, which may be on the next day. */
export function isQuietTime({ quietHours: { enabled, from, to }, timeZone }, now) {
  if (!enabled) return false;
  const time = timeOfDay(now, timeZone);
  return from <= to ? from <= time && time < to : from <= time || time < to;
}
