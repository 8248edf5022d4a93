import { later } from '../../../domain/durations.js';
import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { openDirectChat } from '../chat/conversations.js';
import { postMessage } from '../chat/log.js';
import { alertSide } from './alerts.js';
import { orderCard } from './cards.js';

/** Puts an order before its seller, with an alert and its card in the chat. Gives the columns that record this. */
export async function announceToSeller(ctx, order) {
  const now = ctx.clock.now();
  const buyer = { id: order.buyerId, country: order.stall.country };
  const conversationId = await openDirectChat(ctx, buyer, order.sellerId, { isAutomatic: true });
  const cardId = await postMessage(ctx, conversationId, { senderId: buyer.id, card: orderCard(order) });
  await alertSide(ctx, order, 'seller', 'order_new');
  return { conversationId, cardId, announcedAt: now, dueAt: later(now, ORDER_LIMITS.acceptWithin) };
}
