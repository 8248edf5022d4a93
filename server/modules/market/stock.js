import { sql } from 'kysely';
import { MARKET_LIMITS } from '../../../domain/limits/market.js';
import { isAvailable, isLowOnStock } from '../../../domain/products.js';
import { inTransaction, writeWithNext } from '../../core/database/transaction.js';
import { findByIds } from '../../core/database/by-id.js';
import { badRequest, conflict, notFound } from '../../core/refusal.js';
import { presentProduct } from './present.js';
import { announceProducts, findStall } from './stalls.js';

// What a sale needs of the market. A line is `{ productId, qty }`.

function quantitiesOf(lines) {
  const quantities = new Map();
  for (const { productId, qty } of lines) quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}

const selectProducts = (ctx, quantities) =>
  ctx.db
    .selectFrom('products')
    .selectAll()
    .where(sql`id = ANY (${[...quantities.keys()]})`);

// Always in id order, so that two carts with the same products cannot deadlock.
const lockCounted = (ctx, quantities) =>
  selectProducts(ctx, quantities)
    .select(sql`(SELECT owner_id FROM stalls WHERE stalls.id = products.stall_id)`.as('ownerId'))
    .where('stock', 'is not', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** Refuses a quantity that the product cannot supply. */
export function checkSupply(product, qty) {
  const params = { productId: product.id, title: product.title };
  if (!isAvailable(product)) throw conflict('sold_out', params);
  if (product.stock !== null && product.stock < qty) {
    throw conflict('not_enough_stock', { ...params, count: product.stock });
  }
}

/** `{ stall, lines: [{ productId, qty, product }] }`, one line a product, all of one listed stall. It holds nothing. */
export async function priceLines(ctx, lines) {
  const quantities = quantitiesOf(lines);
  const rows = await findByIds(ctx, 'products', [...quantities.keys()]);
  const products = new Map(rows.map((row) => [row.id, row]));
  if (products.size < quantities.size) throw notFound('product_not_found');
  const distinct = (field) => [...new Set([...products.values()].map((product) => product[field]))];
  if (distinct('currency').length > 1) throw badRequest('mixed_currencies');
  if (distinct('stallId').length > 1) throw badRequest('mixed_stalls');
  const stall = await findStall(ctx, distinct('stallId')[0]);
  if (!stall.isListed) throw notFound('stall_not_found');
  return {
    stall,
    lines: [...quantities].map(([productId, qty]) => ({
      productId,
      qty,
      product: presentProduct(products.get(productId)),
    })),
  };
}

async function moveStock(ctx, products, differenceOf) {
  if (products.length === 0) return;
  const now = ctx.clock.now();
  const moves = products.map((product) => {
    const stock = Math.min(product.stock + differenceOf(product), MARKET_LIMITS.stock);
    const hasRunLow = stock < product.stock && (stock === 0 || !isLowOnStock(product));
    const ranLowAt = isLowOnStock({ ...product, stock }) ? (hasRunLow ? now : product.ranLowAt) : null;
    return { id: product.id, stock, ran_low_at: ranLowAt };
  });
  const update = sql`
    UPDATE products SET stock = move.stock, ran_low_at = move.ran_low_at, updated_at = ${now}
    FROM jsonb_to_recordset(${JSON.stringify(moves)}::jsonb) AS move (id uuid, stock integer, ran_low_at timestamptz)
    WHERE products.id = move.id AND products.id = ANY (${products.map(({ id }) => id)})`;
  await writeWithNext(ctx, update);
  await announceProducts(ctx, products[0]);
}

/** Takes every line of one stall, or refuses and takes none. Returns the lines that were counted: release only those. */
export const holdStock = (ctx, lines) =>
  inTransaction(ctx, async (ctx) => {
    const quantities = quantitiesOf(lines);
    const counted = await lockCounted(ctx, quantities);
    const areAllCounted = counted.length === quantities.size;
    const uncounted = areAllCounted ? [] : await selectProducts(ctx, quantities).where('stock', 'is', null).execute();
    for (const product of [...counted, ...uncounted]) checkSupply(product, quantities.get(product.id));
    await moveStock(ctx, counted, ({ id }) => -quantities.get(id));
    return counted.map(({ id }) => ({ productId: id, qty: quantities.get(id) }));
  });

export const releaseStock = (ctx, lines) =>
  inTransaction(ctx, async (ctx) => {
    if (lines.length === 0) return;
    const quantities = quantitiesOf(lines);
    await moveStock(ctx, await lockCounted(ctx, quantities), ({ id }) => quantities.get(id));
  });
