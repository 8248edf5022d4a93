import { COUNTRY_CODES, countryPack, currencyDigits } from './countries.js';
import { CURRENCIES, FOREIGN_SPELLINGS, MULTIPLIERS } from './data/currencies.js';
import { tidyNumberText } from './digits.js';
import { writingOf } from './languages.js';

/** Low enough that the total of the largest order is still an exact JavaScript number. */
export const MAX_PRICE_MINOR = 100_000_000_000;
export const PRICE_INPUT_MAX = 60;

const ARABIC_DECIMAL = '٫';
const NO_BREAK_SPACE = '\u00a0';

const spellingKey = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f. ]/g, '');
const keysOf = (spellings) => new Set(spellings.map(spellingKey));

// Kept by pack, since an operator's spellings arrive as a new one.
const OWN_SPELLINGS = new WeakMap();
const ownSpellings = (country) => {
  const pack = countryPack(country);
  if (!OWN_SPELLINGS.has(pack)) OWN_SPELLINGS.set(pack, keysOf(pack.currencySpellings));
  return OWN_SPELLINGS.get(pack);
};
const ANY_SPELLING = keysOf([
  ...FOREIGN_SPELLINGS,
  ...COUNTRY_CODES.flatMap((code) => countryPack(code).currencySpellings),
]);
const POWERS = new Map(
  Object.entries(MULTIPLIERS).flatMap(([power, words]) => words.map((word) => [spellingKey(word), Number(power)])),
);

/** What a word beside an amount is in this country: `own` money, a `multiplier`, `foreign` money, or undefined. */
export const moneyWordKind = (word, country) => {
  const key = spellingKey(word);
  if (ownSpellings(country).has(key)) return 'own';
  if (POWERS.has(key)) return 'multiplier';
  return ANY_SPELLING.has(key) && !/^[a-z]$/.test(key) ? 'foreign' : undefined;
};

/** Reads what stands on one side of the amount: `{power}` for a multiplier or the stall's own money, else `{error}`. */
const readAffix = (affix, country, side) => {
  const own = ownSpellings(country);
  const isOwn = (key) => key === '' || own.has(key) || own.has(key.replace(/^\/[=-]|\/[=-]$|:$/, ''));
  const key = spellingKey(affix);
  for (const [word, power] of POWERS) {
    // A single letter multiplies only after the amount: K50 is kwacha, 50K is fifty thousand.
    if (side === 'after' && key.startsWith(word) && isOwn(key.slice(word.length))) {
      if (key === word || !own.has(key)) return { power };
    }
    if (side === 'before' && word.length > 1 && key.endsWith(word) && isOwn(key.slice(0, -word.length))) {
      return { power };
    }
  }
  if (isOwn(key)) return { power: 0 };
  return ANY_SPELLING.has(key)
    ? { error: 'price_other_currency', params: { currency: countryPack(country).symbol } }
    : { error: 'price_unreadable' };
};

/** Whether the mark in `1.500` or `1,500` starts the fraction. Undefined when it could be read both ways. */
const loneMarkIsDecimal = (mark, { digits, language, power }) => {
  const { decimal, direction } = writingOf(language);
  if (power) return undefined;
  if (digits === 0) return false;
  if (digits === 3) return mark === ',' && decimal === '.' && direction === 'ltr' ? undefined : true;
  return mark === decimal ? undefined : false;
};

/** Splits `1 299,99` into `{whole, fraction}`, both digits only. */
const splitAmount = (amount, context) => {
  const marks = amount.match(/\D/g) ?? [];
  const groups = amount.split(/\D/);
  const mark = marks.at(-1);
  let hasFraction = mark === ARABIC_DECIMAL;
  if (mark === '.' || mark === ',') {
    const couldGroup = marks.length === 1 && /^[1-9]\d{0,2}\D\d{3}$/.test(amount);
    hasFraction = couldGroup ? loneMarkIsDecimal(mark, context) : marks.indexOf(mark) === marks.length - 1;
    if (hasFraction === undefined) return { error: 'price_ambiguous', params: { whole: groups.join('') } };
  }
  const fraction = hasFraction ? groups.pop() : '';
  const [first, ...rest] = groups;
  const groupMarks = new Set(marks.slice(0, rest.length));
  const wellGrouped =
    /^[1-9]\d{0,2}$/.test(first) &&
    rest.every((group) => group.length === 3) &&
    groupMarks.size === 1 &&
    !groupMarks.has(ARABIC_DECIMAL);
  return rest.length && !wellGrouped ? { error: 'price_unreadable' } : { whole: groups.join(''), fraction };
};

