import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STALL_CATEGORIES } from '../../../../domain/stalls.js';
import Chips from '../../components/Chips';
import CountryPill from '../../components/CountryPill';
import Icon from '../../components/Icon';
import CartButton from '../../components/orders/CartButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import Tile from '../../components/Tile';
import Touchable from '../../components/Touchable';
import { useMarketScope, usePromoted, useStalls } from '../../controllers/discovery';
import { useHasStall } from '../../controllers/my-stall';
import FilterChips from './FilterChips';
import PromotedBanner from './PromotedBanner';
import { QUICK_LINKS } from './quick-links';
import StallRow from './StallRow';

const NO_FILTERS = { openNow: false, following: false };
const renderStall = ({ item }) => <StallRow stall={item} />;

const Market = ({ navigation }) => {
  const { t } = useTranslation();
  const { country, setCountry, params } = useMarketScope();
  const [category, setCategory] = useState();
  const [filters, setFilters] = useState(NO_FILTERS);
  const stalls = useStalls({ ...params, category, ...filters });
  const promoted = usePromoted(params);
  const hasStall = useHasStall();

  const showAll = () => {
    setCategory(undefined);
    setFilters(NO_FILTERS);
  };
  const empty =
    category || filters.openNow || filters.following
      ? {
          message: t(filters.following ? 'discovery.noneFollowed' : 'discovery.noneMatch'),
          action: { title: t('discovery.showAll'), variant: 'tint', onPress: showAll },
        }
      : {
          message: t('discovery.noStalls'),
          action: { title: t('discovery.beFirst'), onPress: () => navigation.navigate('MyStall') },
        };

  const header = (
    <View className="pb-1">
      <Touchable
        onPress={() => navigation.navigate('MarketSearch')}
        className="mx-4 mt-3 min-h-11 flex-row items-center gap-2 rounded-full bg-quiet px-4"
      >
        <Icon name="search" size={18} color="secondary" />
        <Text variant="title" color="secondary" numberOfLines={1} className="flex-1">
          {t('discovery.search')}
        </Text>
      </Touchable>
      <View className="flex-row px-2 py-3">
        {QUICK_LINKS.map(({ route, icon, label, withoutStall = label }) => (
          <Tile
            key={route}
            icon={icon}
            label={t(hasStall ? label : withoutStall)}
            className="w-1/4"
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
      <PromotedBanner key={country} products={promoted} />
      <SectionTitle
        title={t('discovery.stalls')}
        className="px-4"
        end={<CountryPill value={country} onChange={setCountry} />}
      />
      <Chips
        options={[undefined, ...STALL_CATEGORIES].map((value) => ({
          value,
          label: t(`discovery.categories.${value ?? 'all'}`),
        }))}
        value={category}
        onChange={setCategory}
      />
      <FilterChips filters={filters} onChange={setFilters} />
    </View>
  );

  return (
    <Screen title={t('tabs.market')} actions={<CartButton />}>
      <PagedList
        query={stalls}
        items={stalls.items}
        header={header}
        renderItem={renderStall}
        initialNumToRender={6}
        empty={{ icon: 'storefront-outline', ...empty }}
      />
    </Screen>
  );
};

export default Market;
