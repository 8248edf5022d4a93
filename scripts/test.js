// Runs the named parts of the tests, or the usual ones. Every part runs even if an earlier one fails.
import os from 'node:os';
import { runTestFiles, testFilesIn } from './run-test-files.js';
import { startPostgres } from './services/postgres.js';
import { requirePrograms } from './setup/programs.js';
import { APP, fail, succeeds } from './setup/run.js';
import { buildWebApp } from './setup/web-app.js';

const CORES = os.availableParallelism();
const notes = [];

const node = (args, options) => succeeds(process.execPath, args, options);

async function nodeTests(files, { concurrency = CORES, env, triesAgain } = {}) {
  let failed = await runTestFiles(files, { concurrency, env });
  if (triesAgain && failed.length > 0) {
    notes.push(...failed.map((file) => `${file} failed beside other files, and was run again alone.`));
    failed = await runTestFiles(failed, { concurrency: 1, env });
  }
  notes.push(...failed.map((file) => `✖ ${file}`));
  return failed.length === 0;
}

const PARTS = {
  async lint() {
    const isSound = await node(['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.']);
    return (await node(['node_modules/prettier/bin/prettier.cjs', '--check', '--log-level=warn', '.'])) && isSound;
  },
  domain: () => nodeTests(testFilesIn('tests/domain')),
  async server() {
    await requirePrograms(['ffmpeg']);
    return nodeTests(testFilesIn('tests/server'));
  },
  app: () => node(['node_modules/jest/bin/jest.js', `--maxWorkers=${CORES}`], { cwd: APP }),
  async journeys() {
    await requirePrograms(['chromium', 'ffmpeg']);
    await buildWebApp();
    // A journey keeps a server and two or three browser pages busy, and on few cores one can starve another.
    return nodeTests(testFilesIn('tests/journeys'), { concurrency: Math.min(CORES, 3), triesAgain: true });
  },
  async postgres() {
    await requirePrograms(['ffmpeg']);
    const postgres = await startPostgres();
    return nodeTests(testFilesIn('tests/server'), { env: { TEST_DATABASE_URL: postgres.url } }).finally(postgres.stop);
  },
  cluster: () => nodeTests(testFilesIn('tests/cluster'), { concurrency: 1 }),
  async tarball() {
    await requirePrograms(['chromium']);
    await buildWebApp();
    return nodeTests(['tests/package/tarball.test.js'], { triesAgain: true });
  },
  async 'git-install'() {
    await requirePrograms(['chromium']);
    return nodeTests(['tests/package/git-url.test.js'], { triesAgain: true });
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
console.log(['', ...notes].join('\n'));
for (const { name, hasPassed, seconds } of results) console.log(`${hasPassed ? '✔' : '✖'} ${name} (${seconds} s)`);
process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
