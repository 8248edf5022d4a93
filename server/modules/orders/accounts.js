import { sql } from 'kysely';
import { mayTake } from '../../../domain/orders/steps.js';
import { listAddresses } from './addresses.js';
import { cancelOrder } from './cancel.js';
import { eraseOfferNotesOf, withdrawOffersOf } from './offers.js';
import { inGroup, presentOrder } from './read.js';
import { involving, selectOrders } from './record.js';

async function endTrade(ctx, user, shouldCancel) {
  const open = selectOrders(ctx).where(involving(user)).where(inGroup('open'));
  for (const order of await open.orderBy('id').forNoKeyUpdate().execute()) {
    if (shouldCancel(order)) await cancelOrder(ctx, order, { reason: 'account_closed' });
  }
  await withdrawOffersOf(ctx, user);
}

async function eraseDetails(ctx, user) {
  const timeline = sql`(SELECT jsonb_agg(event - 'note') FROM jsonb_array_elements(timeline) event)`;
  const orders = ctx.db.updateTable('orders');
  await orders.set({ timeline }).where(involving(user)).where('status', '=', 'cancelled').execute();
  await orders.set({ address: null, landmark: null, pin: null, note: '' }).where('buyerId', '=', user.id).execute();
  await eraseOfferNotesOf(ctx, user);
  await ctx.db.deleteFrom('addresses').where('userId', '=', user.id).execute();
}

export const traderAccounts = {
  blocked: (ctx, user) => endTrade(ctx, user, () => true),

  // Leaving is no way to take back the money for an order that the seller has accepted.
  async deleted(ctx, user) {
    await endTrade(
      ctx,
      user,
      (order) => order.sellerId === user.id || mayTake('cancel', order, 'buyer', ctx.clock.now()),
    );
    await eraseDetails(ctx, user);
  },

  async exported(ctx, user) {
    const orders = await selectOrders(ctx).where(involving(user)).orderBy('createdAt').execute();
    return {
      orders: orders.map((order) => ({ ...presentOrder(order, user), stall: { name: order.stall.name } })),
      offers: await ctx.db.selectFrom('offers').selectAll().where(involving(user)).execute(),
      addresses: await listAddresses(ctx, user),
    };
  },
};
