import { randomUUID } from 'node:crypto';
import { fileTypeFromFile } from 'file-type';
import { createOnce } from '../../core/database/repeat-safe.js';
import { afterCommit } from '../../core/database/transaction.js';
import { unsupported } from '../../core/refusal.js';
import { findKind } from './kinds.js';

export const thumbnailKey = (fileKey) => `${fileKey}-thumb`;

export const findMedia = (ctx, id) => ctx.db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();

export const describeMedia = ({ id, kind, bytes, details }) => ({ id, url: `/media/${id}`, kind, bytes, ...details });

const removeFiles = (ctx, fileKey) => Promise.all([fileKey, thumbnailKey(fileKey)].map(ctx.files.remove));

/** Checks what `file` really is, makes it fit to serve, and keeps it. */
export async function storeMedia(ctx, { id, ownerId, purpose, file }) {
  const contentType = (await fileTypeFromFile(file).catch(() => undefined))?.mime;
  const { kind, prepare } = findKind(contentType, purpose) ?? {};
  if (!kind) throw unsupported('file_type_refused');
  const prepared = await prepare({ ctx, file, contentType, purpose });

  // The key is never the client's id, so that a clash of ids cannot overwrite someone's file.
  const fileKey = randomUUID();
  let stored;
  try {
    await ctx.files.put(fileKey, prepared.content);
    if (prepared.thumbnail) await ctx.files.put(thumbnailKey(fileKey), prepared.thumbnail);
    const row = {
      ownerId,
      purpose,
      kind,
      fileKey,
      contentType: prepared.contentType,
      bytes: prepared.content.length,
      thumbnailBytes: prepared.thumbnail?.length,
      details: prepared.details ?? {},
      createdAt: ctx.clock.now(),
    };
    const mediaId = await createOnce(ctx, { table: 'media', id, by: { ownerId, purpose } }, (ctx, id) =>
      ctx.db
        .insertInto('media')
        .values({ id, ...row })
        .execute(),
    );
    stored = await findMedia(ctx, mediaId);
    return describeMedia(stored);
  } finally {
    if (stored?.fileKey !== fileKey) await removeFiles(ctx, fileKey);
  }
}

/** Deletes the media that `where(query)` picks, and their files once that has committed. */
export async function deleteMedia(ctx, where) {
  const deleted = await where(ctx.db.deleteFrom('media')).returning('fileKey').execute();
  await afterCommit(ctx, async (ctx) => {
    for (const { fileKey } of deleted) await removeFiles(ctx, fileKey);
  });
}
