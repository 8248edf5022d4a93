import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countryPack } from '../../../../domain/countries.js';
import { distanceKm } from '../../../../domain/geo.js';
import { useKnownPosition } from '../../controllers/position';
import MapView from './MapView';

const NEIGHBOURHOOD_KM = 100;

/**
 * The first `items` of a list by distance (`{id, name, lat, lng}`) on a map, with the user. Those far beyond the
 * nearest are left out, or one in another country would shrink the rest to a dot.
 */
const NearbyMap = ({ items, icon, country, onOpen }) => {
  const { t } = useTranslation();
  const pin = useKnownPosition();
  const markers = items
    .filter((item) => distanceKm(items[0], item) < NEIGHBOURHOOD_KM)
    .map((item) => ({
      id: item.id,
      lat: item.lat,
      lng: item.lng,
      label: item.name,
      icon,
      onPress: () => onOpen(item),
    }));
  const me = pin ? [{ id: 'me', ...pin, label: t('map.you'), icon: 'person' }] : [];

  return (
    <View className="px-4 pb-2">
      <MapView
        key={JSON.stringify(pin)}
        height={220}
        centre={markers.length ? undefined : (pin ?? countryPack(country).centre)}
        markers={[...me, ...markers]}
      />
    </View>
  );
};

export default NearbyMap;
