import i18next from 'i18next';
import { isolate } from '../../domain/bidi.js';
import { DEFAULT_LANGUAGE, writingOf } from '../../domain/languages.js';
import { readCatalogues } from './catalogues.js';
import { packagePath } from './package-path.js';

let wording;

/** Reads the catalogues once. Start-up calls it first, so that a broken one stops the server. */
export function loadWording() {
  if (wording) return wording;
  const resources = {};
  for (const [language, strings] of readCatalogues(packagePath('locales'))) {
    resources[language] = { translation: Object.fromEntries([...strings].map(([key, { text }]) => [key, text])) };
  }
  wording = i18next.createInstance();
  wording.init({
    fallbackLng: DEFAULT_LANGUAGE,
    resources,
    keySeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return wording;
}

export function word(language, key, params) {
  const { direction } = writingOf(language);
  // Parameters go under `replace`, so that one named like an i18next option is only ever text.
  const replace = { ...params };
  for (const [name, value] of Object.entries(replace)) {
    if (typeof value === 'string') replace[name] = isolate(value, direction);
  }
  return loadWording().t(key, { lng: language, count: params?.count, replace });
}

export const describeRefusal = ({ code, params, fields }, language = 'en') => ({
  code,
  message: word(language, `errors.${code}`, params),
  params,
  fields,
});
