// Cloth patterns that fill a square of side 100, to be cut to shape with `shape` or `inside`.
import { at, box, dot, fill, line, pick, times, turn } from './svg.js';

const grid = (count, draw) =>
  times(count, (row) =>
    times(count, (column) => at((column * 100) / count, (row * 100) / count, 1, draw(row, column))),
  );

export const KENTE = grid(5, (row, column) =>
  (row + column) % 2
    ? [
        box('#ffb81c', 0, 0, 20.2, 20.2),
        line(row % 2 ? '#0a7d3e' : '#c8102e', 2.4, 'M2 8l4-4l4 4l4-4l4 4M2 16l4-4l4 4l4-4l4 4'),
      ]
    : times(5, (i) =>
        box(
          pick(
            row % 2 ? ['#1b1b1b', '#c8102e', '#ffb81c', '#c8102e'] : ['#0a7d3e', '#ffb81c', '#1747a6', '#ffb81c'],
            i,
          ),
          i * 4,
          0,
          4.2,
          20.2,
        ),
      ),
);

export const wax = (ground, petal, heart) => [
  box(ground, 0, 0, 100, 100),
  grid(4, (row, column) =>
    (row + column) % 2
      ? [dot(heart, 12.5, 12.5, 7), dot(ground, 12.5, 12.5, 4.8), dot('#fff6e0', 12.5, 12.5, 2.4)]
      : [
          times(8, (i) => turn(i * 45, 12.5, 12.5, fill(petal, 'M12.5 12.5C7 4 11 0 12.5-2C14 0 18 4 12.5 12.5'))),
          dot(heart, 12.5, 12.5, 3.6),
        ],
  ),
];

export const MUDCLOTH = [
  box('#3a2418', 0, 0, 100, 100),
  grid(5, (row) => [
    line('#d98e3a', 1.4, 'M0 0h20'),
    row % 2
      ? [line('#f6ead2', 1.6, 'M10 4l6 6l-6 6l-6-6z'), dot('#f6ead2', 10, 10, 1.4)]
      : line('#f6ead2', 1.8, 'M0 14l5-8l5 8l5-8l5 8'),
  ]),
];

/** A row of triangles, as on baskets and painted walls. */
export const zigzag = (colours, x, y, size, count) =>
  times(count, (i) => fill(pick(colours, i), `M${x + i * size} ${y + size}l${size / 2} ${-size}l${size / 2} ${size}z`));
