import { directions } from '../../../domain/geo.js';
import { useResource } from './queries';

/** `{distanceKm, bearing, compassPoint}` from the server. Until it answers, and offline, the phone works them out. */
export const useDirections = (from, toType, to) => {
  const { data } = useResource('places', from && '/directions', {
    params: { ...from, toType, toId: to.id },
    persist: false,
  });
  return from && (data ?? directions(from, to));
};
