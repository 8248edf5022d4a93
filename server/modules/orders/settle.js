import { DAY, later, MINUTE } from '../../../domain/durations.js';
import { inTransaction } from '../../core/database/transaction.js';
import { forbidden } from '../../core/refusal.js';
import { id as idSchema } from '../../core/schema.js';
import { alertSide } from './alerts.js';
import { announceToSeller } from './announce.js';
import { cancelOrder } from './cancel.js';
import { askGateway, gatewayOf, isAnswer } from './gateway/index.js';
import { releaseItems } from './holds.js';
import { lockOrder, saveOrder } from './record.js';
import { oweRefund } from './refunds.js';

const CHECKS_AT_ONCE = 100;
const LOST_AFTER = 2 * MINUTE;
const STOP_ASKING_AFTER = 7 * DAY;

// Money that arrives is always recorded, even after a decline. Nothing undoes an approval.
const REPLACES = {
  approved: ['charging', 'pending', 'declined'],
  declined: ['charging', 'pending'],
  pending: ['charging'],
};

export const findAttempt = (ctx, id) =>
  ctx.db.selectFrom('paymentAttempts').selectAll().where('id', '=', id).executeTakeFirst();

export const askAbout = (ctx, { id, ref, currency }) =>
  askGateway(ctx, 'status', { attemptId: id, ref: ref ?? undefined, currency });

async function markPaid(ctx, order, { amountMinor, ref }) {
  const paid = {
    status: 'paid',
    paymentStatus: 'approved',
    paymentRef: ref,
    paidMinor: order.paidMinor + amountMinor,
    paidAt: ctx.clock.now(),
  };
  const announced = await announceToSeller(ctx, { ...order, ...paid });
  return saveOrder(ctx, order, { ...paid, ...announced }, { step: 'paid' });
}

async function refundLatePayment(ctx, order, { id, amountMinor }) {
  const refund = await oweRefund(ctx, { ...order, attemptId: id }, amountMinor);
  await alertSide(ctx, order, 'buyer', 'payment_too_late', { amountMinor });
  const changes = { paidMinor: order.paidMinor + amountMinor, ...refund };
  return saveOrder(ctx, order, changes, { step: 'paid_late', amountMinor });
}

async function markDeclined(ctx, order) {
  const items = await releaseItems(ctx, order.items);
  return saveOrder(ctx, order, { items, paymentStatus: 'declined', paymentRef: null }, { step: 'declined' });
}

/**
 * Records the gateway's word on an attempt, however often and by whatever way it comes, and gives the order.
 * `isLate` says that the buyer is not waiting on this request, and so needs an alert.
 */
export const settleAttempt = (ctx, { id, orderId }, { status: answer, ref }, { isLate } = {}) =>
  inTransaction(ctx, async (ctx) => {
    const status = answer === 'not_found' ? 'pending' : answer;
    let order = await lockOrder(ctx, orderId);
    const attempt = await ctx.db
      .updateTable('paymentAttempts')
      .set({ status, ref, ...(status !== 'pending' && { checkAt: null }) })
      .where('id', '=', id)
      .where('status', 'in', REPLACES[status])
      .returningAll()
      .executeTakeFirst();
    if (!attempt) return order;

    const isAwaited = () =>
      order.status === 'pending_payment' && order.paymentStatus === 'pending' && order.attemptId === id;
    if (isAwaited() && order.dueAt <= ctx.clock.now()) order = await cancelOrder(ctx, order, { reason: 'not_paid' });
    if (!isAwaited()) return status === 'approved' ? refundLatePayment(ctx, order, attempt) : order;
    if (status === 'pending') return ref ? saveOrder(ctx, order, { paymentRef: ref }) : order;
    if (isLate) await alertSide(ctx, order, 'buyer', `payment_${status}`);
    return status === 'approved' ? markPaid(ctx, order, attempt) : markDeclined(ctx, order);
  });

export async function receiveCallback(ctx, callback) {
  const answer = await Promise.resolve()
    .then(() => gatewayOf(ctx)?.verifyCallback(callback))
    .catch((error) => ctx.log.warn({ err: error }, 'A payment callback could not be read'));
  if (!isAnswer(answer)) throw forbidden('bad_callback');
  // The provider may tell us of charges that are not ours. Refusing those would only make it try again.
  const attempt = new RegExp(idSchema.pattern).test(answer.attemptId) && (await findAttempt(ctx, answer.attemptId));
  if (attempt) await settleAttempt(ctx, attempt, answer, { isLate: true });
  return {};
}

async function checkAttempt(ctx, attempt) {
  const now = ctx.clock.now();
  const age = now - attempt.createdAt;
  await ctx.db
    .updateTable('paymentAttempts')
    .set({ checkAt: age > STOP_ASKING_AFTER ? null : later(now, Math.round(age / 10)) })
    .where('id', '=', attempt.id)
    .where('checkAt', 'is not', null)
    .execute();
  const answer = await askAbout(ctx, attempt);
  const isLost = answer.status === 'not_found' && age >= LOST_AFTER;
  await settleAttempt(ctx, attempt, isLost ? { status: 'declined' } : answer, { isLate: true });
}

/** Asks about attempts that a crash, a timeout or a lost callback has left open, less often as they age. */
export async function checkOpenAttempts(ctx) {
  const attempts = await ctx.db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('checkAt', '<=', ctx.clock.now())
    .orderBy('checkAt')
    .limit(CHECKS_AT_ONCE)
    .execute();
  await Promise.all(attempts.map((attempt) => checkAttempt(ctx, attempt)));
}
