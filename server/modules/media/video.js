import { hasFfmpeg } from '../../core/ffmpeg.js';
import { discardFiles } from '../../core/files.js';
import { conflict } from '../../core/refusal.js';

/** An original is only kept until it is converted. It may say where it was filmed, so it is never served. */
export async function prepareVideo({ file, contentType }) {
  if (!(await hasFfmpeg())) throw conflict('videos_unavailable');
  return { content: file, contentType };
}

/** Frees the file. The row stays, so that the upload still counts against the quota. */
export async function discardOriginal(ctx, id) {
  const media = await ctx.db.selectFrom('media').select('fileKey').where('id', '=', id).executeTakeFirst();
  if (media) await discardFiles(ctx, [media.fileKey]);
}
