import { RATING_LIMITS } from '../../../domain/limits/ratings.js';
import { pageByTime } from '../../core/paging.js';
import { notFound } from '../../core/refusal.js';
import { personOf } from '../accounts/users.js';

const withRater = (query) => query.selectAll('ratings').select(personOf('ratings.raterId').as('rater'));

export const getRating = (ctx, id) => withRater(ctx.db.selectFrom('ratings')).where('id', '=', id).executeTakeFirst();

export async function getRatingOf(ctx, user, sourceId) {
  const rating = await withRater(ctx.db.selectFrom('ratings')).where('sourceId', '=', sourceId).executeTakeFirst();
  if (![rating?.raterId, rating?.ownerId].includes(user.id)) throw notFound();
  return rating;
}

/** How many gave one star, two stars, and so on. */
async function countByStars(ctx, table, targetId) {
  const rows = await ctx.db
    .selectFrom(table)
    .select((eb) => ['stars', eb.fn.countAll().as('count')])
    .where('targetId', '=', targetId)
    .groupBy('stars')
    .execute();
  const countOf = (stars) => rows.find((row) => row.stars === stars)?.count ?? 0;
  return Array.from({ length: RATING_LIMITS.maxStars }, (_, index) => countOf(index + 1));
}

export async function listReviews(ctx, user, { targetType, targetId, ...paging }) {
  const table = targetType === 'product' ? 'productRatings' : 'ratings';
  const reviews = withRater(ctx.db.selectFrom('ratings'))
    .$if(targetType === 'product', (query) => query.innerJoin(table, `${table}.id`, 'ratings.id'))
    .select(`${table}.stars as targetStars`)
    .where(`${table}.targetId`, '=', targetId);
  const { items, next } = await pageByTime(reviews, paging, { table });
  const shown = (row) => ({
    ...row,
    targetType,
    targetId,
    stars: row.targetStars,
    sourceId: [row.raterId, row.ownerId].includes(user.id) ? row.sourceId : undefined,
  });
  return {
    items: items.map(shown),
    next,
    counts: paging.cursor ? undefined : await countByStars(ctx, table, targetId),
  };
}
