import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { unzipSync, zipSync } from 'fflate';
import { UTILITY_LIMITS } from '../../domain/limits/utilities.js';
import { openPackage, textOf } from '../../domain/utilities/package.js';
import { packagePath } from '../../server/core/package-path.js';
import { sha256 } from '../../server/modules/utilities/catalogue.js';
import { utilityZip } from '../support/utilities.js';

const open = (zip) => openPackage(zip, sha256);
const sound = unzipSync(utilityZip());
const changed = (files) => zipSync({ ...sound, ...files });

const REFUSED = {
  package_not_zip: [Buffer.from('<html>Sign in to Wi-Fi</html>'), utilityZip().subarray(0, 100)],
  package_checksum: [changed({ 'main.js': Buffer.from('other') }), changed({ 'extra.txt': Buffer.from('x') })],
  package_bad_path: ['../x', 'a/../../x', '/etc/x', '..\\x', 'C:/x'].map((path) =>
    changed({ [path]: Buffer.from('x') }),
  ),
  package_too_large: [changed({ 'zeros.bin': new Uint8Array(UTILITY_LIMITS.unpackedBytes) })],
  package_file_missing: [utilityZip({}, {}), zipSync({})],
  package_manifest_unreadable: [changed({ 'manifest.json': Buffer.from('{') })],
  package_manifest_field: [{ id: '../x' }, { version: 1 }, { title: 'Plain' }, { icon: 'none.png' }].map((fields) =>
    utilityZip(fields),
  ),
};

for (const [code, zips] of Object.entries(REFUSED)) {
  test(`a package is refused with ${code}`, async () => {
    for (const zip of zips) assert.equal((await open(zip)).error, code);
  });
}

test('a folder zipped by a file manager, with a manifest from Notepad, reads the same', async () => {
  const { manifest, files } = await open(
    zipSync({
      greeting: { ...sound, 'manifest.json': Buffer.from(`\ufeff${textOf(sound['manifest.json'])}\r\n`) },
      'greeting/.DS_Store': Buffer.from('x'),
      '__MACOSX/greeting/._main.js': Buffer.from('x'),
    }),
  );
  assert.deepEqual([manifest.id, [...files.keys()]], ['greeting', ['main.js']]);
});

for (const id of ['counting', 'letters', 'market-maths', 'measures']) {
  test(`${id} is under 100 KB, and has every word in five languages`, async () => {
    const zip = readFileSync(packagePath('content', 'utilities', `${id}.zip`));
    assert.ok(zip.length < 100_000);
    const words = JSON.parse(textOf((await open(zip)).files.get('words.json')));
    for (const language of ['fr', 'sw', 'pt', 'ar'])
      assert.deepEqual(Object.keys(words[language]), Object.keys(words.en));
  });
}
