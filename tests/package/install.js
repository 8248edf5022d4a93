import { execFile } from 'node:child_process';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';
import { packagePath } from '../../server/core/package-path.js';
import { startJourneys } from '../journeys/support/index.js';
import { doMainJob } from '../journeys/support/main-job.js';
import { spawnServer } from '../support/command.js';
import { removeFolder, temporaryFolder } from '../support/data-folder.js';

export const folder = await temporaryFolder();

export const npm = (...args) => promisify(execFile)('npm', args, { cwd: folder, maxBuffer: 2 ** 26 });

export async function pack() {
  const { stdout } = await npm('pack', packagePath(), '--ignore-scripts', '--json');
  const [{ filename, files }] = JSON.parse(stdout.slice(stdout.search(/^\[/m)));
  return { tarball: path.join(folder, filename), files: files.map((file) => file.path) };
}

/** Installs the command outside the checkout, as an operator would. */
export const install = (source) => npm('install', '--global', '--install-links', '--prefix', folder, source);

/** Starts the installed `demo` under `node`, and gives a test of the main job in a browser. */
export async function mainJobOn(node) {
  const command = [node, path.join(folder, 'bin/african-social-commerce')];
  const dataDir = await temporaryFolder();
  const journeys = await startJourneys({ start: () => spawnServer({ dataDir }, { command, args: ['demo'] }) });
  after(() => Promise.all([dataDir, folder].map(removeFolder)));
  return () => doMainJob(journeys, { country: 'KE', language: 'en' });
}
