import assert from 'node:assert/strict';
import { execSync, spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { readCatalogues } from '../../server/core/catalogues.js';
import { loadConfig } from '../../server/core/config.js';
import { packagePath } from '../../server/core/package-path.js';
import { assertRefused } from '../support/client.js';
import { exampleIn, folderWith } from '../support/localization-guide.js';

const edit = (file, change) => writeFileSync(file, change(readFileSync(file, 'utf8')));
const tuningsIn = (folder) => loadConfig({ mode: 'serve' }, { COUNTRY_PACKS: folder }).countryTunings;

/** Enough of the project to build a language and run the server. What is only read is linked. */
function copyProject() {
  const root = folderWith();
  for (const part of ['package.json', 'bin', 'domain', 'locales', 'scripts', 'server', 'tests/support']) {
    cpSync(packagePath(part), path.join(root, part), { recursive: true });
  }
  const content = readdirSync(packagePath('content')).filter((name) => name !== 'emoji');
  for (const part of ['node_modules', 'app/node_modules', ...content.map((name) => `content/${name}`)]) {
    mkdirSync(path.dirname(path.join(root, part)), { recursive: true });
    symlinkSync(packagePath(part), path.join(root, part));
  }
  return (...parts) => path.join(root, ...parts);
}

test('following the guide adds a language and tunes a country', async (t) => {
  const at = copyProject();
  edit(at('domain/languages.js'), (source) => source.replace('LANGUAGES = [', `$&${exampleIn('js')}`));
  execSync(exampleIn('sh').trim().replace(/\n\s*/g, ' && '), { cwd: at() });
  edit(at('locales/af/server.json'), (text) => text.replace(/("not_found": )".*"/, '$1"Nie gevind nie."'));

  for (const [file, built] of Object.entries({
    'app/src/helpers/catalogues/index.js': /af-words/,
    'app/src/helpers/catalogues/af-words.js': /locales\/af/,
    'app/src/helpers/catalogues/dates.js': /locale\/af/,
    'app/src/components/picker/emoji-lists.js': /emoji\/af\.json/,
    'content/emoji/af.json': /piesang/,
    'locales/af/countries.json': /Suid-Afrika/,
  })) {
    assert.match(readFileSync(at(file), 'utf8'), built);
  }

  const { startTestServer } = await import(pathToFileURL(at('tests/support/server.js')));
  const server = await startTestServer({ env: { COUNTRY_PACKS: folderWith({ 'KE.json': exampleIn('json') }) } });
  t.after(server.stop);
  const user = await server.signIn({ language: 'af' });
  assert.equal((await assertRefused(user.get('/nowhere'), 404)).message, 'Nie gevind nie.');
  assert.deepEqual((await user.get('/config')).countryTunings, { KE: JSON.parse(exampleIn('json')) });
  const sheet = await user.upload(
    'Product,Price\nNazi,40 ganji',
    { country: 'KE', language: 'af' },
    { path: '/price-lists/read', fileName: 'list.csv' },
  );
  assert.equal(sheet.entries[0].row.minor, 4000);
});

test('a broken catalogue stops the command, which names the file and the key', () => {
  const at = copyProject();
  edit(at('locales/sw/accounts.json'), (text) => text.replace('{{minutes}}', '{{dakika}}'));
  const { status, stderr } = spawnSync(
    process.execPath,
    [at('bin', readdirSync(at('bin'))[0]), 'demo', '--empty', '--port', '0', '--data', at('data')],
    { encoding: 'utf8', timeout: 60_000 },
  );
  assert.equal(status, 1);
  assert.match(stderr, /^\S+sw\/accounts\.json: "signInMessage\.text" uses {{dakika}}, which the English/);
});

test('each way to break a catalogue is named', () => {
  const folder = folderWith();
  cpSync(packagePath('locales'), folder, { recursive: true });
  for (const [content, problem] of [
    ['{"a": "b",}', /zz\.json can't be read as JSON/],
    ['["a"]', /zz\.json must hold one JSON object/],
    ['{"a": {"b": 3}}', /zz\.json: "a\.b" must be some text/],
    ['{"a": " "}', /zz\.json: "a" must be some text/],
    ['{"a": "{{name} left"}', /zz\.json: "a" has a broken/],
    ['{"common": {"save": "Save"}}', /zz\.json: "common\.save" is also in .*common\.json/],
  ]) {
    writeFileSync(path.join(folder, 'en/zz.json'), content);
    assert.throws(() => readCatalogues(folder), problem);
  }
});

test('each way to break a pack is named', () => {
  for (const [name, content, problem] of [
    ['KE.json', '{"centre": {"lat": 140, "lng": 36}}', /KE\.json: "centre\.lat" must be <= 90/],
    ['KE.json', '{"center": {}}', /KE\.json: "center" is not a key/],
    ['KE.json', '{"currency": "USD"}', /KE\.json: "currency" cannot be changed/],
    ['KE.json', '{"timeZone": "Africa/Mombasa"}', /KE\.json: "timeZone"/],
    ['KE.json', '{"region": "coast"}', /"region" must be one of .*east/],
    ['KE.json', '{"starter": [{"title": "Nazi"}]}', /"starter\.0\.unit" is missing/],
    ['KE.json', '{"currencySpellings": ["k"]}', /"currencySpellings\.0" already means a multiple/],
    ['KE.json', '', /KE\.json can't be read as JSON/],
    ['KE.json', Buffer.from('{"units": ["pièce"]}', 'latin1'), /KE\.json can't be read as JSON in UTF-8/],
    ['Kenya.json', '{}', /Kenya\.json must be named after its country/],
  ]) {
    assert.throws(() => tuningsIn(folderWith({ [name]: content })), problem);
  }
  assert.throws(() => tuningsIn(path.join(folderWith(), 'missing')), /COUNTRY_PACKS must be a folder/);
});

test('a pack reads the same as Windows saves it', () => {
  const text = '\ufeff{\r\n"units": ["pièce"]\r\n}';
  const folder = folderWith({
    'sn.JSON': text,
    'ML.json': Buffer.from(text, 'utf16le'),
    '._ML.json': 'x',
    'notes.txt': '',
  });
  assert.deepEqual(tuningsIn(folder), { ML: { units: ['pièce'] }, SN: { units: ['pièce'] } });
});
