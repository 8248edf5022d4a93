import { later } from '../../../domain/durations.js';
import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { CANCEL_REASONS } from '../../../domain/orders/steps.js';
import { itemsTotal, reduceItems } from '../../../domain/orders/totals.js';
import { inTransaction } from '../../core/database/transaction.js';
import { badField } from '../../core/refusal.js';
import { logModeration } from '../moderation/log.js';
import { markAlertsRead } from '../notifications/inbox.js';
import { alertSide, clearAlerts } from './alerts.js';
import { cancelOrder } from './cancel.js';
import { roleIn } from './disputes.js';
import { holdItems, releaseItems } from './holds.js';
import { lockOrder, requireStep, saveOrder } from './record.js';
import { oweRefund } from './refunds.js';

// Each step is given a locked order that may take it, the request's body, and the start of its timeline event.

const finishBy = (ctx) => later(ctx.clock.now(), ORDER_LIMITS.finishWithin);

async function accept(ctx, order, body, event) {
  const items = order.paymentMethod === 'direct' ? await holdItems(ctx, order.items) : order.items;
  await alertSide(ctx, order, 'buyer', 'order_accepted');
  return saveOrder(ctx, order, { status: 'accepted', items, dueAt: finishBy(ctx) }, { ...event, step: 'accepted' });
}

async function ready(ctx, order, body, event) {
  await alertSide(ctx, order, 'buyer', `order_ready_${order.fulfilment}`);
  return saveOrder(ctx, order, { status: 'ready', dueAt: finishBy(ctx) }, { ...event, step: 'ready' });
}

const markPaidDirectly = (ctx, order, event) =>
  saveOrder(ctx, order, { paidMinor: order.totalMinor, paidAt: ctx.clock.now() }, { ...event, step: 'paid' });

async function recordPayment(ctx, order, body, event) {
  await alertSide(ctx, order, 'buyer', 'payment_recorded');
  return markPaidDirectly(ctx, order, event);
}

async function complete(ctx, order, { isPaid }, event) {
  if (isPaid) {
    requireStep(ctx, 'recordPayment', order, event.by);
    order = await markPaidDirectly(ctx, order, event);
  }
  if (event.by === 'seller') await alertSide(ctx, order, 'buyer', 'order_completed');
  else await alertSide(ctx, order, 'seller', 'order_received');
  const changes = { status: 'completed', completedAt: ctx.clock.now(), dueAt: null };
  return saveOrder(ctx, order, changes, { ...event, step: 'completed' });
}

async function adjust(ctx, order, body, event) {
  const { error, items: reduced, removed } = reduceItems(order.items, body.items);
  if (error) throw badField('items', error);
  if (removed.length === 0) return order;

  const amountMinor = itemsTotal(removed);
  const changes = {
    items: await releaseItems(ctx, reduced, ({ qty }) => qty),
    totalMinor: order.totalMinor - amountMinor,
    ...(order.paidAt && (await oweRefund(ctx, order, amountMinor))),
  };
  await alertSide(ctx, order, 'buyer', 'order_adjusted', { amountMinor: changes.totalMinor });
  return saveOrder(ctx, order, changes, { ...event, step: 'adjusted', amountMinor });
}

async function cancel(ctx, order, { reason = 'other', note = '' }, event, user) {
  if (event.by === 'moderator') {
    await logModeration(ctx, {
      actorId: user.id,
      action: 'uphold',
      targetType: 'order',
      targetId: order.id,
      reason: note,
    });
  } else if (!CANCEL_REASONS[event.by].includes(reason)) {
    throw badField('reason', 'field_invalid', { field: 'reason' });
  }
  return cancelOrder(ctx, order, { ...event, reason, note: note.trim() });
}

const STEPS = { accept, ready, complete, adjust, recordPayment, cancel };

/** A request that the timeline already names is a retry, and gets the order as it stands. */
export const takeStep = (ctx, user, id, step, { id: requestId, ...body }) =>
  inTransaction(ctx, async (ctx) => {
    const order = await lockOrder(ctx, id);
    const by = await roleIn(ctx, order, user);
    if (requestId && order.timeline.some((event) => event.requestId === requestId && event.by === by)) return order;
    requireStep(ctx, step, order, by);
    await markAlertsRead(ctx, [user.id], `/orders/${id}`);
    await clearAlerts(ctx, user, order);
    return STEPS[step](ctx, order, body, { by, requestId }, user);
  });
