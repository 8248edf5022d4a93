import { normalizeDigits } from '../digits.js';
import { writingOf } from '../languages.js';

const ARABIC_ZEROS = ['٠', '۰'];

/** The zero of the digits that a text is written in. */
export const zeroOf = (text) => {
  const plain = normalizeDigits(text);
  const at = plain.search(/\d/);
  return at < 0 ? '0' : String.fromCharCode(text.charCodeAt(at) - Number(plain[at]));
};

/** How someone writes numbers: `{decimal, group, zero}`. Arabic-Indic digits bring their own separators. */
export const numberStyle = (language, zero = '0') => {
  const { decimal, group } = ARABIC_ZEROS.includes(zero) ? { decimal: '٫', group: '٬' } : writingOf(language);
  return { decimal, group, zero };
};

/** Writes `1500.5` in that style. A point at the end stays, for a number that is still being typed. */
export const writeNumber = (plain, { decimal, group, zero }) => {
  const [whole, fraction] = plain.split('.');
  const written = whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction === undefined ? '' : decimal + fraction);
  return written.replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));
};

const GROUPED = /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/;

/** Reads a number with plain digits and any separators as `1500.5`, or gives undefined rather than guess. */
export const readNumber = (typed, language) => {
  const { decimal } = writingOf(language);
  // Many keypads offer only a point, so it is a decimal mark everywhere, except where 2.500 could be thousands.
  const pointGroups = decimal === ',' && typed.includes('.') && GROUPED.test(typed);
  if (pointGroups && typed.split('.').length === 2) return undefined;
  const mark = ['٫', decimal, '.'].find((each) => typed.includes(each));
  const [whole, fraction = '', ...extra] = mark && !pointGroups ? typed.split(mark) : [typed];
  const isWellFormed = !extra.length && /^\d*$/.test(fraction) && (/^\d*$/.test(whole) || GROUPED.test(whole));
  if (!isWellFormed || !(whole || fraction)) return undefined;
  return (whole.replace(/\D/g, '') || '0') + (fraction && `.${fraction}`);
};
