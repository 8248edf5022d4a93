import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen, orderNumber, sideOf } from '../../../../../domain/orders/steps.js';
import Button from '../../../components/Button';
import { openMenu } from '../../../components/dialogs';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import RateOrderSheet from '../../../components/orders/RateOrderSheet';
import ReviewOf from '../../../components/ratings/ReviewOf';
import Screen from '../../../components/Screen';
import { useMe } from '../../../repository/session';
import Section from '../Section';
import AdjustSheet from './AdjustSheet';
import CancelSheet from './CancelSheet';
import Destination from './Destination';
import DirectPayment from './DirectPayment';
import OrderBill from './OrderBill';
import Parties from './Parties';
import ProblemSheet from './ProblemSheet';
import Status from './Status';
import Timeline from './Timeline';
import { useOrderActions } from './use-order-actions';

const OrderDetails = ({ order, firstSheet }) => {
  const { t } = useTranslation();
  const role = sideOf(order, useMe().id) ?? 'moderator';
  const [sheet, setSheet] = useState(firstSheet === 'rate' && !order.stars ? firstSheet : null);
  const { main, second, menu, may, standInChoice } = useOrderActions(order, role, setSheet);
  const sheetProps = (name) => ({ order, role, visible: sheet === name, onClose: () => setSheet(null) });
  // A buyer who is waiting looks for the progress first, and a seller for what to pack.
  const isFollowing = role === 'buyer' && isOpen(order);
  const progress = (
    <Section title={t('orders.progress')}>
      <Timeline order={order} />
    </Section>
  );

  return (
    <Screen
      scroll
      title={t('orders.numbered', { number: orderNumber(order.id) })}
      actions={
        menu.length > 0 && (
          <IconButton icon="ellipsis-vertical" label={t('common.options')} onPress={() => openMenu({ items: menu })} />
        )
      }
      footer={
        (main || second) && (
          <>
            {main && <Button {...main} />}
            {second && <Button small variant="text" {...second} />}
          </>
        )
      }
    >
      <Status order={order} role={role} />
      {standInChoice}
      {order.isUnderReview && <Notice tone="warning" icon="shield-outline" message={t('orders.underReview')} />}
      {role === 'buyer' && <DirectPayment order={order} />}
      <Parties order={order} role={role} />
      {Boolean(order.stars) && role !== 'moderator' && (
        <Section title={t('orders.rating')}>
          <ReviewOf sourceId={order.id} />
        </Section>
      )}
      {isFollowing && progress}
      <Section title={t('orders.items')}>
        <OrderBill order={order} />
        {Boolean(order.note) && <Notice icon="chatbox-ellipses-outline" message={order.note} />}
      </Section>
      {role !== 'moderator' && order.status !== 'cancelled' && <Destination order={order} role={role} />}
      {!isFollowing && progress}
      {may('cancel') && <CancelSheet {...sheetProps('cancel')} />}
      {may('adjust') && sheet === 'adjust' && <AdjustSheet {...sheetProps('adjust')} />}
      {may('report') && <ProblemSheet {...sheetProps('report')} />}
      {role === 'buyer' && <RateOrderSheet {...sheetProps('rate')} />}
    </Screen>
  );
};

export default OrderDetails;
