import { createOnce } from '../../core/database/repeat-safe.js';
import { afterCommit, inTransaction } from '../../core/database/transaction.js';
import { keepFiles, stageFile } from '../../core/files.js';
import { badRequest, Refusal } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { attachMedia } from '../media/access.js';
import { storeMedia } from '../media/store.js';
import { discardOriginal } from '../media/video.js';
import { admitPosting } from '../moderation/posting.js';
import { notify } from '../notifications/notify.js';
import { followerIdsOf, ownChannelId } from './channels.js';
import { getVideo, videoLink } from './videos.js';

export const CONVERT_QUEUE = 'convert-video';

export const queueConversion = (ctx, id) => ctx.jobs.enqueue(CONVERT_QUEUE, { id }, { singletonKey: id });

export async function recordVideo(ctx, user, { title, channelName, ...columns }) {
  const channelId = await ownChannelId(ctx, user, channelName);
  const row = { ...columns, channelId, uploaderId: user.id, title: title.trim(), createdAt: ctx.clock.now() };
  return ctx.db
    .insertInto('videos')
    .values({ ...row, status: 'processing' })
    .returningAll()
    .executeTakeFirst();
}

export async function addVideo(ctx, user, { id, url, ...fields }) {
  const videoId = await createOnce(ctx, { table: 'videos', id, by: { uploaderId: user.id } }, async (ctx, id) => {
    await admitPosting(ctx, user, { text: fields.title });
    const { id: sourceId } = await attachMedia(ctx, user, url, { purpose: 'video', kinds: ['video'] });
    const isUsed = await ctx.db.selectFrom('videos').select('id').where('sourceId', '=', sourceId).executeTakeFirst();
    if (isUsed) throw badRequest('media_not_yours');
    if (fields.thumbUrl) await attachMedia(ctx, user, fields.thumbUrl, { purpose: 'public' });
    await recordVideo(ctx, user, { ...fields, id, sourceId });
    await afterCommit(ctx, (ctx) => queueConversion(ctx, id));
    await announceChange(ctx, [user.id], 'fireplace');
  });
  return getVideo(ctx, user, videoId);
}

/** Takes a video out of `processing` and calls `then(ctx, video)`, unless it was removed or settled meanwhile. */
const settle = (ctx, id, columns, then) =>
  inTransaction(ctx, async (ctx) => {
    const video = await ctx.db
      .updateTable('videos')
      .set({ ...columns, claimedUntil: null })
      .where((eb) => eb.and({ id, status: 'processing' }))
      .returningAll()
      .executeTakeFirst();
    if (!video) return;
    await discardOriginal(ctx, video.sourceId);
    await then(ctx, video);
    await announceChange(ctx, [video.uploaderId], 'fireplace');
  });

const alertOf = ({ id, title }, kind, code, params) => ({
  ...{ module: 'fireplace', kind, code },
  ...{ params: { title, ...params }, link: videoLink(id) },
});

/** A video is worth more than its poster, so one that is refused, as by the quota, is left out. */
async function storePoster(ctx, ownerId, file) {
  try {
    const { url } = await storeMedia(ctx, { ownerId, purpose: 'public', file });
    await attachMedia(ctx, { id: ownerId }, url, { purpose: 'public' });
    return url;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Stores what `makeRenditions` gave, and makes the video visible. */
export async function publishVideo(ctx, { id, uploaderId, thumbUrl }, { durationSec, files, poster }) {
  const renditions = {};
  for (const [quality, file] of Object.entries(files)) renditions[quality] = await stageFile(ctx, file);
  const keys = Object.values(renditions).map(({ key }) => key);
  const columns = { durationSec, renditions, thumbUrl: thumbUrl ?? (await storePoster(ctx, uploaderId, poster)) };

  await settle(ctx, id, { ...columns, status: 'visible' }, async (ctx, video) => {
    await keepFiles(ctx, keys);
    const { channelName: channel, isListed } = await getVideo(ctx, { id: uploaderId }, id);
    const followerIds = isListed ? await followerIdsOf(ctx, video.channelId) : [];
    const others = followerIds.filter((userId) => userId !== uploaderId);
    await notify(ctx, others, alertOf(video, 'new_video', 'new_video', { channel }));
    await announceChange(ctx, others, 'fireplace');
  });
}

export const failVideo = (ctx, id, { code, params = {} }) =>
  settle(ctx, id, { status: 'failed', failure: { code, params } }, (ctx, video) =>
    notify(ctx, [video.uploaderId], alertOf(video, 'upload', 'video_failed')),
  );
