import { keepPreviousData, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { TILE_LOADERS, loadOverview } from '../../../content/map/index.js';
import { TOWN_BOXES, TOWN_LOADERS } from '../../../content/places/index.js';
import { snapToGrid } from '../../../domain/geo.js';
import { countriesAround, placesNear, searchPlaces, townsFrom } from '../../../domain/places.js';
import { useResource } from './queries';

// Inside the app on a phone; on the web each file is fetched when first needed, and kept by the browser.
const bundled = (name, load) => ({
  queryKey: ['bundled', name],
  queryFn: load,
  networkMode: 'always',
  staleTime: Infinity,
});
const loadedOnly = (results) => results.flatMap(({ data }) => data ?? []);
const useBundled = (queries) => useQueries({ queries, combine: loadedOnly });

/** `{tiles, cities}` for the whole continent, once loaded. */
export const useOverview = () => useBundled([bundled('overview', loadOverview)])[0];

/** The detailed tiles of these names, or null while any is missing. Open sea has no tile. */
export const useTiles = (names) => {
  const wanted = names.filter((name) => TILE_LOADERS[name]);
  const tiles = useBundled(
    wanted.map((name) => bundled(name, async () => ({ name, ...(await TILE_LOADERS[name]()) }))),
  );
  return tiles.length === wanted.length ? tiles : null;
};

const useTowns = (countries) =>
  useBundled(countries.map((code) => bundled(code, async () => townsFrom(code, await TOWN_LOADERS[code]()))));

/** The bundled towns of the countries within `margin` degrees of a pin. */
export const useTownsAround = (pin, margin) => useTowns(pin ? countriesAround(TOWN_BOXES, pin, margin) : []);

const ONLINE_ONLY = { persist: false, staleTime: 10 * 60_000 };

/** Towns show at once and offline. The server's answer, which adds the operator's markets, replaces them. */
export const usePlaceSearch = (text, settledText, country) => {
  const towns = useTowns([country]);
  const { data } = useResource('places', '/places', { params: { q: settledText, country }, ...ONLINE_ONLY });
  return (text === settledText && data?.items) || searchPlaces(towns, text);
};

/** The places around a pin, nearest first. The server is told only the square kilometre. */
export const useNearbyPlaces = (pin) => {
  const towns = useTownsAround(pin);
  const { data } = useResource('places', pin && '/places/nearby', {
    params: pin && snapToGrid(pin),
    placeholderData: keepPreviousData,
    ...ONLINE_ONLY,
  });
  return useMemo(() => {
    const known = new Map([...towns, ...(data?.items ?? [])].map((place) => [place.id, place]));
    return pin ? placesNear([...known.values()], pin) : [];
  }, [towns, data, pin]);
};
