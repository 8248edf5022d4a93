import { sql } from 'kysely';
import { earlier, HOUR } from '../../../domain/durations.js';
import { tagKey } from '../../../domain/feed.js';
import { FEED_LIMITS } from '../../../domain/limits/feed.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';

export const trendingSince = (ctx) => earlier(ctx.clock.now(), FEED_LIMITS.trendingHours * HOUR);

// Counted when a tag is used or lapses, so that reading the trends costs the same however busy the day was.
async function recount(ctx, { country, key, tag }) {
  await lockKey(ctx, `tag ${country} ${key}`);
  const count = await ctx.db
    .selectFrom('postTags')
    .select([
      sql`count(DISTINCT author_id)`.as('authorCount'),
      sql`min(created_at)`.as('firstUsedAt'),
      sql`max(created_at)`.as('lastUsedAt'),
    ])
    .where((eb) => eb.and({ country, key }))
    .where('createdAt', '>', trendingSince(ctx))
    .executeTakeFirst();
  if (count.authorCount === 0)
    return ctx.db
      .deleteFrom('trendingTags')
      .where((eb) => eb.and({ country, key }))
      .execute();
  return ctx.db
    .insertInto('trendingTags')
    .values({ country, key, tag, ...count })
    .onConflict((clash) => clash.columns(['country', 'key']).doUpdateSet(count))
    .execute();
}

const tagRowsOf = ({ id: postId, tags, country, authorId, createdAt }) =>
  tags
    .filter((tag) => tag.length <= FEED_LIMITS.tagLength)
    .slice(0, FEED_LIMITS.tagsPerPost)
    .map((tag) => ({ postId, key: tagKey(tag), tag, country, authorId, createdAt }));

/** Makes the tag lists and the trends agree with these posts as they now are. */
export async function fileTags(ctx, posts) {
  const gone = await ctx.db
    .deleteFrom('postTags')
    .where((eb) => eb('postId', '=', eb.fn.any(eb.val(posts.map(({ id }) => id)))))
    .returningAll()
    .execute();
  const added = posts.filter(({ isPublic, parentId }) => isPublic && !parentId).flatMap(tagRowsOf);
  for (const row of added)
    await ctx.db
      .insertInto('postTags')
      .values(row)
      .onConflict((clash) => clash.doNothing())
      .execute();

  const recent = [...gone, ...added].filter(({ createdAt }) => createdAt > trendingSince(ctx));
  const touched = new Map(recent.map((row) => [`${row.country} ${row.key}`, row]));
  // In one order everywhere, so that two posts with the same tags cannot deadlock.
  for (const name of [...touched.keys()].sort()) await recount(ctx, touched.get(name));
}

export async function recountLapsedTags(ctx) {
  const lapsed = await ctx.db
    .selectFrom('trendingTags')
    .selectAll()
    .where('firstUsedAt', '<=', trendingSince(ctx))
    .execute();
  for (const row of lapsed) await inTransaction(ctx, (ctx) => recount(ctx, row));
}

export async function listTrendingTags(ctx, country) {
  const items = await ctx.db
    .selectFrom('trendingTags')
    .selectAll()
    .where('country', '=', country)
    .where('lastUsedAt', '>', trendingSince(ctx))
    .orderBy('authorCount', 'desc')
    .orderBy('lastUsedAt', 'desc')
    .limit(FEED_LIMITS.trendingTags)
    .execute();
  return { items, next: null };
}
