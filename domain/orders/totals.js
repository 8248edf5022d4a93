import { distanceKm } from '../geo.js';

export const lineTotal = ({ qty, priceMinor }) => qty * priceMinor;

export const itemsTotal = (items) => items.reduce((sum, item) => sum + lineTotal(item), 0);

export const deliveryFee = (stall, fulfilment) => (fulfilment === 'delivery' ? stall.deliveryFeeMinor : 0);

/** Without a pin or a radius there is nothing to measure, and the seller decides. */
export const isBeyondRadius = (stall, pin) =>
  Boolean(pin && stall.deliveryRadiusKm) && distanceKm(stall, pin) > stall.deliveryRadiusKm;

/**
 * Lowers the quantities of an order's items. Gives `{ items, removed }`, where a dropped line stays with `qty` 0, or
 * `{ error }`. An order can only shrink, and never to nothing.
 */
export function reduceItems(items, wanted) {
  const qtyOf = new Map(wanted.map(({ productId, qty }) => [productId, qty]));
  if (wanted.some(({ productId }) => !items.some((item) => item.productId === productId))) {
    return { error: 'line_not_in_order' };
  }
  const reduced = items.map((item) => ({ ...item, qty: qtyOf.get(item.productId) ?? item.qty }));
  if (reduced.some(({ qty }, index) => qty > items[index].qty)) return { error: 'order_cannot_grow' };
  if (reduced.every(({ qty }) => qty === 0)) return { error: 'order_would_be_empty' };
  const removed = items.map((item, index) => ({ ...item, qty: item.qty - reduced[index].qty }));
  return { items: reduced, removed: removed.filter(({ qty }) => qty > 0) };
}
