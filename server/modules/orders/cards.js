import { itemsTotal } from '../../../domain/orders/totals.js';
import * as s from '../../core/schema.js';
import { reviseMessage } from '../chat/log.js';
import { getProduct } from '../market/products.js';

// Cards hold what they show, so that a chat needs no request for them and shows them offline. Only the server writes
// order and offer cards: chat refuses them from users.

const LINES_SHOWN = 3;

function dealOf({ id, buyerId, sellerId, status, currency, items }) {
  const lines = items.filter(({ qty }) => qty > 0);
  const shown = ({ title, unit, packSize, pictureUrl, qty, priceMinor, listPriceMinor }) => ({
    ...{ title, unit, packSize, pictureUrl, qty, priceMinor, listPriceMinor },
  });
  return {
    id,
    buyerId,
    sellerId,
    status,
    currency,
    items: lines.slice(0, LINES_SHOWN).map(shown),
    lineCount: lines.length,
  };
}

export function orderCard(order) {
  const { totalMinor, fulfilment, paymentMethod, paidAt = null, stars = null } = order;
  return { type: 'order', data: { ...dealOf(order), totalMinor, fulfilment, paymentMethod, paidAt, stars } };
}

export function offerCard(offer) {
  const { stallId, authorId, expiresAt, orderId, note } = offer;
  const data = { ...dealOf(offer), totalMinor: itemsTotal(offer.items), stallId, authorId, expiresAt, orderId, note };
  return { type: 'offer', data };
}

/** Revises the card of an order or an offer, if it had one and the change shows on it. */
export async function reviseCardOf(ctx, before, after, cardOf) {
  if (!before.cardId) return;
  const card = cardOf(after);
  if (JSON.stringify(card) !== JSON.stringify(cardOf(before))) await reviseMessage(ctx, before.cardId, { card });
}

/** Anyone may share a product. The card keeps only its id, so the price shown is always today's. */
export const sharedProducts = {
  schema: s.object({ productId: s.id }),
  resolve: async (ctx, user, { productId }) => ({ productId: (await getProduct(ctx, user, productId)).id }),
};
