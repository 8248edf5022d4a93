import { readFile } from 'node:fs/promises';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { hasFfmpeg, runFfmpeg } from '../../core/ffmpeg.js';
import { withScratchPath } from '../../core/files.js';
import { tooLarge, unsupported } from '../../core/refusal.js';

const { voiceSeconds, waveformBars } = CHAT_LIMITS;
const SAMPLES_PER_SECOND = 4000;
// MP3 is the one format that every phone and every build of every browser plays. At a constant rate it seeks exactly.
const SPEECH = ['-ar', '16000', '-c:a', 'libmp3lame', '-b:a', '24k', '-map_metadata', '-1', '-f', 'mp3'];
const SAMPLES = ['-ar', String(SAMPLES_PER_SECOND), '-f', 's16le'];
const PLAYS_AS_IT_IS = {
  'audio/mpeg': 'audio/mpeg',
  'audio/mp4': 'audio/mp4',
  'audio/x-m4a': 'audio/mp4',
  'video/mp4': 'audio/mp4',
};

/** The loudness of each stretch, from 0 to 100 for the loudest. */
function waveformOf(samples) {
  const count = samples.length / 2;
  const energy = new Array(waveformBars).fill(0);
  for (let at = 0; at < count; at++)
    energy[Math.floor((at * waveformBars) / count)] += samples.readInt16LE(2 * at) ** 2;
  const loudest = Math.max(...energy, 1);
  return energy.map((value) => Math.round(100 * Math.sqrt(value / loudest)));
}

async function keepAsRecorded(file, contentType) {
  if (!PLAYS_AS_IT_IS[contentType]) throw unsupported('voice_format_refused');
  return { content: await readFile(file), contentType: PLAYS_AS_IT_IS[contentType] };
}

/** Makes a recording from any platform into a small file that plays on all of them, with its length and waveform. */
export async function prepareVoice({ ctx, file, contentType }) {
  if (!(await hasFfmpeg())) return keepAsRecorded(file, contentType);
  return withScratchPath(ctx, async (speech) => {
    // A browser's recording does not state its length, so a little past the limit is read to find out.
    const sound = ['-map', '0:a:0', '-ac', '1', '-t', String(voiceSeconds + 10)];
    const samples = await runFfmpeg(file, [...sound, ...SPEECH, speech, ...sound, ...SAMPLES, 'pipe:1']);
    const seconds = samples.length / 2 / SAMPLES_PER_SECOND;
    if (seconds === 0) throw unsupported('file_damaged');
    if (seconds > voiceSeconds + 5) throw tooLarge('voice_too_long', { minutes: voiceSeconds / 60 });
    return {
      content: await readFile(speech),
      contentType: 'audio/mpeg',
      details: { durationMs: Math.round(seconds * 1000), waveform: waveformOf(samples) },
    };
  });
}
