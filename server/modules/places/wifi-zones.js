import { sql } from 'kysely';
import { distanceKm } from '../../../domain/geo.js';
import { PLACE_LIMITS } from '../../../domain/limits/places.js';
import { foldForSearch } from '../../../domain/text.js';
import { pageByOffset } from '../../core/paging.js';
import { notFound } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { readWhereabouts, whereabouts, withinKm } from './nearest.js';
import { readPinTable } from './pin-table.js';

const COLUMNS = {
  name: ['name', 'zone', 'zone name', 'wifi zone', 'wi-fi zone', 'hotspot', 'nom', 'jina', 'nome'],
  cluster: ['cluster', 'cluster name', 'clusterName', 'market', 'marché', 'soko', 'mercado'],
};

/** A zone of the same name in the same cluster is moved, not added again. */
export async function importWifiZones(ctx, file) {
  const rows = await readPinTable(file, COLUMNS);
  const zones = new Map();
  for (const { name, lat, lng, country, town, cluster } of rows) {
    const clusterName = String(cluster || town).slice(0, PLACE_LIMITS.nameLength);
    const key = [country, foldForSearch(clusterName), foldForSearch(name)].join('\n');
    zones.set(key, { key, name, cluster_name: clusterName, lat, lng });
  }
  await sql`
    INSERT INTO wifi_zones (key, name, cluster_name, lat, lng)
    SELECT key, name, cluster_name, lat, lng FROM json_populate_recordset(NULL::wifi_zones, ${JSON.stringify([...zones.values()])})
    ON CONFLICT (key) DO UPDATE SET name = excluded.name, cluster_name = excluded.cluster_name, lat = excluded.lat, lng = excluded.lng
  `.execute(ctx.db);
  const repeats = rows.length - zones.size;
  return `Wi-Fi zones imported: ${zones.size}.${repeats ? ` Rows replaced by a later one of the same name and cluster: ${repeats}.` : ''}`;
}

export async function getWifiZone(ctx, user, id) {
  const zone = await ctx.db.selectFrom('wifiZones').selectAll().where('id', '=', id).executeTakeFirst();
  if (!zone) throw notFound();
  return zone;
}

function listWifiZones(ctx, user, query) {
  const { pin, centre } = readWhereabouts(user, query);
  return pageByOffset(query, async ({ offset, limit }) => {
    const zones = await ctx.db
      .selectFrom('wifiZones')
      .selectAll()
      // The cosine of the angle between the two pins, which falls as the distance grows.
      .orderBy(
        sql`sind(lat) * sind(${centre.lat}) + cosd(lat) * cosd(${centre.lat}) * cosd(lng - ${centre.lng})`,
        'desc',
      )
      .orderBy('id')
      .offset(offset)
      .limit(limit)
      .execute();
    return zones
      .map((zone) => ({ ...zone, ...(pin && { distanceKm: distanceKm(pin, zone) }) }))
      .filter((zone) => !query.withinKm || zone.distanceKm <= query.withinKm);
  });
}

export function addWifiZoneRoute(app, ctx) {
  const zone = { id: s.string, name: s.string, clusterName: s.string, lat: s.number, lng: s.number };
  app.get(
    '/wifi-zones',
    s.route({
      summary: 'Free Wi-Fi zones, nearest first',
      query: s.object({}, { ...whereabouts, withinKm, ...s.paging }),
      result: s.pageOf(s.record({ ...zone, distanceKm: s.number })),
    }),
    ({ user, query }) => listWifiZones(ctx, user, query),
  );
}
