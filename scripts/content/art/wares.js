// Cooked food, fashion, artworks and frames, 100 by 100, for the sample stalls and the covers.
import { produce } from './produce.js';
import {
  at,
  both,
  box,
  dot,
  faint,
  fill,
  fluent,
  inside,
  line,
  oval,
  pick,
  rectangle,
  scatter,
  shape,
  times,
  turn,
} from './svg.js';
import { KENTE, MUDCLOTH, wax, zigzag } from './textiles.js';

const plate = (rim) => [dot(rim, 50, 50, 46), dot('#fffdf7', 50, 50, 42), dot('#f3ede0', 50, 50, 34)];
const salad = (x, y) =>
  scatter(20, x, y, 10, 9, (px, py, i) =>
    turn(i * 40, px, py, box(pick(['#e8392b', '#e8392b', '#b565a7', '#44a032'], i), px - 2.5, py - 2, 5, 4, 1)),
  );
export const steam = (colour, x, y) =>
  times(3, (i) => line(colour, 2.6, `M${x + (i - 1) * 12} ${y - (i % 2) * 3}q-5-5 0-9t0-9`));
export const riceGrains = (x, y, rx, ry) =>
  scatter(70, x, y, rx, ry, (px, py, i) =>
    i % 12 ? oval(pick(['#ffa94d', '#c9401a'], i), px, py, 1.9, 0.75, i * 37) : dot('#5cb531', px, py, 1.6),
  );
const bolt = (y, cloth) => [
  inside(`M18 ${y}h70v22H18a11 11 0 0 1 0-22`, at(0, y - 39, 1, cloth)),
  faint(0.3, line('#000', 1.2, `M88 ${y + 11}H22M17 ${y + 22}h70`)),
];
const sandal = [
  fill('#7d4533', 'M31 8c15 0 17 18 14 36c-2 14 2 24 0 36c-2 15-24 15-25 0c-1-14 1-22-3-36C13 26 17 8 31 8'),
  at(
    3.1,
    5,
    0.9,
    fill('#cf9560', 'M31 8c15 0 17 18 14 36c-2 14 2 24 0 36c-2 15-24 15-25 0c-1-14 1-22-3-36C13 26 17 8 31 8'),
  ),
  line('#3a2418', 6, 'M19 52Q22 34 34 24Q44 36 44 54'),
  [
    [20, 48],
    [22, 42],
    [25, 36],
    [29, 30],
    [38, 31],
    [41, 37],
    [43, 43],
    [44, 50],
  ].map(([x, y], i) => dot(pick(['#f8312f', '#fff', '#00a6ed', '#fcd53f'], i), x, y, 2.3)),
  dot('#fcd53f', 34, 25, 5),
  dot('#f8312f', 34, 25, 2.6),
];
export const acacia = (colour) => [
  line(colour, 2.4, 'M0 0V-12L-10-24M0-12l9-13M0-14l-1-12'),
  fill(colour, 'M-24-23q6-7 14-7q10-6 20-1q10 0 15 8q-25 3-49 0'),
];
const trader = (x, cloth, load) =>
  at(
    x,
    0,
    1,
    fill(cloth, 'M0 48c9 0 8 16 13 44h-26C-8 64-9 48 0 48'),
    line('#fff6e0', 1, 'M-9 72l18 6M-10 79l21 6'),
    line('#3a2418', 2.4, 'M0 50v-8M4 52l8-11l-5-11'),
    oval('#3a2418', 0, 38, 4.2, 5.5),
    [-5, 0, 5].map((dx) => dot(load, dx, dx ? 23 : 21, 3.6)),
    fill('#8a4b22', 'M-11 25h22q-3 8-11 8t-11-8'),
  );

