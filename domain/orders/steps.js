import { ORDER_LIMITS } from '../limits/orders.js';

export const FULFILMENTS = ['pickup', 'delivery'];
export const PAYMENT_METHODS = ['gateway', 'direct'];

/** What each side may give for cancelling, worded as `orders.reasons.<reason>`. */
export const CANCEL_REASONS = {
  buyer: ['changed_mind', 'mistake', 'too_slow', 'other'],
  seller: ['out_of_stock', 'closed', 'too_far', 'no_answer', 'other'],
};

/** The status, with `pending_payment` told apart: `unpaid` waits for the gateway, and `waiting` for the seller. */
export function stageOf({ status, paymentMethod }) {
  if (status !== 'pending_payment') return status;
  return paymentMethod === 'direct' ? 'waiting' : 'unpaid';
}

const OPEN_STAGES = ['unpaid', 'waiting', 'paid', 'accepted', 'ready'];

export const isOpen = (order) => OPEN_STAGES.includes(stageOf(order));

const canBeDisputed = ({ completedAt }, now) =>
  !completedAt || now - new Date(completedAt) <= ORDER_LIMITS.disputeWithin;

/** Every step of an order: the stages from which each role may take it, and what else must hold. */
export const ORDER_STEPS = {
  pay: { buyer: ['unpaid'] },
  accept: { seller: ['waiting', 'paid'] },
  ready: { seller: ['accepted'] },
  complete: { seller: ['paid', 'accepted', 'ready'], buyer: ['accepted', 'ready'] },
  adjust: { seller: ['waiting', 'paid', 'accepted'] },
  recordPayment: {
    seller: ['accepted', 'ready', 'completed'],
    when: (order) => order.paymentMethod === 'direct' && !order.paidAt,
  },
  cancel: {
    buyer: ['unpaid', 'waiting', 'paid'],
    seller: ['unpaid', 'waiting', 'paid', 'accepted'],
    moderator: [...OPEN_STAGES, 'completed'],
    when: canBeDisputed,
  },
  report: {
    buyer: [...OPEN_STAGES, 'completed', 'cancelled'],
    seller: [...OPEN_STAGES, 'completed', 'cancelled'],
    when: canBeDisputed,
  },
  rate: { buyer: ['completed'], when: (order) => !order.stars },
};

export function mayTake(step, order, role, now) {
  const { [role]: stages = [], when } = ORDER_STEPS[step];
  return stages.includes(stageOf(order)) && (when?.(order, now) ?? true);
}

export const stepsFor = (order, role, now) =>
  Object.keys(ORDER_STEPS).filter((step) => mayTake(step, order, role, now));

/** Which side of an order or an offer a user is on, if any. */
export function sideOf({ buyerId, sellerId }, userId) {
  if (userId === buyerId) return 'buyer';
  return userId === sellerId ? 'seller' : undefined;
}

/** The events that an order has yet to pass, for its timeline. */
export function stepsAhead(order) {
  const path = ['paid', 'accepted', 'ready', 'completed'];
  const stage = stageOf(order);
  return stage === 'cancelled' ? [] : path.slice(path.indexOf(stage === 'waiting' ? 'paid' : stage) + 1);
}

/** The tabs of the order lists. Sellers are not shown what was never paid. */
export const ORDER_GROUPS = {
  new: ['waiting', 'paid'],
  active: ['accepted', 'ready'],
  open: OPEN_STAGES,
  past: ['completed', 'cancelled'],
};

/** Short enough to read out at the stall. */
export const orderNumber = (id) => id.slice(0, 6).toUpperCase();
