import { orderNumber } from '../../../domain/orders/steps.js';
import { markAlertsRead } from '../notifications/inbox.js';
import { notify } from '../notifications/notify.js';

export const ALERT_KINDS = ['new_order', 'order_update', 'offer', 'rating'];

export const orderLink = (id) => `/orders/${id}`;

/** Whoever acts on an order has seen it, if only on its card. */
export const clearAlerts = (ctx, user, order) => markAlertsRead(ctx, [user.id], orderLink(order.id));

/** Tells one side of an order, naming the other. Called under the order's lock, so each change alerts once. */
export const alertSide = (ctx, order, side, code, params) =>
  notify(ctx, [order[`${side}Id`]], {
    module: 'market',
    kind: code === 'order_new' ? 'new_order' : 'order_update',
    code,
    link: orderLink(order.id),
    params: {
      number: orderNumber(order.id),
      name: side === 'buyer' ? order.stall.name : order.buyer.name,
      amountMinor: order.totalMinor,
      currency: order.currency,
      ...params,
    },
  });
