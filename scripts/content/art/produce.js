import { GREENS } from './greens.js';
import { PANTRY } from './pantry.js';
import { fluent } from './svg.js';
import { VEGETABLES } from './vegetables.js';

// Fluent's coconut is grey inside, which looks spoiled on a stall.
const COCONUT = fluent('coconut').replaceAll('#d3d3d3', '#fffdf7').replaceAll('#9b9b9b', '#efe6d4');

const DRAWN = { ...GREENS, ...VEGETABLES, ...PANTRY, coconut: COCONUT };

const FLUENT_NAMES = {
  apple: 'red-apple',
  aubergine: 'eggplant',
  chilli: 'hot-pepper',
  ginger: 'ginger-root',
  groundnuts: 'peanuts',
  lettuce: 'leafy-green',
  maize: 'ear-of-corn',
  milk: 'glass-of-milk',
  olives: 'olive',
  orange: 'tangerine',
  peas: 'pea-pod',
  'sweet-potato': 'roasted-sweet-potato',
};

/** The 32 by 32 picture of a key in `GOODS`. */
export const produce = (key) => DRAWN[key] ?? fluent(FLUENT_NAMES[key] ?? key);
