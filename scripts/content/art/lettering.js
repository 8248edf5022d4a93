import { createRequire } from 'node:module';
import sharp from 'sharp';
import { markup, turn } from './svg.js';

const fontfile = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/baloo-bhaijaan-2/800ExtraBold/BalooBhaijaan2_800ExtraBold.ttf',
);
const FAMILY = 'Baloo Bhaijaan 2';
const WIDEST = 170;
const LARGEST = 42;

/** White words edged in `colour`, across the foot of a sticker. Measuring them also loads the font for the SVG. */
export const lettering = async (text, colour, angle) => {
  const { width } = await sharp({ text: { text, font: `${FAMILY} Ultra-Bold 100`, fontfile, dpi: 72 } }).metadata();
  const size = Math.min(LARGEST, (WIDEST / width) * 100);
  // Arabic letters hang far below their line.
  const drop = /\p{Script=Arabic}/u.test(text) ? 0.08 : 0.24;
  const words = (paint) =>
    `<text x="100" y="${166 + size * drop}" text-anchor="middle" font-family="'${FAMILY}'" font-weight="800" font-size="${size}" ${paint}>${text}</text>`;
  const band = (size * width) / 100;
  return turn(
    angle,
    100,
    166,
    `<path d="M${100 - band / 2 + 10} ${166 + size * (drop - 0.24)}h${band - 20}" stroke="${colour}" stroke-width="${size * 0.7}" stroke-linecap="round"/>`,
    words(`fill="${colour}" stroke="${colour}" stroke-width="12" stroke-linejoin="round"`),
    words('fill="#fff"'),
  );
};

/** The white border of a die-cut sticker, which also keeps dark hair visible on a dark screen. */
export const dieCut = (drawing, width = 2) =>
  `<filter id="cut" x="-20%" y="-20%" width="140%" height="140%"><feGaussianBlur in="SourceAlpha" stdDeviation="${width}"/><feColorMatrix values="0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 22 -1"/><feComposite in="SourceGraphic"/></filter><g filter="url(#cut)">${markup(drawing)}</g>`;
