import { createHash } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { codeOf, cutFont, GLYPHS, ICON_FONT, iconsIn, iconsInUse, INTER, SLICES } from '../cut-fonts.js';
import { APP } from '../setup/run.js';

const OUTPUT = path.join(APP, 'public/fonts');

/** Writes the part of a font that covers `ranges`, and gives the rule that loads it. */
const fontFace = async (family, file, ranges, settings) => {
  const font = await cutFont(file, ranges, 'woff2');
  const hashed = `${family}-${createHash('md5').update(font).digest('hex')}.woff2`;
  await writeFile(path.join(OUTPUT, hashed), font);
  return `@font-face{font-family:${family};${settings};src:url(${hashed});unicode-range:U+${ranges.replaceAll(' ', ',U+')}}`;
};

/** Writes the web app's fonts and their style sheet. `allIcons` is for the development server. */
export const buildFonts = async ({ allIcons = false } = {}) => {
  await rm(OUTPUT, { recursive: true, force: true });
  await mkdir(OUTPUT, { recursive: true });
  const rules = [];
  for (const [weight, file] of Object.entries(INTER)) {
    for (const ranges of Object.values(SLICES)) {
      rules.push(await fontFace('Inter', file, ranges, `font-weight:${weight};font-display:swap`));
    }
  }
  const icons = allIcons ? Object.keys(GLYPHS) : await iconsInUse();
  const signInIcons = await iconsIn(['src/components', 'src/pages/onboarding']);
  for (const names of [signInIcons, icons.filter((name) => !signInIcons.includes(name))]) {
    rules.push(await fontFace('Ionicons', ICON_FONT, names.map(codeOf).join(' '), 'font-display:block'));
  }
  rules.push(...icons.map((name) => `[data-icon=${name}]:before{content:"\\${codeOf(name)}"}`));
  await writeFile(path.join(OUTPUT, 'fonts.css'), rules.join('\n'));
};
