import { useEffect, useMemo, useRef } from 'react';
import { countryPack } from '../../../domain/countries.js';
import { distanceKm, snapToGrid } from '../../../domain/geo.js';
import { CORE_LIMITS } from '../../../domain/limits/core.js';
import { useMe } from '../repository/session';
import { api } from './client';
import { useKnownPosition } from './position';
import { useResource } from './queries';

const WALKING_KM = 0.5;
const FARTHEST_KM = 1500;

/**
 * The hundred nearest zones, as `items`. They are kept under one key and sorted on the phone, so that the list still
 * follows a user who moves with no data.
 */
export const useWifiZones = () => {
  const pin = useKnownPosition();
  const { country } = useMe();
  const centre = pin ? snapToGrid(pin) : countryPack(country).centre;
  const params = { lat: centre.lat, lng: centre.lng, withinKm: FARTHEST_KM, limit: CORE_LIMITS.maxPageSize };
  const query = useResource('places', '/wifi-zones', { queryFn: () => api.get('/wifi-zones', params) });

  const { data, refetch } = query;
  const square = JSON.stringify(params);
  const asked = useRef(square);
  useEffect(() => {
    if (asked.current !== square) refetch();
    asked.current = square;
  }, [square, refetch]);

  const items = useMemo(() => {
    const zones = (data?.items ?? []).map((zone) => ({ ...zone, distanceKm: pin ? distanceKm(pin, zone) : undefined }));
    return pin ? zones.sort((one, other) => one.distanceKm - other.distanceKm) : zones;
  }, [data, pin]);
  return { ...query, items };
};

/** The zone within a short walk of a grocer's stall, if there is one. */
export const useZoneNear = ({ category, lat, lng }) =>
  useResource('places', category === 'grocer' ? '/wifi-zones' : null, {
    params: { lat, lng, withinKm: WALKING_KM, limit: 1 },
  }).data?.items[0];
