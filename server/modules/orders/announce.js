import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { later } from '../../../domain/durations.js';
import { alertSide } from './alerts.js';
import { orderCard, postCardFor } from './cards.js';

/** Puts an order before its seller, with an alert and its card in the chat. Gives the columns that record this. */
export async function announceToSeller(ctx, order) {
  const now = ctx.clock.now();
  await alertSide(ctx, order, 'seller', 'order_new');
  const cardId = await postCardFor(ctx, order.buyerId, order.sellerId, orderCard(order));
  return { cardId, announcedAt: now, dueAt: later(now, ORDER_LIMITS.acceptWithin) };
}
