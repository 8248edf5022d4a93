// Our own emoji, 100 by 100. The stickers use them as props.
import { CAST } from './cast.js';
import { FEZ, MOKOROTLO } from './headwear.js';
import { head } from './person.js';
import { produce } from './produce.js';
import { at, both, box, dot, fill, inside, line, oval, pick, scatter, shape, times, turn } from './svg.js';
import { wax, zigzag } from './textiles.js';
import { DHOW, KEKE, minibus, motorbike, PIROGUE } from './vehicles.js';
import { riceGrains, steam, WARES } from './wares.js';

const STEAM = '#b4bcc2';
const flame = (x, y, scale) =>
  at(
    x,
    y,
    scale,
    fill('#ff6723', 'M0 0C-14 0-12-14-5-20q1 5 3 5q-1-8 5-13C4-18 18-2 0 0'),
    fill('#fcd53f', 'M0 0C-7 0-5-8 0-13C5-8 7 0 0 0'),
  );
const portrait = (look, mood, y, scale) => at(50, y, scale, head(look, mood));

const AFRICA =
  'M24 8l12-3l10-1l2 6l9 4l3-3l13 3l3 10l8 15l4 4l9-2l-4 11l-12 13l1 14l-8 7v5l-11 9l-9 1l-7-17l1-13l-7-12l1-9l-7-4l-17 2L5 36l1-12z';
export const JOLLOF_POT = [
  both(50, line('#6b7680', 4, 'M86 56c13 0 13 13 0 13')),
  oval('#ec6423', 50, 48, 35, 21),
  riceGrains(50, 43, 30, 13),
  shape('#aeb8c0', 'M13 50h74v24q0 20-20 20H33q-20 0-20-20z', box('#8e99a3', 72, 50, 20, 50)),
  box('#d5dce1', 9, 47, 82, 7, 3.5),
];
export const TALKING_DRUM = [
  shape(
    '#a5602f',
    'M26 16h48C58 40 58 60 74 84H26C42 60 42 40 26 16',
    box('#0a8d4e', 0, 44, 100, 12),
    zigzag(['#fcd53f'], 34, 46, 8, 4),
  ),
  times(7, (i) => line('#edcf98', 1.8, `M${26 + i * 8} 18Q${30 + i * 6.7} 50 ${26 + i * 8} 84`)),
  box('#c8102e', 22, 80, 56, 9, 4.5),
  oval('#c8102e', 50, 17, 28, 9),
  oval('#f6e3bd', 50, 15, 25, 6.5),
];
export const TEA_GLASS = [
  shape('#d5ecf2', 'M0 0h22l-3 32H3z', box('#d98e1f', 0, 8, 22, 30), zigzag(['#0f8a6b'], 1, 16, 5, 4)),
  oval('#2fa84f', 15, 1, 3.5, 7, 30),
];

