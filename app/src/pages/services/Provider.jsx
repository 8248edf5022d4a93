import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Avatar from '../../components/Avatar';
import Awaited from '../../components/Awaited';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ProfileHead from '../../components/ProfileHead';
import Rating from '../../components/Rating';
import Reviews from '../../components/ratings/Reviews';
import ReportPersonButton from '../../components/ReportPersonButton';
import Screen from '../../components/Screen';
import TextTabs from '../../components/TextTabs';
import { useProvider } from '../../controllers/services';
import { useMe } from '../../repository/session';
import OfferedService from './OfferedService';
import VerifiedTag from './VerifiedTag';

const Provider = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const query = useProvider(params.id);
  const isMine = useMe().id === params.id;
  const [tab, setTab] = useState(params.tab === 'reviews' ? 'reviews' : 'services');

  const tabs = [
    { value: 'services', label: t('services.title') },
    { value: 'reviews', label: t('discovery.reviews') },
  ];
  const actionFor = ({ id }) =>
    isMine
      ? { title: t('common.edit'), variant: 'tint', onPress: () => navigation.navigate('ServiceEditor', { id }) }
      : { title: t('bookings.request'), onPress: () => navigation.navigate('RequestService', { id }) };
  const listOf = (services) =>
    services.length ? (
      services.map((service) => (
        <OfferedService key={service.id} service={service}>
          <Button small {...actionFor(service)} />
        </OfferedService>
      ))
    ) : (
      <EmptyState icon="construct-outline" message={t('services.noneOffered')} />
    );

  return (
    <Awaited title={t('services.provider')} query={query}>
      {(provider) => (
        <Screen title={t('services.provider')} actions={<ReportPersonButton userId={params.id} />}>
          <ScrollView>
            <ProfileHead
              avatar={<Avatar name={provider.name} url={provider.photoUrl} size={80} />}
              name={provider.name}
              end={<Rating average={provider.ratingAvg} count={provider.ratingCount} />}
            >
              <VerifiedTag provider={provider} />
            </ProfileHead>
            <TextTabs tabs={tabs} value={tab} onChange={setTab} />
            {tab === 'reviews' ? <Reviews targetType="provider" targetId={params.id} /> : listOf(provider.services)}
          </ScrollView>
        </Screen>
      )}
    </Awaited>
  );
};

export default Provider;
