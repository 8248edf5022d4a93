import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLACE_LIMITS } from '../../../../domain/limits/places.js';
import { useNearbyPlaces } from '../../controllers/places';
import Button from '../Button';
import Field from '../Field';
import Icon from '../Icon';
import Row from '../Row';
import TextField from '../TextField';
import { describePin } from './describe-pin';
import PinPicker from './PinPicker';
import { usePinFinder } from './use-pin-finder';

/** A form's pin. `value` is `{lat, lng, landmark?}` or null. `withLandmark` adds that field once there is a pin. */
const LocationField = ({ value, onChange, country, label, error, hint, withLandmark }) => {
  const { t } = useTranslation();
  const pin = Number.isFinite(value?.lat) ? value : null;
  const [nearest] = useNearbyPlaces(pin);
  const { find, choose, locating, picker } = usePinFinder((found) => onChange({ ...value, ...found }));

  return (
    <View className="gap-4">
      <Field label={label ?? t('map.location')} error={error} hint={hint}>
        {pin ? (
          <Row
            start={<Icon name="checkmark-circle" color="success" />}
            title={t('map.pinSet')}
            subtitle={describePin(pin, nearest)}
            end={
              <Button small variant="text" title={t('map.movePin')} onPress={choose} className="-me-3 max-w-[45%]" />
            }
            className="rounded-field border border-field-border bg-field"
          />
        ) : (
          <View>
            <Button variant="tint" icon="locate" title={t('map.useMyPosition')} loading={locating} onPress={find} />
            <Button small variant="text" icon="map-outline" title={t('map.chooseOnMap')} onPress={choose} />
          </View>
        )}
      </Field>
      {withLandmark && pin && (
        <TextField
          label={t('map.landmark')}
          placeholder={t('map.landmarkExample')}
          maxLength={PLACE_LIMITS.landmarkLength}
          value={value.landmark ?? ''}
          onChangeText={(landmark) => onChange({ ...value, landmark })}
        />
      )}
      {picker && <PinPicker value={pin} country={country} {...picker} />}
    </View>
  );
};

export default LocationField;
