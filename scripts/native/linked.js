import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { APP } from '../setup/run.js';

const AUTOLINKING = path.join(APP, 'node_modules/expo/bin/autolinking');

const ask = (command, platform) =>
  JSON.parse(execFileSync(process.execPath, [AUTOLINKING, command, '--platform', platform, '--json'], { cwd: APP }));

const reactNativeLibraries = (platform) =>
  Object.values(ask('react-native-config', platform).dependencies).flatMap(
    ({ platforms }) => platforms[platform] ?? [],
  );

/** The folders of the native libraries that a build would link, as Expo's own tool finds them. */
export const linkedFolders = () => ({
  android: [
    ...ask('resolve', 'android').modules.flatMap(({ projects = [] }) => projects),
    ...reactNativeLibraries('android'),
  ].map(({ sourceDir }) => sourceDir),
  ios: [
    ...ask('resolve', 'apple').modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...reactNativeLibraries('ios').map(({ podspecPath }) => path.dirname(podspecPath)),
  ],
});
