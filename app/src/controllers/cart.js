import { useMemo } from 'react';
import { groupByStall, withLine } from '../../../domain/orders/cart.js';
import { itemsTotal } from '../../../domain/orders/totals.js';
import { toastError } from '../helpers/toast';
import { useCartStore } from '../repository/cart';

const selectLines = ({ lines }) => lines;

/** Sets every line or, having said why, none. Gives whether it did. */
export const setCartLines = (changed) => {
  let { lines } = useCartStore.getState();
  for (const line of changed) {
    const result = withLine(lines, line);
    if (result.error) {
      toastError(result);
      return false;
    }
    lines = result.lines;
  }
  useCartStore.setState({ lines });
  return true;
};

export const removeFromCart = (lines) => setCartLines(lines.map((line) => ({ ...line, qty: 0 })));

const lineOf = ({ title, unit, packSize, pictureUrl, priceMinor }, stall, own) => ({
  ...{ title, unit, packSize, pictureUrl, priceMinor, stallId: stall.id, stallName: stall.name },
  ...own,
});

/** A quantity of 0 removes the product. */
export const setCartQty = (product, stall, qty) =>
  setCartLines([lineOf(product, stall, { productId: product.id, currency: product.currency, qty })]);

/** At the old prices, so that the cart then shows what has changed since. */
export const addOrderToCart = ({ items, stall, currency }) =>
  setCartLines(items.map((item) => lineOf(item, stall, { productId: item.productId, currency, qty: item.orderedQty })));

export const useCartQty = (id) => useCartStore(({ lines }) => lines.find((line) => line.productId === id)?.qty ?? 0);

export const useCartCount = () => useCartStore(({ lines }) => lines.length);

export const useCartGroups = () => {
  const lines = useCartStore(selectLines);
  return useMemo(() => groupByStall(lines), [lines]);
};

/** One stall's part of the cart or, without a stall, all of it. */
export const useStallCart = (stallId) => {
  const lines = useCartStore(selectLines).filter((line) => !stallId || line.stallId === stallId);
  return { lines, count: lines.length, totalMinor: itemsTotal(lines), currency: lines[0]?.currency };
};
