import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DEFAULT_LANGUAGE, LANGUAGE_CODES } from '../../domain/languages.js';
import { packagePath } from '../../server/core/package-path.js';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const readAll = (folder, ending) =>
  readdirSync(packagePath(folder), { recursive: true })
    .filter((file) => ending.test(file))
    .map((file) => readFileSync(packagePath(folder, file), 'utf8'));

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(inner, key ? `${key}.${name}` : name));

const entriesOf = (language) => readAll(`locales/${language}`, /\.json$/).flatMap((text) => flatten(JSON.parse(text)));
const baseOf = (key) => key.replace(PLURAL, '');

/** Each key with its placeholders. A plural may spell its number out, so `count` is not compared there. */
function placeholdersOf(entries) {
  const byKey = {};
  for (const [key, text] of entries) {
    const names = [...text.matchAll(/{{\s*([\w.]+)/g)].map(([, name]) => name).filter((name) => name !== 'count');
    byKey[baseOf(key)] = [...new Set([...(byKey[baseOf(key)] ?? []), ...names])].sort();
  }
  return byKey;
}

const reference = entriesOf(DEFAULT_LANGUAGE);
const keys = new Set(reference.map(([key]) => baseOf(key)));
const source = ['app/src', 'server', 'domain'].flatMap((folder) => readAll(folder, /\.(jsx?|sql)$/)).join('\n');

for (const language of LANGUAGE_CODES) {
  const entries = entriesOf(language);
  const own = entries.map(([key]) => key);

  test(`${language} has every key once, with the same placeholders`, () => {
    assert.deepEqual(
      own.filter((key, index) => own.indexOf(key) !== index),
      [],
    );
    assert.deepEqual(placeholdersOf(entries), placeholdersOf(reference));
  });

  test(`${language} has each plural form that a count below a million needs`, () => {
    const rules = new Intl.PluralRules(language);
    const forms = new Set(Array.from({ length: 200 }, (_, count) => rules.select(count)));
    const plurals = new Set(own.filter((key) => PLURAL.test(key)).map(baseOf));
    const needed = [...plurals].flatMap((key) => [...forms].map((form) => `${key}_${form}`));
    assert.deepEqual(
      needed.filter((key) => !own.includes(key)),
      [],
    );
  });
}

test('every key and refusal that the code names is in the catalogue', () => {
  const named = [
    ...[...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key),
    ...[
      ...source.matchAll(
        /\b(?:badRequest|unauthorized|declined|forbidden|notFound|conflict|tooLarge|unsupported|unavailable|tooMany)\(\s*'(\w+)'|\bbadField\(\s*'[\w.]+',\s*'(\w+)'/g,
      ),
    ].map(([, code, fieldCode]) => `errors.${code ?? fieldCode}`),
  ];
  assert.deepEqual([...new Set(named.filter((key) => !keys.has(key)))], []);
});

test('every key is used', () => {
  const escape = (text) => text.replaceAll('.', '\\.');
  // A key may be built, as in `orders.status.${status}`.
  const built = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)]
    .map(([, template]) => template)
    .filter((template) => !template.startsWith('errors.'))
    .map(
      (template) =>
        new RegExp(
          `^${template
            .split(/\$\{[^}]*\}/)
            .map(escape)
            .join('.+')}(\\.|$)`,
        ),
    );
  const isUsed = (key) =>
    source.includes(`'${key}'`) ||
    source.includes(`"${key}"`) ||
    (key.startsWith('errors.') && source.includes(`'${key.slice('errors.'.length)}'`)) ||
    built.some((pattern) => pattern.test(key));
  assert.deepEqual(
    [...keys].filter((key) => !isUsed(key)),
    [],
  );
});
