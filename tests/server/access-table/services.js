import { DAY, later } from '../../../domain/durations.js';
import { book, NAIROBI, offer, sendCredential } from '../../support/services.js';
import { uploadBy } from './accounts.js';
import {
  asking,
  except,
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

let pinsMade = 0;

/** A spot off the public grid, with digits that no other has. */
function exactPin(owner) {
  const digits = `${String(++pinsMade).padStart(3, '0')}7`;
  return { lat: secret(Number(`-1.283${digits}`), owner), lng: secret(Number(`36.817${digits}`), owner) };
}

const newService = ({ owner }) => offer(owner, { ...exactPin(owner), promoted: true });
const service = shared(newService);
const booking = async (cast) => book(cast.member, await service(cast));
const acceptedBooking = async (cast) => cast.owner.post(`/bookings/${(await booking(cast)).id}/accept`, {});

const FARM = { name: 'Limuru Greens', produce: ['Kale'] };
const newFarm = ({ owner }) => owner.post('/farms', { ...FARM, ...exactPin(owner), promoted: true });
const farm = shared(newFarm);

const OTHERS = except(SIGNED_IN, 'owner', 'blocked');

export default {
  services: {
    'GET /services/:id': [SIGNED_IN, on(service)],
    'GET /services': [SIGNED_IN, asking(NAIROBI)],
    'GET /services/promoted': [SIGNED_IN, asking(NAIROBI)],
    'PATCH /services/:id': [unblocked(OWNER), on(service, { body: { priceFromMinor: 100 } })],
    'DELETE /services/:id': [OWNER, on(newService)],
    'POST /services': [unblocked(SIGNED_IN), sending({ title: 'Hems', category: 'tailoring', ...NAIROBI })],
    'GET /provider': [OWNER, listing(service)],
    'POST /provider/credentials': [
      unblocked(OWNER),
      async ({ owner }) => ({ body: { credentialUrls: [(await uploadBy(owner, 'credential')).url] } }),
      { stranger: 400, member: 400, moderator: 400 },
    ],
  },

  bookings: {
    'GET /providers/:id': [
      SIGNED_IN,
      async (cast) => {
        await service(cast);
        secret((await sendCredential(cast.owner)).credentialUrls[0], cast.owner, cast.moderator);
        return { id: cast.owner.id };
      },
    ],
    'POST /bookings': [
      OTHERS,
      async (cast) => ({ body: { serviceId: (await service(cast)).id, scheduledAt: later(new Date(), DAY) } }),
      { owner: 400 },
    ],
    'GET /bookings (as provider)': [OWNER, listing(booking, { as: 'provider' })],
    'GET /bookings/:id': [MEMBERS, on(booking)],
    'POST /bookings/:id/accept': [unblocked(OWNER), on(booking)],
    // The customer may too, once its time has come.
    'POST /bookings/:id/complete': [unblocked(OWNER), on(acceptedBooking), { member: 409 }],
    'POST /bookings/:id/cancel': [unblocked(MEMBERS), on(booking)],
  },

  farms: {
    'GET /farms/:id': [SIGNED_IN, on(farm)],
    'GET /farms': [SIGNED_IN, asking(NAIROBI)],
    'GET /farms/promoted': [SIGNED_IN, asking(NAIROBI)],
    'GET /directions': [
      SIGNED_IN,
      async (cast) => ({ query: { toType: 'farm', toId: (await farm(cast)).id, ...NAIROBI } }),
    ],
    'GET /me/farms': [OWNER, listing(farm)],
    'POST /farms': [unblocked(SIGNED_IN), sending({ ...FARM, ...NAIROBI })],
    'PATCH /farms/:id': [unblocked(OWNER), on(farm, { body: { name: 'Tigoni Greens' } })],
    'DELETE /farms/:id': [OWNER, on(newFarm)],
    'POST /farms/:id/contact': [OTHERS, on(farm), { owner: 400 }],
  },
};
