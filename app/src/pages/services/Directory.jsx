import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Chips from '../../components/Chips';
import IconButton from '../../components/IconButton';
import NearMe from '../../components/map/NearMe';
import PagedList from '../../components/PagedList';
import PromotedStrip from '../../components/PromotedStrip';
import Screen from '../../components/Screen';
import { useMarketScope } from '../../controllers/discovery';
import { useDirectory, usePromotedServices } from '../../controllers/services';
import { formatDistance } from '../../helpers/format';
import { joinFacts } from '../market/stall-facts';
import { categoryOptions, priceOf } from './facts';
import ServiceRow from './ServiceRow';

const DISTANCES_KM = [undefined, 5, 20, 50];
const renderService = ({ item }) => <ServiceRow service={item} />;

const Directory = ({ navigation }) => {
  const { t } = useTranslation();
  const { country, lat, lng } = useMarketScope().params;
  const [filters, setFilters] = useState({});
  const params = { country, lat, lng, ...filters };
  const services = useDirectory(params);
  const promoted = usePromotedServices(params);

  const header = (
    <>
      <NearMe country={country} />
      <Chips
        options={[{ value: undefined, label: t('discovery.categories.all') }, ...categoryOptions()]}
        value={filters.category}
        onChange={(category) => setFilters({ ...filters, category })}
      />
      {lat !== undefined && (
        <Chips
          options={DISTANCES_KM.map((km) => ({
            value: km,
            label: km ? formatDistance(km) : t('services.anyDistance'),
          }))}
          value={filters.withinKm}
          onChange={(withinKm) => setFilters({ ...filters, withinKm })}
        />
      )}
      <PromotedStrip
        items={promoted.map(({ provider, ...service }) => ({
          id: service.id,
          start: <Avatar name={provider.name} url={provider.photoUrl} />,
          title: service.title,
          note: joinFacts(provider.name, priceOf(service)),
          onPress: () => navigation.navigate('Provider', { id: provider.userId }),
        }))}
      />
    </>
  );
  const empty =
    filters.category || filters.withinKm
      ? {
          message: t('services.noneMatch'),
          action: { title: t('services.showAll'), variant: 'tint', onPress: () => setFilters({}) },
        }
      : {
          message: t('services.none'),
          action: { title: t('services.offer'), onPress: () => navigation.navigate('ServiceEditor', { id: 'new' }) },
        };

  return (
    <Screen
      title={t('services.title')}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('bookings.mine')}
            onPress={() => navigation.navigate('Bookings')}
          />
          <IconButton
            icon="briefcase-outline"
            label={t('services.mine')}
            onPress={() => navigation.navigate('ProviderConsole')}
          />
        </>
      }
    >
      <PagedList
        query={services}
        header={header}
        renderItem={renderService}
        empty={{ icon: 'construct-outline', ...empty }}
      />
    </Screen>
  );
};

export default Directory;
