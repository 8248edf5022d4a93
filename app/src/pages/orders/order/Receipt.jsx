import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import StageTag from '../StageTag';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useOrder } from '../../../controllers/orders';
import { shareText } from '../../../helpers/share';
import OrderBill from './OrderBill';
import { receiptHeading, receiptText } from './receipt-text';

const Receipt = ({ route }) => {
  const { t } = useTranslation();
  const query = useOrder(route.params.id);
  const share = () => shareText(receiptText(query.data));
  return (
    <Screen
      scroll
      title={t('orders.receipt.title')}
      footer={query.data && <Button icon="share-social-outline" title={t('orders.receipt.share')} onPress={share} />}
    >
      <Resource query={query}>
        {(order) => (
          <>
            <View className="gap-3 rounded-card border border-field-border p-4">
              <View className="items-center gap-1 border-b border-dashed border-field-border pb-4">
                <Avatar url={order.stall.photoUrl} name={order.stall.name} icon="storefront" />
                <Text variant="header" className="text-center">
                  {order.stall.name}
                </Text>
                <Text variant="meta">{receiptHeading(order)}</Text>
                <View>
                  <StageTag order={order} />
                </View>
              </View>
              <OrderBill order={order} />
            </View>
            <Text variant="meta" className="text-center">
              {t('orders.receipt.proof')}
            </Text>
          </>
        )}
      </Resource>
    </Screen>
  );
};

export default Receipt;
