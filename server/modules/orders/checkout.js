import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { isAvailable } from '../../../domain/products.js';
import { presentProduct, presentStall } from '../market/present.js';
import { listAddresses } from './addresses.js';
import { gatewayOf } from './gateway/index.js';

export const payeeOf = ({ id, name, country, payoutAccount }) => ({ stallId: id, name, country, payoutAccount });

export function paymentMethodsOf(ctx, stall) {
  const gateway = gatewayOf(ctx);
  const canCharge = gateway && (gateway.supports?.({ currency: stall.currency, payee: payeeOf(stall) }) ?? true);
  return [canCharge && 'gateway', stall.acceptsDirect && 'direct'].filter(Boolean);
}

/** All that the cart and checkout screens need, in one request. What can no longer be bought has `available` 0. */
export async function checkoutTerms(ctx, user, productIds) {
  const products = ctx.db.selectFrom('products').where('id', 'in', productIds);
  const [productRows, stalls, addresses] = await Promise.all([
    products.selectAll().execute(),
    ctx.db
      .selectFrom('stalls')
      .selectAll()
      .where('isListed', '=', true)
      .where('id', 'in', products.select('stallId'))
      .execute(),
    listAddresses(ctx, user),
  ]);
  const availableOf = (product) =>
    isAvailable(product) ? Math.min(product.stock ?? Infinity, ORDER_LIMITS.maxQty) : 0;
  return {
    addresses,
    stalls: stalls.map((stall) => ({ ...presentStall(stall), paymentMethods: paymentMethodsOf(ctx, stall) })),
    products: productRows
      .filter(({ stallId }) => stalls.some(({ id }) => id === stallId))
      .map((product) => ({ ...presentProduct(product), available: availableOf(product) })),
  };
}
