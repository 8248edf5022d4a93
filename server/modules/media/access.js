import { existsSync } from 'node:fs';
import { defineHandIn } from '../../core/hand-ins.js';
import { packagePath } from '../../core/package-path.js';
import { badRequest } from '../../core/refusal.js';
import { describeMedia, findMedia } from './store.js';

const UPLOAD_URL = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const BUNDLED_URL = /^\/pictures(\/[\w-]+)+\.(webp|png)$/;

const readerRules = defineHandIn();

/** Says who, besides its owner, may read private media of a purpose: `mayRead(ctx, user, media)`. */
export const allowMediaReaders = readerRules.add;

export async function canReadMedia(ctx, user, media) {
  if (media.purpose === 'public') return true;
  if (!user || media.purpose === 'video') return false;
  return media.ownerId === user.id || Boolean(await readerRules.get(ctx, media.purpose)?.(ctx, user, media));
}

/**
 * Checks that `user` may attach the file at `url`, and keeps it from being cleared away as unused. Users attach their
 * own uploads, bundled pictures where the purpose is public, and chat media that they can read.
 */
export async function attachMedia(ctx, user, url, { purpose, kinds = ['picture'] }) {
  if (purpose === 'public' && BUNDLED_URL.test(url) && existsSync(packagePath('content', url))) {
    return { url, kind: 'picture' };
  }
  const [, id] = UPLOAD_URL.exec(url) ?? [];
  const media = id && (await findMedia(ctx, id));
  const isUsable =
    media?.purpose === purpose &&
    (media.ownerId === user.id || (purpose === 'chat' && (await canReadMedia(ctx, user, media))));
  if (!isUsable) throw badRequest('media_not_yours');
  if (!kinds.includes(media.kind)) throw badRequest('media_wrong_kind');
  if (!media.isAttached) await ctx.db.updateTable('media').set({ isAttached: true }).where('id', '=', id).execute();
  return describeMedia(media);
}
