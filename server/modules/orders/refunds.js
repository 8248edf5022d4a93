import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterCommit, inTransaction } from '../../core/database/transaction.js';
import { alertSide } from './alerts.js';
import { askGateway } from './gateway/index.js';
import { lockOrder, saveOrder } from './record.js';

export const REFUND_JOB = 'send-refunds';

const REFUNDS_AT_ONCE = 100;
// The wait doubles from one minute to about four hours.
const MAX_DOUBLINGS = 8;

/**
 * Records, in the transaction that causes it, that money is owed back, and gives the order's new column.
 * A direct payment never passed through us, so the order only shows what the seller should return.
 */
export async function oweRefund(ctx, order, amountMinor) {
  if (order.paymentMethod === 'gateway') {
    const now = ctx.clock.now();
    const refund = { id: randomUUID(), orderId: order.id, attemptId: order.attemptId, amountMinor };
    await ctx.db
      .insertInto('refunds')
      .values({ ...refund, tryAt: now, createdAt: now })
      .execute();
    await afterCommit(ctx, ({ jobs }) => jobs.enqueue(REFUND_JOB, {}));
  }
  return { refundMinor: order.refundMinor + amountMinor };
}

const recordRefund = (ctx, { id, orderId, amountMinor }, ref) =>
  inTransaction(ctx, async (ctx) => {
    const order = await lockOrder(ctx, orderId);
    const isNews = await ctx.db
      .updateTable('refunds')
      .set({ ref, tryAt: null })
      .where('id', '=', id)
      .where('tryAt', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (!isNews) return;
    await saveOrder(
      ctx,
      order,
      { refundedMinor: order.refundedMinor + amountMinor },
      { step: 'refunded', amountMinor },
    );
    await alertSide(ctx, order, 'buyer', 'order_refunded', { amountMinor });
  });

async function sendRefund(ctx, refund) {
  const { id: refundId, orderId, attemptId, chargeRef, amountMinor, currency, tries } = refund;
  const { status, ref } = await askGateway(ctx, 'refund', {
    refundId,
    attemptId,
    ref: chargeRef,
    amountMinor,
    currency,
  });
  if (status === 'approved') await recordRefund(ctx, refund, ref);
  else if (tries > MAX_DOUBLINGS) ctx.log.error({ refundId, orderId, status, tries }, 'A refund keeps failing');
}

/** Each refund's next try is set before this one is made, so that a crash loses none and two nodes share the work. */
export async function sendDueRefunds(ctx) {
  const now = ctx.clock.now();
  const due = ctx.db.selectFrom('refunds').select('id').where('tryAt', '<=', now).orderBy('tryAt');
  const refunds = await ctx.db
    .with(
      (cte) => cte('due').materialized(),
      () => due.limit(REFUNDS_AT_ONCE).forUpdate().skipLocked(),
    )
    .updateTable('refunds')
    .from(['due', 'paymentAttempts as attempt'])
    .set({
      tries: sql`tries + 1`,
      tryAt: sql`${now}::timestamptz + interval '1 minute' * 2 ^ least(tries, ${MAX_DOUBLINGS})`,
    })
    .whereRef('refunds.id', '=', 'due.id')
    .whereRef('attempt.id', '=', 'refunds.attemptId')
    .returningAll('refunds')
    .returning(['attempt.ref as chargeRef', 'attempt.currency'])
    .execute();
  await Promise.all(refunds.map((refund) => sendRefund(ctx, refund)));
}
