import { sql } from 'kysely';
import { takeDown } from '../moderation/judge.js';
import { notify } from '../notifications/notify.js';
import { findPost, getPost } from './read.js';
import { changePosts, recountPost, REMOVED } from './write.js';

const IS_AUTHOR_ACTIVE = sql`(SELECT NOT is_blocked FROM users WHERE users.id = posts.author_id)`;

export const reportedPosts = {
  async find(ctx, id, viewer) {
    const post = await findPost(ctx, viewer, id);
    if (!post) return undefined;
    const { authorId, text, imageUrl, productIds } = post;
    return { authorId, preview: { text, imageUrl, productIds } };
  },

  setHidden: (ctx, id, isHidden) =>
    changePosts(
      ctx,
      { id },
      isHidden ? { status: 'hidden', isPublic: false } : { status: 'visible', isPublic: IS_AUTHOR_ACTIVE },
    ),

  async uphold(ctx, id, { reason = '' }) {
    const [post] = await changePosts(ctx, { id }, REMOVED);
    if (post)
      await notify(ctx, [post.authorId], {
        module: 'feed',
        kind: 'removed',
        code: 'post_removed',
        params: { reason },
        link: '/feed',
      });
  },
};

export async function removePost(ctx, judge, id, { reason }) {
  const { authorId } = await getPost(ctx, judge, id);
  await takeDown(ctx, { targetType: 'post', targetId: id, authorId }, { judge, reason });
  return {};
}

export const authorAccounts = {
  blocked: (ctx, user) => changePosts(ctx, { authorId: user.id }, { isPublic: false }),
  unblocked: (ctx, user) => changePosts(ctx, { authorId: user.id, status: 'visible' }, { isPublic: true }),
  async deleted(ctx, user) {
    await changePosts(ctx, { authorId: user.id }, REMOVED);
    const likes = await ctx.db.deleteFrom('postLikes').where('userId', '=', user.id).returning('postId').execute();
    for (const { postId } of likes) await recountPost(ctx, postId);
  },
  exported: async (ctx, user) => ({
    posts: await ctx.db
      .selectFrom('posts')
      .selectAll()
      .where('authorId', '=', user.id)
      .where('status', '!=', 'removed')
      .execute(),
    likes: await ctx.db.selectFrom('postLikes').select('postId').where('userId', '=', user.id).execute(),
  }),
};
