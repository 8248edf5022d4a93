import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { packagePath } from './package-path.js';
import { StartupError } from './startup-error.js';

const LOCALES = packagePath('locales');

const catalogues = i18next.createInstance();
catalogues.init({ fallbackLng: 'en', resources: {}, initAsync: false, interpolation: { escapeValue: false } });

function readCatalogue(file) {
  try {
    return JSON.parse(readFileSync(file, 'utf8'));
  } catch (error) {
    throw new StartupError(`${file} is not a valid catalogue: ${error.message}`);
  }
}

for (const language of readdirSync(LOCALES)) {
  for (const file of readdirSync(path.join(LOCALES, language)).filter((name) => name.endsWith('.json'))) {
    catalogues.addResourceBundle(language, 'translation', readCatalogue(path.join(LOCALES, language, file)), true);
  }
}

// Parameters go under `replace`, so that one named like an i18next option is only ever text.
export const word = (language, key, params) =>
  catalogues.t(key, { lng: language, count: params?.count, replace: params ?? {} });

export const describeRefusal = ({ code, params, fields }, language = 'en') => ({
  code,
  message: word(language, `errors.${code}`, params),
  params,
  fields,
});
