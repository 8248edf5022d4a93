import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { isAvailable, isLowOnStock } from '../../../../../domain/products.js';
import { foldForSearch } from '../../../../../domain/text.js';
import Button from '../../../components/Button';
import Chips from '../../../components/Chips';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import ArchivedRow from './ArchivedRow';
import CountSheet from './CountSheet';
import Overview from './Overview';
import PricesChecked from './PricesChecked';
import TodayRow from './TodayRow';

const SEARCH_FROM = 20;
const FILTERS = {
  all: ({ isArchived }) => !isArchived,
  low: (product) => isLowOnStock(product) && isAvailable(product),
  soldOut: (product) => !product.isArchived && !isAvailable(product),
  archived: ({ isArchived }) => isArchived,
};

const Today = ({ stall, products, isLive }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const [counting, setCounting] = useState(null);
  const edit = useCallback((productId) => navigation.navigate('ProductEditor', { productId }), [navigation]);

  const shown = useMemo(() => {
    const wanted = foldForSearch(search);
    return products.filter((each) => FILTERS[filter](each) && (!wanted || foldForSearch(each.title).includes(wanted)));
  }, [products, filter, search]);

  const filters = Object.entries(FILTERS).flatMap(([value, matches]) => {
    const count = products.filter(matches).length;
    return count || value === filter || value === 'all'
      ? { value, label: t(`myStall.filters.${value}`, { count }) }
      : [];
  });

  const header = (
    <View>
      <Overview stall={stall} products={products} isLive={isLive} />
      {products.length > 0 && (
        <View className="gap-1 border-b border-hairline pb-1">
          <PricesChecked stall={stall} />
          {products.length >= SEARCH_FROM && (
            <SearchField className="mx-4" value={search} onChangeText={setSearch} placeholder={t('myStall.search')} />
          )}
          <Chips options={filters} value={filter} onChange={setFilter} />
        </View>
      )}
    </View>
  );

  const footer = (
    <View className="flex-row gap-2">
      <Button variant="tint" title={t('myStall.addOne')} onPress={() => edit('new')} className="shrink grow" />
      <Button title={t('myStall.addMany')} onPress={() => navigation.navigate('StockStall')} className="shrink grow" />
    </View>
  );
  const settings = (
    <IconButton
      icon="settings-outline"
      label={t('myStall.settings.title')}
      onPress={() => navigation.navigate('StallSettings')}
    />
  );

  return (
    <Screen title={t('myStall.title')} actions={settings} footer={footer}>
      <FlatList
        data={shown}
        keyExtractor={({ id }) => id}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        // Android would take the focus from a price as its row is clipped by the keyboard.
        removeClippedSubviews={false}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={products.length ? 'search-outline' : 'basket-outline'}
            message={t(products.length ? 'myStall.noMatch' : 'myStall.empty')}
          />
        }
        renderItem={({ item }) =>
          item.isArchived ? (
            <ArchivedRow product={item} />
          ) : (
            <TodayRow product={item} country={stall.country} onEdit={edit} onCount={setCounting} />
          )
        }
      />
      {counting && <CountSheet product={counting} onClose={() => setCounting(null)} />}
    </Screen>
  );
};

export default Today;
