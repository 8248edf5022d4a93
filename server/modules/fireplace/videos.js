import { inTransaction } from '../../core/database/transaction.js';
import { discardFiles } from '../../core/files.js';
import { isModerator } from '../../core/identity.js';
import { pageByTime } from '../../core/paging.js';
import { forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { discardOriginal } from '../media/video.js';
import { isFollowedBy } from './channels.js';

export const videoLink = (id) => `/videos/${id}`;

const renditionUrl = (id, quality) => `/videos/${id}/${quality}.mp4`;

const selectVideos = (ctx, user) =>
  ctx.db
    .selectFrom('videos')
    .innerJoin('channels', 'channels.id', 'videos.channelId')
    .selectAll('videos')
    .select(['channels.name as channelName', 'channels.isListed'])
    .$if(Boolean(user), (query) => query.select(isFollowedBy(user).as('isFollowed')))
    .where('videos.status', '!=', 'removed');

export const isPublic = ({ status, isListed }) => status === 'visible' && isListed;

export const presentVideo = (video) => ({
  ...video,
  isPublic: isPublic(video),
  url: video.renditions.standard ? renditionUrl(video.id, 'standard') : null,
  renditions: Object.fromEntries(
    Object.entries(video.renditions).map(([quality, { bytes }]) => [
      quality,
      { url: renditionUrl(video.id, quality), bytes },
    ]),
  ),
});

/** Nothing unless the video is public, or `user` is its uploader or a moderator. */
export async function findVideo(ctx, user, id) {
  const video = await selectVideos(ctx, user).where('videos.id', '=', id).executeTakeFirst();
  if (video && (isPublic(video) || (user && (video.uploaderId === user.id || isModerator(user))))) return video;
}

export async function getVideo(ctx, user, id) {
  const video = await findVideo(ctx, user, id);
  if (!video) throw notFound('video_gone');
  return video;
}

export async function listVideos(ctx, user, { scope, ...paging }) {
  const query = selectVideos(ctx, user)
    .$if(scope === 'mine', (own) => own.where('uploaderId', '=', user.id))
    .$if(scope !== 'mine', (all) => all.where('status', '=', 'visible').where('isListed', '=', true))
    .$if(scope === 'followed', (all) => all.where(isFollowedBy(user)));
  const { items, next } = await pageByTime(query, paging, { table: 'videos' });
  return { items: items.map(presentVideo), next };
}

/** Removes the videos whose columns `match`, with their files. The rows stay, so that a late retry adds nothing. */
export const removeVideos = (ctx, match) =>
  inTransaction(ctx, async (ctx) => {
    const removed = await ctx.db
      .updateTable('videos')
      .set({ status: 'removed' })
      .where((eb) => eb.and(match))
      .returningAll()
      .execute();
    for (const { renditions, sourceId, uploaderId } of removed) {
      const keys = Object.values(renditions).map(({ key }) => key);
      await discardFiles(ctx, keys);
      await discardOriginal(ctx, sourceId);
      await announceChange(ctx, [uploaderId], 'fireplace');
    }
  });

export async function deleteVideo(ctx, user, id) {
  if ((await getVideo(ctx, user, id)).uploaderId !== user.id) throw forbidden('video_not_yours');
  await removeVideos(ctx, { id });
}

export const reportedVideo = {
  async find(ctx, id, viewer) {
    const video = await findVideo(ctx, viewer, id);
    if (!video?.renditions.low) return undefined;
    const { title, channelName: text, thumbUrl: imageUrl } = video;
    const preview = { title, text, imageUrl, link: videoLink(id) };
    return { authorId: video.uploaderId, preview };
  },

  async setHidden(ctx, id, isHidden) {
    const video = await ctx.db
      .updateTable('videos')
      .set({ status: isHidden ? 'hidden' : 'visible' })
      .where((eb) => eb.and({ id, status: isHidden ? 'visible' : 'hidden' }))
      .returning('uploaderId')
      .executeTakeFirst();
    if (video) await announceChange(ctx, [video.uploaderId], 'fireplace');
  },

  uphold: (ctx, id) => removeVideos(ctx, { id }),
};
