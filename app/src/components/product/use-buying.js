import { ORDER_LIMITS } from '../../../../domain/limits/orders.js';
import { isAvailable } from '../../../../domain/products.js';
import { setCartQty, useCartQty } from '../../controllers/cart';
import { useMe } from '../../repository/session';

/** What the user can do with a product: `{isMine, onSale, qty, max, setQty}`, where `qty` is what her cart holds. */
export const useBuying = (product, stall = product.stall) => ({
  isMine: useMe().id === stall.ownerId,
  onSale: isAvailable(product),
  qty: useCartQty(product.id),
  max: Math.min(product.stock ?? ORDER_LIMITS.maxQty, ORDER_LIMITS.maxQty),
  setQty: (qty) => setCartQty(product, stall, qty),
});
