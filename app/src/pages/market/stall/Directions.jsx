import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compassPoint } from '../../../../../domain/geo.js';
import Button from '../../../components/Button';
import { describePin } from '../../../components/map/describe-pin';
import MapView from '../../../components/map/MapView';
import PinPicker from '../../../components/map/PinPicker';
import { usePinFinder } from '../../../components/map/use-pin-finder';
import Row from '../../../components/Row';
import { useNearbyPlaces } from '../../../controllers/places';
import { rememberPosition, useKnownPosition } from '../../../controllers/position';
import { distanceTo } from '../stall-facts';

/** Where the stall is and, once the buyer's position is known, how far and which way. */
const Directions = ({ stall }) => {
  const { t } = useTranslation();
  const pin = useKnownPosition();
  const places = useNearbyPlaces(stall);
  const { find, locating, picker } = usePinFinder(rememberPosition, { roughWillDo: true });

  const markers = [
    { id: stall.id, lat: stall.lat, lng: stall.lng, label: stall.name, icon: 'storefront', selected: true },
    ...(pin ? [{ id: 'buyer', ...pin, label: t('map.you'), icon: 'person' }] : []),
  ];
  const place = describePin(stall, places[0]);

  return (
    <View>
      <Row icon="location-outline" title={stall.landmark || place} subtitle={stall.landmark && place} />
      {pin && (
        <Row
          icon="navigate-outline"
          title={t('discovery.fromYou', {
            distance: distanceTo(stall, pin),
            direction: t(`geo.compass.${compassPoint(pin, stall)}`),
          })}
        />
      )}
      <View className="gap-2 px-4 pt-1">
        <MapView
          key={JSON.stringify(pin)}
          height={220}
          centre={pin ? undefined : stall}
          markers={markers}
          line={pin && [pin, stall]}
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
      {picker && <PinPicker country={stall.country} {...picker} />}
    </View>
  );
};

export default Directions;
