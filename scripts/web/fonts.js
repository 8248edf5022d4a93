import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const APP = path.join(import.meta.dirname, '../../app');
const OUTPUT = path.join(APP, 'public/fonts');
const fromApp = createRequire(path.join(APP, 'package.json'));
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPHS = fromApp(`${IONICONS}/glyphmaps/Ionicons.json`);

const INTER = { 400: '400Regular/Inter_400Regular.ttf', 600: '600SemiBold/Inter_600SemiBold.ttf' };
// A browser fetches a slice only when a page shows one of its letters. The second holds the hooked letters, open
// vowels, dots below and tone marks of African alphabets.
const SLICES = {
  latin: '20-7E A0-FF 152-153 2013-2014 2018-2019 201C-201D 2022 2026 202F 20A6 20AC 20B5 2212',
  african: '100-151 154-1DD 1F8-1F9 244 24C-24D 253-25B 263 268-269 272 283 289-28B 292 2BC 300-331 1E00-1EF9',
};

const lettersOf = (ranges) =>
  ranges
    .split(' ')
    .flatMap((range) => {
      const [first, last = first] = range.split('-').map((hex) => parseInt(hex, 16));
      return Array.from({ length: last - first + 1 }, (_, step) => String.fromCodePoint(first + step));
    })
    .join('');

/** Every quoted word in these folders that names an icon, in both its filled and its outlined form. */
const iconsIn = async (folders, listing) => {
  const words = new Set();
  for (const folder of folders.map((name) => path.join(APP, name))) {
    for (const file of await readdir(folder, listing)) {
      if (!/\.jsx?$/.test(file)) continue;
      const source = await readFile(path.join(folder, file), 'utf8');
      for (const [, word] of source.matchAll(/['"]([a-z-]+?)(?:-outline)?['"]/g)) words.add(word);
    }
  }
  return Object.keys(GLYPHS).filter((name) => words.has(name.replace(/-outline$/, '')));
};

const codeOf = (icon) => GLYPHS[icon].toString(16);

/** Writes the part of a font that covers `ranges`, and gives the rule that loads it. */
const fontFace = async (family, file, ranges, settings) => {
  const font = await fromApp('subset-font')(await readFile(fromApp.resolve(file)), lettersOf(ranges), {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  const hashed = `${family}-${createHash('md5').update(font).digest('hex')}.woff2`;
  await writeFile(path.join(OUTPUT, hashed), font);
  return `@font-face{font-family:${family};${settings};src:url(${hashed});unicode-range:U+${ranges.replaceAll(' ', ',U+')}}`;
};

/** Cuts Inter and Ionicons down to what the web app shows. `allIcons` is for the development server. */
export const buildFonts = async ({ allIcons = false } = {}) => {
  await rm(OUTPUT, { recursive: true, force: true });
  await mkdir(OUTPUT, { recursive: true });
  const rules = [];
  for (const [weight, file] of Object.entries(INTER)) {
    for (const ranges of Object.values(SLICES)) {
      rules.push(
        await fontFace('Inter', `@expo-google-fonts/inter/${file}`, ranges, `font-weight:${weight};font-display:swap`),
      );
    }
  }
  const icons = allIcons ? Object.keys(GLYPHS) : await iconsIn(['src', '../domain'], { recursive: true });
  const signInIcons = await iconsIn(['src/components', 'src/pages/onboarding']);
  for (const names of [signInIcons, icons.filter((name) => !signInIcons.includes(name))]) {
    rules.push(
      await fontFace('Ionicons', `${IONICONS}/Fonts/Ionicons.ttf`, names.map(codeOf).join(' '), 'font-display:block'),
    );
  }
  rules.push(...icons.map((name) => `[data-icon=${name}]:before{content:"\\${codeOf(name)}"}`));
  await writeFile(path.join(OUTPUT, 'fonts.css'), rules.join('\n'));
};
