import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { packagePath } from '../../server/core/package-path.js';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';

// This file has a process of its own.
process.env.PATH = '';

test('without ffmpeg the server says so, refuses uploads, and still plays the demo’s videos', async (t) => {
  const server = await startTestServer({ samples: true });
  t.after(server.stop);
  const user = await server.signIn();
  assert.equal((await user.get('/config')).takesVideos, false);
  const clip = await readFile(packagePath('content', 'sample-videos', 'water', 'low.mp4'));
  await assertRefused(user.upload(clip, { purpose: 'video' }), 409, 'videos_unavailable');
  const [{ url }] = (await user.get('/videos?scope=all')).items;
  assert.equal((await user.request('GET', url)).status, 200);
});