export const EMOJI = {
  africa: [
    shape('#0a8d4e', AFRICA, fill('#f9b233', 'M0 0h100v56L0 44z'), fill('#e8392b', 'M0 0h100v30L0 22z')),
    oval('#0a8d4e', 90, 79, 3.6, 9, 20),
  ],
  baobab: [
    line('#9a6a48', 6, 'M44 48L22 28M56 48l24-20M50 46V18M46 42L36 20M55 42l11-22'),
    [
      [17, 27],
      [32, 16],
      [51, 11],
      [69, 16],
      [84, 27],
    ].map(([x, y], i) => oval(pick(['#2b8a3e', '#5cb531'], i), x, y, 14, 8)),
    shape('#9a6a48', 'M35 40h30c3 18 3 36 9 52H26c6-16 6-34 9-52', line('#7d4f33', 2, 'M44 52l-3 30M57 58l3 28')),
    box('#d9b45e', 12, 89, 76, 7, 3.5),
  ],
  calabash: [
    shape(
      '#e0a040',
      'M42 14h16c0 6 9 9 8 19c0 5-5 8-3 11C94 56 86 96 50 96S6 56 37 44c2-3-3-6-3-11c-1-10 8-13 8-19',
      box('#6d3a22', 0, 62, 100, 16),
      zigzag(['#f6e3bd'], 14, 64, 12, 6),
      times(7, (i) => dot('#6d3a22', 26 + i * 8, 85, 1.8)),
    ),
    box('#6d3a22', 43, 5, 14, 11, 3),
    line('#c8102e', 4, 'M37 43h26'),
  ],
  ankara: inside(
    'M14 8h72q6 0 6 6v72q0 6-6 6H14q-6 0-6-6V14q0-6 6-6',
    at(8, 8, 1.12, wax('#1747a6', '#fcd53f', '#f0501e')),
  ),
  mancala: turn(
    -18,
    50,
    50,
    box('#6d3a22', 2, 30, 96, 48, 16),
    box('#b9772e', 2, 25, 96, 47, 16),
    times(8, (i) =>
      at(
        17 + (i % 4) * 22,
        i < 4 ? 38 : 59,
        1,
        dot('#5b2f1a', 0, 0, 9),
        scatter(2 + (i % 3), 0, 0, 5, 5, (x, y, n) => dot(pick(['#f6ead2', '#8fd3b6', '#fcd53f'], n), x, y, 2.8)),
      ),
    ),
  ),
  'mobile-money': [
    box('#33414a', 14, 6, 48, 90, 10),
    box('#c9f2d5', 20, 15, 36, 34, 3),
    line('#0a8d4e', 5, 'M29 32l7 7l12-14'),
    times(9, (i) => box('#aeb8c0', 21 + (i % 3) * 12, 57 + Math.floor(i / 3) * 11, 10, 7, 2)),
    [
      [78, 72],
      [80, 44],
      [72, 18],
    ].map(([x, y]) => [dot('#e0961a', x, y, 14), dot('#fcd53f', x, y, 11), line('#e0961a', 3, `M${x} ${y - 5}v10`)]),
  ],
  cowrie: turn(
    25,
    50,
    50,
    fill('#dcbf8c', 'M50 4C88 20 92 88 50 96C8 88 12 20 50 4'),
    at(5, 5, 0.9, fill('#fbf0d5', 'M50 4C88 20 92 88 50 96C8 88 12 20 50 4')),
    line('#5b3426', 6, 'M50 14q-5 36 0 74'),
    times(8, (i) => line('#5b3426', 2.4, `M41 ${24 + i * 8}h15`)),
  ),
  okra: at(0, 0, 3.1, produce('okra')),
  matatu: minibus('#7b35b5', ['#e8392b', '#f9a933', '#0a8d4e']),
  boda: motorbike(head(CAST.rider, 'happy')),
  ugali: [
    steam(STEAM, 42, 26),
    oval('#0f7b8a', 50, 72, 48, 22),
    oval('#bfe3e6', 50, 70, 43, 17),
    shape('#fffaf0', 'M14 70C12 22 70 22 68 70q-27 12-54 0', oval('#efe4cc', 70, 62, 14, 30)),
    scatter(22, 72, 71, 15, 9, (x, y, i) => oval(pick(['#14794d', '#44a843'], i), x, y, 6, 3, i * 50)),
  ],
  jiko: [
    flame(34, 38, 0.9),
    flame(66, 38, 0.9),
    flame(50, 36, 1.2),
    times(5, (i) => dot(pick(['#3a3a44', '#c9401a'], i), 26 + i * 12, 38, 8)),
    shape(
      '#55606a',
      'M14 42h72L68 66l12 28H20l12-28z',
      box('#2b2b33', 39, 74, 22, 14, 3),
      oval('#ff822d', 50, 86, 8, 4),
    ),
    box('#c9692f', 10, 38, 80, 9, 4),
  ],
  jebena: [
    line('#4a3832', 5, 'M52 24c28-2 28 24 14 34'),
    line('#4a3832', 7, 'M24 62L10 42'),
    shape(
      '#4a3832',
      'M37 14h18l-2 26C84 50 78 88 46 88S8 50 39 40z',
      zigzag(['#0a8d4e', '#fcd53f', '#e8392b'], 19, 58, 9, 6),
    ),
    oval('#c9692f', 46, 12, 10, 5),
    dot('#c9692f', 46, 6, 4),
    box('#e3bd78', 26, 84, 40, 10, 5),
    fill('#dfe9ee', 'M72 76h26q0 19-13 19T72 76'),
    oval('#5b3426', 85, 77, 11, 3),
  ],
  injera: [
    dot('#c8102e', 50, 50, 48),
    dot('#dcc7a3', 50, 50, 44),
    scatter(70, 50, 50, 41, 41, (x, y) => dot('#bda37a', x, y, 1.2)),
    ['#f2b82e', '#2b8a3e', '#c9692f', '#f2d27e', '#8d1b4f'].map((colour, i) =>
      turn(i * 72, 50, 50, dot(colour, 50, 22, 11)),
    ),
    dot('#9c2412', 50, 50, 14),
    oval('#fff3d6', 52, 49, 5, 6.5),
  ],
  beads: WARES.beads,
  dhow: DHOW,
  jollof: [steam(STEAM, 50, 24), JOLLOF_POT],
  kente: at(-5, -4, 1.1, WARES['kente-cloth']),
  'talking-drum': [
    turn(-14, 50, 50, at(-5, 0, 1, TALKING_DRUM)),
    line('#8a4b22', 5, 'M92 72V30q0-18-16-16'),
    dot('#c8102e', 75, 14, 5),
  ],
  gele: portrait(CAST.folake, 'beaming', 63, 0.88),
  suya: [-16, 16].map((dx) =>
    at(
      dx,
      dx / 3,
      1,
      turn(
        30,
        50,
        50,
        line('#dcb374', 3, 'M50 4v92'),
        times(5, (i) =>
          i % 2
            ? box(i > 1 ? '#e8392b' : '#b565a7', 41, 17 + i * 12, 18, 8, 3)
            : [
                box('#8a3a17', 38, 12 + i * 12, 24, 17, 6),
                scatter(6, 50, 20 + i * 12, 9, 5, (x, y) => dot('#f09a3c', x, y, 1.2)),
              ],
        ),
      ),
    ),
  ),
  keke: KEKE,
  kora: [
    dot('#b9772e', 50, 70, 28),
    dot('#f3dcae', 50, 70, 23),
    line('#6d3a22', 5, 'M50 4v44M33 32v18M67 32v18'),
    times(4, (i) => [
      both(50, line('#8a6a48', 0.9, `M50 ${10 + i * 8}L${60 - i * 2} 72L50 92`)),
      line('#c8102e', 3, `M46 ${10 + i * 8}h8`),
    ]),
    box('#c8102e', 37, 69, 26, 8, 2),
    times(12, (i) => turn(i * 30, 50, 70, dot('#fcd53f', 50, 44.5, 1.5))),
  ],
  tagine: [
    fill('#a5482b', 'M4 74h92q-4 18-20 18H24Q8 92 4 74'),
    shape(
      '#dd7440',
      'M44 18h12C60 42 78 58 88 73H12C22 58 40 42 44 18',
      box('#0f7b8a', 0, 52, 100, 14),
      zigzag(['#fff6e0'], 15, 54, 10, 7),
      line('#fcd53f', 3, 'M30 44h40'),
    ),
    oval('#a5482b', 50, 15, 11, 6),
    box('#c45c30', 2, 71, 96, 7, 3.5),
  ],
  atay: [
    line('#8e99a3', 5, 'M20 48C-2 40 0 78 20 74'),
    line('#aeb8c0', 6, 'M58 70c18 0 8-24 22-30'),
    shape('#c3ccd3', 'M28 40h24C74 60 68 86 40 86S6 60 28 40', zigzag(['#8e99a3'], 12, 60, 8, 7)),
    fill('#aeb8c0', 'M26 40q2-14 14-24q12 10 14 24z'),
    dot('#e0b03a', 40, 14, 4.5),
    box('#e0b03a', 24, 38, 32, 4, 2),
    box('#8e99a3', 26, 84, 28, 8, 3),
    at(74, 60, 1, TEA_GLASS),
  ],
  fez: at(46, 116, 1.55, FEZ),
  fanous: [
    line('#c9921f', 3, 'M50 16a6 6 0 1 1 .1 0'),
    fill('#e0a82e', 'M50 14q20 8 22 22H28q2-14 22-22M34 78h32l8 17H26z'),
    fill('#e8392b', 'M22 38h18l3 40H33z'),
    fill('#ffe27a', 'M40 38h20l-3 40H43z'),
    fill('#12a3a0', 'M60 38h18L67 78H57z'),
    line('#c9921f', 3, 'M22 38h56L67 78H33zM40 38l3 40M60 38l-3 40'),
    flame(50, 70, 0.55),
  ],
  mortar: [
    line('#d9a566', 8, 'M52 44L72 8'),
    line('#d9a566', 13, 'M70 12l3-4'),
    oval('#fff3d6', 48, 44, 21, 10),
    shape('#8a4b22', 'M18 44h62c0 22-10 30-18 36l10 15H26l10-15c-8-6-18-14-18-36', zigzag(['#e8c47e'], 19, 56, 10, 6)),
    box('#b9772e', 15, 42, 68, 7, 3.5),
  ],
  plantain: at(0, 0, 3.1, produce('plantain')),
  sapeur: [both(50, fill('#e0358b', 'M50 91l17-8v16z')), portrait(CAST.sapeur, 'cool', 53, 0.92)],
  pirogue: at(0, -4, 1, PIROGUE),
  potjie: [
    line('#6b7680', 3, 'M16 46C14-4 86-4 84 46'),
    line('#3a3f47', 6, 'M30 72l-8 22M70 72l8 22'),
    shape('#3a3f47', 'M20 38h60C98 62 80 84 50 84S2 62 20 38', line('#6b7680', 2, 'M10 54h80M10 62h80')),
    fill('#55606a', 'M16 40q34-24 68 0z'),
    line('#55606a', 4, 'M44 28q6-12 12 0'),
    flame(40, 98, 0.7),
    flame(58, 98, 0.85),
  ],
  mbira: [
    box('#a5602f', 12, 6, 76, 88, 10),
    dot('#4a2a1c', 50, 81, 7),
    times(7, (i) => line('#e3e8ec', 5.5, `M${23 + i * 9} 15v${52 - Math.abs(i - 3) * 9}`)),
    line('#4a2a1c', 5, 'M17 25h66'),
    both(50, dot('#e8392b', 74, 81, 6), dot('#fcd53f', 74, 81, 2.5)),
  ],
  vuvuzela: turn(
    -35,
    50,
    50,
    shape(
      '#fcc419',
      'M-4 47C50 45 78 44 96 28v44C78 56 50 55-4 53',
      ['#0a8d4e', '#e8392b', '#1747a6'].map((colour, i) => box(colour, 34 + i * 14, 0, 8, 100)),
    ),
    oval('#c98a10', 96, 50, 6, 22),
    box('#0a8d4e', -6, 44, 6, 12, 2),
  ),
  mokorotlo: at(50, 112, '1 1.45', MOKOROTLO),
  isicholo: portrait(CAST.thandi, 'beaming', 60, 0.92),
};
