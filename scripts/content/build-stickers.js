// Builds our emoji, stickers and GIFs under content/pictures/, one for each entry of domain/expressions.js.
import sharp from 'sharp';
import { CUSTOM_EMOJI, GIFS, STICKERS } from '../../domain/expressions.js';
import { EMOJI } from './art/emoji.js';
import { GIF_ART } from './art/gifs.js';
import { dieCut, lettering } from './art/lettering.js';
import { saveWebp } from './art/output.js';
import { STICKER_ART } from './art/stickers.js';
import { at, pick, svg, times } from './art/svg.js';

const FRAMES = 12;
const FRAME_MS = 90;

for (const { id } of CUSTOM_EMOJI) {
  await saveWebp(`emoji/${id}`, sharp(svg(100, 100, dieCut(at(3, 3, 0.94, EMOJI[id]), 0.7), 1.12)));
}

for (const [index, { id, lettering: words }] of STICKERS.entries()) {
  const [colour, drawing] = STICKER_ART[id];
  const page = dieCut([drawing, await lettering(words, colour, pick([-4, 3, -2], index))]);
  await saveWebp(`stickers/${id}`, sharp(svg(200, 200, at(1, 3, 0.99, page), 1.6)), { quality: 55, alphaQuality: 40 });
}

// Animated WebP is a third the size of the same GIF file.
for (const id of GIFS) {
  const frames = await Promise.all(
    times(FRAMES, (i) =>
      sharp(svg(200, 200, GIF_ART[id](i / FRAMES), 1.2))
        .png()
        .toBuffer(),
    ),
  );
  await saveWebp(`gifs/${id}-still`, sharp(frames[1]));
  await saveWebp(`gifs/${id}`, sharp(frames, { join: { animated: true } }), {
    quality: 45,
    delay: frames.map(() => FRAME_MS),
    loop: 0,
    minSize: true,
  });
}
