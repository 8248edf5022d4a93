import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { RATING_LIMITS } from '../../../domain/limits/ratings.js';
import { RATED_TYPES } from '../../../domain/ratings.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';
import { rate, replyToRating } from './rate.js';
import { getRatingOf, listReviews } from './reviews.js';

const stars = s.integer(RATING_LIMITS.minStars, RATING_LIMITS.maxStars);

const rating = s.record({
  id: s.string,
  raterId: s.string,
  rater: person,
  ownerId: s.string,
  targetType: s.string,
  targetId: s.string,
  sourceId: s.string,
  stars: s.number,
  comment: s.string,
  reply: s.nullable(s.string),
  repliedAt: s.nullable(s.dateTime),
  createdAt: s.dateTime,
});

export function addRoutes(app, ctx) {
  app.post(
    '/ratings',
    s.route({
      summary: 'Rate a completed order or booking',
      access: 'active',
      body: s.object(
        { sourceId: s.id, stars },
        {
          id: s.id,
          comment: s.text(RATING_LIMITS.commentLength),
          products: s.listOf(s.object({ productId: s.id, stars }), ORDER_LIMITS.linesPerOrder),
        },
      ),
      result: rating,
    }),
    ({ user, body }) => rate(ctx, user, body),
  );

  app.get(
    '/ratings',
    s.route({
      summary: 'Reviews of a stall, product or provider, newest first. The first page counts them by stars',
      query: s.object({ targetType: s.oneOf(RATED_TYPES), targetId: s.id }, s.paging),
      result: s.record({ ...s.pageOf(rating).properties, counts: s.array(s.number) }),
    }),
    ({ user, query }) => listReviews(ctx, user, query),
  );

  app.get(
    '/ratings/of/:sourceId',
    s.route({ summary: 'The rating of an order or booking of mine', result: rating }),
    ({ user, params }) => getRatingOf(ctx, user, params.sourceId),
  );

  app.post(
    '/ratings/:id/reply',
    s.route({
      summary: 'Reply, once, to a rating of mine',
      access: 'active',
      body: s.object({ text: s.filledText(RATING_LIMITS.replyLength) }),
      result: rating,
    }),
    ({ user, params, body }) => replyToRating(ctx, user, params.id, body.text),
  );
}
