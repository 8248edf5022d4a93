import { COUNTRY_CODES } from '../../../domain/countries.js';
import { PLACE_LIMITS } from '../../../domain/limits/places.js';
import { defineCommand } from '../../core/commands.js';
import { badField } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { addDirectionsRoute, registerDestination } from './directions.js';
import { findNearby, findPlaces } from './find.js';
import { importPlaces } from './import.js';
import { addWifiZoneRoute, getWifiZone, importWifiZones } from './wifi-zones.js';

const places = s.pageOf(
  s.record({
    id: s.string,
    name: s.string,
    area: s.string,
    country: s.string,
    lat: s.number,
    lng: s.number,
    rank: s.number,
    distanceKm: s.number,
  }),
);

export default function placesModule(app, ctx) {
  defineCommand(ctx, 'import places', importPlaces);
  defineCommand(ctx, 'import wifi-zones', importWifiZones);
  registerDestination(ctx, 'wifi_zone', getWifiZone);
  addWifiZoneRoute(app, ctx);
  addDirectionsRoute(app, ctx);

  app.get(
    '/places',
    s.route({
      summary: 'Search the towns, markets and neighbourhoods of a country, by default the caller’s',
      query: s.object({}, { q: s.text(PLACE_LIMITS.queryLength), country: s.oneOf(COUNTRY_CODES) }),
      result: places,
    }),
    async ({ user, query: { q = '', country = user.country } }) => {
      if (!country) throw badField('country', 'place_needs_country');
      return { items: await findPlaces(ctx, { q, country }), next: null };
    },
  );

  app.get(
    '/places/nearby',
    s.route({
      summary: 'The places around a pin, nearest first',
      query: s.object({ lat: s.latitude, lng: s.longitude }),
      result: places,
    }),
    async ({ query }) => ({ items: await findNearby(ctx, query), next: null }),
  );
}
