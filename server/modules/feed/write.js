import { sql } from 'kysely';
import { problemWithPost } from '../../../domain/feed.js';
import { hashtags } from '../../../domain/text.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { badField, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { whoBlocks } from '../accounts/people.js';
import { getProduct } from '../market/products.js';
import { attachMedia } from '../media/access.js';
import { admitPosting } from '../moderation/posting.js';
import { notify } from '../notifications/notify.js';
import { countryOf, getPost } from './read.js';
import { fileTags } from './tags.js';

export const REMOVED = { status: 'removed', isPublic: false, text: '', imageUrl: null, tags: [], productIds: [] };

export async function recountPost(ctx, id) {
  // The lock is its own statement, so that the counts are read after whoever held it has committed.
  await ctx.db.selectFrom('posts').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  await sql`
    UPDATE posts SET (like_count, reply_count, score) = (
      SELECT likes.total, replies.total, likes.others + replies.others
      FROM (
        SELECT count(*) AS total, count(*) FILTER (WHERE user_id <> posts.author_id) AS others
        FROM post_likes WHERE post_id = posts.id
      ) likes, (
        SELECT count(*) AS total, count(DISTINCT author_id) FILTER (WHERE author_id <> posts.author_id) AS others
        FROM posts reply WHERE reply.parent_id = posts.id AND reply.is_public
      ) replies
    ) WHERE id = ${id}`.execute(ctx.db);
}

async function followUp(ctx, posts) {
  await fileTags(ctx, posts);
  for (const parentId of new Set(posts.map((post) => post.parentId).filter(Boolean))) await recountPost(ctx, parentId);
  await announceChange(ctx, [...new Set(posts.map(({ authorId }) => authorId))], 'feed');
}

/** Every change to what is shown goes through here, so that tags, trends and counts follow. Gives the changed posts. */
export const changePosts = (ctx, match, changes) =>
  inTransaction(ctx, async (ctx) => {
    const posts = await ctx.db
      .updateTable('posts')
      .set(changes)
      .where((eb) => eb.and(match))
      .where('status', '!=', 'removed')
      .returningAll()
      .execute();
    await followUp(ctx, posts);
    return posts;
  });

async function tellOfReply(ctx, user, { id, authorId }) {
  if (authorId === user.id || (await whoBlocks(ctx, user.id, [authorId])).length > 0) return;
  // Without the reply's words, which would stay in the inbox if it were hidden.
  await notify(ctx, [authorId], {
    module: 'feed',
    kind: 'reply',
    code: 'post_reply',
    params: { name: user.name },
    link: `/posts/${id}`,
  });
  await announceChange(ctx, [authorId], 'feed', id);
}

async function getParent(ctx, user, id) {
  const parent = await getPost(ctx, user, id);
  if (!parent.isPublic || parent.parentId) throw notFound('post_not_found');
  return parent;
}

export async function addPost(ctx, user, { id, text: typed = '', imageUrl, productIds = [] }, parentId = null) {
  const text = typed.trim();
  const problem = problemWithPost({ text, imageUrl, productIds });
  if (problem) throw badField('text', problem.error, problem.params);

  const postId = await createOnce(ctx, { table: 'posts', id, by: { authorId: user.id, parentId } }, async (ctx, id) => {
    await admitPosting(ctx, user, { kind: parentId ? 'reply' : 'post', text });
    const parent = parentId && (await getParent(ctx, user, parentId));
    if (imageUrl) await attachMedia(ctx, user, imageUrl, { purpose: 'public' });
    for (const productId of productIds) await getProduct(ctx, user, productId);

    const post = await ctx.db
      .insertInto('posts')
      .values({
        id,
        authorId: user.id,
        parentId,
        country: countryOf(user, parent?.country),
        text,
        imageUrl: imageUrl || null,
        tags: hashtags(text),
        productIds: [...new Set(productIds)],
        createdAt: ctx.clock.now(),
      })
      .returningAll()
      .executeTakeFirst();
    await followUp(ctx, [post]);
    if (parent) await tellOfReply(ctx, user, parent);
  });
  return getPost(ctx, user, postId);
}

export async function deletePost(ctx, user, id) {
  const post = await ctx.db.selectFrom('posts').select('authorId').where('id', '=', id).executeTakeFirst();
  if (!post) throw notFound('post_not_found');
  if (post.authorId !== user.id) throw forbidden('not_your_post');
  await changePosts(ctx, { id }, REMOVED);
  return {};
}

export const setLiked = (ctx, user, id, isLiked) =>
  inTransaction(ctx, async (ctx) => {
    const { authorId } = await getPost(ctx, user, id);
    const like = { postId: id, userId: user.id };
    const change = isLiked
      ? ctx.db
          .insertInto('postLikes')
          .values(like)
          .onConflict((clash) => clash.doNothing())
      : ctx.db.deleteFrom('postLikes').where((eb) => eb.and(like));
    if (await change.returning('postId').executeTakeFirst()) {
      const step = isLiked ? 1 : -1;
      await ctx.db
        .updateTable('posts')
        .set((eb) => ({
          likeCount: eb('likeCount', '+', step),
          score: eb('score', '+', authorId === user.id ? 0 : step),
        }))
        .where('id', '=', id)
        .execute();
    }
    return getPost(ctx, user, id);
  });
