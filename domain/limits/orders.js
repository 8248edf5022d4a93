import { DAY, HOUR, MINUTE, SECOND } from '../durations.js';

export const ORDER_LIMITS = {
  maxQty: 999,
  linesPerOrder: 50,
  linesPerCart: 100,
  // Far above any real order, and low enough that sums stay exact.
  maxTotalMinor: 1e14,
  noteLength: 300,
  addressLength: 200,
  savedAddresses: 10,
  waitingDirectOrders: 3,
  paymentAttempts: 10,
  payWithin: 30 * MINUTE,
  acceptWithin: 24 * HOUR,
  finishWithin: 7 * DAY,
  disputeWithin: 7 * DAY,
  gatewayAnswersWithin: 20 * SECOND,
  offerHours: 24,
  maxOfferHours: 7 * 24,
  orders: { name: 'orders', points: 120, seconds: 600 },
  offers: { name: 'offers', points: 60, seconds: 3600 },
};
