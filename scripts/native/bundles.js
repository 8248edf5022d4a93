import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { APP, EXPO, EXPO_ENV, run } from '../setup/run.js';

const ANDROID_BUDGET_MB = 8;

/** Bundling catches imports that only the web accepts. */
export async function checkBundles(folder) {
  const output = path.join(folder, 'bundles');
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  // As in a release build, debugging information goes into the source map and not into the bytecode.
  const args = [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    output,
    ...bytecode,
  ];
  await run(process.execPath, [EXPO, ...args], { cwd: APP, env: EXPO_ENV, stdio: ['ignore', 'ignore', 'inherit'] });

  const { bundle, assets } = JSON.parse(readFileSync(path.join(output, 'metadata.json'))).fileMetadata.android;
  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const megabytes = [...files].reduce((sum, file) => sum + statSync(path.join(output, file)).size, 0) / 1e6;
  const size = `Android JavaScript and assets: ${megabytes.toFixed(1)} MB, of a budget of ${ANDROID_BUDGET_MB}.`;
  console.log(size);
  return megabytes > ANDROID_BUDGET_MB ? [size] : [];
}
