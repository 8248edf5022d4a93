import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COUNTRY_CODES, countryPack } from '../../domain/countries.js';
import { MAX_PRICE_MINOR, formatAmount, formatPrice, parsePrice } from '../../domain/money.js';
import { readCases, wordingOf } from './cases.js';

const countries = fc.constantFrom(...COUNTRY_CODES);
const languages = fc.constantFrom('en', 'fr', 'sw', 'pt', 'ar');

for (const { input, country, language, minor, why } of readCases('prices')) {
  test(`price: ${why}`, () => {
    const result = parsePrice(input, { country, language });
    if (minor) assert.deepEqual(result, { minor });
    else assert.ok(wordingOf(result));
  });
}

test('M4: each currency keeps its own minor digits', () => {
  const prices = { UG: 'UGX 5000', SN: 'XOF 1500', KE: 'KES 19.99', TN: 'TND 1.250', NG: 'NGN 25,000,000' };
  const read = Object.entries(prices).map(([country, input]) => parsePrice(input, { country, language: 'en' }).minor);
  assert.deepEqual(read, [5000, 1500, 1999, 1250, 2500000000]);
});

test('multipliers and currency words combine', () => {
  const cases = [
    ['elfu 5', 'TZ', 500000],
    ['Ksh 1,200/=', 'KE', 120000],
    ['2,5k FCFA', 'SN', 2500],
    ['5 mil Kz', 'AO', 500000],
    ['K2k', 'ZM', 200000],
    ['50 MT', 'MZ', 5000],
    ['50 kwacha', 'MW', 5000],
  ];
  for (const [input, country, minor] of cases) assert.deepEqual(parsePrice(input, { country }), { minor }, input);
});

test('zero is a fee but not a price', () => {
  assert.equal(parsePrice('0', { country: 'KE' }).error, 'price_not_positive');
  assert.deepEqual(parsePrice('0', { country: 'KE', allowZero: true }), { minor: 0 });
});

test('prices are shown as the market writes them', () => {
  const shown = (minor, currency, language) => formatPrice(minor, { currency, language }).replaceAll('\u00a0', ' ');
  assert.equal(shown(150000, 'KES', 'en'), 'KSh 1,500');
  assert.equal(shown(250050, 'NGN', 'en'), '₦2,500.50');
  assert.equal(shown(1500, 'XOF', 'fr'), '1 500 FCFA');
  assert.equal(shown(-1250, 'TND', 'fr'), '-1,250 DT');
  assert.equal(shown(15000, 'EGP', 'ar'), '\u2067150 ج.م\u2069');
  assert.equal(shown(15000, 'KES', 'ar'), '\u2066KSh 150\u2069');
});

test('what is shown reads back to the same amount in every country and language', () => {
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: MAX_PRICE_MINOR }),
    fc.tuple(fc.integer({ min: 1, max: 9999 }), fc.nat(6)).map(([figures, zeros]) => figures * 10 ** zeros),
  );
  const property = fc.property(amounts, countries, languages, (minor, country, language) => {
    for (const format of [formatPrice, formatAmount]) {
      const shown = format(minor, { currency: countryPack(country).currency, language });
      assert.deepEqual(parsePrice(shown, { country, language }), { minor }, shown);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 10000 });
});

test('any text gives a whole amount within bounds, or a worded refusal', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9., kmF$-]{0,12}$/));
  const property = fc.property(typed, countries, languages, (input, country, language) => {
    const result = parsePrice(input, { country, language });
    if (result.error) assert.ok(wordingOf(result));
    else assert.ok(Number.isInteger(result.minor) && result.minor > 0 && result.minor <= MAX_PRICE_MINOR);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
