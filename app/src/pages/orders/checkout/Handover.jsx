import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { formatDistance, formatMoney } from '../../../helpers/format';
import DeliveryAddress from './DeliveryAddress';
import { fulfilmentsOf } from './use-checkout-form';

const ICONS = { pickup: 'walk-outline', delivery: 'bicycle-outline' };

/** Pickup or delivery, with what each costs. */
const Handover = ({ form, stall, addresses }) => {
  const { t } = useTranslation();
  const { fulfilment } = form.values;
  const fee = stall.deliveryFeeMinor ? formatMoney(stall.deliveryFeeMinor, stall.currency) : t('checkout.free');
  const radius = stall.deliveryRadiusKm && t('checkout.within', { distance: formatDistance(stall.deliveryRadiusKm) });
  const details = {
    pickup: stall.landmark || t('checkout.atStall'),
    delivery: [fee, radius].filter(Boolean).join(' · '),
  };

  return (
    <>
      <View role="radiogroup" className="flex-row gap-3">
        {fulfilmentsOf(stall).map((way) => {
          const isChosen = way === fulfilment;
          return (
            <Touchable
              key={way}
              role="radio"
              aria-checked={isChosen}
              label={`${t(`orders.${way}`)}, ${details[way]}`}
              onPress={() => form.setFieldValue('fulfilment', way)}
              className={clsx(
                'flex-1 gap-1 rounded-card border p-3',
                isChosen ? 'border-primary bg-tint' : 'border-field-border',
              )}
            >
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Icon name={ICONS[way]} color={isChosen ? 'onTint' : 'secondary'} />
                <Text variant="title" bold color={isChosen ? 'onTint' : 'heading'} className="shrink">
                  {t(`orders.${way}`)}
                </Text>
              </View>
              <Text variant="meta" color={isChosen ? 'onTint' : 'secondary'} numberOfLines={2}>
                {details[way]}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {fulfilment === 'delivery' && <DeliveryAddress form={form} stall={stall} addresses={addresses} />}
    </>
  );
};

export default Handover;
