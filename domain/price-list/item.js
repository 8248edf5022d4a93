import { countryPack } from '../countries.js';
import { normalizeDigits } from '../digits.js';
import { writingOf } from '../languages.js';
import { PRICE_LIST_LIMITS } from '../limits/price-list.js';
import { parsePrice } from '../money.js';
import { unicodePattern } from '../text.js';
import { findAmounts } from './amounts.js';
import * as words from './vocabulary.js';

const LETTER = unicodePattern('\\p{L}');
const DIVIDERS = ' :=@,.;>،፡።/-';
const ENDS_IN_DIVIDER = /[:=-] ?$/;
const DATE_OR_TIME = /\b\d{1,2}[/.-]\d{1,2}[/.-]\d{2,4}\b|\b\d{1,2}(:\d\d|h\d{0,2}| ?[ap]m)\b/i;
const PHONE_NUMBER = /(\+|\b0)\d(?:[ .-]?\d){7}|\d{9}|\b\d\d(?: \d{2,3}){2} \d\d\b(?! \d)/;
const AFTER_THOUSANDS = /\d[ .,]$/;

const trimDividers = (text) => {
  let [start, end] = [0, text.length];
  while (start < end && DIVIDERS.includes(text[start])) start += 1;
  while (end > start && `${DIVIDERS}(`.includes(text[end - 1])) end -= 1;
  return text.slice(start, end);
};

const holdsPhoneNumber = (text) => {
  const match = PHONE_NUMBER.exec(text);
  return Boolean(match) && !(text[match.index] === '0' && AFTER_THOUSANDS.test(text.slice(0, match.index)));
};

/** Picks the price among a line's numbers, or says why there is none to pick. */
const choosePrice = (text, found) => {
  const amounts = found.every(({ counts }) => counts) ? found : found.filter(({ counts }) => !counts);
  const [previous, last] = [amounts.at(-2), amounts.at(-1)];
  if (!last) return { error: 'line_no_price' };
  if (!previous) return { price: last };

  const between = text.slice(previous.end, last.start);
  if (!previous.marked && /^\d{1,2}$/.test(previous.figures) && words.isLotWord(between.trim())) {
    // "Oranges 50 for 3" may be either way round.
    const mayBeReversed = !last.marked && Number(last.figures) <= Number(previous.figures);
    return mayBeReversed || amounts.slice(0, -2).some(({ marked }) => marked)
      ? { error: 'line_several_prices' }
      : { price: last, lot: previous };
  }
  // "Size 5 - 2500" names a size, but "200 - 400" is a range.
  const alikeInLength = last.figures.length - previous.figures.length < 2;
  if (/^ ?[-~] ?$/.test(between) && alikeInLength) return { error: 'price_range' };
  const standsApart = last.marked || ENDS_IN_DIVIDER.test(between);
  const isOnlyPrice = standsApart && amounts.slice(0, -1).every(({ marked, figures }) => !marked && figures.length < 3);
  if (isOnlyPrice && !words.isLotWord(between.trim()) && between !== '/') return { price: last };
  // "500F les 3" and "100 per 2 bunches" carry a count in their unit.
  const [firstWord] = between.trim().split(' ');
  if (
    amounts.length === 2 &&
    (previous.marked || !words.isLotWord(firstWord)) &&
    !last.marked &&
    last.figures.length < 3 &&
    words.isPerWord(firstWord)
  ) {
    return { price: previous };
  }
  return { error: 'line_several_prices' };
};

const piecesOf = (count) => (Number(count) === 1 ? 'piece' : `${Number(count)} pieces`);

