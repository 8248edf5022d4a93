// Roots, vegetables and fruit that Fluent Emoji Flat lacks, 32 by 32 and in its manner.
import { at, both, dot, fill, line, oval, scatter, shape, times, turn } from './svg.js';

const okraPod = (colour) => [
  shape(
    colour,
    'M13 8c-1 8 0 16 4.5 23C18.5 23 20 15 19 8z',
    line('#2b7d2b', 0.5, 'M15 8c-.5 8 .5 15 2.5 22M17.3 8c.4 8 .4 14 .2 22'),
  ),
  fill('#b7e06a', 'M12.8 8.5c0-2 1-3 2.3-3.5l.4-3h1.6v3c1.3.5 2.1 1.5 2.1 3.5z'),
];
const cassavaRoot = (colour) =>
  shape(
    colour,
    'M12 6c-2 8 0 17 4.5 25C19 23 22 14 20 6z',
    line('#5b3426', 0.5, 'M11 11q3 1 5 0M16 15q3 1 5 0M12 19q2 1 4 0M15 24h4'),
  );
const plantainFinger = (colour, ridge) => [
  fill(colour, 'M6 6C3 18 12 29 28 27l.5-2C18 22 11 16 8.5 6z'),
  line(ridge, 0.6, 'M7 9c1 9 9 16 20 17'),
  line('#4a3323', 2, 'M28 26h.4'),
];
const bonnet = (colour, crease) => [
  fill(colour, 'M0-5C9-9 10 2 5 5C3 8-2 8-4 5.5C-10 3-9-9 0-5'),
  line(crease, 0.7, 'M-2.5-3q-2.5 4-.5 8M2.5-3q2.5 3 1 7.5'),
  line('#44911b', 1.2, 'M0-5q0-3 2.5-4'),
  oval('#44911b', 0, -5, 2.3, 1),
];
const gardenEgg = (colour) => [
  oval(colour, 0, 0, 6, 7),
  line('#6fb345', 0.9, 'M-2-5q-4 5-1.5 10M2-5q4 5 1.5 10M0-5v10'),
  fill('#2b7d2b', 'M0-8l4.5 2.5L2-5l.5 2.2L0-4.5l-2.5 1.7L-2-5l-2.5-.5z'),
  line('#2b7d2b', 1.2, 'M0-7l.8-2.5'),
];
const trio = (draw, colours) =>
  [
    [16, 11, 5],
    [9, 22, -20],
    [23, 22.5, 18],
  ].map(([x, y, angle], i) => at(x, y, 0.92, turn(angle, 0, 0, draw(...colours[i]))));
const halved = (skin, rind, flesh, seed) => [
  dot(skin, 12, 13, 10),
  line('#44911b', 1.3, 'M10 3.5L9 2'),
  dot(skin, 21, 21, 9.4),
  dot(rind, 21, 21, 8.4),
  dot(flesh, 21, 21, 6.8),
  scatter(16, 21, 21, 5, 5, (x, y, i) => oval(seed, x, y, 0.75, 0.5, i * 50)),
];
const cocoyamCorm = (colour) =>
  shape(
    colour,
    'M0-10C7-9 8 3 1 10C-7 6-8-8 0-10',
    times(6, (i) => line('#4d2c20', 0.55, `M-7 ${i * 2.8 - 7}q7 2.5 14 0`)),
    oval('#f2c6c0', 0, -10, 3, 1.8),
  );

