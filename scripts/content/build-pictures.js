// Builds the pictures of produce, the stall covers and the sample goods under content/pictures/.
import sharp from 'sharp';
import { GOODS } from '../../content/starter/goods.js';
import { COVERS } from './art/covers.js';
import { saveWebp } from './art/output.js';
import { produce } from './art/produce.js';
import { at, box, pick, svg } from './art/svg.js';
import { PAINTINGS, WARES } from './art/wares.js';

const BACKDROPS = ['#ffe9c7', '#dcefe4', '#fbe3dc', '#ddeaed'];

for (const key of Object.keys(GOODS)) {
  await saveWebp(`produce/${key}`, sharp(svg(40, 40, at(4, 4, 1, produce(key)), 4.8)));
}
for (const [category, cover] of Object.entries(COVERS)) {
  await saveWebp(`covers/${category}`, sharp(svg(480, 240, cover, 2)).removeAlpha(), { quality: 55 });
}
const onBackdrops = Object.entries(WARES).map(([name, ware], i) => [
  name,
  [box(pick(BACKDROPS, i), 0, 0, 100, 100), at(7, 7, 0.86, ware)],
]);
for (const [name, picture] of [...onBackdrops, ...Object.entries(PAINTINGS)]) {
  await saveWebp(`samples/${name}`, sharp(svg(100, 100, picture, 4.8)).removeAlpha(), { quality: 60 });
}
