import { formatPrice } from '../../../domain/money.js';
import { mayTake, orderNumber, sideOf } from '../../../domain/orders/steps.js';
import { isModerator } from '../../core/identity.js';
import { conflict } from '../../core/refusal.js';
import { orderLink } from './alerts.js';
import { cancelOrder } from './cancel.js';
import { announceOrder, lockOrder, requireSide } from './record.js';

export const casesAbout = (ctx, orderId) =>
  ctx.db
    .selectFrom('moderationItems')
    .select('status')
    .where('targetId', '=', orderId)
    .where('targetType', '=', 'order');

/** A moderator has a part in an order only once it has come to the queue. */
export async function roleIn(ctx, order, user) {
  const mayJudge = order && !sideOf(order, user.id) && isModerator(user);
  const cases = mayJudge && casesAbout(ctx, order.id).where('status', 'in', ['open', 'approved']);
  return cases && (await cases.executeTakeFirst()) ? 'moderator' : requireSide(order, user);
}

export const caseOf = ({ id, buyerId, sellerId, stall, items, totalMinor, currency }) => ({
  partyIds: [buyerId, sellerId],
  preview: {
    title: `#${orderNumber(id)} · ${stall.name} · ${formatPrice(totalMinor, { currency, language: 'en' })}`,
    text: items.map(({ qty, title }) => `${qty} × ${title}`).join(', '),
    link: orderLink(id),
  },
});

/** Either side reports an order like anything else. Upholding the report cancels and refunds it. */
export const reportedOrders = {
  async find(ctx, id, viewer) {
    const order = await lockOrder(ctx, id);
    const side = order && sideOf(order, viewer.id);
    if (!side) return undefined;
    if (!mayTake('report', order, side, ctx.clock.now())) throw conflict('too_late_to_dispute');
    await announceOrder(ctx, order);
    return caseOf(order);
  },

  async uphold(ctx, id, { reason }) {
    const order = await lockOrder(ctx, id);
    if (order.status === 'cancelled') return;
    if (!mayTake('cancel', order, 'moderator', ctx.clock.now())) throw conflict('too_late_to_dispute');
    await cancelOrder(ctx, order, { by: 'moderator', reason: 'other', note: reason });
  },
};
