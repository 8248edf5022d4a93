import PagedList from '../../../components/PagedList';
import { useOrders } from '../../../controllers/orders';
import OrderRow from './OrderRow';

const OrderList = ({ side, group, empty }) => (
  <PagedList
    query={useOrders({ as: side, group })}
    empty={{ icon: 'receipt-outline', ...empty }}
    renderItem={({ item }) => <OrderRow order={item} side={side} />}
  />
);

export default OrderList;
