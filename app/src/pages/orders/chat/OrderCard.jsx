import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { orderNumber, sideOf } from '../../../../../domain/orders/steps.js';
import { useMe } from '../../../repository/session';
import Button from '../../../components/Button';
import Stars from '../../../components/Stars';
import DealCard from './DealCard';
import StageTag from '../StageTag';
import { useOrderSteps } from '../use-order-steps';
import { paymentOf } from '../wording';

/** An order in its chat. Only the server writes this card, so what it says of payment can be believed. */
const OrderCard = ({ data: order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const side = sideOf(order, useMe().id);
  const { buttons, may } = useOrderSteps(order, side);
  const open = (params) => navigation.navigate('Order', { id: order.id, ...params });
  return (
    <DealCard
      title={t('orders.numbered', { number: orderNumber(order.id) })}
      tag={<StageTag order={order} side={side} />}
      deal={order}
      facts={order.status !== 'cancelled' && `${t(`orders.${order.fulfilment}`)} · ${paymentOf(order)}`}
      onPress={() => open()}
    >
      {Boolean(order.stars) && <Stars value={order.stars} size={18} />}
      {side === 'seller' && buttons[0] && <Button small {...buttons[0]} />}
      {may('rate') && <Button small title={t('orders.do.rate')} onPress={() => open({ sheet: 'rate' })} />}
      <Button small variant="quiet" title={t('orders.view')} onPress={() => open()} />
    </DealCard>
  );
};

export default OrderCard;
