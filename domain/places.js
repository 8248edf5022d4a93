import { distanceKm } from './geo.js';
import { PLACE_LIMITS } from './limits/places.js';
import { foldForSearch } from './text.js';

/** Lower ranks come first, in search results and among the map's labels. */
export const PLACE_RANKS = { city: 0, largeTown: 1, regionSeat: 2, imported: 2, districtSeat: 3, town: 4 };

/** Unpacks a country's file from content/places into `{id, name, area, country, lat, lng, rank, searchText}`. */
export const townsFrom = (country, { regions, towns }) =>
  towns.map(([name, lat, lng, rank, region], index) => ({
    id: `${country}-${index}`,
    name,
    area: regions[region],
    country,
    lat,
    lng,
    rank,
    searchText: foldForSearch(name),
  }));

const closenessOf = ({ searchText, area }, typed) => {
  if (searchText.startsWith(typed)) return searchText === typed ? 0 : 1;
  const words = typed.split(' ');
  const isIn = (text) => (word) => ` ${text}`.includes(` ${word}`);
  if (words.every(isIn(searchText))) return 2;
  return words.some(isIn(searchText)) && words.every(isIn(`${searchText} ${foldForSearch(area)}`)) ? 3 : undefined;
};

/** The places whose words start as typed ("kariobangi nai"), best first. The server and an offline phone agree. */
export const searchPlaces = (places, query) => {
  const typed = foldForSearch(query);
  return places
    .map((place) => ({ place, closeness: typed ? closenessOf(place, typed) : 0 }))
    .filter(({ closeness }) => closeness !== undefined)
    .sort((one, other) => one.closeness - other.closeness || one.place.rank - other.place.rank)
    .slice(0, PLACE_LIMITS.results)
    .map(({ place }) => place);
};

/** The places around a pin, nearest first, each with its `distanceKm`. */
export const placesNear = (places, pin) =>
  places
    .filter(({ lat }) => Math.abs(lat - pin.lat) < 1)
    .map((place) => ({ ...place, distanceKm: distanceKm(pin, place) }))
    .filter((place) => place.distanceKm <= PLACE_LIMITS.nearbyKm)
    .sort((one, other) => one.distanceKm - other.distanceKm)
    .slice(0, PLACE_LIMITS.results);

/** The codes of the countries whose towns' box, `[south, west, north, east]`, comes within `margin` degrees of a pin. */
export const countriesAround = (boxes, { lat, lng }, margin = 0.5) =>
  Object.keys(boxes).filter((code) => {
    const [south, west, north, east] = boxes[code];
    return lat >= south - margin && lat <= north + margin && lng >= west - margin && lng <= east + margin;
  });
