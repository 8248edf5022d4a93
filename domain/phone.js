import { parsePhoneNumberFromString } from 'libphonenumber-js/core';
import { countryPack } from './countries.js';
import { PHONE_PLANS } from './data/phone-plans.js';
import { tidyNumberText } from './digits.js';

export const PHONE_INPUT_MAX = 64;
const LONGEST_NUMBER = 17;
const PLAN = { lengths: 3, trunkPrefix: 5 };
// Benin put 01 before every number in 2024, and many people still give the old one.
const ADDED_PREFIXES = { 229: '01' };

const read = (text, country) =>
  parsePhoneNumberFromString(text, { defaultCountry: country, extract: false }, PHONE_PLANS);
const isUsable = (number) => Boolean(number?.isPossible() && number.isValid());

const explain = (number) => {
  const prefix = ADDED_PREFIXES[number.countryCallingCode];
  if (prefix && isUsable(read(`+${number.countryCallingCode}${prefix}${number.nationalNumber}`))) {
    return { error: 'phone_needs_prefix', params: { prefix } };
  }
  const { [PLAN.lengths]: lengths = [], [PLAN.trunkPrefix]: trunkPrefix } = PHONE_PLANS.countries[number.country] ?? {};
  // The library leaves the trunk 0 on a number that would be too short without it.
  const { length } = trunkPrefix === '0' ? number.nationalNumber.replace(/^0/, '') : number.nationalNumber;
  if (length < lengths[0]) return { error: 'phone_too_short' };
  if (length > lengths.at(-1)) return { error: 'phone_too_long' };
  return { error: 'phone_invalid' };
};

/**
 * Reads a mobile number as people type or paste it: `{e164}`, or `{error, params?}`. `country` is the one chosen on
 * screen; a typed country code, from anywhere in the world, wins over it.
 */
export const parsePhone = (input, country) => {
  const text = tidyNumberText(input)
    .replace(/^(tel:|')/i, '')
    .replace('\uff0b', '+');
  if (!text) return { error: 'phone_empty' };
  if (text.length > PHONE_INPUT_MAX) return { error: 'phone_too_long' };
  if (/^\d[.,]\d+e\+?\d+$/i.test(text)) return { error: 'phone_rounded' };

  const compact = text.replace(/[ ().\-/]/g, '');
  if (/^\+?\d{7,}[,;]\+?\d{7,}/.test(compact)) return { error: 'phone_several' };
  if (!/^\+?\d+$/.test(compact)) return { error: 'phone_characters' };
  if (compact.length > LONGEST_NUMBER)
    return { error: /\/|\d{8} \+?\d{8}/.test(text) ? 'phone_several' : 'phone_too_long' };

  const home = countryPack(country)?.code;
  const international = compact.replace(/^00(?=[1-9])/, '+');
  // The country's own exit code (000, 009) comes second, and a foreign number that lost its plus is never guessed.
  const readings = [read(international, home), read(compact, home), !home && read(`+${compact}`)].filter(Boolean);
  const number = readings.find(isUsable);
  if (number) return { e164: number.number };
  if (!home && !international.startsWith('+')) return { error: 'phone_needs_country' };
  if (readings.length) return explain(readings[0]);
  return { error: international.startsWith('+') && compact.length > 5 ? 'phone_unknown_code' : 'phone_too_short' };
};

/** Spaces a number for reading: as dialled at home when it is of `country`, otherwise with its country code. */
export const formatPhone = (e164, country) => {
  const number = read(e164);
  if (!number) return e164;
  return country && number.country === country ? number.formatNational() : number.formatInternational();
};

/** The country of an African number, or undefined. */
export const countryOfPhone = (e164) => countryPack(read(e164)?.country)?.code;

/** A made-up local number, for a field's placeholder. */
export const examplePhone = (country) => {
  const { dialCode, phoneExample } = countryPack(country);
  return formatPhone(`+${dialCode}${phoneExample}`, country);
};
