// Writes lighter copies of the fonts and of the bundled data to app/lighter/, and prints which file each stands for.
// app/metro.config.js runs this for a phone's release build, and bundles the copies.
import { mkdir, readdir, readFile, realpath, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { codeOf, cutFont, ICON_FONT, iconsInUse, INTER, SLICES } from './cut-fonts.js';
import { APP, ROOT } from './setup/run.js';

const OUTPUT = path.join(APP, 'lighter');
const DATA_FOLDERS = ['content/emoji', 'content/map', 'content/places', 'locales'];

const copies = {};

async function writeCopy(original, name, content) {
  const copy = path.join(OUTPUT, name);
  await writeFile(copy, content);
  copies[await realpath(original)] = copy;
}

const cutDown = async (font, ranges) => writeCopy(font, path.basename(font), await cutFont(font, ranges, 'truetype'));

// As bytecode, JSON takes more room than as text. Deflated, it takes about a third, and is unpacked when first imported.
async function pack(file) {
  const original = path.join(ROOT, file);
  const json = JSON.stringify(JSON.parse(await readFile(original, 'utf8')));
  const packed = deflateRawSync(json, { level: 9 }).toString('base64');
  const source = `module.exports = require('../src/helpers/unpack').unpack('${packed}');\n`;
  await writeCopy(original, `${file.replace(/\W/g, '-')}.js`, source);
}

await rm(OUTPUT, { recursive: true, force: true });
await mkdir(OUTPUT);
for (const font of Object.values(INTER)) await cutDown(font, Object.values(SLICES).join(' '));
await cutDown(ICON_FONT, (await iconsInUse()).map(codeOf).join(' '));
for (const folder of DATA_FOLDERS) {
  const files = await readdir(path.join(ROOT, folder), { recursive: true });
  for (const file of files.filter((name) => name.endsWith('.json'))) await pack(path.join(folder, file));
}
console.log(JSON.stringify(copies));
