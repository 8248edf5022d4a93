// Runs the named parts of the tests, or the usual ones. Every part runs even if an earlier one fails.
import { readdirSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { startPostgres } from './services/postgres.js';
import { requirePrograms } from './setup/programs.js';
import { APP, fail, ROOT, succeeds } from './setup/run.js';
import { buildWebApp } from './setup/web-app.js';

const CORES = os.availableParallelism();
const FILE_TIME_LIMIT_MS = 10 * 60_000;

const node = (args, options) => succeeds(process.execPath, args, options);

function nodeTests(name, { concurrency = CORES, env } = {}) {
  const folder = path.join('tests', name);
  const files = readdirSync(path.join(ROOT, folder), { recursive: true }).filter((file) => file.endsWith('.test.js'));
  const options = ['--test-reporter=spec', `--test-concurrency=${concurrency}`, `--test-timeout=${FILE_TIME_LIMIT_MS}`];
  return node(['--test', ...options, ...files.map((file) => path.join(folder, file))], { env });
}

const PARTS = {
  async lint() {
    const isSound = await node(['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.']);
    return (await node(['node_modules/prettier/bin/prettier.cjs', '--check', '--log-level=warn', '.'])) && isSound;
  },
  domain: () => nodeTests('domain'),
  async server() {
    await requirePrograms(['ffmpeg']);
    return nodeTests('server');
  },
  app: () => node(['node_modules/jest/bin/jest.js'], { cwd: APP }),
  async journeys() {
    await requirePrograms(['chromium', 'ffmpeg']);
    await buildWebApp();
    // A journey keeps a server and two or three browser pages busy.
    return nodeTests('journeys', { concurrency: Math.ceil(CORES / 2) });
  },
  async postgres() {
    await requirePrograms(['ffmpeg']);
    const postgres = await startPostgres();
    return nodeTests('server', { env: { TEST_DATABASE_URL: postgres.url } }).finally(postgres.stop);
  },
  cluster: () => nodeTests('cluster', { concurrency: 1 }),
  async tarball() {
    await requirePrograms(['chromium']);
    await buildWebApp();
    return node(['--test', '--test-reporter=spec', 'tests/package/tarball.test.js']);
  },
  async 'git-install'() {
    await requirePrograms(['chromium']);
    return node(['--test', '--test-reporter=spec', 'tests/package/git-url.test.js']);
  },
  native: () => node(['scripts/check-native.js']),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : ['lint', 'domain', 'server', 'app', 'journeys'];
if (!names.every((name) => name in PARTS)) fail(`The parts are: ${Object.keys(PARTS).join(', ')}.`);

const results = [];
for (const name of names) {
  console.log(`\n▸ ${name}`);
  const started = Date.now();
  results.push({ name, hasPassed: await PARTS[name](), seconds: Math.round((Date.now() - started) / 1000) });
}
console.log();
for (const { name, hasPassed, seconds } of results) console.log(`${hasPassed ? '✔' : '✖'} ${name} (${seconds} s)`);
process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
