// Builds all that follows from domain/languages.js: what the app downloads for each language, its dates, its emoji
// keywords and its names for the countries. Metro needs each import spelled out.
import { existsSync } from 'node:fs';
import { COUNTRY_CODES } from '../domain/countries.js';
import { LANGUAGE_CODES } from '../domain/languages.js';
import { writeBuilt } from './write-built.js';

const write = (path, source) =>
  writeBuilt(`app/src/${path}`, `// Built by scripts/build-languages.js. Do not edit.\n${source}`);
const loaders = (pathOf) => `{\n${LANGUAGE_CODES.map((code) => `${code}: () => import('${pathOf(code)}')`).join()}}`;
const hasDates = (code) => existsSync(new URL(`../app/node_modules/moment/locale/${code}.js`, import.meta.url));

for (const code of LANGUAGE_CODES) {
  await write(
    `helpers/catalogues/${code}-words.js`,
    `export default require.context('../../../../locales/${code}', false, /\\.json$/);`,
  );
  const names = new Intl.DisplayNames(code, { type: 'region' });
  const countries = Object.fromEntries(COUNTRY_CODES.map((country) => [country, names.of(country)]));
  await writeBuilt(`locales/${code}/countries.json`, JSON.stringify({ countries }));
}

await write(
  'helpers/catalogues/index.js',
  `// lazy-import.web.js knows these downloads by the ending of their names.
  export const CATALOGUES = ${loaders((code) => `./${code}-words`)};`,
);
await write(
  'helpers/catalogues/dates.js',
  `// The web build's tree shaking would drop a file that held only imports.
  export const defineDates = () => {
    ${LANGUAGE_CODES.filter(hasDates)
      .map((code) => `require('moment/locale/${code}');`)
      .join('\n')}
  };`,
);
await write(
  'components/picker/emoji-lists.js',
  `export const EMOJI_LISTS = ${loaders((code) => `../../../../content/emoji/${code}.json`)};`,
);
await import('./content/build-emoji-lists.js');
