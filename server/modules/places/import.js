import { sql } from 'kysely';
import { PLACE_LIMITS } from '../../../domain/limits/places.js';
import { foldForSearch } from '../../../domain/text.js';
import { readPinTable } from './pin-table.js';

const AREA_HEADINGS = ['area', 'town', 'city', 'ville', 'commune', 'mji', 'cidade'];

/** A place of the same name in the same area is moved, not added again. */
export async function importPlaces(ctx, file) {
  const rows = await readPinTable(file, { area: AREA_HEADINGS });
  const places = new Map();
  for (const { name, lat, lng, country, town, area: typedArea } of rows) {
    const area = String(typedArea || town).slice(0, PLACE_LIMITS.nameLength);
    const place = { name, area, country, lat, lng, search_text: foldForSearch(name) };
    places.set([country, place.search_text, area].join('\n'), place);
  }
  await sql`
    INSERT INTO places (name, area, country, lat, lng, search_text)
    SELECT name, area, country, lat, lng, search_text
    FROM json_populate_recordset(NULL::places, ${JSON.stringify([...places.values()])})
    ON CONFLICT (country, search_text, area) DO UPDATE SET name = excluded.name, lat = excluded.lat, lng = excluded.lng
  `.execute(ctx.db);
  const repeats = rows.length - places.size;
  return `Places imported: ${places.size}.${repeats ? ` Rows replaced by a later one of the same name and area: ${repeats}.` : ''}`;
}
