import { orderNumber } from '../../../../../domain/orders/steps.js';
import { lineTotal } from '../../../../../domain/orders/totals.js';
import { paymentOf, quantityOf } from '../wording';
import { formatMoney, formatTime, plainDate } from '../../../helpers/format';
import { t } from '../../../helpers/i18n';

/** `[label, text]` for how the order was paid, and what has come or is to come back. */
export const paymentFacts = (order) => {
  const money = (minor) => formatMoney(minor, order.currency);
  const owedMinor = order.refundMinor - order.refundedMinor;
  return [
    [t('checkout.payment'), paymentOf(order)],
    order.paidAt && order.paymentRef && [t('orders.reference'), order.paymentRef],
    order.refundMinor > 0 && [t('orders.amountPaid'), money(order.paidMinor)],
    order.refundedMinor > 0 && [t('orders.refunded'), money(order.refundedMinor)],
    owedMinor > 0 && [t(`orders.owed.${order.paymentMethod}`), money(owedMinor)],
  ].filter(Boolean);
};

/** A receipt is read long after, and by others, so its date is never "today". */
export const receiptHeading = ({ id, createdAt }) =>
  `${t('orders.numbered', { number: orderNumber(id) })} · ${plainDate(createdAt)} ${formatTime(createdAt)}`;

export const receiptText = (order) => {
  const money = (minor) => formatMoney(minor, order.currency);
  const lines = order.items.filter(({ qty }) => qty > 0);
  const facts = [
    ...lines.map((item) => [`${item.title} (${quantityOf(item)})`, money(lineTotal(item))]),
    order.deliveryFeeMinor > 0 && [t('orders.delivery'), money(order.deliveryFeeMinor)],
    [t('orders.total'), money(order.totalMinor)],
    ...paymentFacts(order),
  ].filter(Boolean);
  const cancelled = order.status === 'cancelled' ? [t('orders.stages.cancelled')] : [];
  const body = facts.map(([label, text]) => t('orders.receipt.line', { label, text }));
  return [order.stall.name, receiptHeading(order), ...cancelled, '', ...body].join('\n');
};
