import { directions } from '../../../domain/geo.js';
import { defineHandIn } from '../../core/hand-ins.js';
import { badField } from '../../core/refusal.js';
import * as s from '../../core/schema.js';

const destinations = defineHandIn();

/** Hands in a type of place to go to. `get(ctx, user, id)` gives `{name, lat, lng}` as that user may see it, or throws. */
export const registerDestination = destinations.add;

export function addDirectionsRoute(app, ctx) {
  app.get(
    '/directions',
    s.route({
      summary: 'Distance and bearing from a pin to a `stall`, `farm` or `wifi_zone`',
      query: s.object({ toType: s.text(20), toId: s.id, lat: s.latitude, lng: s.longitude }),
      result: s.record({
        to: s.record({ name: s.string, lat: s.number, lng: s.number }),
        distanceKm: s.number,
        bearing: s.number,
        compassPoint: s.string,
      }),
    }),
    async ({ user, query: { toType, toId, ...from } }) => {
      const get = destinations.get(ctx, toType);
      if (!get) throw badField('toType', 'destination_unknown');
      const to = await get(ctx, user, toId);
      return { to, ...directions(from, to) };
    },
  );
}
