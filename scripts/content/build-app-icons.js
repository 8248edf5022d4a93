// Builds the app's icons under app/assets/: a speech bubble under a market awning.
import sharp from 'sharp';
import { save } from './art/output.js';
import { at, box, dot, fill, markup, pick, svg, times } from './art/svg.js';

const TEAL = '#0C3F44';
const AMBER = '#F9B233';

const stripe = (i) => `M${20 + i * 12} 14h12L${24.4 + i * 17.2} 36a8.600 8.600 0 0 1-17.200 0z`;
const BUBBLE = 'M16 50h68v16q0 12-12 12H44L26 91V78q-10-2-10-12z';

// The dots are holes, so that the one-colour versions keep them.
const mark = (bubble, stripes) => [
  `<mask id="dots">${markup(
    box('#fff', 0, 0, 100, 100),
    times(3, (i) => dot('#000', 35 + i * 15, 64, 4.6)),
  )}</mask>`,
  `<g mask="url(#dots)">${fill(bubble, BUBBLE)}</g>`,
  times(5, (i) => fill(pick(stripes, i), stripe(i))),
];
const centred = (scale, drawing) => at(50 - 50 * scale, 50 - 52 * scale, scale, drawing);
const COLOUR = mark('#fff', [AMBER, '#fff']);
const WHITE = mark('#fff', ['#fff', '#ffffffa0']);
const tile = (radius, scale) => [box(TEAL, 0, 0, 100, 100, radius), centred(scale, COLOUR)];

const ICONS = {
  icon: [1024, tile(0, 0.68)],
  // Android may cut an adaptive icon down to its middle 61%.
  'adaptive-icon': [432, centred(0.52, COLOUR)],
  'monochrome-icon': [432, centred(0.52, WHITE)],
  'notification-icon': [96, centred(1, WHITE)],
  'splash-icon': [512, tile(50, 0.62)],
  favicon: [48, tile(22, 0.84)],
};

for (const [name, [size, drawing]] of Object.entries(ICONS)) {
  await save(
    `app/assets/${name}.png`,
    await sharp(svg(100, 100, drawing, size / 100))
      .png({ palette: true })
      .toBuffer(),
  );
}
