import { directChat } from '../../support/chat.js';
import { report } from '../../support/moderation.js';
import { place, step } from '../../support/orders.js';
import { product, stall } from './market.js';
import {
  except,
  fresh,
  listing,
  MEMBER,
  MEMBERS,
  MODERATOR,
  NO_ONE,
  on,
  OWNER,
  secret,
  SIGNED_IN,
  unblocked,
} from './people.js';

/** The member's order from the owner, for delivery, after these steps. */
const orderAfter = (steps, fields) => async (cast) => {
  const { member, owner } = cast;
  const delivery = { fulfilment: 'delivery', address: secret(fresh('Ngong Road'), member, owner), saveAddress: true };
  let order = await place(member, [[await product(cast), 2]], { ...delivery, ...fields });
  for (const name of steps) order = await step(name === 'pay' ? member : owner, order, name);
  return order;
};

const unpaid = orderAfter([]);
const paid = orderAfter(['pay']);
const accepted = orderAfter(['pay', 'accept']);
const completed = orderAfter(['pay', 'complete']);
const direct = orderAfter(['accept'], { paymentMethod: 'direct' });

async function disputed(cast) {
  const order = await completed(cast);
  await report(cast.member, 'order', order, 'other');
  return order;
}

const lines = async (cast, fields) => [{ productId: (await product(cast)).id, qty: 1, ...fields }];
const cart = async (cast) => ({ productIds: (await product(cast)).id });
const addressesOf = async (cast) =>
  (await cast.member.get(`/checkout?${new URLSearchParams(await cart(cast))}`)).addresses;

async function savedAddress(cast) {
  const { address } = await unpaid(cast);
  return (await addressesOf(cast)).find((saved) => saved.address === address);
}

const haggle = async (cast) => ({ items: await lines(cast, { priceMinor: 4000 }) });
const asked = async (cast) => cast.member.post('/offers', await haggle(cast));

async function offerToMember(cast) {
  await directChat(cast.owner, cast.member);
  return { ...(await haggle(cast)), buyerId: cast.member.id };
}

const rating = async (cast) => cast.member.post('/ratings', { sourceId: (await completed(cast)).id, stars: 4 });

export default {
  orders: {
    'POST /orders': [
      except(SIGNED_IN, 'owner', 'blocked'),
      async (cast) => ({ body: { items: await lines(cast), fulfilment: 'pickup' } }),
    ],
    'GET /orders (as buyer)': [MEMBER, listing(paid, { as: 'buyer' })],
    'GET /orders (as seller)': [OWNER, listing(paid, { as: 'seller' })],
    'GET /orders (by stall)': [
      OWNER,
      async (cast) => ({ shows: (await paid(cast)).id, query: { as: 'seller', stallId: (await stall(cast)).id } }),
    ],
    'GET /orders/:id': [MEMBERS, on(paid)],
    'GET /orders/summary': [OWNER, async (cast) => (await completed(cast)) && { shows: 'Tomatoes' }],
    'POST /orders/:id/pay': [unblocked(MEMBER), on(unpaid)],
    'POST /orders/:id/accept': [unblocked(OWNER), on(paid)],
    'POST /orders/:id/ready': [unblocked(OWNER), on(accepted)],
    'POST /orders/:id/complete': [unblocked(MEMBERS), on(accepted)],
    'POST /orders/:id/record-payment': [unblocked(OWNER), on(direct)],
    'POST /orders/:id/adjust': [
      unblocked(OWNER),
      async (cast) => ({ id: (await paid(cast)).id, body: { items: await lines(cast) } }),
    ],
    'POST /orders/:id/cancel': [unblocked(MEMBERS), on(paid)],
    'POST /orders/:id/cancel (completed and disputed)': [MODERATOR, on(disputed), { member: 409, owner: 409 }],
    'GET /checkout': [MEMBER, async (cast) => ({ query: await cart(cast), shows: (await savedAddress(cast)).id })],
    'DELETE /addresses/:id': [
      MEMBER,
      async (cast) => {
        const { id } = await savedAddress(cast);
        return { id, worked: async () => !(await addressesOf(cast)).some((saved) => saved.id === id) };
      },
    ],
    'GET /me/export (with orders)': [MEMBERS, listing(paid)],
    'GET /conversations/:id/messages (with order cards)': [
      MEMBERS,
      async (cast) => ({ id: (await paid(cast)).conversationId }),
    ],
    'GET /moderation/queue (with a disputed order)': [MODERATOR, listing(disputed, { limit: 100 })],
    // Only the gateway's signature counts, which no user has.
    'POST /payments/callback': [NO_ONE, () => ({ body: { status: 'approved' } }), { nobody: 403 }],
  },

  offers: {
    'POST /offers (naming a price)': [
      except(SIGNED_IN, 'owner', 'blocked'),
      async (cast) => ({ body: await haggle(cast) }),
    ],
    'POST /offers (to a buyer)': [
      unblocked(OWNER),
      async (cast) => ({ body: await offerToMember(cast), shows: '"status":"open"' }),
    ],
    'GET /offers/:id': [MEMBERS, on(asked)],
    'POST /offers/:id/accept': [unblocked(OWNER), on(asked)],
    'POST /offers/:id/decline': [unblocked(OWNER), on(asked), { member: 409 }],
    'POST /offers/:id/withdraw': [unblocked(MEMBER), on(asked), { owner: 409 }],
    'POST /orders (from an offer)': [
      unblocked(MEMBER),
      async (cast) => {
        const { id } = await cast.owner.post('/offers', await offerToMember(cast));
        return { body: { offerId: id, fulfilment: 'pickup' } };
      },
    ],
  },

  ratings: {
    'POST /ratings': [
      unblocked(MEMBER),
      async (cast) => ({ body: { sourceId: (await completed(cast)).id, stars: 1 } }),
    ],
    'GET /ratings': [
      SIGNED_IN,
      async (cast) => ({
        shows: (await rating(cast)).id,
        query: { targetType: 'stall', targetId: (await stall(cast)).id },
      }),
    ],
    'GET /ratings/of/:sourceId': [
      MEMBERS,
      async (cast) => {
        const { id: sourceId } = await completed(cast);
        return { sourceId, shows: (await cast.member.post('/ratings', { sourceId, stars: 4 })).id };
      },
    ],
    'POST /ratings/:id/reply': [unblocked(OWNER), on(rating, { body: { text: 'Asante' } })],
  },
};
