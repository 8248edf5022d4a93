import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { badField } from '../../core/refusal.js';

/** What an order or an offer keeps of a product, whatever becomes of it later. */
export const snapshotOf = ({ productId, qty, product: { title, unit, packSize, pictureUrl, priceMinor } }) => ({
  productId,
  title,
  unit,
  packSize,
  pictureUrl,
  qty,
  priceMinor,
});

/** The schema bounds each line as it was sent, but the same product may have come twice. */
export function checkBounds(items, totalMinor) {
  const { maxQty, maxTotalMinor } = ORDER_LIMITS;
  if (items.some(({ qty }) => qty > maxQty)) throw badField('items', 'bad_quantity', { limit: maxQty });
  if (totalMinor > maxTotalMinor) throw badField('items', 'total_too_large');
}
