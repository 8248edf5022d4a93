import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'app');

export const EXPO = path.join(APP, 'node_modules/expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const STILL_WORKING_EVERY_MS = 15_000;

export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}

/** Runs a program with its output shown, and says whether it succeeded. */
export async function succeeds(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env }, ...options });
  const [code] = await once(child, 'exit').catch(() => [1]);
  return code === 0;
}

export async function run(program, args, options) {
  if (!(await succeeds(program, args, options))) fail(`Failed: ${[program, ...args].join(' ')}`);
}

/** Names a slow step, and keeps saying that it is alive. */
export async function step(title, work) {
  const started = Date.now();
  const elapsed = () => `${Math.round((Date.now() - started) / 1000)} s`;
  console.log(`▸ ${title}`);
  const ticker = setInterval(() => console.log(`  … ${title} (${elapsed()})`), STILL_WORKING_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(ticker);
    console.log(`  ${title}: ${elapsed()}`);
  }
}
