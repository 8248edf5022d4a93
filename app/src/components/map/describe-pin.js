import { compassPoint } from '../../../../domain/geo.js';
import { formatDistance } from '../../helpers/format';
import { t } from '../../helpers/i18n';

const CLOSE_KM = 1;

/** "Near Gikomba", "4 km north of Thika", or the figures when no place is known. */
export const describePin = (pin, nearest) => {
  if (!nearest) return `${pin.lat.toFixed(4)}, ${pin.lng.toFixed(4)}`;
  if (nearest.distanceKm < CLOSE_KM) return t('map.near', { place: nearest.name });
  const direction = t(`geo.compass.${compassPoint(nearest, pin)}`);
  return t('map.from', { distance: formatDistance(nearest.distanceKm), direction, place: nearest.name });
};

/** "Thika · 38 km", for a farm or a service in a list. */
export const whereIs = ({ area, distanceKm }) =>
  [area, distanceKm !== undefined && formatDistance(Math.max(CLOSE_KM, distanceKm))].filter(Boolean).join(' · ');
