import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COUNTRY_CODES, countryPack } from '../../domain/countries.js';
import { countryOfPhone, examplePhone, formatPhone, parsePhone } from '../../domain/phone.js';
import { readCases, wordingOf } from './cases.js';

for (const { input, country, e164, why } of readCases('phones')) {
  test(`phone: ${why}`, () => {
    const result = parsePhone(input, country);
    if (e164) assert.deepEqual(result, { e164 });
    else assert.ok(wordingOf(result));
  });
}

test('a refusal names its cause', () => {
  assert.deepEqual(parsePhone('95 12 34 56', 'BJ'), { error: 'phone_needs_prefix', params: { prefix: '01' } });
  assert.equal(parsePhone('071212345', 'KE').error, 'phone_too_short');
  assert.equal(parsePhone('080312345678', 'NG').error, 'phone_too_long');
  assert.equal(parsePhone('0712123456 / 0722123456', 'KE').error, 'phone_several');
  assert.equal(parsePhone('+999 712 123456', 'GH').error, 'phone_unknown_code');
  assert.equal(parsePhone('0712123456').error, 'phone_needs_country');
});

test('numbers of the diaspora are read', () => {
  const numbers = {
    '+44 (0) 7400 123456': '+447400123456',
    '+1 (416) 555-0123': '+14165550123',
    '0033 6 12 34 56 78': '+33612345678',
    '+971 50 123 4567': '+971501234567',
  };
  for (const [input, e164] of Object.entries(numbers)) assert.deepEqual(parsePhone(input, 'KE'), { e164 });
  assert.equal(parsePhone('+44 7400', 'KE').error, 'phone_too_short');
});

test('in every country, a number reads back from each way of showing it', () => {
  for (const country of COUNTRY_CODES) {
    const { dialCode, phoneExample } = countryPack(country);
    const e164 = `+${dialCode}${phoneExample}`;
    for (const shown of [examplePhone(country), formatPhone(e164), e164.slice(1), `00${e164.slice(1)}`]) {
      assert.deepEqual(parsePhone(shown, country), { e164 }, `${country} ${shown}`);
    }
    assert.equal(countryOfPhone(e164), country);
  }
});

test('any text gives a number that reads back, or a worded refusal', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^\+?[0-9 ]{0,16}$/));
  const property = fc.property(typed, fc.constantFrom(...COUNTRY_CODES), (input, country) => {
    const result = parsePhone(input, country);
    if (result.e164) assert.deepEqual(parsePhone(result.e164), result);
    else assert.ok(wordingOf(result));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
