import { execFile } from 'node:child_process';
import { availableParallelism, constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { unsupported } from './refusal.js';

const run = promisify(execFile);

// Containers that hold their own media. A playlist could name other files, or addresses, for ffmpeg to read.
const FORMATS = 'mov,matroska,ogg,mp3,aac,wav,amr,avi';
// Enough for 8K. A small file can state a size whose frames would fill the memory.
const MAX_PIXELS = String(8192 * 4352);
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

/** Long work takes no turn from a voice note, and gives way to the server itself. */
function inBackground(task) {
  const started = task();
  try {
    if (started.child.pid) setPriority(started.child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // It has ended already, or is below that priority as it is.
  }
  return started;
}

/**
 * Runs ffmpeg on one local file with these output options, and resolves to what it wrote to `pipe:1`.
 * A file that it cannot read, or cannot finish within `seconds`, is refused. `signal` stops it.
 */
export async function runFfmpeg(file, outputs, { seconds = 60, maxBytes = 32 * 2 ** 20, isBackground, signal } = {}) {
  const input = [
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    FORMATS,
    '-max_pixels',
    MAX_PIXELS,
    '-i',
    `file:${file}`,
  ];
  const options = { encoding: 'buffer', timeout: seconds * 1000, killSignal: 'SIGKILL', maxBuffer: maxBytes, signal };
  const schedule = isBackground ? inBackground : inTurn;
  try {
    const { stdout } = await schedule(() => run('ffmpeg', ['-nostdin', '-v', 'fatal', ...input, ...outputs], options));
    return stdout;
  } catch (error) {
    if (error.syscall || signal?.aborted) throw error;
    throw error.killed ? unsupported('file_too_slow') : unsupported('file_damaged');
  }
}
