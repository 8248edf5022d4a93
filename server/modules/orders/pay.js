import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { later } from '../../../domain/durations.js';
import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { inTransaction, writeWithNext } from '../../core/database/transaction.js';
import { conflict, declined, forbidden, notFound, unavailable } from '../../core/refusal.js';
import { payeeOf } from './checkout.js';
import { askGateway, gatewayOf } from './gateway/index.js';
import { holdItems } from './holds.js';
import { lockOrder, requireSide, requireStep, saveOrder } from './record.js';
import { askAbout, findAttempt, settleAttempt } from './settle.js';

const LOOK_AGAIN_MS = 200;

const wasTriedAs = (ctx, orderId, requestId) =>
  ctx.db
    .selectFrom('paymentAttempts')
    .select('id')
    .where((eb) => eb.and({ orderId, requestId }))
    .executeTakeFirst();

function checkPayable(ctx, order) {
  requireStep(ctx, 'pay', order, 'buyer');
  if (order.dueAt <= ctx.clock.now()) throw conflict('order_expired');
  if (!order.stall.isListed) throw notFound('stall_not_found');
  if (order.attemptCount >= ORDER_LIMITS.paymentAttempts) throw conflict('too_many_attempts');
  if (!gatewayOf(ctx)) throw unavailable('method_not_offered');
}

/** Holds the stock and records the attempt, so that a crash from here on can be repaired by asking the gateway. */
async function startAttempt(ctx, order, requestId) {
  const now = ctx.clock.now();
  const attempt = {
    id: randomUUID(),
    orderId: order.id,
    requestId,
    amountMinor: order.totalMinor,
    currency: order.currency,
    status: 'charging',
    checkAt: later(now, ORDER_LIMITS.gatewayAnswersWithin),
    createdAt: now,
  };
  await writeWithNext(ctx, ctx.db.insertInto('paymentAttempts').values(attempt));
  await saveOrder(ctx, order, {
    items: await holdItems(ctx, order.items),
    attemptId: attempt.id,
    attemptCount: order.attemptCount + 1,
    paymentStatus: 'pending',
    dueAt: order.attemptCount === 0 ? later(now, ORDER_LIMITS.payWithin) : order.dueAt,
  });
  return attempt;
}

/** Gives the order, with `started` for a new attempt or `running` for an earlier one that is not settled. */
const begin = (ctx, user, id, requestId) =>
  inTransaction(ctx, async (ctx) => {
    const order = await lockOrder(ctx, id);
    if (requireSide(order, user) !== 'buyer') throw forbidden('not_your_step');
    if (order.status !== 'cancelled') {
      if (order.paymentStatus === 'approved') return { order };
      if (order.paymentStatus === 'pending') return { order, running: await findAttempt(ctx, order.attemptId) };
      if (order.attemptId && requestId && (await wasTriedAs(ctx, id, requestId))) return { order };
    }
    checkPayable(ctx, order);
    return { order, started: await startAttempt(ctx, order, requestId) };
  });

/** The request that began the attempt may be on another node, so its row is the only thing to watch. */
async function waitWhileCharging(ctx, attempt) {
  const msLeft = later(attempt.createdAt, ORDER_LIMITS.gatewayAnswersWithin) - ctx.clock.now();
  for (let waited = 0; attempt.status === 'charging' && waited < msLeft; waited += LOOK_AGAIN_MS) {
    await pause(LOOK_AGAIN_MS);
    attempt = await findAttempt(ctx, attempt.id);
  }
  return attempt;
}

async function resume(ctx, attempt, charge) {
  const answer = await askAbout(ctx, attempt);
  if (['approved', 'declined'].includes(answer.status)) return answer;
  const latest = await waitWhileCharging(ctx, attempt);
  // The charge never left, or never arrived. Under the same id it cannot be made twice.
  const wasLost = answer.status === 'not_found' && latest.status === attempt.status;
  return wasLost ? charge(attempt) : { status: 'pending' };
}

/** Gives the order, paid or still pending, or refuses. */
export async function payOrder(ctx, user, id, { id: requestId, standIn, standInDelayMs }) {
  const { order, started, running } = await begin(ctx, user, id, requestId);
  const charge = (attempt) =>
    askGateway(ctx, 'charge', {
      attemptId: attempt.id,
      orderId: id,
      amountMinor: attempt.amountMinor,
      currency: attempt.currency,
      payer: { id: user.id, name: user.name, phone: user.phone, email: user.email },
      payee: payeeOf(order.stall),
      ...(ctx.config.isDemo && { standIn: { outcome: standIn, delayMs: standInDelayMs } }),
    });

  let result = order;
  if (started) result = await settleAttempt(ctx, started, await charge(started));
  if (running) result = await settleAttempt(ctx, running, await resume(ctx, running, charge));
  if (result.status === 'cancelled') throw conflict('order_cancelled');
  if (result.paymentStatus === 'declined') throw declined('payment_declined');
  return result;
}
