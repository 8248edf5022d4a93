// Expressions, centred on (0, 0), for a head about 66 wide.
import { at, both, dot, faint, fill, flip, line, oval, shape, turn } from './svg.js';

export const INK = '#1f110b';
const TEAR = '#6fd0ff';

const openEye =
  (rx, ry, pupil, dx = 0, dy = 0) =>
  (side) => [
    oval(INK, side * 13.5, -2.6, rx + 0.7, ry + 0.9),
    oval('#fff', side * 13.5, -2, rx, ry),
    dot(INK, side * 13.5 + dx, -2 + dy, pupil),
    dot('#fff', side * 13.5 + dx + 1.3, -3.6 + dy, pupil / 3),
  ];
const mirrored = (drawing) => (side) => (side > 0 ? drawing : flip(0, drawing));
const lid = (d) => mirrored(line(INK, 3, d));

const round = openEye(5.8, 6.4, 4.9, 0, -0.6);
const smiling = lid('M7 0q6.5-9 13 0');
const EYES = {
  round,
  smiling,
  shut: lid('M7-3q6.5 6 13 0'),
  squeezed: lid('M19-7L8-2l12 3'),
  wide: openEye(7, 8.5, 2.8),
  aside: openEye(6, 6, 4.4, 1.6, -0.4),
  up: openEye(6, 7, 4, 0, -2.6),
  pleading: openEye(7, 8, 6),
  wink: (side) => (side > 0 ? smiling(side) : round(side)),
  hearts: mirrored(fill('#ff3b5c', 'M14 7C-3-4 8-15 14-7C20-15 31-4 14 7')),
  shades: mirrored([
    fill('#101820', 'M2-9h26v7q0 10-12 10Q3 8 2-3z'),
    line('#f9c23c', 2, 'M0-8h31'),
    line('#8fd3d6', 1.8, 'M10 1l6-5'),
  ]),
};

const BROWS = {
  calm: both(0, line(INK, 2.6, 'M8-15q6-3.5 12 0')),
  raised: both(0, line(INK, 2.6, 'M8-17q6-5 12-.5')),
  worried: both(0, line(INK, 2.6, 'M7-18q5 5 14 5')),
  doubtful: [line(INK, 2.6, 'M8-17q6-6 13-1'), line(INK, 2.6, 'M-7-11l-13-2')],
};

const openMouth = (d, teeth, tongue) => [
  line(INK, 2, d),
  shape('#4a0f16', d, oval('#fff', 0, teeth, 16, 5), oval('#f0647a', 0, tongue, 8, 5.5)),
];
const MOUTHS = {
  smile: line(INK, 2.8, 'M-10 17q10 9 20 0'),
  grin: openMouth('M-13 15q13 3 26 0c-2 15-24 15-26 0z', 16, 29),
  laugh: openMouth('M-15 13q15 2 30 0c-1 23-29 23-30 0z', 13.5, 30),
  gasp: openMouth('M0 14c9 0 9 17 0 17s-9-17 0-17z', 12, 31),
  sad: line(INK, 2.8, 'M-8 23q8-7 16 0'),
  smirk: line(INK, 2.8, 'M-7 21q10 2 17-5'),
  tasty: [oval('#f0647a', 6, 23, 4.5, 5.5, -20), line(INK, 2.8, 'M-11 17q11 8 22 0')],
};

export const drop = (x, y, angle = 0) => at(x, y, 1, turn(angle, 0, 0, fill(TEAR, 'M0-9C9 3 5 8 0 8S-9 3 0-9')));

/** `mood: [eyes, brows, mouth, extra]` */
const MOODS = {
  happy: ['round', 'calm', 'grin'],
  joy: ['smiling', 'raised', 'laugh'],
  warm: ['smiling', 'calm', 'smile'],
  beaming: ['smiling', 'calm', 'grin'],
  calm: ['shut', 'calm', 'smile'],
  wink: ['wink', 'raised', 'grin'],
  cool: ['shades', 'raised', 'grin'],
  smug: ['shades', 'doubtful', 'smirk'],
  love: ['hearts', 'raised', 'grin'],
  shock: ['wide', 'raised', 'gasp'],
  sorry: ['round', 'worried', 'sad', drop(22, 13)],
  pleading: ['pleading', 'worried', 'smile'],
  weary: ['shut', 'worried', 'sad'],
  curious: ['aside', 'raised', 'grin'],
  doubt: ['aside', 'doubtful', 'sad'],
  hopeful: ['up', 'raised', 'smile'],
  tasty: ['smiling', 'raised', 'tasty'],
  crying: ['squeezed', 'worried', 'laugh', both(0, drop(30, 6, -55))],
};

export const face = (mood) => {
  const [eyes, brows, mouth, extra] = MOODS[mood];
  return [
    faint(0.28, both(0, oval('#ff6a55', 22, 11, 6, 4))),
    BROWS[brows],
    [-1, 1].map(EYES[eyes]),
    MOUTHS[mouth],
    extra,
  ];
};
