import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hoursLabel } from '../../../../../domain/product-words.js';
import Row from '../../../components/Row';
import { deliveryLabel } from '../stall-facts';

/** When a stall trades, and how its goods and their price change hands. */
const StallTerms = ({ stall }) => {
  const { t } = useTranslation();
  return (
    <View>
      {stall.hours && <Row icon="time-outline" title={hoursLabel(stall.hours, t)} />}
      {stall.offersPickup && <Row icon="bag-handle-outline" title={t('discovery.pickup')} />}
      {stall.offersDelivery && <Row icon="bicycle-outline" title={deliveryLabel(stall)} />}
      {stall.acceptsDirect && <Row icon="cash-outline" title={t('discovery.directPayment')} />}
    </View>
  );
};

export default StallTerms;
