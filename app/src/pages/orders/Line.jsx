import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lineTotal } from '../../../../domain/orders/totals.js';
import { formatMoney } from '../../helpers/format';
import Picture from '../../components/Picture';
import Text from '../../components/Text';
import { quantityOf } from './wording';

const STRUCK = { textDecorationLine: 'line-through' };

/** One line of a cart, an order or an offer. Children go beneath its words. */
const Line = ({ item, currency, size = 44, children }) => {
  const { t } = useTranslation();
  const { title, qty, orderedQty = qty, priceMinor, listPriceMinor = priceMinor } = item;
  const detail = qty === 0 ? t('orders.dropped') : quantityOf(item);
  return (
    <View className="flex-row gap-3">
      <Picture
        url={item.pictureUrl}
        thumb
        icon="basket-outline"
        className="rounded-field"
        style={{ width: size, height: size }}
      />
      <View className="flex-1 justify-center gap-1">
        <View className="flex-row flex-wrap gap-x-2">
          <View className="min-w-24 flex-1">
            <Text color={qty === 0 ? 'secondary' : 'heading'} numberOfLines={2} style={qty === 0 && STRUCK}>
              {title}
            </Text>
            <Text variant="meta">
              {qty > 0 && qty < orderedQty ? t('orders.reduced', { detail, count: orderedQty }) : detail}
            </Text>
          </View>
          {qty > 0 && (
            <View className="items-end">
              <Text bold color="heading">
                {formatMoney(lineTotal(item), currency)}
              </Text>
              {listPriceMinor > priceMinor && (
                <Text variant="meta" style={STRUCK}>
                  {formatMoney(qty * listPriceMinor, currency)}
                </Text>
              )}
            </View>
          )}
        </View>
        {children}
      </View>
    </View>
  );
};

export default Line;
