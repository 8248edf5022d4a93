import { execFile } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './setup/run.js';

const FILE_TIME_LIMIT_MS = 10 * 60_000;

/** The longest first, so that none starts late and runs on alone. */
export const testFilesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name))
    .sort((one, other) => statSync(path.join(ROOT, other)).size - statSync(path.join(ROOT, one)).size);

function passes(file, env) {
  const started = Date.now();
  // Some tests import the app's own modules, whose package names no type.
  const flags = ['--test-reporter=spec', '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON'];
  const options = { cwd: ROOT, env: { ...process.env, ...env }, timeout: FILE_TIME_LIMIT_MS, maxBuffer: 2 ** 26 };
  return new Promise((resolve) => {
    execFile(process.execPath, [...flags, file], options, (error, stdout, stderr) => {
      const seconds = Math.round((Date.now() - started) / 1000);
      console.log(`\n${error ? '✖' : '✔'} ${file} (${seconds} s)\n${stdout}${stderr}`.trimEnd());
      resolve(!error);
    });
  });
}

/** Runs each file in a process of its own, `concurrency` at a time, and gives those that failed. */
export async function runTestFiles(files, { concurrency, env }) {
  const waiting = [...files];
  const failed = [];
  async function work() {
    for (let file; (file = waiting.shift());) if (!(await passes(file, env))) failed.push(file);
  }
  await Promise.all(Array.from({ length: concurrency }, work));
  return failed;
}
