import { randomUUID } from 'node:crypto';
import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { announceChange } from '../../core/socket/hub.js';

const latestOf = (ctx, user) => ctx.db.selectFrom('addresses').where('userId', '=', user.id).orderBy('usedAt', 'desc');

export const listAddresses = (ctx, user) => latestOf(ctx, user).selectAll().execute();

/** Keeps an address for next time. The ones used longest ago make room. */
export async function saveAddress(ctx, user, { address, landmark, pin }) {
  const details = { landmark, pin, usedAt: ctx.clock.now() };
  await ctx.db
    .insertInto('addresses')
    .values({ id: randomUUID(), userId: user.id, address, ...details })
    .onConflict((clash) => clash.columns(['userId', 'address']).doUpdateSet(details))
    .execute();
  const surplus = latestOf(ctx, user).select('id').offset(ORDER_LIMITS.savedAddresses);
  await ctx.db.deleteFrom('addresses').where('id', 'in', surplus).execute();
  await announceChange(ctx, [user.id], 'checkout');
}

export async function forgetAddress(ctx, user, id) {
  await ctx.db.deleteFrom('addresses').where('id', '=', id).where('userId', '=', user.id).execute();
  await announceChange(ctx, [user.id], 'checkout');
  return {};
}