export const VEGETABLES = {
  okra: [
    at(-4, 0, 1, turn(22, 16, 16, okraPod('#44a032'))),
    at(3, 0, 1, turn(12, 16, 16, okraPod('#6bc63a'))),
    at(
      25,
      25.5,
      1,
      line('#44a032', 1.6, 'M0-4l3.8 2.8l-1.4 4.4h-4.8l-1.4-4.4z'),
      dot('#e9f5c9', 0, 0, 3.3),
      times(5, (i) => turn(i * 72, 0, 0, dot('#a9c86a', 0, -1.9, 0.7))),
    ),
  ],
  cassava: [
    at(-3, -2, 1, turn(50, 16, 16, cassavaRoot('#7d4533'))),
    at(
      2,
      2,
      1,
      turn(
        32,
        16,
        16,
        cassavaRoot('#a56953'),
        oval('#d98f88', 16, 6, 4.2, 2.7),
        oval('#fff8ea', 16, 6, 3.4, 2.1),
        dot('#dccba5', 16, 6, 0.5),
      ),
    ),
  ],
  yam: [
    turn(
      42,
      16,
      16,
      shape(
        '#8a5a3c',
        'M15 0c6-1 6 7 6.5 14S22 31 15 31S9.5 21 10 14S10 1 15 0',
        scatter(22, 16, 15, 5, 14, (x, y) => line('#5f3a26', 0.5, `M${x} ${y}h1.5`)),
      ),
    ),
    oval('#5f3a26', 24, 26, 6.5, 4.6),
    oval('#8a5a3c', 24, 24.3, 6.5, 4.4),
    oval('#fff3d6', 24, 24.2, 5.6, 3.6),
  ],
  cocoyam: [
    at(11, 14, 1.15, turn(-20, 0, 0, cocoyamCorm('#7d4533'))),
    at(22, 19, 1.1, turn(28, 0, 0, cocoyamCorm('#a56953'))),
  ],
  plantain: [
    turn(-24, 7, 6, at(1, 1, 0.9, plantainFinger('#a9c93a', '#7fa32a'))),
    turn(-10, 7, 6, at(0.5, 0.5, 0.95, plantainFinger('#e3c12f', '#a8862a'))),
    turn(6, 7, 6, plantainFinger('#f9c23c', '#8a5a2b')),
    line('#5b4523', 3, 'M7.2 6.5L7 3'),
  ],
  matoke: [
    line('#5d7a2a', 2.6, 'M16 2v24'),
    [20, 13.5, 7].map((y, row) =>
      at(
        16,
        y,
        [0.8, 1, 0.92][row],
        both(0, fill('#44911b', 'M0 6C8 9 14 4 13-4C10 0 6 2 0 2'), fill('#6bb82f', 'M0 8C6 9 10 4 8.5-3C6 1 4 3 0 3')),
        fill('#93d33f', 'M0 9C-4 6-3 0 0-3C3 0 4 6 0 9'),
        both(0, dot('#3d3320', 13, -3.7, 0.7), dot('#3d3320', 8.5, -2.7, 0.7)),
        dot('#3d3320', 0, -2.6, 0.7),
      ),
    ),
    fill('#8d2f5a', 'M16 26c3 1 2 4 0 5.5c-2-1.5-3-4.5 0-5.5'),
  ],
  pawpaw: [
    turn(-22, 11, 17, fill('#8fbf2f', 'M10 3c5 0 4 6 6 12c3 9-1 14-6 14s-9-5-6-14C6 9 5 3 10 3')),
    turn(
      18,
      20,
      17,
      at(
        10,
        0,
        1,
        fill('#5fa82b', 'M10 2.5c5 0 4.5 6 6.5 12c3 9-1 15-6.5 15S.5 23.5 3.5 14.5C5.5 8.5 5 2.5 10 2.5'),
        fill('#ff822d', 'M10 3.7c4 0 3.4 5.3 5.4 11.3c2.6 8-.6 13.3-5.4 13.3S2 23 4.6 15C6.6 9 6 3.7 10 3.7'),
        oval('#ffb02e', 10, 18.5, 3.3, 7),
        scatter(17, 10, 19, 2.1, 5.5, (x, y) => dot('#321b41', x, y, 0.75)),
      ),
    ),
  ],
  'scotch-bonnet': trio(bonnet, [
    ['#ffb02e', '#e08a12'],
    ['#f8312f', '#c4161f'],
    ['#ff6723', '#d4480d'],
  ]),
  'garden-egg': trio(gardenEgg, [['#cfe89a'], ['#f3e9b8'], ['#ece7c4']]),
  courgette: turn(
    45,
    16,
    16,
    shape(
      '#1f7a3d',
      'M13 3h6c1 8 2 15 2 24c0 7-10 7-10 0c0-9 1-16 2-24',
      line('#6bc64a', 0.6, 'M14.5 4l-1.2 24M17.5 4l1.2 24M16 6v24'),
    ),
    line('#a9c86a', 3, 'M16 3V0'),
  ),
  pumpkin: [
    line('#44911b', 2.4, 'M16 9q0-4 3-5.5'),
    both(16, oval('#e8601c', 8.5, 18.5, 6.5, 9.5), oval('#ff822d', 12.5, 18.5, 5.5, 10.3)),
    oval('#ffa033', 16, 18.5, 4, 10.5),
  ],
  butternut: turn(
    25,
    16,
    16,
    line('#6d7d2b', 1.8, 'M16 4V1.5'),
    shape(
      '#f0b866',
      'M16 3c7 0 4 8 6 13c5 7 2 14-6 14S5 23 10 16C12 11 9 3 16 3',
      line('#d9963f', 0.6, 'M14 4c0 12-6 16-1 26M18 4c0 12 6 16 1 26'),
    ),
  ),
  beetroot: [
    [-28, 28, 0].map((angle) =>
      turn(angle, 16, 16, oval(angle ? '#2b8a3e' : '#44b543', 16, 6.5, 3, 5), line('#b5306b', 0.8, 'M16 16V4')),
    ),
    fill('#8d1b4f', 'M16 13c11 0 11 12 2.5 15L16 31.5L13.5 28C5 25 5 13 16 13'),
    line('#c2477f', 0.7, 'M10.5 19q2 1 4 1M17 24q3 0 4.5-1.5'),
  ],
  'green-beans': [
    times(5, (i) =>
      turn(
        i * 11 - 22,
        16,
        17,
        line(['#2b8a3e', '#6bc63a', '#44a032'][i % 3], 2.1, 'M6 27C11 23 13 20 16 17s6-7 10-11'),
        line('#2b7d2b', 0.6, 'M26 6l2-1.5'),
      ),
    ),
    line('#d3883e', 1.6, 'M14 15l4 4'),
  ],
  passion: halved('#6b2d6b', '#fbe3e0', '#ffb02e', '#321b41'),
  guava: halved('#86c63a', '#eef5c4', '#ff7a86', '#ffe3b0'),
  hibiscus: [
    [16, 10, 0],
    [9, 22, -35],
    [23, 22, 35],
  ].map(([x, y, angle]) =>
    at(
      x,
      y,
      1,
      turn(
        angle,
        0,
        0,
        fill('#7a1030', 'M0 7C-8 5-6-3-4-8l2.5 4L0-9l1.5 5L4-8C6-3 8 5 0 7'),
        fill('#c41e4a', 'M0 7C-4 3-2-4 0-9C2-4 4 3 0 7'),
        fill('#a3173c', 'M0 8l-6-4l4 .8L0 2l2 2.8L6 4z'),
      ),
    ),
  ),
};
