import { announceChange } from '../../core/socket/hub.js';
import { addStallRating } from '../market/stars.js';
import { orderLink } from './alerts.js';
import { lockOrder, saveOrder } from './record.js';

export const ratedOrders = {
  module: 'market',
  linkTo: ({ sourceId }) => orderLink(sourceId),

  async find(ctx, id) {
    const order = await lockOrder(ctx, id);
    return (
      order && {
        raterId: order.buyerId,
        ownerId: order.sellerId,
        isCompleted: order.status === 'completed',
        targetType: 'stall',
        targetId: order.stallId,
        productIds: order.items.filter(({ qty }) => qty > 0).map(({ productId }) => productId),
      }
    );
  },

  async rated(ctx, { sourceId, targetId, stars, products }) {
    await addStallRating(ctx, targetId, stars, products);
    const order = await saveOrder(ctx, await lockOrder(ctx, sourceId), { stars });
    await announceChange(ctx, [order.buyerId, order.sellerId], 'market');
  },
};
