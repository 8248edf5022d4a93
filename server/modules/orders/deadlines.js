import { stageOf } from '../../../domain/orders/steps.js';
import { inTransaction } from '../../core/database/transaction.js';
import { queueCase } from '../moderation/queue.js';
import { cancelOrder } from './cancel.js';
import { caseOf } from './disputes.js';
import { lockOrder, saveOrder } from './record.js';

const ORDERS_PER_SWEEP = 2000;
const EXPIRES_AS = { unpaid: 'not_paid', waiting: 'not_accepted', paid: 'not_accepted' };

const passDeadline = (ctx, id) =>
  inTransaction(ctx, async (ctx) => {
    const order = await lockOrder(ctx, id);
    if (!order.dueAt || order.dueAt > ctx.clock.now()) return;
    const reason = EXPIRES_AS[stageOf(order)];
    if (reason) return cancelOrder(ctx, order, { reason });
    await queueCase(ctx, { ...caseOf(order), kind: 'report', targetType: 'order', targetId: id });
    await saveOrder(ctx, order, { dueAt: null }, { step: 'stalled' });
  });

export async function passDeadlines(ctx) {
  const due = ctx.db.selectFrom('orders').select('id').where('dueAt', '<=', ctx.clock.now());
  for (const { id } of await due.orderBy('dueAt').limit(ORDERS_PER_SWEEP).execute()) {
    await passDeadline(ctx, id).catch((error) => ctx.log.error({ err: error, orderId: id }, 'A deadline failed'));
  }
}
