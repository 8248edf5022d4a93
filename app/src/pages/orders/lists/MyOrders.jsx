import { useTranslation } from 'react-i18next';
import CartButton from '../../../components/orders/CartButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { openPath } from '../../../helpers/links';
import { useMe } from '../../../repository/session';
import OrderList from './OrderList';

const MyOrders = ({ navigation }) => {
  const { t } = useTranslation();
  const isSeller = useMe().roles.includes('seller');
  const action = { title: t('cart.browse'), onPress: () => openPath('/market') };
  return (
    <Screen title={t('orders.mine')} actions={<CartButton />}>
      {isSeller && (
        <Row
          icon="storefront-outline"
          title={t('orders.incoming')}
          className="border-b border-hairline"
          onPress={() => navigation.navigate('IncomingOrders')}
        />
      )}
      <OrderList side="buyer" empty={{ title: t('orders.empty.mine'), message: t('orders.empty.mineHint'), action }} />
    </Screen>
  );
};

export default MyOrders;
