import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { eventually } from './eventually.js';

/** The bytes of a real MP4, made by ffmpeg from these arguments. */
export function makeVideo(line = '-f lavfi -i testsrc=s=160x90:r=5:d=3') {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'video-'));
  try {
    const file = path.join(folder, 'made.mp4');
    execFileSync('ffmpeg', ['-v', 'error', ...line.split(/\s+/), '-preset', 'ultrafast', '-pix_fmt', 'yuv420p', file]);
    return readFileSync(file);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export async function postVideo(user, title, content, fields) {
  const { url } = await user.upload(content, { purpose: 'video' });
  return user.post('/videos', { title, url, ...fields });
}

/** The video, once it has left `processing`. */
export const settled = (user, { id }) =>
  eventually(
    async () => {
      const video = await user.get(`/videos/${id}`);
      if (video.status === 'processing') throw new Error('The video is still processing');
      return video;
    },
    { giveUpAfterMs: 90_000 },
  );
