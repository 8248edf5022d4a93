import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrders } from '../../controllers/orders';
import { formatDate } from '../../helpers/format';
import Button from '../Button';
import Notice from '../Notice';
import RateOrderSheet from './RateOrderSheet';

/** Shows only while the user has a completed order at this stall that they have not rated. */
const RatePrompt = ({ stallId, className = '' }) => {
  const { t } = useTranslation();
  const [order] = useOrders({ stallId, unrated: true, limit: 1 }).items;
  const [isRating, setRating] = useState(false);
  if (!order) return null;
  return (
    <>
      <Notice
        icon="star"
        message={t('orders.ratePrompt', { date: formatDate(order.createdAt) })}
        className={`rounded-card py-2 ${className}`}
        end={<Button small title={t('orders.do.rate')} onPress={() => setRating(true)} />}
      />
      <RateOrderSheet key={order.id} order={order} visible={isRating} onClose={() => setRating(false)} />
    </>
  );
};

export default RatePrompt;