export const PAINTINGS = {
  'art-sunset': [
    ['#8a2b3d', '#c9432f', '#ee7527', '#f9a933', '#fdd05a'].map((colour, i) => box(colour, 0, i * 16, 100, 17)),
    dot('#fff1c1', 60, 60, 19),
    fill('#2a1420', 'M0 78q30-6 55-1t45-2v25H0z'),
    at(30, 78, 1.15, acacia('#2a1420')),
    line('#2a1420', 1.6, 'M72 78V66M75 78V66M82 78V67M84 78V66'),
    line('#2a1420', 3, 'M73 64l-3-15l-4 1'),
    oval('#2a1420', 78, 65, 7, 3.6, 12),
    line('#2a1420', 0.9, 'M62 22q3-3 5 0q2-3 5 0M76 30q2-2 4 0q2-2 4 0'),
  ],
  'art-market': [
    box('#f7d58b', 0, 0, 100, 100),
    dot('#f29e3d', 72, 26, 30),
    box('#c9692f', 0, 80, 100, 20),
    trader(21, '#0f7b8a', '#e8392b'),
    at(0, 5, 1, trader(50, '#c8102e', '#6bb82f')),
    trader(79, '#4b3a9b', '#fcd53f'),
  ],
  'art-portrait': [
    wax('#0f6b6b', '#17858a', '#17858a'),
    shape('#f9a933', 'M14 100q4-22 28-24h18q24 2 28 24z', zigzag(['#c8102e'], 10, 88, 10, 8)),
    box('#4a2a1c', 43, 60, 15, 20, 6),
    oval('#5f3724', 50, 50, 15, 19),
    shape(
      '#c8102e',
      'M33 46C16 24 34 4 54 7c24 0 28 22 13 39q-15-18-34 0',
      line('#f9a933', 2.4, 'M24 34Q46 10 78 24M28 42Q50 18 76 34M28 22Q44 4 68 12'),
    ),
    both(50, line('#1d100a', 1.2, 'M40 49q3.5 3 7 0'), line('#fcd53f', 1.5, 'M35 56a5 5 0 1 0 .1 0')),
    line('#3a2015', 1.1, 'M47 56q3 2 6 0'),
    oval('#a3173c', 50, 62, 4.6, 2.3),
    line('#fcd53f', 2, 'M42 73q8 5 17 0M41 77q9 6 19 0'),
  ],
  'art-dhow': [
    box('#bfe6ec', 0, 0, 100, 100),
    dot('#fff3c4', 22, 24, 12),
    ['#37b3c4', '#1690ab', '#0c6a8a'].map((colour, i) =>
      fill(colour, `M0 ${66 + i * 11}q12-5 25 0t25 0t25 0t25 0v40H0z`),
    ),
    fill('#fffaf0', 'M24 58L80 8q-8 28 0 54z'),
    line('#5b3426', 1.5, 'M22 60L82 6M54 70V32'),
    fill('#6d3a22', 'M18 63q32 8 68 1l-9 13H32z'),
    line('#f9a933', 1.3, 'M25 68q28 5 56 0'),
  ],
};

const canvas = (size, picture) =>
  inside(rectangle(50 - size / 2, 50 - size / 2, size, size), at(50 - size / 2, 50 - size / 2, size / 100, picture));
const frame = (wood, edge, picture, carving) => [
  box(wood, 4, 4, 92, 92, 2),
  carving,
  box(edge, 14, 14, 72, 72),
  box('#fffdf7', 16, 16, 68, 68),
  canvas(54, picture),
];
const sides = (drawing) => times(4, (i) => turn(i * 90, 50, 50, drawing));

