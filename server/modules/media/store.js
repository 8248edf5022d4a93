import { fileTypeFromFile } from 'file-type';
import { DAY, earlier } from '../../../domain/durations.js';
import { MEDIA_LIMITS } from '../../../domain/limits/media.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { discardFiles, keepFiles, stageFile } from '../../core/files.js';
import { Refusal, tooLarge, unsupported } from '../../core/refusal.js';
import { findKind } from './kinds.js';

export const thumbnailKey = (fileKey) => `${fileKey}-thumb`;

export const findMedia = (ctx, id) => ctx.db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();

export const describeMedia = ({ id, kind, bytes, details }) => ({ id, url: `/media/${id}`, kind, bytes, ...details });

const keysOf = ({ fileKey }) => [fileKey, thumbnailKey(fileKey)];

/** Refuses a file that would take the user past what one account may upload in 30 days. */
export async function checkQuota(ctx, ownerId, bytes) {
  const { used } = await ctx.db
    .selectFrom('media')
    .select((eb) => eb.fn.sum('bytes').as('used'))
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', earlier(ctx.clock.now(), MEDIA_LIMITS.quotaDays * DAY))
    .executeTakeFirst();
  const { uploadQuotaBytes } = ctx.config;
  if (used + bytes > uploadQuotaBytes) throw tooLarge('upload_quota_used', { megabytes: uploadQuotaBytes / 2 ** 20 });
}

/** Checks what `file` really is, makes it fit to serve, and keeps it. */
export async function storeMedia(ctx, { id, ownerId, purpose, file }) {
  const realType = (await fileTypeFromFile(file).catch(() => undefined))?.mime;
  const { kind, prepare } = findKind(realType, purpose) ?? {};
  if (!kind) throw unsupported('file_type_refused');
  const {
    content,
    contentType,
    thumbnail,
    details = {},
  } = await prepare({ ctx, file, contentType: realType, purpose });

  const { key: fileKey, bytes } = await stageFile(ctx, content);
  if (thumbnail) await stageFile(ctx, thumbnail, thumbnailKey(fileKey));
  const row = { ownerId, purpose, kind, fileKey, contentType, bytes, thumbnailBytes: thumbnail?.length, details };
  const mediaId = await createOnce(ctx, { table: 'media', id, by: { ownerId, purpose } }, async (ctx, id) => {
    await lockKey(ctx, `quota ${ownerId}`);
    await checkQuota(ctx, ownerId, bytes);
    await ctx.db
      .insertInto('media')
      .values({ id, ...row, createdAt: ctx.clock.now() })
      .execute();
    await keepFiles(ctx, keysOf(row));
  }).catch(async (error) => {
    if (error instanceof Refusal) await discardFiles(ctx, keysOf(row));
    throw error;
  });
  return describeMedia(await findMedia(ctx, mediaId));
}

/** Deletes the media that `where(query)` picks, with their files. */
export const deleteMedia = (ctx, where) =>
  inTransaction(ctx, async (ctx) => {
    const deleted = await where(ctx.db.deleteFrom('media')).returning('fileKey').execute();
    await discardFiles(ctx, deleted.flatMap(keysOf));
  });

export function deleteUnusedMedia(ctx) {
  const longAgo = earlier(ctx.clock.now(), MEDIA_LIMITS.unusedDays * DAY);
  return deleteMedia(ctx, (query) => query.where('isAttached', '=', false).where('createdAt', '<', longAgo));
}
