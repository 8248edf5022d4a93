import { randomUUID } from 'node:crypto';
import { later } from '../../../domain/durations.js';
import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { deliveryFee, isBeyondRadius, itemsTotal } from '../../../domain/orders/totals.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { badField, conflict, forbidden } from '../../core/refusal.js';
import { whoBlocks } from '../accounts/people.js';
import { checkSupply, priceLines } from '../market/stock.js';
import { saveAddress } from './addresses.js';
import { announceToSeller } from './announce.js';
import { paymentMethodsOf } from './checkout.js';
import { checkBounds, snapshotOf } from './lines.js';
import { redeemOffer } from './offers.js';
import { announceOrder, asColumns, selectOrders } from './record.js';

async function checkStall(ctx, user, stall, { fulfilment, paymentMethod, address, pin }) {
  if (stall.ownerId === user.id) throw forbidden('own_stall');
  if (!stall.isOpen) throw conflict('stall_closed', { name: stall.name });
  if (!paymentMethodsOf(ctx, stall).includes(paymentMethod)) throw badField('paymentMethod', 'method_not_offered');
  if (fulfilment === 'pickup' && !stall.offersPickup) throw badField('fulfilment', 'no_pickup');
  if (fulfilment === 'delivery') {
    if (!stall.offersDelivery) throw badField('fulfilment', 'no_delivery');
    if (!address?.trim()) throw badField('address', 'address_needed');
    if (isBeyondRadius(stall, pin)) throw badField('pin', 'beyond_radius', { km: stall.deliveryRadiusKm });
  }
  if ((await whoBlocks(ctx, user.id, [stall.ownerId])).length > 0) throw forbidden('seller_refuses');
}

async function checkWaitingOrders(ctx, buyerId) {
  await lockKey(ctx, `direct orders ${buyerId}`);
  const waiting = await ctx.db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.and({ buyerId, status: 'pending_payment', paymentMethod: 'direct' }))
    .execute();
  const limit = ORDER_LIMITS.waitingDirectOrders;
  if (waiting.length >= limit) throw conflict('too_many_waiting', { limit });
}

/** The server's prices stand. Whatever the buyer says that they were shown must agree with them. */
function checkShownPrices({ items: shown = [], expectedTotalMinor }, { items, totalMinor, currency }) {
  const differs = ({ productId, priceMinor }) =>
    priceMinor !== undefined && priceMinor !== items.find((item) => item.productId === productId)?.priceMinor;
  if ((expectedTotalMinor ?? totalMinor) !== totalMinor || shown.some(differs)) {
    throw conflict('price_changed', { totalMinor, currency });
  }
}

async function priceOrder(ctx, user, id, request) {
  const offer = request.offerId && (await redeemOffer(ctx, user, request.offerId, id));
  if (!offer && !request.items) throw badField('items', 'field_missing', { field: 'items' });
  const { stall, lines } = await priceLines(ctx, offer ? offer.items : request.items);
  await checkStall(ctx, user, stall, request);

  const items = (offer ? offer.items : lines.map(snapshotOf)).map((item) => ({
    ...item,
    orderedQty: item.qty,
    heldQty: 0,
  }));
  const deliveryFeeMinor = deliveryFee(stall, request.fulfilment);
  const priced = {
    items,
    deliveryFeeMinor,
    totalMinor: itemsTotal(items) + deliveryFeeMinor,
    currency: stall.currency,
  };
  checkBounds(items, priced.totalMinor);
  for (const { product, qty } of lines) checkSupply(product, qty);
  checkShownPrices(request, priced);
  return { stall, priced };
}

async function insertOrder(ctx, user, id, request) {
  const { fulfilment, paymentMethod, offerId, address, landmark = '', pin = null, note = '' } = request;
  await ctx.limit(ORDER_LIMITS.orders, user.id);
  if (paymentMethod === 'direct') await checkWaitingOrders(ctx, user.id);
  const { stall, priced } = await priceOrder(ctx, user, id, request);

  const now = ctx.clock.now();
  const destination = fulfilment === 'delivery' && { address: address.trim(), landmark: landmark.trim(), pin };
  const draft = {
    ...{ id, buyerId: user.id, sellerId: stall.ownerId, stallId: stall.id, offerId, fulfilment, paymentMethod },
    ...priced,
    ...destination,
    note: note.trim(),
    status: 'pending_payment',
    timeline: [{ step: 'placed', at: now }],
    dueAt: later(now, ORDER_LIMITS.payWithin),
    createdAt: now,
  };
  const parties = { stall, buyer: user };
  if (paymentMethod === 'direct') Object.assign(draft, await announceToSeller(ctx, { ...draft, ...parties }));
  const order = await ctx.db.insertInto('orders').values(asColumns(draft)).returningAll().executeTakeFirst();
  if (destination && request.saveAddress) await saveAddress(ctx, user, destination);
  await announceOrder(ctx, order);
  return { ...order, ...parties };
}

/**
 * Most orders are one insert, and need no transaction. A repeat of the client's id is looked for only once something
 * has failed, as that insert will have at the latest.
 */
export async function placeOrder(ctx, user, { id = randomUUID(), ...request }) {
  const insert = (ctx) => insertOrder(ctx, user, id, request);
  const writesMore = request.paymentMethod === 'direct' || request.offerId || request.saveAddress;
  try {
    return await (writesMore ? inTransaction(ctx, insert) : insert(ctx));
  } catch (error) {
    const first = await selectOrders(ctx).where('id', '=', id).executeTakeFirst();
    if (!first) throw error;
    if (first.buyerId !== user.id) throw conflict('id_taken');
    return first;
  }
}
