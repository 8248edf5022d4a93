// Dry goods, oils and fish, 32 by 32, in the manner of Fluent Emoji Flat.
import { at, box, dot, fill, flip, fluent, line, oval, pick, scatter, shape, times, turn } from './svg.js';

const MOUND = 'M3 19C6 13 11 6 16 6s10 7 13 13z';
const basin = (colour, rim) => [
  fill(colour, 'M3 19h26c-1 6-4 10-8 10H11c-4 0-7-4-8-10'),
  box(rim, 1.5, 17.5, 29, 2.6, 1.3),
  line(rim, 0.7, 'M7 23l2.25 2l2.25-2l2.25 2L16 23l2.25 2l2.25-2l2.25 2L25 23'),
];
const BLUE = basin('#0074ba', '#5cc4f2');
const WOOD = basin('#7d4533', '#c98a5a');
const GREEN = basin('#008463', '#5fd6a4');
const RED = basin('#ca0b4a', '#ff8fa3');

const grain = (colour, speck, bowl, size = 0.4) => [
  shape(
    colour,
    MOUND,
    scatter(70, 16, 14, 13, 8, (x, y) => dot(speck, x, y, size)),
  ),
  bowl,
];
/** Whole things piled in rows above a basin. */
const pile = (shadow, draw, bowl, step = 3.4) => [
  at(1.6, 2, 0.9, fill(shadow, MOUND)),
  times(Math.round(11 / (step * 0.72)), (row) => {
    const count = Math.round(24 / step - row * 1.3);
    return times(count, (i) =>
      at(
        16 + (i - (count - 1) / 2) * step,
        16.8 - row * step * 0.72,
        1,
        turn(((row * 3 + i) * 47) % 180, 0, 0, draw(row + i)),
      ),
    );
  }),
  bowl,
];
const seeds = (colours, rx, ry, mark) => (i) => [oval(pick(colours, i), 0, 0, rx, ry), mark];

const sack = (cloth, contents, label) => [
  fill(contents, 'M7 10c3-4 6-7.5 9-7.5s6 3.5 9 7.5z'),
  fill(cloth, 'M7 11h18c2 6 3 13 1.5 17.5C22 30.5 10 30.5 5.5 28.5C4 24 5 17 7 11'),
  box('#a9743f', 5, 9, 22, 3.6, 1.8),
  dot('#fffaf0', 16, 21, 6.3),
  at(11.2, 16.2, 0.3, label),
];
const bottle = (oil, cap, label) => [
  shape(
    '#cfe9f5',
    'M14 4h4v3c0 2 5 3 5 7v14q0 2.5-2.5 2.5h-9Q9 30.5 9 28V14c0-4 5-5 5-7z',
    box(oil, 8, 9.5, 16, 22),
    box('#fffaf0', 8, 16.5, 16, 9),
  ),
  box(cap, 13.3, 1.5, 5.4, 3.4, 0.8),
  at(12.2, 17.2, 0.24, label),
];
const fish = (body, belly, marks) => [
  shape(
    body,
    'M2 16c5-7 14-6 21-1.5l7-4l-2 5.5l2 5.5l-7-4C16 22 7 23 2 16',
    oval(belly, 13, 21, 12, 3.7),
    line(marks, 0.7, 'M9 12q2 4 0 8M13 13l1.5 4M16.5 13l1.5 4M20 14l1 3'),
  ),
  dot('#fff', 6, 15.2, 1),
  dot('#212121', 6, 15.2, 0.5),
];
const cube = (x, y) =>
  at(
    x,
    y,
    1,
    fill('#ffd84d', 'M0-7l7 3.5L0 0l-7-3.5z'),
    fill('#f9b62c', 'M-7-3.5L0 0v8l-7-3.5z'),
    fill('#e0961a', 'M7-3.5L0 0v8l7-3.5z'),
    fill('#e02b2b', 'M-7-1L0 2.5L7-1v3L0 5.5L-7 2z'),
  );
const sugarLump = (x, y) => at(x, y, 1, box('#8fc7ea', -7, -7, 14, 14, 2), box('#e8f5fd', -5.5, -5.5, 11, 11, 1));

