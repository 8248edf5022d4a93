import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { orderNumber } from '../../../../../domain/orders/steps.js';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import StageTag from '../StageTag';
import { useOrderSteps } from '../use-order-steps';
import { counterpartOf, paymentOf, quantityOf } from '../wording';
import Picture from '../../../components/Picture';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { formatMoney, formatWhen } from '../../../helpers/format';
import { useOrderAgain } from '../use-order-again';

/** An order in a list, with its next step a tap away. */
const OrderRow = ({ order, side }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { buttons, may } = useOrderSteps(order, side);
  const orderAgain = useOrderAgain(order);
  const name = counterpartOf(order, side);
  const lines = order.items.filter(({ qty }) => qty > 0);
  const open = (params) => navigation.navigate('Order', { id: order.id, ...params });
  const rate = may('rate') && { title: t('orders.do.rate'), onPress: () => open({ sheet: 'rate' }) };
  const button =
    side === 'seller' ? buttons[0] : rate || (order.status === 'completed' && { ...orderAgain, variant: 'quiet' });

  return (
    <View className="gap-2 border-b border-hairline px-4 py-3">
      <Touchable className="flex-row gap-3" onPress={() => open()}>
        {side === 'seller' ? (
          <Avatar name={order.buyer.name} url={order.buyer.photoUrl} />
        ) : (
          <Picture url={lines[0].pictureUrl} thumb icon="basket-outline" className="h-12 w-12 rounded-card" />
        )}
        <View className="flex-1 gap-1">
          <View className="flex-row gap-2">
            <Text variant="title" bold numberOfLines={1} className="flex-1">
              {name}
            </Text>
            <Text variant="title" bold color="primary">
              {formatMoney(order.totalMinor, order.currency)}
            </Text>
          </View>
          <Text numberOfLines={side === 'seller' ? 4 : 1}>
            {lines.map((item) => `${item.title} (${quantityOf(item)})`).join(', ')}
          </Text>
          <Text variant="meta">
            {[
              `#${orderNumber(order.id)}`,
              formatWhen(order.createdAt),
              t(`orders.${order.fulfilment}`),
              side === 'seller' && paymentOf(order),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-2 ps-[60px]">
        <View>
          <StageTag order={order} side={side} />
        </View>
        {button && <Button small {...button} />}
      </View>
    </View>
  );
};

export default memo(OrderRow);
