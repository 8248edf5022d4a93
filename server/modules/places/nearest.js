import { sql } from 'kysely';
import { countryPack } from '../../../domain/countries.js';
import { distanceKm, snapToGrid, toCartesian } from '../../../domain/geo.js';
import { badField } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { country } from '../accounts/schemas.js';
import { nearestTown } from './towns.js';

// For lists around a pin, of tables whose `spot` is a cube on a sphere of radius 1.

const RADIUS_KM = Math.hypot(...toCartesian({ lat: 0, lng: 0 }));
const onGlobe = (pin) => toCartesian(pin).map((value) => value / RADIUS_KM);

export const whereabouts = { country, lat: s.latitude, lng: s.longitude };
export const withinKm = { type: 'number', minimum: 0.1, maximum: 2000 };

/** `{country, pin?, centre}`. The `centre` orders a list: the pin, or else the country's main city. */
export function readWhereabouts(user, { lat, lng, withinKm, country = user.country }) {
  const hasPin = lat !== undefined && lng !== undefined;
  if (!hasPin && (lat ?? lng ?? withinKm) !== undefined)
    throw badField(lat === undefined ? 'lat' : 'lng', 'pin_needed');
  const pin = hasPin ? { lat, lng } : undefined;
  if (!pin && !country) throw badField('country', 'place_needs_country');
  return { country, pin, centre: pin ?? countryPack(country).centre };
}

const distanceTo = (column, pin) => sql`${sql.ref(column)} <-> ${`(${onGlobe(pin)})`}::cube`;

/** The box lets the index of `column` skip what is far, whatever its fourth dimension holds. */
export function isWithin(pin, km, column = 'spot') {
  const chord = 2 * Math.sin(km / RADIUS_KM / 2);
  const corner = (side) => `(${onGlobe(pin).map((value) => value + side * chord)},${side * 100})`;
  return sql`${sql.ref(column)} && ${`${corner(-1)},${corner(1)}`}::cube AND ${distanceTo('spot', pin)} <= ${chord}`;
}

/** One page of `query`'s ids, nearest first, as a table to join: `page (id, place)`. */
export function nearestPage(query, pin, { offset = 0, limit, column = 'spot' }) {
  // The index is walked only when nothing else is in the order, so ties, which a grid makes common, are settled outside.
  const nearest = query
    .select(['id', distanceTo(column, pin).as('distance')])
    .orderBy('distance')
    .fetch(offset + limit, 'with ties');
  const ids = sql`SELECT id FROM ${nearest} nearest ORDER BY distance, id OFFSET ${offset} LIMIT ${limit}`;
  return sql`unnest(ARRAY(${ids})) WITH ORDINALITY`.as(sql`page (id, place)`);
}

/** The columns of a pin that only its owner may know exactly. */
export function privatePinColumns({ lat, lng }) {
  const grid = snapToGrid({ lat, lng });
  return { lat, lng, gridLat: grid.lat, gridLng: grid.lng, area: nearestTown(grid)?.name ?? '' };
}

/** What a viewer, who may be standing at `from`, learns of such a pin. */
export function presentPrivatePin(row, { isOwner, from }) {
  const grid = { lat: row.gridLat, lng: row.gridLng };
  return { ...(isOwner ? { lat: row.lat, lng: row.lng } : grid), ...(from && { distanceKm: distanceKm(from, grid) }) };
}
