import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { badField, conflict, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { notify } from '../notifications/notify.js';
import { getRating } from './reviews.js';
import { findSource, sourceOfType } from './sources.js';

async function tell(ctx, userId, rating, code, params) {
  const { module, linkTo } = sourceOfType(ctx, rating.sourceType);
  const onceKey = `${code} ${rating.id}`;
  await notify(ctx, [userId], { module, kind: 'rating', code, params, link: linkTo(rating), onceKey });
  await announceChange(ctx, [rating.raterId, rating.ownerId], 'ratings', rating.targetId);
}

async function checkRating(ctx, user, { sourceId, products }) {
  const source = await findSource(ctx, sourceId);
  if (!source || ![source.raterId, source.ownerId].includes(user.id)) throw notFound();
  if (source.raterId !== user.id) throw forbidden('only_customer_rates');
  if (await ctx.db.selectFrom('ratings').select('id').where('sourceId', '=', sourceId).executeTakeFirst()) {
    throw conflict('already_rated');
  }
  if (!source.isCompleted) throw conflict('rate_when_completed');
  const unrated = new Set(source.productIds);
  if (!products.every(({ productId }) => unrated.delete(productId))) throw badField('products', 'rated_wrong_product');
  return source;
}

export async function rate(ctx, user, { id, sourceId, stars, comment = '', products = [] }) {
  const ratingId = await createOnce(ctx, { table: 'ratings', id, by: { raterId: user.id } }, async (ctx, id) => {
    const { type, raterId, ownerId, targetType, targetId } = await checkRating(ctx, user, { sourceId, products });
    const createdAt = ctx.clock.now();
    const rating = { id, sourceType: type, sourceId, raterId, ownerId, targetType, targetId, stars, createdAt };
    await ctx.db
      .insertInto('ratings')
      .values({ ...rating, comment: comment.trim() })
      .execute();
    const productRows = products.map(({ productId, stars }) => ({ id, targetId: productId, stars, createdAt }));
    if (productRows.length > 0) await ctx.db.insertInto('productRatings').values(productRows).execute();
    await sourceOfType(ctx, type).rated(ctx, { sourceId, targetId, stars, products });
    await tell(ctx, ownerId, rating, 'rating_received', { name: user.name, count: stars });
  });
  return getRating(ctx, ratingId);
}

/** The one reply. Sending the same words again changes nothing, so that a retry succeeds. */
export const replyToRating = (ctx, user, id, text) =>
  inTransaction(ctx, async (ctx) => {
    const reply = text.trim();
    const rating = await ctx.db.selectFrom('ratings').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
    if (!rating) throw notFound();
    if (rating.ownerId !== user.id) throw forbidden('only_owner_replies');
    if (rating.repliedAt && rating.reply !== reply) throw conflict('already_replied');
    if (!rating.repliedAt) {
      await ctx.db.updateTable('ratings').set({ reply, repliedAt: ctx.clock.now() }).where('id', '=', id).execute();
      await tell(ctx, rating.raterId, rating, 'rating_answered', { name: user.name });
    }
    return getRating(ctx, id);
  });
