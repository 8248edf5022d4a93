import assert from 'node:assert/strict';
import { test } from 'node:test';
import { programFromCondaForge } from '../../scripts/setup/conda.js';
import { install, mainJobOn, pack } from './install.js';

const CURRENT_LTS = 26;

const { tarball, files } = await pack();
await install(tarball);
const onThisNode = await mainJobOn(process.execPath);
const onCurrentLts = await mainJobOn(await programFromCondaForge(`nodejs=${CURRENT_LTS}`, 'node'));

test('the tarball holds the built web app, and none of the app’s sources or the tests', () => {
  assert.ok(files.includes('web/index.html'));
  assert.deepEqual(
    files.filter((file) => /^(app|tests|bench)\//.test(file)),
    [],
  );
});

test(`installed from the tarball, the command runs the main job on Node ${process.versions.node}`, onThisNode);
test(`and on Node ${CURRENT_LTS}`, onCurrentLts);
