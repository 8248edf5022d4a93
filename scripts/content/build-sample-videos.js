// Draws the demo's videos and converts them as an upload would be, so that `demo` itself needs no ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { packagePath } from '../../server/core/package-path.js';
import { CHANNELS, SLIDE_SECONDS } from '../../server/demo/videos.js';
import { makeRenditions } from '../../server/modules/fireplace/renditions.js';
import { lettering } from './art/lettering.js';
import { at, box, dot, faint, fluent, svg } from './art/svg.js';

const drawSlide = async (colour, [picture, caption]) =>
  svg(640, 360, [
    box(colour, 0, 0, 640, 360),
    faint(0.1, dot('#fff', 40, 30, 130), dot('#fff', 620, 330, 150)),
    dot('#FFF4D6', 320, 140, 108),
    at(240, 60, 5, fluent(picture)),
    at(80, -106, 2.4, await lettering(caption, colour, 0)),
  ]);

const scratch = await mkdtemp(path.join(os.tmpdir(), 'sample-videos-'));
for (const { colour, videos } of Object.values(CHANNELS)) {
  for (const [name, { slides }] of Object.entries(videos)) {
    for (const [index, slide] of slides.entries()) {
      await sharp(await drawSlide(colour, slide)).toFile(path.join(scratch, `${name}-${index}.png`));
    }
    const original = path.join(scratch, `${name}.mp4`);
    const input = ['-framerate', `1/${SLIDE_SECONDS}`, '-i', path.join(scratch, `${name}-%d.png`)];
    execFileSync('ffmpeg', ['-v', 'error', ...input, '-vf', 'fps=4', '-crf', '10', original]);

    const folder = packagePath('content', 'sample-videos', name);
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });
    const { poster } = await makeRenditions(original, folder);
    await sharp(path.join(scratch, `${name}-0.png`)).toFile(path.join(folder, 'poster.webp'));
    await rm(poster);
  }
}
await rm(scratch, { recursive: true });
