// Cuts Inter and Ionicons down to what the app shows. A letter that is left out comes from the system's font.
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { APP } from './setup/run.js';

const fromApp = createRequire(path.join(APP, 'package.json'));
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

export const ICON_FONT = fromApp.resolve(`${IONICONS}/Fonts/Ionicons.ttf`);
export const GLYPHS = fromApp(`${IONICONS}/glyphmaps/Ionicons.json`);

export const INTER = {
  400: fromApp.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  600: fromApp.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};
// A browser fetches a slice only when a page shows one of its letters. The second holds the hooked letters, open
// vowels, dots below and tone marks of African alphabets.
export const SLICES = {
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
export const iconsIn = async (folders, listing) => {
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

export const codeOf = (icon) => GLYPHS[icon].toString(16);

export const iconsInUse = () => iconsIn(['src', '../domain'], { recursive: true });

/** The part of a font that covers `ranges`, such as `20-7E 2026`. */
export const cutFont = async (file, ranges, targetFormat) =>
  fromApp('subset-font')(await readFile(file), lettersOf(ranges), { targetFormat, noLayoutClosure: true });
