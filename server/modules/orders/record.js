import { sql } from 'kysely';
import { mayTake, ORDER_STEPS, sideOf, stageOf } from '../../../domain/orders/steps.js';
import { writeWithNext } from '../../core/database/transaction.js';
import { conflict, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { personOf } from '../accounts/users.js';
import { orderCard, reviseCardOf } from './cards.js';

// An order changes only under its row lock, which is taken before any product's or conversation's.

const stallOfOrder = sql`(
  SELECT json_build_object('id', id, 'name', name, 'photoUrl', photo_url, 'lat', lat, 'lng', lng, 'landmark', landmark,
    'country', country, 'isListed', is_listed, 'directDetails', direct_details, 'payoutAccount', payout_account)
  FROM stalls WHERE stalls.id = orders.stall_id)`;

export const selectOrders = (ctx) =>
  ctx.db
    .selectFrom('orders')
    .selectAll()
    .select([personOf('orders.buyerId').as('buyer'), stallOfOrder.as('stall')]);

export const lockOrder = (ctx, id) => selectOrders(ctx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

/** Orders or offers in which the user is on either side. */
export const involving = (user) => (eb) => eb.or({ buyerId: user.id, sellerId: user.id });

/** Others are told that there is no such order. */
export function requireSide(order, user) {
  const side = order && sideOf(order, user.id);
  if (!side) throw notFound('order_not_found');
  return side;
}

export function requireStep(ctx, step, order, role) {
  if (mayTake(step, order, role, ctx.clock.now())) return;
  if (!ORDER_STEPS[step][role]) throw forbidden('not_your_step');
  throw conflict(stageOf(order) === 'cancelled' ? 'order_cancelled' : 'step_out_of_turn');
}

/** The driver would send a list as a PostgreSQL array. */
export const asColumns = ({ items, timeline, ...columns }) => ({
  ...columns,
  items: items && JSON.stringify(items),
  timeline: timeline && JSON.stringify(timeline),
});

export const announceOrder = (ctx, order) => announceChange(ctx, [order.buyerId, order.sellerId], 'orders', order.id);

/** Writes changes to a locked order, adds `event` to its timeline, and brings its card and both apps up to date. */
export async function saveOrder(ctx, order, changes, event) {
  const columns = event ? { ...changes, timeline: [...order.timeline, { ...event, at: ctx.clock.now() }] } : changes;
  await writeWithNext(ctx, ctx.db.updateTable('orders').set(asColumns(columns)).where('id', '=', order.id));
  const saved = { ...order, ...columns };
  await reviseCardOf(ctx, order, saved, orderCard);
  await announceOrder(ctx, saved);
  return saved;
}
