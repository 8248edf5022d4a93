// Ways of getting there, 100 by 100, facing right. `spin` turns the wheels.
import { at, box, dot, fill, line, shape, times, turn } from './svg.js';
import { zigzag } from './textiles.js';

const GLASS = '#bfe9fb';
const wheel = (x, y, r, spin) => [
  dot('#2b2b33', x, y, r),
  dot('#dfe4e8', x, y, r * 0.55),
  turn(spin, x, y, line('#7d8790', 1.5, `M${x - r / 2} ${y}h${r}M${x} ${y - r / 2}v${r}`)),
];

export const minibus = (paint, trim, spin = 0, passengers = []) => [
  box('#0a8d4e', 16, 17, 20, 12, 3),
  box('#f9a933', 38, 13, 16, 16, 2),
  box('#00a6ed', 55, 20, 14, 9, 3),
  line('#2b2b33', 2, 'M11 24v5h62v-5'),
  shape(
    paint,
    'M10 30h64q7 0 10 7l7 17q7 3 7 11v13H2V38q0-8 8-8',
    box('#fffaf0', 0, 57, 100, 10),
    zigzag(trim, 2, 58, 8, 12),
  ),
  shape(
    GLASS,
    'M8 35h19v18H8zM31 35h19v18H31zM54 35h21q3 0 5 5l5 13H54z',
    passengers.map((passenger, i) => at([17.5, 40.5, 67][i], 46, 0.2, passenger)),
  ),
  box('#fff3a8', 92, 67, 6, 5, 2),
  box('#55606a', 0, 75, 100, 5, 2.5),
  wheel(24, 80, 10, spin),
  wheel(75, 80, 10, spin),
];

export const motorbike = (rider) => [
  wheel(19, 79, 15, 20),
  wheel(82, 79, 15, 20),
  line('#9aa5ae', 4, 'M82 79L69 43l-8-2M19 79l26-4'),
  box('#55606a', 38, 64, 22, 16, 4),
  fill('#e8392b', 'M5 62q6-7 34-5q8-11 30-8l3 12l-14 8H30q-10-9-25-7'),
  line('#2b2b33', 6, 'M14 55h26'),
  dot('#fcd53f', 78, 51, 5),
  line('#26345c', 9, 'M35 51l17 7l-4 15'),
  line('#f0501e', 5, 'M47 78h7'),
  line('#b6e02f', 16, 'M35 46l5-13'),
  line('#7d4b2c', 5.5, 'M43 35l9 7l10-1'),
  at(45, 18, 0.36, rider),
];

export const KEKE = [
  wheel(86, 80, 10, 0),
  shape('#fcc419', 'M8 30h64l10 24q12 4 11 18L76 80H6z', box('#0a8d4e', 0, 64, 100, 5)),
  fill('#33414a', 'M16 30h22v26H16zM44 30h18v44H44z'),
  fill(GLASS, 'M66 31h5l9 22H66z'),
  fill('#2b2b33', 'M6 33q0-17 16-17h42q10 0 12 15z'),
  dot('#fff', 90, 60, 3.6),
  wheel(26, 80, 11, 0),
];

export const waves = (y) => [line('#1690d0', 7, `M5 ${y}q7.5-6 15 0t15 0t15 0t15 0t15 0t15 0`)];

export const DHOW = [
  fill('#f3e3c0', 'M14 60L84 5q-10 30 0 60z'),
  line('#6d3a22', 3, 'M10 63L87 3M52 74V32'),
  fill('#8a4b22', 'M6 66q42 9 90 1L82 86H24z'),
  line('#f9a933', 2.4, 'M16 74q34 5 72 0'),
  waves(88),
];

export const PIROGUE = [
  shape(
    '#1747a6',
    'M0 50q50 22 100-2Q88 82 66 82H34Q12 82 0 50',
    line('#e8392b', 6, 'M0 52q50 22 100-2'),
    zigzag(['#fcd53f', '#fff'], 18, 67, 8, 8),
  ),
  line('#8a4b22', 3.5, 'M44 24l24 46'),
  line('#b9772e', 9, 'M68 70l6 12'),
  waves(85),
];

export const speedLines = (x, y) => times(3, (i) => line('#9aa5ae', 4, `M${x + (i % 2) * 6} ${y + i * 15}h16`));
