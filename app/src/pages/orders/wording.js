import { stageOf } from '../../../../domain/orders/steps.js';
import { t } from '../../helpers/i18n';
import { measureLabel } from '../../helpers/product-label';

/** `3 × 125 g`, `2 × bunch`, or `× 2` for what has no unit. */
export const quantityOf = (item) => (measureLabel(item) ? `${item.qty} × ${measureLabel(item)}` : `× ${item.qty}`);

/** Whose order it is, from this side. */
export const counterpartOf = (order, side) =>
  side === 'buyer' ? order.stall.name : order.buyer.name || t('ratings.formerMember');

/** The key of an order's stage under `orders.stages` and `orders.says`. Ready means two things. */
export const stageKeyOf = (order) => (order.status === 'ready' ? `ready_${order.fulfilment}` : stageOf(order));

export const STAGE_LOOKS = {
  unpaid: { icon: 'card-outline', tone: 'warning' },
  waiting: { icon: 'time-outline', tone: 'warning' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
  accepted: { icon: 'basket-outline', tone: 'tint' },
  ready_pickup: { icon: 'bag-check-outline', tone: 'tint' },
  ready_delivery: { icon: 'bicycle-outline', tone: 'tint' },
  completed: { icon: 'checkmark-done', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'quiet' },
};

export const paymentOf = ({ paymentMethod, paidAt }) =>
  t(`orders.payment.${paymentMethod}${paidAt ? 'Paid' : 'Unpaid'}`);
