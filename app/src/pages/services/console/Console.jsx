import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPromoted } from '../../../../../domain/products.js';
import Button from '../../../components/Button';
import PagedList from '../../../components/PagedList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import TextTabs from '../../../components/TextTabs';
import { useBookings } from '../../../controllers/bookings';
import { useOwnProvider } from '../../../controllers/services';
import { formatDate } from '../../../helpers/format';
import { joinFacts } from '../../market/stall-facts';
import BookingList from '../bookings/BookingList';
import { priceOf, SERVICE_ICONS } from '../facts';

const Console = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useOwnProvider();
  const open = useBookings('provider', true).items;
  const [tab, setTab] = useState(['open', 'past'].includes(route.params?.tab) ? route.params.tab : 'services');
  const verification = query.data?.verification;

  const tabs = [
    { value: 'services', label: t('services.title') },
    { value: 'open', label: t('bookings.title'), badge: open.filter(({ status }) => status === 'requested').length },
    { value: 'past', label: t('bookings.tabs.past') },
  ];
  const edit = (id) => navigation.navigate('ServiceEditor', { id });
  const renderService = ({ item }) => (
    <Row
      icon={SERVICE_ICONS[item.category]}
      title={item.title}
      subtitle={joinFacts(
        priceOf(item),
        isPromoted(item, new Date()) && t('promotion.until', { date: formatDate(item.promotedUntil) }),
      )}
      onPress={() => edit(item.id)}
    />
  );

  return (
    <Screen
      title={t('services.mine')}
      footer={tab === 'services' && <Button icon="add" title={t('services.add')} onPress={() => edit('new')} />}
    >
      {verification && (
        <Row
          icon={verification === 'verified' ? 'shield-checkmark' : 'shield-outline'}
          title={t(`credentials.${verification}.title`)}
          subtitle={t(`credentials.${verification}.next`)}
          destructive={verification === 'rejected'}
          className="mx-4 my-3 rounded-card border border-field-border"
          onPress={() => navigation.navigate('Credentials')}
        />
      )}
      <TextTabs tabs={tabs} value={tab} onChange={setTab} />
      {tab === 'services' ? (
        <PagedList
          query={query}
          items={query.data?.services ?? []}
          renderItem={renderService}
          empty={{ icon: 'construct-outline', message: t('services.noneMine') }}
        />
      ) : (
        <BookingList key={tab} as="provider" open={tab === 'open'} />
      )}
    </Screen>
  );
};

export default Console;