export const WARES = {
  jollof: [
    plate('#0f7b8a'),
    dot('#ec6423', 43, 52, 26),
    riceGrains(43, 52, 24, 24),
    [
      [72, 56],
      [69, 68],
      [59, 76],
    ].map(([x, y]) => [oval('#b8651b', x, y, 8, 5.5, -40), oval('#f5b53d', x, y, 6, 3.8, -40)]),
    at(48, 14, 1.15, fluent('poultry-leg')),
  ],
  'nyama-choma': [
    dot('#8a573c', 50, 50, 46),
    dot('#c98a5a', 50, 50, 42),
    dot('#fffaf0', 68, 36, 15),
    salad(64, 69),
    [
      [36, 27, 20],
      [25, 44, -15],
      [42, 47, 30],
      [27, 63, 10],
      [41, 72, -25],
    ].map(([x, y, angle]) =>
      at(
        x,
        y,
        1,
        turn(angle, 0, 0, box('#7a2f17', -10, -7, 20, 14, 5), line('#35130a', 1.5, 'M-6-4l3 8M-1-4l3 8M4-4l3 8')),
      ),
    ),
  ],
  chapati: [
    plate('#c8102e'),
    [
      [44, 54],
      [55, 52],
      [50, 45],
    ].map(([x, y]) => [
      dot('#cf9440', x, y, 29),
      dot('#f3cf8a', x, y, 27.5),
      scatter(17, x, y, 23, 23, (px, py, i) =>
        oval(pick(['#b9772e', '#dba456'], i), px, py, 1.5 + (i % 3), 1.5, i * 50),
      ),
    ]),
  ],
  samosa: [
    plate('#0a7d3e'),
    times(3, (i) =>
      turn(
        i * 120,
        50,
        50,
        line('#b9772e', 5, 'M50 44L33 22h34z'),
        fill('#eab04f', 'M50 46L31 20.5h38z'),
        line('#cf8f35', 1.2, 'M41 22l14 15'),
        scatter(6, 50, 28, 8, 5, (x, y) => dot('#c9842f', x, y, 0.8)),
      ),
    ),
    times(3, (i) =>
      turn(i * 120, 50, 50, fill('#6bb82f', 'M41 72a9 9 0 0 0 18 0z'), fill('#dff3a8', 'M43 72a7 7 0 0 0 14 0z')),
    ),
  ],
  chai: [
    oval('#0f7b8a', 48, 86, 38, 8),
    line('#1747a6', 5, 'M72 48c20-4 20 26-2 24'),
    shape(
      '#fffdf7',
      'M22 38h52v34q0 14-14 14H36q-14 0-14-14z',
      zigzag(['#c8102e', '#f9a933'], 22, 56, 10.4, 5),
      box('#1747a6', 22, 67, 52, 2),
    ),
    oval('#1747a6', 48, 38, 27, 7),
    oval('#c98a5a', 48, 38, 23.5, 4.8),
    steam('#b9a58c', 48, 26),
  ],
  'wax-cloth': [
    bolt(63, wax('#1747a6', '#fcd53f', '#f0501e')),
    at(3, 0, 1, bolt(40, wax('#f9a933', '#0a7d3e', '#c8102e'))),
    bolt(17, wax('#c81e5b', '#ffd9a0', '#0f6b6b')),
  ],
  'kente-cloth': [
    inside(rectangle(14, 10, 72, 72), at(14, 10, 0.72, KENTE)),
    times(18, (i) => line(pick(['#c8102e', '#ffb81c', '#0a7d3e'], i), 1.6, `M${16 + i * 4} 82v9`)),
    line('#7d4533', 4, 'M8 10h84'),
  ],
  dress: [
    line('#7d4533', 2, 'M34 15l16-6l16 6M50 9V4'),
    inside(
      'M40 13q10 12 20 0l12 3l9 14l-11 6l-6-7l-3 15q16 20 22 47q-33 10-66 0q6-27 22-47l-3-15l-6 7l-11-6l9-14z',
      at(5, 8, 0.9, wax('#0f6b6b', '#f9a933', '#f0501e')),
    ),
    box('#c8102e', 38, 41, 24, 5, 2),
  ],
  sandals: both(50, sandal),
  basket: [
    line('#5b3426', 4, 'M28 44C26 2 74 2 72 44'),
    shape(
      '#e3bd78',
      'M12 42h76c4 30-10 48-38 48S8 72 12 42',
      box('#0f6b6b', 0, 52, 100, 13),
      zigzag(['#f9a933'], 6, 54, 11, 8),
      zigzag(['#c8102e'], 10, 69, 8, 10),
      faint(
        0.15,
        times(16, (i) => line('#000', 0.8, `M${12 + i * 5} 42L${26 + i * 3.2} 92`)),
      ),
    ),
    box('#b98a45', 9, 39, 82, 7, 3.5),
  ],
  beads: ['#f8312f', '#fffdf7', '#1747a6', '#f9a933', '#0a7d3e', '#f8312f'].map((colour, ring) =>
    times(28 + ring * 6, (i) =>
      turn(
        (i * 360) / (28 + ring * 6),
        50,
        50,
        dot(
          Math.floor((i * 16) / (28 + ring * 6)) % 4 === 0 && ring % 5 ? '#1b1b1b' : colour,
          50,
          30 - ring * 4.6,
          2.4,
        ),
      ),
    ),
  ),
  'frame-wood': frame('#7d4533', '#4a2a1c', MUDCLOTH, sides(zigzag(['#cf9560'], 15, 5.5, 7, 10))),
  'frame-gold': frame(
    '#d9a62e',
    '#9c6f14',
    PAINTINGS['art-dhow'],
    sides([times(11, (i) => dot('#fbe08a', 20 + i * 6, 9, 1.7)), dot('#9c6f14', 9, 9, 4), dot('#fbe08a', 9, 9, 2.4)]),
  ),
};

export const framed = (name, wood = '#2a1d18') => frame(wood, wood, PAINTINGS[name]);

/** A market crate, 100 wide, heaped with one kind of produce. */
export const crate = (key) => [
  [
    [16, 0],
    [44, 0],
    [0, 18],
    [30, 20],
    [60, 18],
  ].map(([x, y], i) => at(x, y, 1.3, turn((i % 3) * 14 - 14, 16, 16, produce(key)))),
  box('#a9743f', 2, 50, 96, 36, 2),
  box('#d9a566', 0, 50, 100, 15, 2),
  box('#d9a566', 0, 69, 100, 15, 2),
  both(50, dot('#7d4533', 7, 57.5, 1.4), dot('#7d4533', 7, 76.5, 1.4)),
];
