import { DAY, later } from '../../../domain/durations.js';
import { MARKET_LIMITS } from '../../../domain/limits/market.js';
import { isAvailable, isPromoted, steppedStock } from '../../../domain/products.js';
import { pictureFor } from '../../../domain/starter.js';
import { findById } from '../../core/database/by-id.js';
import { applyOnce, createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { cursorReader, toPage } from '../../core/paging.js';
import { conflict, forbidden, notFound } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { attachMedia } from '../media/access.js';
import { presentProduct } from './present.js';
import { searchTextOf } from './search-text.js';
import { announceProducts, canSeeStall, findStall, getOwnStall, getStall, lockSeller } from './stalls.js';

const readPosition = cursorReader(s.integer(0, MARKET_LIMITS.productsEver));

/** The product with its `stall`, whatever their state. */
export async function findProduct(ctx, id, { lock = false } = {}) {
  const row = await (lock
    ? ctx.db.selectFrom('products').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()
    : findById(ctx, 'products', id));
  return row && Object.assign(presentProduct(row), { stall: await findStall(ctx, row.stallId) });
}

/** An archived product can still be read, since old orders and chats lead to it. */
export const canSeeProduct = (user, product) =>
  canSeeStall(user, product?.stall) && (!product.isRemoved || product.stall.ownerId === user?.id);

export async function getProduct(ctx, user, id, options) {
  const product = await findProduct(ctx, id, options);
  if (!canSeeProduct(user, product)) throw notFound('product_not_found');
  return product;
}

export const productsOf = (ctx, stallId) =>
  ctx.db.selectFrom('products').selectAll().where('stallId', '=', stallId).orderBy('position');

export async function listProducts(ctx, user, stallId, { cursor, limit, isArtwork }) {
  await getStall(ctx, user, stallId);
  const [after] = readPosition(cursor) ?? [0];
  const rows = await productsOf(ctx, stallId)
    .where('isArchived', '=', false)
    .where('position', '>', after)
    .$if(isArtwork !== undefined, (query) => query.where('isArtwork', '=', isArtwork))
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(presentProduct), limit, ({ position }) => [position]);
}

/** The columns that a product's fields set. */
export function productColumns(ctx, fields) {
  const { title, unit, packSize } = fields;
  return {
    ...fields,
    ...(title && { title: title.trim(), searchText: searchTextOf(title), standInUrl: pictureFor(title) }),
    ...(unit !== undefined && { unit: unit?.trim() || null }),
    ...(packSize !== undefined && { packSize: packSize?.trim() || null }),
    updatedAt: ctx.clock.now(),
  };
}

/** Refuses to take a stall past its limits, and returns its last position. The seller's lock must be held. */
export async function checkRoom(ctx, stallId, { added = 0, restored = 0 }) {
  const { last, onSale } = await ctx.db
    .selectFrom('products')
    .select(({ fn }) => [
      fn.max('position').as('last'),
      fn.countAll().filterWhere('isArchived', '=', false).as('onSale'),
    ])
    .where('stallId', '=', stallId)
    .executeTakeFirst();
  const { productsPerStall, productsEver } = MARKET_LIMITS;
  if (onSale + added + restored > productsPerStall) throw conflict('stall_full', { max: productsPerStall });
  if (last + added > productsEver) throw conflict('stall_full', { max: productsEver });
  return last ?? 0;
}

export const newProductRow = (ctx, stall, position, fields) => ({
  ...productColumns(ctx, fields),
  stallId: stall.id,
  currency: stall.currency,
  position,
  createdAt: ctx.clock.now(),
});

async function attachPhotos(ctx, user, urls = [], attached = []) {
  for (const url of urls) {
    if (!attached.includes(url)) await attachMedia(ctx, user, url, { purpose: 'public' });
  }
}

export async function addProduct(ctx, user, stallId, { id, ...fields }) {
  const stall = await getOwnStall(ctx, user, stallId);
  const productId = await createOnce(ctx, { table: 'products', id, by: { stallId } }, async (ctx, id) => {
    await lockSeller(ctx, user.id);
    const last = await checkRoom(ctx, stallId, { added: 1 });
    await attachPhotos(ctx, user, fields.photoUrls);
    await ctx.db
      .insertInto('products')
      .values(newProductRow(ctx, stall, last + 1, { ...fields, id }))
      .execute();
    await announceProducts(ctx, stall);
  });
  return findProduct(ctx, productId);
}

export async function setProductFields(ctx, product, fields) {
  await ctx.db.updateTable('products').set(productColumns(ctx, fields)).where('id', '=', product.id).execute();
  await announceProducts(ctx, product.stall);
}

/** Sets the fields that `fieldsFor(ctx, product)` gives, with the seller's product locked meanwhile. */
const changeOwnProduct = (ctx, user, id, fieldsFor) =>
  inTransaction(ctx, async (ctx) => {
    await lockSeller(ctx, user.id);
    const product = await getProduct(ctx, user, id, { lock: true });
    if (product.stall.ownerId !== user.id) throw forbidden('stall_not_yours');
    if (product.isRemoved) throw forbidden('product_removed');
    await setProductFields(ctx, product, await fieldsFor(ctx, product));
    return findProduct(ctx, id);
  });

export const updateProduct = (ctx, user, id, changes) =>
  changeOwnProduct(ctx, user, id, async (ctx, product) => {
    if (product.isArchived && changes.isArchived === false) await checkRoom(ctx, product.stallId, { restored: 1 });
    await attachPhotos(ctx, user, changes.photoUrls, product.photoUrls);
    return { ...changes, ...(changes.isArchived && { promotedUntil: null }) };
  });

/** A difference, so that sales made while the seller's phone was offline still count. */
export async function stepStock(ctx, user, productId, { id, by }) {
  await applyOnce(ctx, { id, userId: user.id }, (ctx) =>
    changeOwnProduct(ctx, user, productId, (ctx, { stock }) => ({ stock: steppedStock(stock, by) })),
  );
  return getProduct(ctx, user, productId);
}

/** Takes the place of the stall's other promotion. Asking again does not lengthen it. */
export const promoteProduct = (ctx, user, id) =>
  changeOwnProduct(ctx, user, id, async (ctx, product) => {
    const now = ctx.clock.now();
    if (isPromoted(product, now)) return {};
    if (!isAvailable(product)) throw conflict('promotion_needs_stock');
    await ctx.db
      .updateTable('products')
      .set({ promotedUntil: null, updatedAt: now })
      .where('stallId', '=', product.stallId)
      .where('promotedUntil', 'is not', null)
      .execute();
    return { promotedUntil: later(now, MARKET_LIMITS.promotionDays * DAY) };
  });

export const endPromotion = (ctx, user, id) => changeOwnProduct(ctx, user, id, () => ({ promotedUntil: null }));
