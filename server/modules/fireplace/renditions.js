import path from 'node:path';
import { FIREPLACE_LIMITS } from '../../../domain/limits/fireplace.js';
import { runFfmpeg } from '../../core/ffmpeg.js';
import { tooLarge, unsupported } from '../../core/refusal.js';

const { videoMinutes, convertMinutes } = FIREPLACE_LIMITS;
const LONGEST_SECONDS = videoMinutes * 60 + 1;
const MEASURE_SECONDS = 120;

// The low one's rates add up to 1.5 MB a minute, which leaves room for bursts and the container under the 2 MB promised.
const QUALITIES = {
  low: { side: 426, fps: 15, crf: 29, videoKbps: 170, audioKbps: 32, channels: 1 },
  standard: { side: 854, fps: 30, crf: 25, videoKbps: 900, audioKbps: 80, channels: 2 },
};

export const QUALITY_NAMES = Object.keys(QUALITIES);

const words = (line) => line.trim().split(/\s+/);
const fitWithin = (side) =>
  `scale='min(${side},iw)':'min(${side},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2`;

// `V` passes over the cover picture of a sound file.
const STREAMS = `-map 0:V:0 -map 0:a:0? -t ${LONGEST_SECONDS + 10}`;

const encodingOf = ({ side, fps, crf, videoKbps, audioKbps, channels }) =>
  words(`${STREAMS} -map_metadata -1 -map_chapters -1 -vf ${fitWithin(side)} -fpsmax ${fps} -threads 2
    -c:v libx264 -preset veryfast -profile:v main -pix_fmt yuv420p -g ${fps * 4}
    -crf ${crf} -maxrate ${videoKbps}k -bufsize ${videoKbps}k
    -c:a aac -b:a ${audioKbps}k -ac ${channels} -ar 32000 -movflags +faststart -f mp4`);

/** Runs ffmpeg, and gives the seconds of video that it got through. */
async function secondsThrough(file, outputs, options) {
  const report = await runFfmpeg(file, ['-progress', 'pipe:1', ...outputs], { ...options, isBackground: true });
  const microseconds = [...report.toString().matchAll(/^out_time_us=(\d+)/gm)].at(-1)?.[1] ?? 0;
  if (microseconds / 1e6 > LONGEST_SECONDS) throw tooLarge('video_too_long', { minutes: videoMinutes });
  return microseconds / 1e6;
}

/** Writes each quality and a poster into `folder`, without the original's metadata: `{ durationSec, files, poster }`. */
export async function makeRenditions(file, folder, signal) {
  // Copying is quick, and needs no trust in the length that the file states.
  await secondsThrough(file, words(`${STREAMS} -c copy -f null -`), { seconds: MEASURE_SECONDS, signal });

  const files = Object.fromEntries(QUALITY_NAMES.map((quality) => [quality, path.join(folder, `${quality}.mp4`)]));
  const outputs = QUALITY_NAMES.flatMap((quality) => [...encodingOf(QUALITIES[quality]), files[quality]]);
  const poster = path.join(folder, 'poster.png');
  const still = words(`-map 0:V:0 -vf ${fitWithin(QUALITIES.standard.side)},thumbnail=30 -frames:v 1`);
  const options = { seconds: convertMinutes * 60, signal };
  const seconds = await secondsThrough(file, [...outputs, ...still, poster], options);
  if (seconds === 0) throw unsupported('file_damaged');
  return { durationSec: Math.max(1, Math.round(seconds)), files, poster };
}