/** Reads what follows a price: `{unit}`, or undefined when it is not a unit. */
const readUnit = (after, marked) => {
  const text = after
    .replace(/\([^()\d]*\)/g, (remark) => (words.ownUnitOf(remark) ? remark : ''))
    .replace(/[()!]/g, '');
  const parts = trimDividers(text)
    .replace(/\bl['’]/i, 'l ')
    .split(' ')
    .filter((word) => word && !words.isFiller(word));
  if (!parts.length) return { unit: null };
  if (words.ownUnitOf(parts.join(' '))) return { unit: words.ownUnitOf(parts.join(' ')) };

  const perWords =
    [2, 1].find((count) => parts.length > count && words.isPerWord(parts.slice(0, count).join(' '))) ?? 0;
  const [first, ...rest] = parts.slice(perWords);
  const unprefixed = words.withoutPerPrefix(first);
  const head = unprefixed ?? first;
  if (words.ownUnitOf(trimDividers(head))) return { unit: words.ownUnitOf(trimDividers(head)) };

  const unit = [head, ...rest].join(' ');
  if (/^\d+$/.test(unit)) return { unit: piecesOf(unit) };
  const announced = perWords > 0 || unprefixed || text.trim().startsWith('/');
  const isUnit = announced || words.isMeasure(head) || (marked && !rest.length);
  return isUnit && unit.length <= PRICE_LIST_LIMITS.unitLength ? { unit } : undefined;
};

/** Takes a unit off the end of a title: "Tomatoes per kg", "Tomatoes (kg)". A pack size, "Rice 5 kg", stays. */
const splitTitle = (text) => {
  const parts = trimDividers(text)
    .replace(/\/(?=\D+$)/, ' / ')
    .split(' ')
    .filter(Boolean);
  if (parts.length > 1 && words.isLotWord(parts.at(-1)) && parts.at(-1) !== 'A') parts.pop();
  const [lead = '', last = ''] = parts.slice(-2);
  const announced = parts.length > 2 && (lead === '/' || words.isPerWord(lead));
  const ownUnit = !/[\d½¼¾]$/.test(normalizeDigits(lead)) && words.ownUnitOf(last);
  if (announced && (ownUnit || words.isMeasure(last)))
    return { title: parts.slice(0, -2).join(' '), unit: ownUnit || last };
  if (ownUnit === 'kg') return { title: parts.slice(0, -1).join(' '), unit: ownUnit };
  return { title: text.includes('/') ? text : parts.join(' '), unit: null };
};

// Where thousands are not spaced, "Eggs 30 450" is more likely a count and a price.
const mayBeTwoNumbers = ({ figures, marked }, { country, language }) =>
  figures.includes(' ') &&
  !figures.endsWith('000') &&
  ![language, ...countryPack(country).languages].some((code) => writingOf(code).decimal === ',') &&
  !(marked && /^\d /.test(figures));

/** Reads one product: `{row: {title, minor, unit}}`, or `{error, params?, title?}`. */
export const readItem = (typed, locale) => {
  if (typed.length > PRICE_LIST_LIMITS.itemLength) return { error: 'line_too_long' };
  // Digits are read from a copy of the same length, so that the title keeps the seller's own.
  const text = normalizeDigits(typed);
  if (words.isNotice(text) || DATE_OR_TIME.test(text) || holdsPhoneNumber(text)) return { error: 'line_not_product' };

  const amounts = findAmounts(text, locale.country);
  const { price, lot, error } = choosePrice(text, amounts);
  if (error) return { error, title: trimDividers(typed.slice(0, amounts[0]?.start)) };

  const [before, after] = [typed.slice(0, (lot ?? price).start), typed.slice(price.end)];
  const priceLeads = !lot && price.marked && !LETTER.test(before) && !after.trim().startsWith('/');
  const named = splitTitle(priceLeads ? after : before);
  const title = trimDividers(named.title);
  if (!LETTER.test(title)) return { error: 'line_no_title' };
  if (words.isLabel(title)) return { error: 'line_not_product' };
  if (words.opensARange(before)) return { error: 'price_range', title };
  if (words.saysSoldOut(text)) return { error: 'line_sold_out', title };
  if (mayBeTwoNumbers(price, locale)) return { error: 'line_several_prices', title };

  const { minor, ...refusal } = parsePrice(text.slice(price.start, price.end), locale);
  if (refusal.error) return { ...refusal, title };
  const measured = priceLeads ? { unit: null } : readUnit(after, price.marked);
  if (!measured) return { error: 'line_unclear', title };
  return { row: { title, minor, unit: lot ? piecesOf(lot.figures) : (measured.unit ?? named.unit) } };
};
