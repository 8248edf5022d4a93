// A drawing is an SVG fragment, or nested lists of them, painted in order.
import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';

const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji-flat/icons.json');

export const markup = (...drawing) => drawing.flat(Infinity).filter(Boolean).join('');

export const fill = (colour, d) => `<path fill="${colour}" d="${d}"/>`;
export const line = (colour, width, d) =>
  `<path fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" d="${d}"/>`;
export const dot = (colour, x, y, r) => `<circle fill="${colour}" cx="${x}" cy="${y}" r="${r}"/>`;
export const oval = (colour, x, y, rx, ry, turn = 0) =>
  `<ellipse fill="${colour}" cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" transform="rotate(${turn} ${x} ${y})"/>`;
export const box = (colour, x, y, width, height, radius = 0) =>
  `<rect fill="${colour}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;

const group = (attributes, drawing) => `<g ${attributes}>${markup(drawing)}</g>`;
export const at = (x, y, scale, ...drawing) => group(`transform="translate(${x} ${y}) scale(${scale})"`, drawing);
export const turn = (degrees, x, y, ...drawing) => group(`transform="rotate(${degrees} ${x} ${y})"`, drawing);
export const flip = (axis, ...drawing) => group(`transform="matrix(-1 0 0 1 ${axis * 2} 0)"`, drawing);
export const faint = (opacity, ...drawing) => group(`opacity="${opacity}"`, drawing);

/** The drawing and its mirror image about the upright line at `axis`. */
export const both = (axis, ...drawing) => [drawing, flip(axis, drawing)];

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** The drawing, cut to the path `d`. */
export const inside = (d, ...drawing) => {
  const id = `c${createHash('sha1').update(d).digest('hex').slice(0, 8)}`;
  return [`<clipPath id="${id}"><path d="${d}"/></clipPath>`, group(`clip-path="url(#${id})"`, drawing)];
};

/** A filled shape with a pattern or shading that stays within it. */
export const shape = (colour, d, ...details) => [fill(colour, d), inside(d, details)];

export const rectangle = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;

/** Points spread evenly over an oval, as on a sunflower, so that builds are repeatable. */
export const scatter = (count, x, y, rx, ry, draw) =>
  times(count, (index) => {
    const reach = Math.sqrt((index + 0.5) / count);
    return draw(x + Math.cos(index * 2.4) * reach * rx, y + Math.sin(index * 2.4) * reach * ry, index);
  });

export const pick = (choices, index) => choices[index % choices.length];

/** A Fluent Emoji Flat picture, 32 by 32. */
export const fluent = (name) => {
  if (!icons[name]) throw new Error(`Fluent Emoji Flat has no "${name}"`);
  return icons[name].body;
};

export const svg = (width, height, drawing, scale = 1) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${markup(drawing)}</svg>`,
  );
