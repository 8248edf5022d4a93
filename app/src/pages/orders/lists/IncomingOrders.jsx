import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import TextTabs from '../../../components/TextTabs';
import { useOrderSummary } from '../../../controllers/orders';
import OrderList from './OrderList';

const IncomingOrders = () => {
  const { t } = useTranslation();
  const [group, setGroup] = useState('new');
  const { waiting, open } = useOrderSummary().data ?? {};
  const tabs = Object.entries({ new: waiting, active: open, past: 0 }).map(([value, badge]) => ({
    value,
    badge,
    label: t(`orders.groups.${value}`),
  }));
  return (
    <Screen title={t('orders.incoming')}>
      <TextTabs tabs={tabs} value={group} onChange={setGroup} />
      <OrderList key={group} side="seller" group={group} empty={{ message: t(`orders.empty.${group}`) }} />
    </Screen>
  );
};

export default IncomingOrders;