export const PANTRY = {
  rice: sack('#d9b382', '#efe6d0', fluent('cooked-rice')),
  'maize-flour': sack('#f9c23c', '#f3ead2', fluent('ear-of-corn')),
  'wheat-flour': sack('#5ba7db', '#f3ead2', fluent('sheaf-of-rice')),
  sugar: sack('#f08aa0', '#eee3d3', [sugarLump(8.5, 22), sugarLump(23.5, 22), sugarLump(16, 8)]),
  'cassava-flour': grain('#f1eadb', '#e0d5bd', GREEN),
  garri: grain('#f7d460', '#dba92f', BLUE),
  attieke: grain('#f5e6b8', '#d9c284', RED, 0.5),
  couscous: grain('#f2c66d', '#fff0c2', WOOD, 0.5),
  millet: grain('#c9b27a', '#8f7a45', GREEN, 0.55),
  teff: grain('#a5714f', '#dcb894', basin('#d3883e', '#ffd37a'), 0.3),
  'pepper-spice': grain('#d8331f', '#9c1c12', WOOD, 0.3),
  cowpeas: pile('#b89b6b', seeds(['#f3e3c0', '#e8d2a5'], 2, 1.4, oval('#321b21', 0, 0.5, 0.7, 0.45)), RED),
  'green-grams': pile('#2f5d1e', seeds(['#6b9e2f', '#86b83f'], 1.4, 1.1, line('#eef5c4', 0.3, 'M-.3 0h.6')), WOOD, 2.5),
  lentils: pile('#c4551c', seeds(['#ff8f45', '#f7a765'], 1.3, 1.1), BLUE, 2.5),
  chickpeas: pile('#a87b3a', seeds(['#ecc47e', '#dfb064'], 1.7, 1.6, line('#b88a44', 0.35, 'M0-1.4q.7 1 0 2')), GREEN),
  fava: pile('#5b3426', seeds(['#b07a4a', '#96603a'], 2.4, 1.7, line('#321b21', 0.5, 'M2-.6v1.2')), BLUE, 4),
  egusi: pile('#c2a35a', (i) => fill(pick(['#fbefc9', '#f0dca0'], i), 'M-2.3 0C0-2 2-1.5 2 0S0 2-2.3 0'), WOOD, 3),
  coffee: pile(
    '#321b14',
    seeds(['#6d4534', '#8a573c'], 2.3, 1.7, line('#2b1710', 0.45, 'M-2 0q1-.6 2 0t2 0')),
    basin('#d3883e', '#ffd37a'),
    4,
  ),
  dates: pile(
    '#3d1c12',
    seeds(['#8a3d1f', '#6b2c18'], 3.3, 1.9, line('#c47a45', 0.4, 'M-1.8-.6h3')),
    basin('#00a6a6', '#aef0e6'),
    4.6,
  ),
  'palm-nuts': pile('#7a1a10', seeds(['#f0501e', '#d92f1a'], 2.7, 2, oval('#3d1418', 1.6, 0, 1.2, 1.4)), GREEN, 4.4),
  crayfish: pile(
    '#a34a22',
    (i) => [line(pick(['#f59a5b', '#e8763a'], i), 1.4, 'M-1.6 1A1.8 1.8 0 1 1 1.6 1'), dot('#321b21', -1.6, 0.7, 0.3)],
    BLUE,
    4,
  ),
  'palm-oil': bottle('#d8331f', '#44911b', fluent('palm-tree')),
  'cooking-oil': bottle('#fcd53f', '#f8312f', fluent('sunflower')),
  'stock-cubes': [cube(8.5, 21), cube(23.5, 21), cube(16, 10)],
  'smoked-fish': [
    at(0, -5, 1, turn(-12, 16, 16, fish('#6d4534', '#a56953', '#321b21'))),
    at(0, 6, 1, flip(16, turn(8, 16, 16, fish('#a5642f', '#dba055', '#5b3426')))),
  ],
  'small-fish': [
    [
      [3, 4, -50],
      [13, 2, 60],
      [8, 0, 100],
      [1, 7, 20],
      [15, 7, 160],
      [8, 6, -15],
    ].map(([x, y, angle]) => at(x, y, 0.5, turn(angle, 16, 16, fish('#7f96a8', '#d5dfe6', '#7f96a8')))),
    RED,
  ],
  eggs: [
    [
      [11, 12, '#d9975a'],
      [21, 12, '#e8b27a'],
      [7, 17, '#f0c898'],
      [16, 17, '#dfa268'],
      [25, 17, '#f0c898'],
    ].map(([x, y, colour]) => oval(colour, x, y, 4.3, 5.7)),
    fill('#8fa3ad', 'M1.5 19h29l-2 8h-6l-2-3.5l-1.5 3.5h-6l-1.5-3.5l-2 3.5h-6z'),
    box('#b4c4cc', 1, 18.5, 30, 2, 1),
  ],
};
