// Leaves and herbs, 32 by 32, in the manner of Fluent Emoji Flat.
import { at, box, dot, fill, line, oval, times, turn } from './svg.js';

// Each leaf stands on (16, 19) and reaches up to about y = 3.
const midrib = (vein) => line(vein, 0.6, 'M16 20V7M16 15l-2.2-2.4M16 15l2.2-2.4M16 11.5l-1.7-1.9M16 11.5l1.7-1.9');
const broad = (colour, vein) => [fill(colour, 'M16 19C9 17 9.5 3 16 3s7 14 0 16'), midrib(vein)];
const curly = (colour, vein) => [
  oval(colour, 16, 11, 4, 7.5),
  times(5, (i) => [-1, 1].map((side) => dot(colour, 16 + side * [1, 3, 3.6, 3.3, 2][i], 4.5 + i * 2.8, 1.9))),
  midrib(vein),
];
const pointed = (colour, vein) => [fill(colour, 'M16 19C10 15 11.5 8 16 2c4.5 6 6 13 0 17'), midrib(vein)];
const slender = (colour, vein) => [fill(colour, 'M16 19c-4-5-3-11 0-17c3 6 4 12 0 17'), line(vein, 0.5, 'M16 20V6')];
const heart = (colour, vein) => [fill(colour, 'M16 16C8 23 6 9 16 2c10 7 8 21 0 14'), midrib(vein)];
const sprig = (leaflet) => (colour, vein) => [
  line(vein, 0.6, 'M16 21V7'),
  at(16, 7.5, 1, leaflet(colour)),
  [10.5, 15].map((y) => [-60, 60].map((angle) => at(16, y, 0.85, turn(angle, 0, 0, leaflet(colour))))),
];
const roundLeaflet = (colour) => [dot(colour, 0, -3.3, 1.6), dot(colour, -1.5, -1.8, 1.5), dot(colour, 1.5, -1.8, 1.5)];
const jaggedLeaflet = (colour) => fill(colour, 'M0 0l-3-2l1.3-.5l-.6-1.7l1.5.3L0-5.6l.8 1.7l1.5-.3l-.6 1.7L3-2z');
const ovalLeaflet = (colour) => fill(colour, 'M0 0C-3.5-1-2.5-4.5 0-5.8C2.5-4.5 3.5-1 0 0');

const bunch = (leaf, [back, middle, front], vein, stalk = vein) => [
  [-14, -5, 5, 14].map((angle) => turn(angle, 16, 22, line(stalk, 1.3, 'M16 17v12.5'))),
  [
    [-40, back],
    [40, back],
    [-20, middle],
    [20, middle],
    [0, front],
  ].map(([angle, colour]) => turn(angle, 16, 22, line(stalk, 1, 'M16 18v4'), leaf(colour, vein))),
  box('#d3883e', 13.6, 22, 4.8, 2, 0.8),
];

const DARK = ['#0b5d3f', '#14794d', '#1f9459'];
const FRESH = ['#2b8a3e', '#44a843', '#6bc64a'];
const COOL = ['#008463', '#00a862', '#00d26a'];

const cassavaLeaf = (colour) =>
  times(5, (i) =>
    turn(-112 + i * 56, 0, 0, fill(colour, 'M0 1C-4-4-5.5-9 0-12C5.5-9 4-4 0 1'), line('#f08aa0', 0.45, 'M0 0v-9')),
  );

export const GREENS = {
  kale: bunch(curly, DARK, '#b9e3a5'),
  spinach: bunch(broad, FRESH, '#e5f5cf', '#b5dd8b'),
  amaranth: bunch(pointed, FRESH, '#b5306b'),
  nightshade: [
    bunch(sprig(ovalLeaflet), DARK, '#6bc64a'),
    [
      [23, 20],
      [25.5, 21],
      [23.6, 22.8],
    ].map(([x, y]) => dot('#533566', x, y, 1.3)),
  ],
  'pumpkin-leaves': [
    line('#86d72f', 0.7, 'M18 25c6 2 11-1 9-3.5s-4 2 1.5 6'),
    bunch(curly, FRESH, '#dff3b8', '#86d72f'),
  ],
  'cassava-leaves': [
    line('#c2364b', 1, 'M10 19l6 11M19 13l-3 17'),
    at(10, 19, 0.72, turn(-30, 0, 0, cassavaLeaf('#14794d'))),
    at(19, 13.5, 0.98, turn(10, 0, 0, cassavaLeaf('#2fa84f'))),
  ],
  'cocoyam-leaves': bunch(heart, DARK, '#9fdc8c'),
  'jute-leaves': bunch(slender, COOL, '#c3ef3c', '#86d72f'),
  'bitter-leaf': bunch(pointed, DARK, '#8fcf7a', '#7d6b3a'),
  coriander: bunch(sprig(roundLeaflet), FRESH, '#86d72f'),
  parsley: bunch(sprig(jaggedLeaflet), DARK, '#6bc64a'),
  mint: bunch(sprig(ovalLeaflet), COOL, '#44911b'),
  'spring-onion': turn(
    25,
    16,
    16,
    [-11, 11, 0].map((angle) =>
      turn(
        angle,
        16,
        18,
        line('#2b8a3e', 1.4, 'M16 14L13.8 2.5'),
        line('#44b543', 1.6, 'M16 14l1.5-12'),
        line('#a5dd6b', 2.2, 'M16 13v8'),
        line('#ece9d2', 2.2, 'M16 21v5'),
        oval('#ece9d2', 16, 27, 1.7, 2.2),
        line('#c9a877', 0.4, 'M16 29v2M15.5 29l-1 1.5M16.5 29l1 1.5'),
      ),
    ),
    box('#f8312f', 14.2, 17, 3.6, 1.5, 0.5),
  ),
  cabbage: [
    dot('#44911b', 16, 17, 13),
    dot('#c6ec8b', 16, 14, 10.5),
    fill('#a9dd63', 'M8 8c10-3 17 3 18 12l-12 5z'),
    fill('#86d72f', 'M29.5 11C21 9 14 16 14 30c10 1 16-7 15.5-19'),
    fill('#62b82e', 'M2.5 11C11 9 19 17 19 29.7C9 31 2 23 2.5 11'),
    line('#e5f7c4', 0.8, 'M16 28C13 22 10 18 6 15M12.5 22l-6-.5M11 20l.5-4M20 24c1-4 3-7 6.5-9.5M21.5 20.5l4 .5'),
  ],
};
