import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { distanceKm } from '../../../../../domain/geo.js';
import Button from '../../../components/Button';
import MapView from '../../../components/map/MapView';
import Text from '../../../components/Text';
import { formatDistance } from '../../../helpers/format';
import Section from '../Section';

/** Where the order changes hands. The map costs data, so it waits to be asked for. */
const Destination = ({ order: { fulfilment, stall, address, landmark, pin }, role }) => {
  const { t } = useTranslation();
  const [showsMap, setShowsMap] = useState(false);
  const isDelivery = fulfilment === 'delivery';
  const distance = pin && t('orders.fromStall', { distance: formatDistance(distanceKm(stall, pin)) });
  const details = isDelivery ? [landmark, distance] : [stall.landmark];
  const markers = [{ ...stall, label: stall.name, icon: 'storefront' }, pin && { ...pin, id: 'buyer', icon: 'home' }];
  const hasMap = isDelivery ? Boolean(pin) : role === 'buyer';

  return (
    <Section title={t(`orders.${fulfilment}`)}>
      <View className="-mt-1 flex-row items-center gap-2">
        <View className="flex-1">
          <Text selectable color="heading">
            {isDelivery ? (address ?? t('orders.addressErased')) : t('checkout.atStall')}
          </Text>
          {details.some(Boolean) && <Text color="secondary">{details.filter(Boolean).join(' · ')}</Text>}
        </View>
        {hasMap && !showsMap && (
          <Button small variant="quiet" icon="map-outline" title={t('orders.map')} onPress={() => setShowsMap(true)} />
        )}
      </View>
      {showsMap && <MapView height={200} markers={markers.filter(Boolean)} />}
    </Section>
  );
};

export default Destination;
