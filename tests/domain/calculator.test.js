import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calculate, writeSum } from '../../domain/calculator/calculate.js';
import { pressKey } from '../../domain/calculator/keypad.js';
import { numberStyle } from '../../domain/calculator/numbers.js';

const answer = (language, sum, field = 'result') => {
  const outcome = calculate(sum, { language });
  return outcome.error ?? outcome[field].replaceAll('\u00a0', ' ');
};

const CASES = [
  ['T3', 'fr', '2,5 × 2', '5'],
  ['T3', 'fr', '60 × 2 500', '150 000'],
  ['T3', 'en', '0.1 + 0.2', '0.3'],
  ['T3', 'en', '1 ÷ 0', 'sum_zero_divisor'],
  ['precedence', 'en', '2 + 3 x 4 =', '14'],
  ['brackets', 'en', '2(3 + 4)(1 - 2)', '−14'],
  ['percent', 'en', '200 + 10%', '220'],
  ['percent', 'en', '1,500 − 15%', '1,275'],
  ['percent', 'en', '50 ÷ 10%', '500'],
  ['percent', 'fr', '18 % * 2\u202f500', '450'],
  ['exactness', 'en', '1 / 3 * 3', '1'],
  ['exactness', 'en', '9007199254740993 + .5', '9,007,199,254,740,993.5'],
  ['exactness', 'en', '1 / (1 / 3 * 3 - 1)', 'sum_zero_divisor'],
  ['separators', 'fr', '2.5 + 1.000.000 + 1.000,25', '1 001 002,75'],
  ['separators', 'fr', '2.500 + 1', 'sum_number'],
  ['separators', 'en', '2,5 + 1', 'sum_number'],
  ['separators', 'en', '12 34', 'sum_number'],
  ['digits', 'ar', '١٥٠٠ × ٢٫٥', '٣٬٧٥٠'],
  ['broken', 'en', '2 +', 'sum_incomplete'],
  ['broken', 'en', '2 * * 3', 'sum_incomplete'],
  ['broken', 'en', '()', 'sum_incomplete'],
  ['broken', 'en', '(2 + 3', 'sum_brackets'],
  ['broken', 'en', '2 + process', 'sum_character'],
  ['broken', 'en', ' ', 'sum_empty'],
  ['bounds', 'en', '999999999999999 * 999999999999999', 'sum_too_large'],
  ['bounds', 'en', '1+'.repeat(200), 'sum_too_long'],
];

for (const [kind, language, sum, expected] of CASES) {
  test(`${kind}: ${sum.slice(0, 40)} in ${language}`, () => assert.equal(answer(language, sum), expected));
}

test('the working is tidy, and says when it is rounded', () => {
  assert.equal(answer('fr', '60*2500', 'working'), '60 × 2 500 = 150 000');
  assert.equal(answer('en', '-2/3', 'working'), '−2 ÷ 3 ≈ −0.6666666667');
});

test('the keypad replaces a mistaken operator and ignores keys that make no sense', () => {
  const type = (keys) => writeSum(keys.split(' ').reduce(pressKey, []), numberStyle('en'));
  assert.equal(type('* ) 0 0 2 000 + * ( . 5 . - 1 9 erase ) 3 % %'), '2,000 × (0.5 − 1) × 3%');
  assert.equal(type('5 * - 2'), '5 × −2');
});

test('whatever the keypad shows reads back the same in every style', () => {
  const anyKeys = fc.array(fc.constantFrom(...'0123456789.+-*/()%', '000', 'erase'), { maxLength: 25 });
  const property = fc.property(anyKeys, (keys) => {
    const tokens = keys.reduce(pressKey, []);
    const [english, ...others] = [['en'], ['fr'], ['ar', '٠']].map(([language, zero]) =>
      answer(language, writeSum(tokens, numberStyle(language, zero)), 'value'),
    );
    assert.deepEqual(others, [english, english]);
    assert.ok(!['sum_number', 'sum_character'].includes(english));
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('sums of cents agree with whole numbers', () => {
  const written = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
  const anyCents = fc.bigInt(0n, 10n ** 17n);
  const property = fc.property(anyCents, anyCents, fc.bigInt(1n, 999n), (a, b, times) => {
    const expected = answer('en', written(a + b * times));
    assert.equal(answer('en', `${written(a)} + ${written(b)} × ${times}`), expected);
  });
  fc.assert(property, { seed: 4 });
});
