import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chips from '../../../components/Chips';
import Field from '../../../components/Field';
import SwitchRow from '../../../components/SwitchRow';
import { formatDecimal } from '../../../helpers/format';
import PriceField from '../PriceField';

const RADII_KM = [1, 2, 5, 10, 20, 50];

/** Pickup and delivery. Turning one off turns the other on, since buyers need a way to get their goods. */
const Handover = ({ form, stall, onChange }) => {
  const { t } = useTranslation();
  const { offersPickup, offersDelivery, deliveryRadiusKm } = form.values;
  const radii = [...new Set([...RADII_KM, stall.deliveryRadiusKm])].filter(Boolean).sort((a, b) => a - b);
  const options = [
    ...radii.map((km) => ({ value: km, label: t('geo.km', { value: formatDecimal(km, km % 1 ? 1 : 0) }) })),
    { value: null, label: t('myStall.settings.anyDistance') },
  ];
  return (
    <View className="border-t border-hairline pt-2">
      <SwitchRow
        icon="walk-outline"
        title={t('myStall.settings.pickup')}
        value={offersPickup}
        onChange={(isOn) => onChange({ offersPickup: isOn, offersDelivery: offersDelivery || !isOn })}
        className="-mx-4"
      />
      <SwitchRow
        icon="bicycle-outline"
        title={t('myStall.settings.delivery')}
        value={offersDelivery}
        onChange={(isOn) => onChange({ offersDelivery: isOn, offersPickup: offersPickup || !isOn })}
        className="-mx-4"
      />
      {offersDelivery && (
        <View className="gap-4 pt-2">
          <PriceField
            form={form}
            name="fee"
            stall={stall}
            label={t('myStall.settings.fee')}
            hint={t('myStall.settings.feeHint')}
          />
          <Field label={t('myStall.settings.radius')}>
            <Chips
              wrap
              options={options}
              value={deliveryRadiusKm}
              onChange={(km) => onChange({ deliveryRadiusKm: km })}
            />
          </Field>
        </View>
      )}
    </View>
  );
};

export default Handover;
