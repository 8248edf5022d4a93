import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import { unsupported } from './refusal.js';

const run = promisify(execFile);

// Containers that hold their own media. A playlist could name other files, or addresses, for ffmpeg to read.
const FORMATS = 'mov,matroska,ogg,mp3,aac,wav,amr,avi';
const AT_ONCE = Math.max(1, Math.floor(availableParallelism() / 2));

let isInstalled;
let running = 0;
const waiting = [];

export const hasFfmpeg = () =>
  (isInstalled ??= run('ffmpeg', ['-version']).then(
    () => true,
    () => false,
  ));

async function inTurn(task) {
  if (running < AT_ONCE) running += 1;
  else await new Promise((resolve) => waiting.push(resolve));
  try {
    return await task();
  } finally {
    if (waiting.length > 0) waiting.shift()();
    else running -= 1;
  }
}

/**
 * Runs ffmpeg on one local file with these output options, and resolves to what it wrote to `pipe:1`.
 * A file that it cannot read, or cannot finish within `seconds`, is refused as damaged.
 */
export async function runFfmpeg(file, outputs, { seconds = 60, maxBytes = 32 * 2 ** 20 } = {}) {
  const input = ['-protocol_whitelist', 'file', '-format_whitelist', FORMATS, '-i', `file:${file}`];
  const options = { encoding: 'buffer', timeout: seconds * 1000, killSignal: 'SIGKILL', maxBuffer: maxBytes };
  try {
    const { stdout } = await inTurn(() => run('ffmpeg', ['-nostdin', '-v', 'fatal', ...input, ...outputs], options));
    return stdout;
  } catch (error) {
    throw error.syscall ? error : unsupported('file_damaged');
  }
}
