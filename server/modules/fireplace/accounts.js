import { removeVideos } from './videos.js';

const setListed = (isListed) => (ctx, user) =>
  ctx.db.updateTable('channels').set({ isListed }).where('ownerId', '=', user.id).execute();

export const fireplaceAccounts = {
  blocked: setListed(false),
  unblocked: setListed(true),

  async deleted(ctx, user) {
    await removeVideos(ctx, { uploaderId: user.id });
    await ctx.db.deleteFrom('events').where('organizerId', '=', user.id).execute();
    await ctx.db.deleteFrom('channelFollows').where('userId', '=', user.id).execute();
    await ctx.db.deleteFrom('channels').where('ownerId', '=', user.id).execute();
  },

  async exported(ctx, user) {
    const own = (table, owner, columns) =>
      ctx.db.selectFrom(table).select(columns).where(owner, '=', user.id).execute();
    return {
      channels: await own('channels', 'ownerId', ['id', 'name']),
      follows: await own('channelFollows', 'userId', ['channelId']),
      videos: await own('videos', 'uploaderId', ['id', 'title', 'status', 'createdAt']),
      events: await own('events', 'organizerId', ['id', 'title', 'startsAt', 'place', 'status']),
    };
  },
};
