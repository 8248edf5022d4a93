import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { snapToGrid } from '../../../domain/geo.js';
import { useResource } from './queries';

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
