import assert from 'node:assert/strict';
import { gatewayOf } from '../../server/modules/orders/gateway/index.js';
import { eventually } from './eventually.js';

export const stockOf = async (user, product) => (await user.get(`/products/${product.id}`)).stock;

/** Orders `[product, qty]` pairs for pickup, unless `fields` say otherwise. */
export const place = (buyer, lines, fields) =>
  buyer.post('/orders', {
    items: lines.map(([product, qty]) => ({ productId: product.id, qty })),
    fulfilment: 'pickup',
    ...fields,
  });

export const step = (user, order, name, body = {}) => user.post(`/orders/${order.id}/${name}`, body);

export const buy = async (buyer, lines, fields) => step(buyer, await place(buyer, lines, fields), 'pay');

export const reread = (user, order) => user.get(`/orders/${order.id}`);

export const alertsOf = async (user, order) =>
  (await user.get('/notifications?limit=100')).items
    .filter(({ link }) => link === `/orders/${order.id}`)
    .map(({ code }) => code)
    .reverse();

/** The stand-in gateway's side of things, which is the truth about the money. */
export function watchGateway(server) {
  const chargesOf = (orders) =>
    server.ctx.db
      .selectFrom('standInCharges')
      .selectAll()
      .where(
        'orderId',
        'in',
        orders.map(({ id }) => id),
      )
      .execute();

  async function money(...orders) {
    const approved = (await chargesOf(orders)).filter(({ status }) => status === 'approved');
    return {
      charges: approved.map(({ amountMinor }) => amountMinor),
      refunds: approved.flatMap(({ refunds }) => Object.values(refunds)),
    };
  }

  return {
    money,
    pendingOf: async (order) => (await chargesOf([order])).find(({ status }) => status === 'pending'),
    /** Settles a charge at the gateway, and gives a function that delivers the callback. */
    async settle(charge, status) {
      const { headers, body } = await gatewayOf(server.ctx).sandbox.settle(charge.id, status);
      return (sent = body) => fetch(`${server.url}/payments/callback`, { method: 'POST', headers, body: sent });
    },
    refundsDone: () =>
      eventually(async () =>
        assert.deepEqual(
          await server.ctx.db.selectFrom('refunds').select('id').where('tryAt', 'is not', null).execute(),
          [],
        ),
      ),
  };
}
