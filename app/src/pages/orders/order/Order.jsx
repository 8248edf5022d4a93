import { useTranslation } from 'react-i18next';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import { useOrder } from '../../../controllers/orders';
import OrderDetails from './OrderDetails';

const Order = ({ route }) => {
  const { t } = useTranslation();
  const order = useOrder(route.params.id);
  if (order.data) return <OrderDetails key={order.data.id} order={order.data} firstSheet={route.params.sheet} />;
  return (
    <Screen title={t('orders.order')}>
      <Resource query={order} />
    </Screen>
  );
};

export default Order;
