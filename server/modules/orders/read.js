import { ORDER_GROUPS, sideOf } from '../../../domain/orders/steps.js';
import { pageByTime } from '../../core/paging.js';
import { casesAbout, roleIn } from './disputes.js';
import { selectOrders } from './record.js';

/** An order as this user may see it. */
export function presentOrder(order, user) {
  const side = sideOf(order, user.id);
  const mayPayDirectly =
    order.paymentMethod === 'direct' && ['accepted', 'ready', 'completed'].includes(order.status) && side;
  return {
    ...order,
    ...(!side && { address: null, landmark: null, pin: null }),
    directDetails: mayPayDirectly ? order.stall.directDetails : null,
  };
}

export async function getOrder(ctx, user, id) {
  const order = await selectOrders(ctx)
    .select((eb) => eb.exists(casesAbout(ctx, id).where('status', '=', 'open')).as('isUnderReview'))
    .where('id', '=', id)
    .executeTakeFirst();
  await roleIn(ctx, order, user);
  return presentOrder(order, user);
}

const COLUMNS_OF_STAGE = {
  unpaid: { status: 'pending_payment', paymentMethod: 'gateway' },
  waiting: { status: 'pending_payment', paymentMethod: 'direct' },
};

export const inGroup = (group) => (eb) =>
  eb.or(ORDER_GROUPS[group].map((stage) => eb.and(COLUMNS_OF_STAGE[stage] ?? { status: stage })));

/** A seller's groups leave out what was never paid, and show work that is waiting oldest first. */
export async function listOrders(ctx, user, { as: side, group, stallId, unrated, ...paging }) {
  const orders = selectOrders(ctx)
    .where(`${side}Id`, '=', user.id)
    .$if(Boolean(group), (query) => query.where(inGroup(group)))
    .$if(Boolean(group) && side === 'seller', (query) => query.where('announcedAt', 'is not', null))
    .$if(Boolean(stallId), (query) => query.where('stallId', '=', stallId))
    .$if(Boolean(unrated), (query) => query.where('status', '=', 'completed').where('stars', 'is', null));
  const isQueue = side === 'seller' && ['new', 'active'].includes(group);
  const { items, next } = await pageByTime(orders, paging, { table: 'orders', order: isQueue ? 'asc' : 'desc' });
  return { items: items.map((order) => presentOrder(order, user)), next };
}
