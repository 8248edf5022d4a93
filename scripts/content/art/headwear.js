// Hair and hats for a head centred on (0, 0), 66 wide and 70 high, as `{behind, front}`.
import { at, both, box, dot, fill, inside, line, oval, shape, times, turn } from './svg.js';
import { zigzag } from './textiles.js';

const HAIR = '#1a1214';
const SHINE = '#40323a';
const hairline = (colour = HAIR) => fill(colour, 'M-33-4C-40-50 40-50 33-4l-5-15q-28-13-56 0z');
const puff = (x, y, r) => [
  dot(HAIR, x, y, r),
  times(14, (i) => turn((i * 360) / 14, x, y, dot(HAIR, x, y - r * 0.88, r * 0.27))),
];

export const fade = (colour) => ({ front: hairline(colour) });
export const afro = (band) => ({ behind: puff(0, -14, 42), front: [hairline(), line(band, 6, 'M-32-16q32-32 64 0')] });
export const puffs = (band) => ({
  behind: both(0, puff(30, -34, 17)),
  front: [hairline(), both(0, line(band, 5, 'M17-36l14 13'))],
});
export const braids = (bead) => ({
  behind: both(
    0,
    times(3, (i) => [
      line(HAIR, 7, `M${20 + i * 4}-24Q${32 + i * 7} 0 ${27 + i * 8} ${44 - i * 5}`),
      dot(bead, 27 + i * 8, 46 - i * 5, 4),
    ]),
  ),
  front: both(
    0,
    fill(HAIR, 'M0-41C26-42 38-22 34 0C28-16 12-20 0-29'),
    line(SHINE, 1.5, 'M4-34q20 4 27 20M12-38q14 4 20 14'),
  ),
});
export const locs = () => ({
  front: [
    times(11, (i) => turn(i * 15 - 75, 0, -8, line(HAIR, 8, 'M0-30q-3-9 2-17'), dot('#c9772f', 2, -48, 3.6))),
    hairline(),
  ],
});

export const gele = (cloth, fold) => ({
  behind: times(7, (i) => turn(i * 20 - 56, 0, -8, fill(i % 2 ? fold : cloth, 'M-8-14L-14-57q14-9 28 0L8-14z'))),
  front: shape(
    cloth,
    'M-35-3C-46-54 46-54 35-3Q22-20 0-25Q-22-20-35-3',
    line(fold, 2.5, 'M-38-12Q-14-34 24-38M-38-22Q-18-40 8-43M38-12Q24-27 4-31M38-22Q30-31 17-35'),
  ),
});
export const headwrap = (cloth, knot) => ({
  behind: [oval(knot, -6, -50, 8, 14, -45), oval(knot, 20, -50, 8, 14, 45)],
  front: [inside('M-35-2C-46-56 46-56 35-2Q26-24 0-24T-35-2', at(-40, -55, 0.8, cloth)), dot(knot, 7, -41, 7)],
});
export const hijab = (cloth, fold) => ({
  behind: fill(cloth, 'M0-45C44-45 46 6 37 30l4 22Q0 76-41 52l4-22C-46 6-44-45 0-45'),
  front: [
    line(cloth, 8, 'M0-34C42-34 42 39 0 39S-42-34 0-34'),
    fill(fold, 'M-28-18C-16-36 16-36 28-18Q0-30-28-18'),
    line(fold, 2.4, 'M-30 40q26 22 62-4M-22 53q24 10 52-4'),
  ],
  coversEars: true,
});
export const turban = (cloth, fold) => ({
  front: [
    shape(
      cloth,
      'M-36 0C-52-62 52-62 36 0Q28-22 0-22T-36 0',
      line(fold, 2.4, 'M-40-14Q-10-38 34-36M-38-26Q-14-46 18-46M40-12Q24-28 2-30'),
    ),
    line(cloth, 11, 'M-35 0q-8 44 35 45q26 0 35-12'),
  ],
});
export const kufi = (cloth, thread, hair) => ({
  front: [
    hairline(hair),
    shape(
      cloth,
      'M-31-20l2-24q29-10 58 0l2 24q-31-9-62 0',
      zigzag([thread], -30, -38, 10, 6),
      line(thread, 2, 'M-30-41q30-8 60 0'),
    ),
  ],
});
export const fila = (cloth, stripe) => ({
  front: [
    hairline(),
    shape(
      cloth,
      'M-32-19l2-26C-6-60 34-56 47-30q-6 8-15 3v8q-32-10-64 0',
      times(7, (i) => line(stripe, 2, `M${i * 11 - 26}-18l3-40`)),
    ),
  ],
});
export const FEZ = [
  shape('#c8102e', 'M-27-23l6-33q21-6 42 0l6 33q-27-7-54 0', fill('#a30c25', 'M12-60h20v40H15z')),
  line(HAIR, 2, 'M0-58q26-2 28 14'),
  fill(HAIR, 'M28-48l5 17h-9z'),
];
export const fez = (hair) => ({ front: [hairline(hair), FEZ] });
export const fedora = (felt, band) => ({
  front: [
    hairline(),
    turn(
      -8,
      0,
      -25,
      shape(felt, 'M-29-26l5-28q12-4 24 1q12-5 24-1l5 28z', box(band, -32, -38, 64, 9)),
      oval(felt, 0, -25, 48, 6),
    ),
  ],
});
export const bucketHat = (cloth, band) => ({
  front: [
    hairline(),
    shape(cloth, 'M-43-15l13-15l4-19q26-8 52 0l4 19l13 15q-43-14-86 0', line(band, 5, 'M-32-32q32-8 64 0')),
  ],
});
export const cap = (cloth, peak) => ({
  front: [
    hairline(),
    fill(cloth, 'M-33-19C-34-56 34-56 33-19q-33-10-66 0'),
    fill(peak, 'M-12-24q34-14 66 4q-4 6-14 4q-24-9-52-8'),
    dot(peak, 0, -46, 3),
  ],
});
export const helmet = (shell) => ({
  front: [fill(shell, 'M-38 12C-54-66 54-66 38 12h-7l-2-32q-29-8-58 0l-2 32z'), line('#fff', 5, 'M0-44v16')],
  coversEars: true,
});
export const isicholo = (cloth) => ({
  front: [
    shape(
      cloth,
      'M-31-16L-52-50q52-12 104 0L31-16q-31-14-62 0',
      zigzag(['#fff', '#fcd53f', '#00a6ed'], -45, -45, 10, 9),
    ),
    times(13, (i) => dot(i % 2 ? '#1b1b1b' : '#fff', i * 5 - 30, -24 + (i - 6) ** 2 / 5, 2.7)),
  ],
});
export const MOKOROTLO = [
  both(0, line('#b98a45', 3, 'M0-56c14 0 12-14 0-12')),
  shape(
    '#e8c47e',
    'M0-58Q14-36 48-18q-48-10-96 0Q-14-36 0-58',
    zigzag(['#6d4534'], -36, -33, 8, 9),
    line('#b98a45', 1.5, 'M-20-38h40M-12-45h24'),
  ),
];
export const mokorotlo = () => ({ front: [hairline(), MOKOROTLO] });
