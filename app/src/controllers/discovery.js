import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { snapToGrid } from '../../../domain/geo.js';
import { DISCOVERY_LIMITS } from '../../../domain/limits/discovery.js';
import { foldForSearch } from '../../../domain/text.js';
import { useMarketStore } from '../repository/market';
import { useMe } from '../repository/session';
import { api } from './client';
import { useKnownPosition } from './position';
import { queryClient, queryKey, useAction, useList, useResource } from './queries';

const STALLS_IN_A_SEARCH = 3;

// To about 100 m, so that a few steps do not make a new list to download.
const roughly = ({ lat, lng }) => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

/** Where the buyer is shopping: her `country`, whether `nearMe` is on, and both as the `params` of a request. */
export const useMarketScope = () => {
  const me = useMe();
  const pin = useKnownPosition();
  const country = useMarketStore((state) => state.country) ?? me.country;
  const nearMe = useMarketStore((state) => state.nearMe) && Boolean(pin);
  return {
    country,
    nearMe,
    params: { country, ...(pin && roughly(pin)), ...(nearMe && { sort: 'distance' }) },
    setCountry: (chosen) => useMarketStore.setState({ country: chosen === me.country ? null : chosen }),
    setNearMe: (on) => useMarketStore.setState({ nearMe: on }),
  };
};

export const useStalls = (params) =>
  useList(params.following ? ['market', 'follows'] : 'market', '/stalls', { params });

export const usePromoted = ({ country, lat, lng }) =>
  useResource('market', '/promoted', { params: { country, lat, lng } }).data?.items ?? [];

/** One search for both, or with a `stallId` for that stall's products. The last results stay until the next come. */
export const useMarketSearch = (params, { allStalls }) => {
  const options = { persist: false, enabled: Boolean(params.q), placeholderData: keepPreviousData };
  return {
    products: useList('market', '/products', { params, ...options }),
    stalls: useList('market', params.stallId ? null : '/stalls', {
      params: { ...params, ...(!allStalls && { limit: STALLS_IN_A_SEARCH }) },
      ...options,
    }),
  };
};

export const useRecentSearches = () => useMarketStore((state) => state.recentSearches);

export const forgetSearches = () => useMarketStore.setState({ recentSearches: [] });

export const rememberSearch = (text) =>
  useMarketStore.setState(({ recentSearches }) => ({
    recentSearches: [text, ...recentSearches.filter((each) => foldForSearch(each) !== foldForSearch(text))].slice(
      0,
      DISCOVERY_LIMITS.recentSearches,
    ),
  }));

/** A list has already brought all that a page shows, so the page opens at once, and opens offline. */
const useListedResource = (path, find) => {
  const query = useResource(['market', 'ratings'], path);
  if (query.data || [403, 404].includes(query.error?.status)) return query;
  const listed = queryClient
    .getQueriesData({ queryKey: ['market'] })
    .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? data?.items ?? (data ? [data] : []));
  return { ...query, data: find(listed) };
};

const stallAmong = (listed, id) => listed.map((item) => item.stall ?? item).find((stall) => stall.id === id);

export const useStall = (id) => useListedResource(id && `/stalls/${id}`, (listed) => id && stallAmong(listed, id));

/** The product with its `stall`. */
export const useProduct = (id) =>
  useListedResource(`/products/${id}`, (listed) => {
    const product = listed.find((item) => item.id === id);
    const stall = product && stallAmong(listed, product.stallId);
    return stall && { ...product, stall };
  });

export const useStallProducts = (id, params) => useList(['market', 'ratings'], `/stalls/${id}/products`, { params });

/** `{following, followerCount}` once known, and the action that turns it. */
export const useFollowing = (stallId, options) => {
  const path = `/stalls/${stallId}/follow`;
  const { data } = useResource('follows', path, { id: stallId });
  const toggle = useAction('follows', () => (data?.following ? api.delete(path) : api.put(path, {})), {
    onSuccess: (state) => queryClient.setQueryData(queryKey('follows', path), state),
    ...options,
  });
  return { ...data, toggle };
};

/** The stalls around a pin, as map markers to steer by. */
export const useNearbyStallPins = (pin, country) => {
  const { data } = useResource('market', '/stalls', {
    params: { ...snapToGrid(pin), country, sort: 'distance' },
    persist: false,
    placeholderData: keepPreviousData,
  });
  return useMemo(
    () => data?.items.map(({ id, name, lat, lng }) => ({ id, label: name, icon: 'storefront', lat, lng })) ?? [],
    [data],
  );
};
