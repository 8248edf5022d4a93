import { matchProducts, productKey } from './products.js';

const toProduct = ({ minor, ...row }) => ({ ...row, priceMinor: minor });

/**
 * Sorts what was read from a pasted list or a file, against the stall's products. Each entry gains a `state`:
 * `new`, `changed` or `same`, with its `product` fields and the `match` that it updates; `unread`, to be fixed;
 * `ignored`, for a greeting or a heading; `repeated`, when a later line names the same thing.
 */
export const reviewEntries = (entries, products) => {
  const latest = new Map(entries.filter(({ row }) => row).map((entry) => [productKey(entry.row), entry]));
  const counted = [...latest.values()];
  const found = matchProducts(
    counted.map(({ row }) => row),
    products,
  );
  const matches = new Map(counted.map((entry, index) => [entry, found[index]]));

  return entries.map((entry) => {
    if (!entry.row) return { ...entry, state: entry.error === 'line_not_product' ? 'ignored' : 'unread' };
    const [product, match] = [toProduct(entry.row), matches.get(entry)];
    if (!matches.has(entry)) return { ...entry, product, state: 'repeated' };
    if (match?.isRemoved) return { ...entry, product, state: 'ignored', error: 'product_removed' };
    if (!match || match.isArchived) return { ...entry, product, match, state: 'new' };
    return { ...entry, product, match, state: match.priceMinor === product.priceMinor ? 'same' : 'changed' };
  });
};

export const isToBeSaved = ({ state }) => state === 'new' || state === 'changed' || state === 'same';
