import { sql } from 'kysely';
import { PLACE_RANKS, placesNear, searchPlaces } from '../../../domain/places.js';
import { foldForSearch } from '../../../domain/text.js';
import { townsAround, townsOf } from './towns.js';

const CANDIDATES = 200;
const NEARBY_DEGREES = 0.6;

const imported = (ctx) =>
  ctx.db.selectFrom('places').selectAll().select(sql.lit(PLACE_RANKS.imported).as('rank')).limit(CANDIDATES);

export async function findPlaces(ctx, { q, country }) {
  // Folded text holds only letters, digits and spaces, so it is safe inside a pattern.
  const typed = foldForSearch(q);
  const own = await imported(ctx)
    .where('country', '=', country)
    .where(sql`' ' || search_text`, 'like', `% ${typed.split(' ')[0]}%`)
    .orderBy(sql`search_text like ${`${typed}%`}`, 'desc')
    .orderBy('searchText')
    .execute();
  return searchPlaces([...own, ...townsOf(country)], q);
}

export async function findNearby(ctx, { lat, lng }) {
  const own = await imported(ctx)
    .where((eb) => eb.between('lat', lat - NEARBY_DEGREES, lat + NEARBY_DEGREES))
    .where((eb) => eb.between('lng', lng - NEARBY_DEGREES, lng + NEARBY_DEGREES))
    .orderBy(sql`(lat - ${lat}) ^ 2 + (lng - ${lng}) ^ 2`)
    .execute();
  return placesNear([...own, ...townsAround({ lat, lng })], { lat, lng });
}
