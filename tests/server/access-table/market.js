import { NAIROBI } from '../../support/services.js';
import { STALL } from '../../support/stalls.js';
import {
  ANYONE,
  asking,
  except,
  fresh,
  listing,
  MEMBERS,
  on,
  OWNER,
  secret,
  sending,
  shared,
  SIGNED_IN,
  unblocked,
} from './people.js';

const TOMATOES = { title: 'Tomatoes', priceMinor: 5000, stock: 500 };

export const stall = shared(({ owner }) =>
  owner.post('/stalls', {
    ...STALL,
    category: 'artist',
    offersDelivery: true,
    payoutAccount: secret(fresh('Payout'), owner),
  }),
);

const newProduct = async (cast) => cast.owner.post(`/stalls/${(await stall(cast)).id}/products`, TOMATOES);
export const product = shared(newProduct);

const promoted = async (cast) => cast.owner.post(`/products/${(await product(cast)).id}/promote`, {});
const frameMaker = shared(({ member }) => member.post('/stalls', { ...STALL, category: 'frame_maker' }));
const link = async (cast) => ({ id: (await stall(cast)).id, frameMakerId: (await frameMaker(cast)).id });

async function linked(cast) {
  const { id, frameMakerId } = await link(cast);
  await cast.owner.put(`/stalls/${id}/frame-makers/${frameMakerId}`);
  return { id, frameMakerId };
}

const stocked = async (cast) => ({ id: (await promoted(cast)).stallId });

// A blocked seller's stall is delisted.
const DELISTED = { blocked: 404 };

export default {
  'opening a stall': { 'POST /stalls': [unblocked(SIGNED_IN), sending(STALL)] },

  stalls: {
    'GET /stalls/:id': [SIGNED_IN, stocked],
    'GET /stalls': [SIGNED_IN, asking(NAIROBI)],
    'PATCH /stalls/:id': [unblocked(OWNER), on(stall, { body: { landmark: 'By the stage' } })],
    'GET /me/stall': [OWNER, listing(stall)],
    'GET /s/:id': [unblocked(ANYONE), stocked, DELISTED],
    'GET /s/:id/poster': [unblocked(ANYONE), stocked, DELISTED],
    'GET /stalls/:id/follow': [SIGNED_IN, on(stall)],
    'PUT /stalls/:id/follow': [except(SIGNED_IN, 'owner'), on(stall), { owner: 409 }],
    'DELETE /stalls/:id/follow': [SIGNED_IN, on(stall)],
    'PUT /stalls/:id/frame-makers/:frameMakerId': [unblocked(OWNER), link],
    'GET /stalls/:id/artists': [SIGNED_IN, async (cast) => ({ id: (await linked(cast)).frameMakerId })],
    'DELETE /stalls/:id/frame-makers/:frameMakerId': [MEMBERS, linked],
  },

  products: {
    'GET /stalls/:id/products': [SIGNED_IN, stocked],
    'POST /stalls/:id/products': [unblocked(OWNER), on(stall, { body: TOMATOES })],
    'POST /stalls/:id/price-list': [unblocked(OWNER), on(stall, { body: { rows: [{ ...TOMATOES, title: 'Kale' }] } })],
    'POST /price-lists/read': [
      unblocked(SIGNED_IN),
      () => ({ upload: ['name,price\nKale,20', { country: 'KE', language: 'en' }] }),
    ],
    'GET /products': [SIGNED_IN, asking({ q: 'tomatoes' })],
    'GET /promoted': [SIGNED_IN, asking(NAIROBI)],
    'GET /products/:id': [SIGNED_IN, on(product)],
    'PATCH /products/:id': [unblocked(OWNER), on(product, { body: { priceMinor: 1 } })],
    'POST /products/:id/stock': [unblocked(OWNER), on(product, { body: { by: -1 } })],
    'POST /products/:id/promote': [unblocked(OWNER), on(product)],
    'DELETE /products/:id/promote': [unblocked(OWNER), on(promoted)],
  },
};
