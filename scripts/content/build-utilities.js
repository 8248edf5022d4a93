// Packs each folder of utilities/ as content/utilities/<id>.zip. Raise a utility's version when you change it.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fluent, svg } from './art/svg.js';
import { save } from './art/output.js';
import { packUtility } from './utilities/pack.js';
import { SHARED_WORDS, WORD_LANGUAGES } from './utilities/words.js';

const SOURCES = path.join(import.meta.dirname, 'utilities');

const read = (...parts) => readFile(path.join(SOURCES, ...parts), 'utf8');
const byLanguage = (make) => Object.fromEntries(WORD_LANGUAGES.map((language, at) => [language, make(at)]));
const pictureFile = (name) => `pictures/${name}.svg`;

// A package has one script, so the kit and the utility are joined and share a scope.
const withoutModules = (source) => source.replace(/^import [^;]*;\n/gm, '').replace(/^export /gm, '');

for (const folder of await readdir(SOURCES, { withFileTypes: true })) {
  if (!folder.isDirectory()) continue;
  const id = folder.name;
  const { default: about } = await import(`./utilities/${id}/about.js`);
  const words = Object.entries({ ...SHARED_WORDS, ...about.words });
  const pictures = [about.icon, 'star', 'trophy', ...about.pictures];
  const zip = packUtility(
    {
      id,
      version: about.version,
      title: byLanguage((at) => about.title[at]),
      description: byLanguage((at) => about.description[at]),
      icon: pictureFile(about.icon),
    },
    {
      'main.js': withoutModules((await read('kit.js')) + (await read(id, 'main.js'))),
      'style.css': await read('style.css'),
      'data.json': JSON.stringify(about.data),
      'words.json': JSON.stringify(byLanguage((at) => Object.fromEntries(words.map(([key, all]) => [key, all[at]])))),
      ...Object.fromEntries(pictures.map((name) => [pictureFile(name), svg(32, 32, fluent(name), 4)])),
    },
  );
  await save(`content/utilities/${id}.zip`, zip);
  console.log(`${id}: ${Math.ceil(zip.length / 1000)} KB`);
}
