import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { packagePath } from '../../server/core/package-path.js';
import { install, mainJobOn } from './install.js';

await install(`git+${pathToFileURL(packagePath())}`);

test('installed from a git URL, the command runs the main job', await mainJobOn(process.execPath));
