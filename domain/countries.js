import { COUNTRIES } from './data/countries.js';
import { CURRENCIES } from './data/currencies.js';
import { UNITS_BY_COUNTRY, UNITS_BY_LANGUAGE } from './data/units.js';

/** The 54 states. Their names are the strings `countries.<code>`. */
export const COUNTRY_CODES = Object.keys(COUNTRIES);

const buildPack = (code) => {
  const country = COUNTRIES[code];
  const { symbol, arabicSymbol, spellings } = CURRENCIES[country.currency];
  const commonUnits = country.languages.map((language) => UNITS_BY_LANGUAGE[language]).find(Boolean);
  return {
    code,
    ...country,
    symbol,
    currencySpellings: [country.currency, symbol, arabicSymbol, ...spellings.split(' ')].filter(Boolean),
    units: ['kg', 'piece', ...(UNITS_BY_COUNTRY[code] ?? []), ...commonUnits],
  };
};

const PACKS = new Map(COUNTRY_CODES.map((code) => [code, buildPack(code)]));
const TUNED = new Map();
const DIGITS = new Map(Object.values(COUNTRIES).map(({ currency, digits }) => [currency, digits]));

/**
 * `{code, currency, digits, symbol, currencySpellings, timeZone, dialCode, phoneExample, languages, region, centre,
 * units}`, or undefined for a code that is not one of ours. `dialCode` has no plus; `centre` is the largest city.
 * An operator's pack may also have a `starter` list.
 */
export const countryPack = (code, { tuned = true } = {}) => (tuned && TUNED.get(code)) || PACKS.get(code);

/** Lays an operator's changes, by country, over the bundled packs. Spellings are added; any other key is replaced. */
export const tuneCountries = (tunings = {}) => {
  TUNED.clear();
  for (const [code, { currencySpellings = [], ...tuning }] of Object.entries(tunings)) {
    const pack = PACKS.get(code);
    TUNED.set(code, { ...pack, ...tuning, currencySpellings: [...pack.currencySpellings, ...currencySpellings] });
  }
};

/** ISO 4217 minor digits, which differ from Intl's for MGA and SOS. */
export const currencyDigits = (currency) => DIGITS.get(currency);

/** A first guess at where a phone is, which needs no permission. */
export const countryOfTimeZone = (timeZone) => COUNTRY_CODES.find((code) => countryPack(code).timeZone === timeZone);

export const countryFlag = (code) =>
  String.fromCodePoint(...[...code].map((letter) => 0x1f1e6 + letter.charCodeAt(0) - 'A'.charCodeAt(0)));
