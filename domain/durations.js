export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const later = (date, ms) => new Date(date.getTime() + ms);
export const earlier = (date, ms) => later(date, -ms);
