import { alertSide } from './alerts.js';
import { releaseItems } from './holds.js';
import { saveOrder } from './record.js';
import { oweRefund } from './refunds.js';

/** Cancels a locked order that is not yet cancelled. `by` is a role, or nothing when a deadline has passed. */
export async function cancelOrder(ctx, order, { by, reason, ...event }) {
  const wasHandedOver = order.status === 'completed';
  const items = wasHandedOver ? order.items : await releaseItems(ctx, order.items);
  const keptMinor = order.paidMinor - order.refundMinor;
  const refund = keptMinor > 0 && (await oweRefund(ctx, order, keptMinor));
  const changes = { status: 'cancelled', items, dueAt: null, ...refund };
  const cancelled = await saveOrder(ctx, order, changes, { ...event, step: 'cancelled', by, reason });

  const sides = order.announcedAt ? ['buyer', 'seller'] : ['buyer'];
  for (const side of sides.filter((side) => side !== by)) await alertSide(ctx, order, side, 'order_cancelled');
  return cancelled;
}
