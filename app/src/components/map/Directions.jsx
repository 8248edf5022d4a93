import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDirections } from '../../controllers/directions';
import { useNearbyPlaces } from '../../controllers/places';
import { rememberPosition, useKnownPosition } from '../../controllers/position';
import { formatDistance } from '../../helpers/format';
import { useMe } from '../../repository/session';
import Button from '../Button';
import Row from '../Row';
import { describePin } from './describe-pin';
import MapView from './MapView';
import PinPicker from './PinPicker';
import { usePinFinder } from './use-pin-finder';

/** Where a `stall`, `farm` or `wifi_zone` is and, once the user's position is known, how far and which way. */
const Directions = ({ type, to, icon, landmark }) => {
  const { t } = useTranslation();
  const me = useMe();
  const pin = useKnownPosition();
  const places = useNearbyPlaces(to);
  const way = useDirections(pin, type, to);
  const { find, locating, picker } = usePinFinder(rememberPosition, { roughWillDo: true });

  const markers = [
    { id: to.id, lat: to.lat, lng: to.lng, label: to.name, icon, selected: true },
    ...(pin ? [{ id: 'me', ...pin, label: t('map.you'), icon: 'person' }] : []),
  ];
  const place = describePin(to, places[0]);

  return (
    <View>
      <Row icon="location-outline" title={landmark || place} subtitle={landmark && place} />
      {way && (
        <Row
          icon="navigate-outline"
          title={t('discovery.fromYou', {
            distance: formatDistance(way.distanceKm),
            direction: t(`geo.compass.${way.compassPoint}`),
          })}
        />
      )}
      <View className="gap-2 px-4 pt-1">
        <MapView
          key={JSON.stringify(pin)}
          height={220}
          centre={pin ? undefined : to}
          markers={markers}
          line={pin && [pin, to]}
          places={places}
        />
        <Button
          small
          variant="tint"
          icon="locate"
          title={t(pin ? 'discovery.updatePosition' : 'discovery.showWay')}
          loading={locating}
          onPress={find}
        />
      </View>
      {picker && <PinPicker country={to.country ?? me.country} {...picker} />}
    </View>
  );
};

export default Directions;