/**
 * Reads a price as people type it in that country: `{minor}`, or `{error, params?}`. It never rounds or guesses.
 * `allowZero` is for fees.
 */
export const parsePrice = (input, { country, language, allowZero = false }) => {
  const { digits, currency, symbol } = countryPack(country);
  let text = tidyNumberText(input);
  if (!text) return { error: 'price_empty' };
  if (text.length > PRICE_INPUT_MAX) return { error: 'price_unreadable' };
  if (currency === 'CVE') text = text.replace(/(\d)\$(?=\d)/, `$1${ARABIC_DECIMAL}`);
  text = text.replace(/^[.,٫](?=\d)/, '0$&').replace(/(\d)،(?=\d)/g, '$1,');

  const [, prefix, amount, suffix] = text.match(/^(\D*)(\d+(?:[., '’٫٬]\d+)*)(.*)$/) ?? [];
  if (!amount) return { error: 'price_no_amount' };
  if (/^\D*[-~] ?\D{0,4}\d/.test(suffix)) return { error: 'price_range' };
  if (prefix.includes('-')) return { error: 'price_not_positive' };

  const before = readAffix(prefix, country, 'before');
  const after = readAffix(suffix, country, 'after');
  if (before.error || after.error) return before.error ? before : after;
  if (before.power && after.power) return { error: 'price_unreadable' };
  const power = before.power + after.power;

  const parts = splitAmount(amount, { digits, language, power });
  if (parts.error) return parts;
  const places = digits + power;
  const fraction = parts.fraction.replace(/0+$/, '');
  // Spare zeros come from receipts (5,000.00), but 1,5000 is a slip and not one and a half.
  if (fraction.length > places || parts.fraction.length > Math.max(places, 2)) {
    return digits
      ? { error: 'price_decimals', params: { digits } }
      : { error: 'price_whole', params: { currency: symbol } };
  }
  const minor = Number(parts.whole + fraction.padEnd(places, '0'));
  if (minor > MAX_PRICE_MINOR) return { error: 'price_too_large' };
  return minor > 0 || allowZero ? { minor } : { error: 'price_not_positive' };
};

/** The amount without its currency, for an input field. Whole amounts show no decimals. */
export const formatAmount = (minor, { currency, language }) => {
  const digits = currencyDigits(currency);
  const { decimal, group } = writingOf(language);
  const figures = String(Math.abs(minor)).padStart(digits + 1, '0');
  const whole = figures.slice(0, figures.length - digits);
  const fraction = figures.slice(whole.length);
  // Without its millimes, 1,500 dinars would read as one and a half.
  const showFraction = Number(fraction) > 0 || (digits === 3 && whole.length > 3);
  return `${minor < 0 ? '-' : ''}${whole.replace(/\B(?=(\d{3})+$)/g, group)}${showFraction ? decimal + fraction : ''}`;
};

/** `KSh 1,500`, `₦2,500`, `1 500 FCFA`. It never breaks across lines, and keeps its order in right-to-left text. */
export const formatPrice = (minor, { currency, language }) => {
  const { symbol, leads, arabicSymbol } = CURRENCIES[currency];
  const { direction, decimal } = writingOf(language);
  const amount = formatAmount(Math.abs(minor), { currency, language });
  const sign = minor < 0 ? '-' : '';
  if (direction === 'rtl' && arabicSymbol) return `\u2067${sign}${amount}${NO_BREAK_SPACE}${arabicSymbol}\u2069`;

  const gap = /^[a-z.]{2,}$/i.test(symbol) ? NO_BREAK_SPACE : '';
  // A lone letter stays in front in every language: after the amount, K and M would read as thousand and million.
  const symbolLeads = leads && (decimal === '.' || symbol.length === 1);
  const price = symbolLeads ? sign + symbol + gap + amount : sign + amount + NO_BREAK_SPACE + symbol;
  return direction === 'rtl' ? `\u2066${price}\u2069` : price;
};
