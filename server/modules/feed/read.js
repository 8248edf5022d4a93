import { sql } from 'kysely';
import { tagKey } from '../../../domain/feed.js';
import { FEED_LIMITS } from '../../../domain/limits/feed.js';
import { pageByTime } from '../../core/paging.js';
import { badField, notFound } from '../../core/refusal.js';
import { personOf } from '../accounts/users.js';
import { trendingSince } from './tags.js';

// Spelled as in the partial indexes.
const IN_THE_FEED = sql`is_public AND parent_id IS NULL`;

export function countryOf(user, chosen) {
  const country = chosen ?? user.country;
  if (!country) throw badField('country', 'field_missing', { field: 'country' });
  return country;
}

const selectPosts = (ctx, viewer) =>
  ctx.db
    .selectFrom('posts')
    .selectAll('posts')
    .select([
      personOf('posts.authorId').as('author'),
      sql`coalesce((SELECT true FROM post_likes WHERE post_id = posts.id AND user_id = ${viewer.id}), false)`.as(
        'isLiked',
      ),
    ]);

/** Nothing, if the viewer cannot see it. Its author can still open a hidden post, and is told that it is. */
export async function findPost(ctx, viewer, id) {
  const post = await selectPosts(ctx, viewer).where('id', '=', id).executeTakeFirst();
  const isOwn = post?.authorId === viewer.id && post.status !== 'removed';
  return post?.isPublic || isOwn ? post : undefined;
}

export async function getPost(ctx, viewer, id) {
  const post = await findPost(ctx, viewer, id);
  if (!post) throw notFound('post_not_found');
  return post;
}

// One page, since ranks move between requests and further pages would repeat or skip posts.
async function listTrending(ctx, viewer, country) {
  const best = ctx.db
    .selectFrom('posts')
    .select('id')
    .where(sql`${IN_THE_FEED} AND score > 0`)
    .where('country', '=', country)
    .where('createdAt', '>', trendingSince(ctx))
    .orderBy('score', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(FEED_LIMITS.trendingPosts);
  const items = await selectPosts(ctx, viewer)
    .where('id', 'in', best)
    .orderBy('score', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  return { items, next: null };
}

function listTagged(ctx, viewer, country, tag, paging) {
  const tagged = ctx.db
    .selectFrom('postTags')
    .select(['postId as id', 'createdAt'])
    .where((eb) => eb.and({ country, key: tagKey(tag) }));
  const posts = selectPosts(ctx, viewer).innerJoin(tagged.as('tagged'), 'tagged.id', 'posts.id');
  return pageByTime(posts, paging, { table: 'tagged' });
}

export function listPosts(ctx, viewer, { country: chosen, tag, sort, ...paging }) {
  const country = countryOf(viewer, chosen);
  if (tag) return listTagged(ctx, viewer, country, tag, paging);
  if (sort === 'trending') return listTrending(ctx, viewer, country);
  return pageByTime(selectPosts(ctx, viewer).where(IN_THE_FEED).where('country', '=', country), paging, {
    table: 'posts',
  });
}

export async function listReplies(ctx, viewer, id, paging) {
  await getPost(ctx, viewer, id);
  const replies = selectPosts(ctx, viewer).where('parentId', '=', id).where('isPublic', '=', true);
  return pageByTime(replies, paging, { table: 'posts', order: 'asc' });
}
