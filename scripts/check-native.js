// Checks what can be checked of the phone apps without a phone or its SDK.
import { cp, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { checkBundles } from './native/bundles.js';
import { linkedFolders } from './native/linked.js';
import { checkAndroidPermissions, checkIosPermissions } from './native/permissions.js';
import { checkVendors } from './native/vendors.js';
import { APP, EXPO, EXPO_ENV, fail, run, step } from './setup/run.js';

const LEFT_OUT = ['node_modules', 'android', 'ios', 'dist', 'lighter', 'src', 'tests'];

// In a copy, so that a developer's own android/ and ios/ are left alone.
async function generateProjects(folder) {
  for (const name of await readdir(APP)) {
    if (!LEFT_OUT.includes(name)) await cp(path.join(APP, name), path.join(folder, name), { recursive: true });
  }
  await symlink(path.join(APP, 'node_modules'), path.join(folder, 'node_modules'), 'dir');
  await run(process.execPath, [EXPO, 'prebuild', '--no-install'], { cwd: folder, env: { ...EXPO_ENV, CI: '1' } });
}

const folder = await mkdtemp(path.join(os.tmpdir(), 'asc-native-'));
await step('Generating the native projects', () => generateProjects(folder));
const linked = linkedFolders();
const faults = [
  ...checkAndroidPermissions(folder, linked.android),
  ...checkIosPermissions(folder),
  ...checkVendors(folder, linked),
  ...(await step('Exporting the Android and iOS bundles', () => checkBundles(folder))),
];
await rm(folder, { recursive: true });
if (faults.length > 0) fail(faults.join('\n'));
console.log('The phone apps ask for no other permission and hold no vendor SDK but Bugsnag.');
