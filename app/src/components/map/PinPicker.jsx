import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { countryPack } from '../../../../domain/countries.js';
import { useNearbyStallPins } from '../../controllers/discovery';
import { useNearbyPlaces } from '../../controllers/places';
import { useKnownPosition, useLocate } from '../../controllers/position';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Notice from '../Notice';
import SearchField from '../SearchField';
import Sheet from '../Sheet';
import Text from '../Text';
import { useSettled } from '../use-settled';
import { ZOOMS } from './camera';
import { describePin } from './describe-pin';
import MapView from './MapView';
import PlaceResults from './PlaceResults';

const PIN_SIZE = 44;
const PLACE_ZOOM = 14;

/**
 * A sheet in which the map moves under a fixed pin, with stalls and places around it to steer by. `problem` says why it
 * opened by itself. Render it only while it is open.
 */
const PinPicker = ({ value, country, problem, onPick, onClose }) => {
  const { t } = useTranslation();
  const map = useRef(null);
  const known = useKnownPosition();
  const [start] = useState(value ?? known ?? countryPack(country).centre);
  const [pin, setPin] = useState({ lat: start.lat, lng: start.lng });
  const [search, setSearch] = useState('');
  const [notice, setNotice] = useState(problem);
  const { locate, locating } = useLocate();
  const settled = useSettled(pin);
  const places = useNearbyPlaces(settled);
  const stalls = useNearbyStallPins(settled, country);

  const goToPlace = (place) => {
    Keyboard.dismiss();
    setSearch('');
    setNotice(null);
    map.current.moveTo(place, PLACE_ZOOM);
  };
  const goToPhone = async () => {
    const fix = await locate();
    setNotice(fix.problem);
    if (!fix.problem) map.current?.moveTo(fix, ZOOMS.street);
  };

  const footer = !search && (
    <>
      <View>
        <Text variant="title" bold numberOfLines={1} aria-live="polite">
          {describePin(settled, places[0])}
        </Text>
        <Text variant="meta">{t('map.hint')}</Text>
      </View>
      <Button title={t('map.confirm')} onPress={() => onPick(pin)} />
    </>
  );

  return (
    <Sheet tall title={t('map.title')} onClose={onClose} footer={footer}>
      <View className="gap-2 px-4 pb-2">
        {Boolean(notice) && !search && <Notice tone="warning" message={t(`map.${notice}`)} />}
        <SearchField placeholder={t('map.search')} value={search} onChangeText={setSearch} />
      </View>
      <View className="flex-1">
        <MapView
          ref={map}
          centre={start}
          zoom={value ? ZOOMS.street : ZOOMS.town}
          markers={stalls.map((stall) => ({ ...stall, fromZoom: ZOOMS.town - 1 }))}
          places={places}
          onCentreChange={setPin}
        >
          <View
            pointerEvents="none"
            className="absolute inset-0 items-center justify-center"
            style={{ paddingBottom: PIN_SIZE }}
          >
            <Icon name="location" size={PIN_SIZE} color="error" />
          </View>
          <IconButton
            icon="locate"
            variant="primary"
            label={t('map.useMyPosition')}
            disabled={locating}
            onPress={goToPhone}
            className="absolute bottom-7 end-2"
          />
        </MapView>
        {Boolean(search) && <PlaceResults text={search} country={country} onPick={goToPlace} />}
      </View>
    </Sheet>
  );
};

export default PinPicker;
