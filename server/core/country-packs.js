import { readdirSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import { REGION_LISTS } from '../../content/starter/regions.js';
import { COUNTRY_CODES, countryPack } from '../../domain/countries.js';
import { isTimeZone } from '../../domain/dates.js';
import { MARKET_LIMITS } from '../../domain/limits/market.js';
import { moneyWordKind } from '../../domain/money.js';
import { readJsonFile } from './json-file.js';
import { StartupError } from './startup-error.js';

const words = (maxLength) => ({ type: 'string', pattern: '\\S', maxLength });
const list = (items, maxItems) => ({ type: 'array', items, minItems: 1, maxItems });
const between = (limit) => ({ type: 'number', minimum: -limit, maximum: limit });
const exactly = (properties, required = Object.keys(properties)) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});

const unit = words(MARKET_LIMITS.unitLength);

const TUNABLE = {
  timeZone: { type: 'string', format: 'time-zone' },
  languages: list({ type: 'string', pattern: '^[a-z]{2,3}$' }, 20),
  region: { enum: Object.keys(REGION_LISTS) },
  centre: exactly({ lat: between(90), lng: between(180) }),
  units: list(unit, 40),
  currencySpellings: list({ type: 'string', pattern: '^\\D+$', maxLength: 24 }, 60),
};

// Stored prices and phone numbers are read through these, so an operator cannot change them.
const FIXED = {
  code: { enum: COUNTRY_CODES },
  currency: { type: 'string', pattern: '^[A-Z]{3}$' },
  digits: { enum: [0, 2, 3] },
  symbol: words(8),
  dialCode: { type: 'string', pattern: '^\\d{1,3}$' },
  phoneExample: { type: 'string', pattern: '^\\d+$' },
};

const starter = list(exactly({ title: words(MARKET_LIMITS.titleLength), unit }), 60);

const ajv = new Ajv({ formats: { 'time-zone': isTimeZone } });
const isPack = ajv.compile(exactly({ ...FIXED, ...TUNABLE }));
const isTuning = ajv.compile(exactly({ ...TUNABLE, starter }, []));

function check(isValid, pack, source) {
  if (isValid(pack)) return pack;
  const [{ instancePath, params, message }] = isValid.errors;
  const extra = params.additionalProperty;
  const key = [...instancePath.split('/'), extra ?? params.missingProperty].filter(Boolean).join('.');
  const problem =
    (key in FIXED && extra && 'cannot be changed, since stored prices and numbers depend on it') ||
    (extra && 'is not a key of a country pack') ||
    (params.missingProperty && 'is missing') ||
    (params.allowedValues && `must be one of ${params.allowedValues.join(', ')}`) ||
    message;
  throw new StartupError(`${source}: "${key}" ${problem}.`);
}

function jsonFilesIn(folder) {
  try {
    return readdirSync(folder).filter((name) => /^[^.].*\.json$/i.test(name));
  } catch (error) {
    throw new StartupError(`COUNTRY_PACKS must be a folder that can be read: ${error.message}`);
  }
}

/** Checks the bundled packs, and gives the operator's changes to them, by country, from files such as `KE.json`. */
export function readCountryTunings(folder) {
  for (const code of COUNTRY_CODES) check(isPack, countryPack(code, { tuned: false }), `domain/data/ (${code})`);
  const tunings = {};
  for (const name of folder ? jsonFilesIn(folder) : []) {
    const file = path.join(folder, name);
    const code = path.parse(name).name.toUpperCase();
    if (!COUNTRY_CODES.includes(code))
      throw new StartupError(`${file} must be named after its country, as KE.json is.`);
    if (tunings[code]) throw new StartupError(`${file} is a second file for ${code}.`);
    tunings[code] = check(isTuning, readJsonFile(file), file);
    const clash = tunings[code].currencySpellings?.findIndex((word) => moneyWordKind(word, code) === 'multiplier');
    if (clash >= 0)
      throw new StartupError(`${file}: "currencySpellings.${clash}" already means a multiple, as 2k does.`);
  }
  return tunings;
}
