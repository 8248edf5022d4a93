import { tidyNumberText } from './digits.js';
import { MARKET_LIMITS } from './limits/market.js';
import { foldForSearch } from './text.js';

export const PRODUCT_DEFAULTS = {
  unit: null,
  packSize: null,
  description: '',
  stock: null,
  photoUrls: [],
  isArtwork: false,
  isSoldOut: false,
  isArchived: false,
  isRemoved: false,
  promotedUntil: null,
};

/** Whether it can be bought at all. A stock of null is not counted, so it never runs out. */
export const isAvailable = ({ isArchived, isSoldOut, stock }) => !isArchived && !isSoldOut && stock !== 0;

export const isPromoted = ({ promotedUntil }, now) => Boolean(promotedUntil) && new Date(promotedUntil) > now;

/** An artwork is usually the only one, which is no reason to warn. */
export const isLowOnStock = ({ isArchived, isArtwork, stock }) =>
  !isArchived && !isArtwork && stock !== null && stock <= MARKET_LIMITS.lowStock;

/** A typed count: `{stock}`, which is null for a blank, or `{error, params}`. */
export const parseStock = (input) => {
  const text = tidyNumberText(String(input));
  if (!text) return { stock: null };
  // Spreadsheets write 1,200 and 12.00.
  const [, figures] = /^(\d+|[1-9]\d{0,2}(?:[ ,.'’]\d{3})+)(?:[.,]00?)?$/.exec(text) ?? [];
  const stock = figures && Number(figures.replace(/\D/g, ''));
  return stock <= MARKET_LIMITS.stock ? { stock } : { error: 'stock_unreadable', params: { max: MARKET_LIMITS.stock } };
};

/** A step up starts the count of a product that had none; a step down leaves it uncounted. */
export const steppedStock = (stock, by) =>
  stock === null && by <= 0 ? null : Math.min(Math.max((stock ?? 0) + by, 0), MARKET_LIMITS.stock);

// "Rice 5kg" and "rice", packed by "5 kg", are one product.
const fold = (text) => foldForSearch(text).replace(/(\d) (?=\D)/g, '$1') || text.trim();
const nameOf = ({ title, packSize }) => fold(packSize ? `${title} ${packSize}` : title);
const unitOf = ({ unit }) => fold(unit ?? '');

/** Equal for two rows of a price list that name the same thing. */
export const productKey = (row) => `${nameOf(row)}|${unitOf(row)}`;

const groupByName = (items) => {
  const groups = new Map();
  for (const item of items) {
    const name = nameOf(item);
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(item);
  }
  return groups;
};

/**
 * For each row of a price list, the product that it updates, or undefined if it is new. A row names a product by id,
 * or by title and unit. The title is enough when one of the two has no unit, and no other product could be meant.
 */
export const matchProducts = (rows, products) => {
  const byId = new Map(products.map((product) => [product.id, product]));
  const byName = groupByName([...products].sort((a, b) => Number(a.isArchived) - Number(b.isArchived)));
  const namesakesOf = (row) => byName.get(nameOf(row)) ?? [];
  const exact = rows.map((row) => byId.get(row.id) ?? namesakesOf(row).find((each) => unitOf(each) === unitOf(row)));
  const taken = new Set(exact);
  return rows.map((row, index) => {
    // A row with an id has been through the seller's review, which showed it as new.
    if (exact[index] || row.id) return exact[index];
    const free = namesakesOf(row).filter((each) => !taken.has(each) && !each.isArchived && !(row.unit && each.unit));
    if (free.length !== 1) return undefined;
    taken.add(free[0]);
    return free[0];
  });
};

/** What a row changes in the product that it matched. Listing a product again puts it back on sale. */
export const changesFromRow = ({ priceMinor, unit, stock, description }) => ({
  priceMinor,
  ...(unit && { unit }),
  ...(stock !== undefined && { stock }),
  ...(description && { description }),
  isSoldOut: false,
  isArchived: false,
});
