import { DISCOVERY_LIMITS } from '../../../domain/limits/discovery.js';
import { FARM_LIMITS } from '../../../domain/limits/farms.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';
import { openDirectChat } from '../chat/conversations.js';
import { conversation } from '../chat/schemas.js';
import { getConversation } from '../chat/summaries.js';
import { whereabouts } from '../places/nearest.js';
import { addFarm, removeFarm, updateFarm } from './edit.js';
import { farmsOf, getFarm, listFarms, listPromotedFarms } from './find.js';

const crop = s.text(FARM_LIMITS.produceLength);
const essentials = { name: s.filledText(FARM_LIMITS.nameLength), lat: s.latitude, lng: s.longitude };
const options = {
  produce: s.listOf(crop, FARM_LIMITS.producePerFarm),
  promoted: s.boolean,
  promotedProduce: s.nullable(crop),
};

const farm = s.record({
  id: s.string,
  ownerId: s.string,
  owner: person,
  name: s.string,
  lat: s.number,
  lng: s.number,
  area: s.string,
  distanceKm: s.number,
  produce: s.array(s.string),
  pictureUrl: s.nullable(s.string),
  promoted: s.boolean,
  promotedProduce: s.nullable(s.string),
  promotedUntil: s.nullable(s.dateTime),
});
const farms = s.pageOf(farm);

export function addFindingRoutes(app, ctx) {
  app.get(
    '/farms',
    s.route({
      summary: 'Farms, nearest first. `q` searches their produce and names',
      query: s.object({}, { ...whereabouts, q: s.text(DISCOVERY_LIMITS.queryLength), ...s.paging }),
      result: farms,
    }),
    ({ user, query }) => listFarms(ctx, user, query),
  );

  app.get(
    '/farms/promoted',
    s.route({ summary: 'Nearby promoted produce whose turn it is', query: s.object({}, whereabouts), result: farms }),
    ({ user, query }) => listPromotedFarms(ctx, user, query),
  );

  app.get('/farms/:id', s.route({ summary: 'Read a farm', result: farm }), ({ user, params }) =>
    getFarm(ctx, user, params.id),
  );

  app.post(
    '/farms/:id/contact',
    s.route({ summary: 'Open the chat with a farmer', access: 'active', result: conversation }),
    async ({ user, params }) => {
      const { ownerId } = await getFarm(ctx, user, params.id);
      const firstAlert = { module: 'farms', kind: 'contact' };
      return getConversation(ctx, user.id, await openDirectChat(ctx, user, ownerId, { firstAlert }));
    },
  );
}

export function addFarmerRoutes(app, ctx) {
  app.get('/me/farms', s.route({ summary: 'My farms', result: farms }), async ({ user }) => ({
    items: await farmsOf(ctx, user),
    next: null,
  }));

  app.post(
    '/farms',
    s.route({
      summary: 'Add a farm, which makes me a farmer',
      access: 'active',
      body: s.object(essentials, { ...options, id: s.id }),
      result: farm,
    }),
    ({ user, body }) => addFarm(ctx, user, body),
  );

  app.patch(
    '/farms/:id',
    s.route({
      summary: 'Change my farm, or promote its produce',
      access: 'active',
      body: s.object({}, { ...essentials, ...options }),
      result: farm,
    }),
    ({ user, params, body }) => updateFarm(ctx, user, params.id, body),
  );

  app.delete('/farms/:id', s.route({ summary: 'Remove my farm' }), async ({ user, params }) => {
    await removeFarm(ctx, user, params.id);
    return {};
  });
}
