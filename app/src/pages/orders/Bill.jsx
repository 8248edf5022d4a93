import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemsTotal } from '../../../../domain/orders/totals.js';
import Amount from './Amount';
import Line from './Line';

/** Lines, delivery and the total. Children are more amounts, beneath it. */
const Bill = ({ items, currency, fulfilment, deliveryFeeMinor, children }) => {
  const { t } = useTranslation();
  return (
    <>
      {items.map((item) => (
        <Line key={item.productId} item={item} currency={currency} />
      ))}
      <View className="gap-1.5">
        {fulfilment === 'delivery' && (
          <Amount
            label={t('orders.delivery')}
            minor={deliveryFeeMinor}
            currency={currency}
            text={!deliveryFeeMinor && t('checkout.free')}
          />
        )}
        <Amount isTotal label={t('orders.total')} minor={itemsTotal(items) + deliveryFeeMinor} currency={currency} />
        {children}
      </View>
    </>
  );
};

export default Bill;
