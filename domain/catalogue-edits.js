import { countryPack } from './countries.js';
import { changesFromRow, steppedStock } from './products.js';
import { STALL_DEFAULTS } from './stalls.js';

// A seller's edit, as it waits on her phone: `{type, productId?, …}`. Each type says here what it does to the
// catalogue `{stall, products}`, so that it shows before the server has it.

const changeProduct = (catalogue, productId, changesOf) => ({
  ...catalogue,
  products: catalogue.products.map((product) =>
    product.id === productId ? { ...product, ...changesOf(product) } : product,
  ),
});

/** New products are `isUnconfirmed` until the server lists them: it may know one of them under another id. */
const addRows = (catalogue, rows) => {
  const products = new Map(catalogue.products.map((product) => [product.id, product]));
  for (const row of rows) {
    const known = products.get(row.id);
    products.set(row.id, known ? { ...known, ...changesFromRow(row) } : { ...row, isUnconfirmed: true });
  }
  return { ...catalogue, products: [...products.values()] };
};

const EDITS = {
  open: (catalogue, { fields }) => {
    const { currency } = countryPack(fields.country);
    return { ...catalogue, stall: catalogue.stall ?? { ...STALL_DEFAULTS, ...fields, currency, isListed: true } };
  },
  stall: (catalogue, { fields }) => ({ ...catalogue, stall: catalogue.stall && { ...catalogue.stall, ...fields } }),
  add: (catalogue, { productId, fields }) => addRows(catalogue, [{ ...fields, id: productId }]),
  list: (catalogue, { rows }) => addRows(catalogue, rows),
  product: (catalogue, { productId, fields }) => changeProduct(catalogue, productId, () => fields),
  step: (catalogue, { productId, by }) =>
    changeProduct(catalogue, productId, ({ stock = null }) => ({ stock: steppedStock(stock, by) })),
  promote: (catalogue, { productId, until }) => {
    const products = catalogue.products.map((each) => (each.promotedUntil ? { ...each, promotedUntil: null } : each));
    return changeProduct({ ...catalogue, products }, productId, () => ({ promotedUntil: until }));
  },
};

export const applyEdit = (catalogue, edit) => EDITS[edit.type](catalogue, edit);

/** One edit that does what two in a row would, or null. Steps down and up stay apart, since stock stops at zero. */
export const mergeEdits = (earlier, later) => {
  if (earlier.type !== later.type || earlier.productId !== later.productId) return null;
  if (later.type === 'step') return earlier.by * later.by > 0 ? { ...later, by: earlier.by + later.by } : null;
  const setsFields = later.type === 'product' || later.type === 'stall';
  return setsFields ? { ...later, fields: { ...earlier.fields, ...later.fields } } : null;
};

/** The fields of `wanted` that differ from `current`. */
export const changedFields = (current, wanted) =>
  Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(current[name])),
  );
