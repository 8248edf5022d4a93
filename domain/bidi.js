// A name, a number or a link that runs against the sentence around it would be reordered with its neighbours.
const FIRST_STRONG_ISOLATE = '\u2068';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const END_ISOLATE = '\u2069';
const MARKS = { ltr: '\u200e', rtl: '\u200f' };
const RUNS_AGAINST = { ltr: /[\u0590-\u08ff\ufb1d-\ufefc]/, rtl: /[a-z\u00c0-\u058f\u1200-\u139f\u2d30-\u2d7f]/i };

/**
 * A value for a sentence that runs in `direction`. The mark in front keeps the sentence's direction when the value
 * opens it. Links are left bare, or other apps would take the marks for a part of them.
 */
export const isolate = (text, direction) =>
  RUNS_AGAINST[direction].test(text) && !text.includes('://')
    ? MARKS[direction] + FIRST_STRONG_ISOLATE + text + END_ISOLATE
    : text;

/** For groups of digits, such as a phone number, which read from the left in every language. */
export const keepOrder = (text, direction) => (direction === 'rtl' ? LEFT_TO_RIGHT_ISOLATE + text + END_ISOLATE : text);
