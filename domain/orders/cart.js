import { ORDER_LIMITS } from '../limits/orders.js';
import { itemsTotal } from './totals.js';

// A cart is a list of lines: `{ productId, stallId, stallName, currency, title, priceMinor, qty, … }`.

/** Sets a line's quantity, where 0 removes it. Gives `{ lines }` or `{ error, params }`. */
export function withLine(lines, line) {
  const isIt = ({ productId }) => productId === line.productId;
  const others = lines.filter((each) => !isIt(each));
  if (line.qty === 0) return { lines: others };

  if (!Number.isInteger(line.qty) || line.qty < 0 || line.qty > ORDER_LIMITS.maxQty) {
    return { error: 'bad_quantity', params: { limit: ORDER_LIMITS.maxQty } };
  }
  const foreign = others.find(({ currency }) => currency !== line.currency);
  if (foreign) return { error: 'two_currencies', params: { first: foreign.currency, second: line.currency } };
  const atStall = others.filter(({ stallId }) => stallId === line.stallId);
  if (others.length >= ORDER_LIMITS.linesPerCart || atStall.length >= ORDER_LIMITS.linesPerOrder) {
    return { error: 'cart_full' };
  }
  return { lines: lines.some(isIt) ? lines.map((each) => (isIt(each) ? line : each)) : [...lines, line] };
}

/** One group for each order that the cart will make. */
export const groupByStall = (lines) =>
  [...new Set(lines.map(({ stallId }) => stallId))].map((stallId) => {
    const own = lines.filter((line) => line.stallId === stallId);
    return { stallId, stallName: own[0].stallName, currency: own[0].currency, lines: own, totalMinor: itemsTotal(own) };
  });

/**
 * How lines differ from the products as they now are, given as `{ id, priceMinor, available }`. A change is the line,
 * its `kind` (`gone`, `fewer` or `price`), and the `next` line once the buyer has agreed.
 */
export const changesTo = (lines, products) =>
  lines.flatMap((line) => {
    const product = products.find(({ id }) => id === line.productId);
    if (!product?.available) return [{ kind: 'gone', line, next: { ...line, qty: 0 } }];
    const next = { ...line, priceMinor: product.priceMinor, qty: Math.min(line.qty, product.available) };
    return [
      ...(next.qty < line.qty ? [{ kind: 'fewer', line, next }] : []),
      ...(next.priceMinor === line.priceMinor ? [] : [{ kind: 'price', line, next }]),
    ];
  });
