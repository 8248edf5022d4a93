import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { prepareVoice } from '../../server/modules/media/voice.js';

// This file has a process of its own.
process.env.PATH = '';

test("without ffmpeg a phone's recording is kept as it is, and one that iPhones cannot play is refused", async () => {
  const file = import.meta.filename;
  const kept = await prepareVoice({ file, contentType: 'audio/x-m4a' });
  assert.deepEqual(kept, { content: await readFile(file), contentType: 'audio/mp4' });
  await assert.rejects(prepareVoice({ file, contentType: 'video/webm' }), {
    status: 415,
    code: 'voice_format_refused',
  });
});
