// Small things that float around a figure, on the 200 by 200 page.
import { face } from './face.js';
import { at, box, dot, fill, fluent, line, pick, times, turn } from './svg.js';

export const BRIGHT = ['#f9b233', '#e8392b', '#12a3a0', '#d81b74', '#5cb531', '#2f9bdb'];

/** A Fluent emoji, or a 100 by 100 drawing, of width `size` centred on a point. */
export const prop = (drawing, x, y, size, angle = 0) =>
  turn(
    angle,
    x,
    y,
    /^[a-z-]+$/.test(drawing)
      ? at(x - size / 2, y - size / 2, size / 32, fluent(drawing))
      : at(x - size / 2, y - size / 2, size / 100, drawing),
  );

export const faceOn = (mood, x, y, scale) => at(x, y, scale, face(mood));
export const heart = (x, y, scale, colour = '#ff3b5c') =>
  at(x, y, scale, fill(colour, 'M0 10C-22-4-8-18 0-7C8-18 22-4 0 10'));
export const sparkle = (x, y, scale = 1) =>
  at(x, y, scale, fill('#f9b233', 'M0-11Q2-2 11 0Q2 2 0 11Q-2 2-11 0Q-2-2 0-11'));
export const note = (x, y, colour) => [line(colour, 3, `M${x + 4} ${y}v-18l9 4`), dot(colour, x, y, 5.5)];
export const question = (x, y, colour) => [
  line(colour, 6, `M${x - 9} ${y - 8}c0-13 20-13 18 0c-1 6-9 6-9 13`),
  dot(colour, x, y + 16, 3.6),
];
export const snore = (x, y) =>
  times(3, (i) => at(x + i * 13, y - i * 17, 0.7 + i * 0.25, line('#2f9bdb', 4, 'M-6-6H6L-6 6H6')));
export const flicks = (x, y, angle, colour = '#f9b233') =>
  times(3, (i) => turn(angle + (i - 1) * 32, x, y, line(colour, 4, `M${x} ${y - 14}v-10`)));
export const disc = (colour) => dot(colour, 100, 92, 74);
export const sunburst = (colour, spin = 0, reach = 86) =>
  times(12, (i) => turn(i * 30 + spin, 100, 94, fill(colour, `M100 94l${-reach * 0.15} ${-reach}h${reach * 0.3}z`)));
export const confetti = times(16, (i) =>
  turn(
    i * 15 - 112,
    100,
    104,
    turn(i * 50, 100, 20 + (i % 3) * 9, box(pick(BRIGHT, i), 96, 17 + (i % 3) * 9, 9, 5, 1.5)),
  ),
);
export const phone = (x, y, angle) =>
  turn(angle, x, y, box('#33414a', x - 9, y - 18, 18, 36, 4), box('#8fd3d6', x - 6.5, y - 14, 13, 26, 2));
