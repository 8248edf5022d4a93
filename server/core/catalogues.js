import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LANGUAGE, LANGUAGE_CODES } from '../../domain/languages.js';
import { readJsonFile } from './json-file.js';
import { StartupError } from './startup-error.js';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{\s*([\w.]+)\s*}}/g;

export const withoutPlural = (key) => key.replace(PLURAL, '');

/** A plural may spell its number out, so `count` is left out. */
export const placeholdersIn = (text) =>
  [...text.matchAll(PLACEHOLDER)].map(([, name]) => name).filter((name) => name !== 'count');

const flatten = (value, key) =>
  value?.constructor === Object
    ? Object.entries(value).flatMap(([name, inner]) => flatten(inner, key ? `${key}.${name}` : name))
    : [[key, value]];

const broken = (file, key, problem) => new StartupError(`${file}: "${key}" ${problem}.`);

/** Every string of one language, as a map from its key to `{text, file}`. */
function readLanguage(folder) {
  if (!existsSync(folder)) throw new StartupError(`${folder} is missing, but domain/languages.js lists it.`);
  const strings = new Map();
  for (const name of readdirSync(folder).filter((name) => /^[^.].*\.json$/.test(name))) {
    const file = path.join(folder, name);
    for (const [key, text] of flatten(readJsonFile(file))) {
      if (typeof text !== 'string' || !text.trim()) throw broken(file, key, 'must be some text');
      if (/[{}]/.test(text.replace(PLACEHOLDER, ''))) throw broken(file, key, 'has a broken {{placeholder}}');
      if (strings.has(key)) throw broken(file, key, `is also in ${strings.get(key).file}`);
      strings.set(key, { text, file });
    }
  }
  return strings;
}

/**
 * Reads and checks a folder of catalogues, and gives each language's strings by its code. A translation that is only
 * missing does not stop the server, which then uses English.
 */
export function readCatalogues(folder) {
  const catalogues = new Map(LANGUAGE_CODES.map((code) => [code, readLanguage(path.join(folder, code))]));
  const offered = new Map();
  for (const [key, { text }] of catalogues.get(DEFAULT_LANGUAGE)) {
    offered.set(withoutPlural(key), [...(offered.get(withoutPlural(key)) ?? []), ...placeholdersIn(text)]);
  }
  for (const [key, { text, file }] of [...catalogues.values()].flatMap((strings) => [...strings])) {
    const known = offered.get(withoutPlural(key));
    const unknown = known && placeholdersIn(text).find((name) => !known.includes(name));
    if (unknown) throw broken(file, key, `uses {{${unknown}}}, which the English text does not have`);
  }
  return catalogues;
}
