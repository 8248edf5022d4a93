const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Arabic-Indic, extended Arabic-Indic, N'Ko and full-width digits. Each run starts at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u07c0-\u07c9\uff10-\uff19]/g;

/** Drops direction marks and zero-width characters, which ride along with pasted text. */
export const stripInvisible = (text) => text.replace(INVISIBLE, '');

/** Writes the digits of any keyboard as 0 to 9. The length of the text does not change. */
export const normalizeDigits = (text) => text.replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/** A typed or pasted number with plain digits, spaces and dashes, and nothing invisible. */
export const tidyNumberText = (input) =>
  normalizeDigits(stripInvisible(String(input ?? '')))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
