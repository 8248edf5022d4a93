import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DEFAULT_LANGUAGE, LANGUAGE_CODES } from '../../domain/languages.js';
import { placeholdersIn, readCatalogues, withoutPlural } from '../../server/core/catalogues.js';
import { packagePath } from '../../server/core/package-path.js';
import { word } from '../../server/core/wording.js';

const readAll = (folder, ending) =>
  readdirSync(packagePath(folder), { recursive: true })
    .filter((file) => ending.test(file))
    .map((file) => readFileSync(packagePath(folder, file), 'utf8'));

const catalogues = readCatalogues(packagePath('locales'));
const entriesOf = (language) => [...catalogues.get(language)].map(([key, { text }]) => [key, text]);

/** Each key with its placeholders. */
function placeholdersOf(entries) {
  const byKey = {};
  for (const [key, text] of entries) {
    byKey[withoutPlural(key)] = [...new Set([...(byKey[withoutPlural(key)] ?? []), ...placeholdersIn(text)])].sort();
  }
  return byKey;
}

const reference = entriesOf(DEFAULT_LANGUAGE);
const keys = new Set(reference.map(([key]) => withoutPlural(key)));
const source = ['app/src', 'server', 'domain'].flatMap((folder) => readAll(folder, /\.(jsx?|sql)$/)).join('\n');

for (const language of LANGUAGE_CODES) {
  const entries = entriesOf(language);
  const own = entries.map(([key]) => key);

  test(`${language} has every key, with the same placeholders`, () => {
    assert.deepEqual(placeholdersOf(entries), placeholdersOf(reference));
  });

  test(`${language} sends a sign-in code in one SMS, whatever its alphabet`, () => {
    assert.ok(word(language, 'signInMessage.text', { code: '123456', minutes: 10 }).length <= 70);
  });

  test(`${language} has each plural form that a count below a million needs`, () => {
    const rules = new Intl.PluralRules(language);
    const forms = new Set(Array.from({ length: 200 }, (_, count) => rules.select(count)));
    const plurals = new Set(own.filter((key) => key !== withoutPlural(key)).map(withoutPlural));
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
