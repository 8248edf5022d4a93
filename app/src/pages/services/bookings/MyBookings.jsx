import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import TextTabs from '../../../components/TextTabs';
import BookingList from './BookingList';

const MyBookings = ({ route, navigation }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState(route.params?.tab === 'past' ? 'past' : 'open');
  const tabs = ['open', 'past'].map((value) => ({ value, label: t(`bookings.tabs.${value}`) }));
  const find = { title: t('bookings.find'), onPress: () => navigation.popTo('Services') };
  return (
    <Screen title={t('bookings.mine')}>
      <TextTabs tabs={tabs} value={tab} onChange={setTab} />
      <BookingList key={tab} as="customer" open={tab === 'open'} action={find} />
    </Screen>
  );
};

export default MyBookings;
