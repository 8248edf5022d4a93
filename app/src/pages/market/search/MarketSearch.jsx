import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Header from '../../../components/Header';
import CartBar from '../../../components/orders/CartBar';
import CartButton from '../../../components/orders/CartButton';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { useSettled } from '../../../components/use-settled';
import { useStallCart } from '../../../controllers/cart';
import { rememberSearch, useMarketScope, useStall } from '../../../controllers/discovery';
import FilterChips from '../FilterChips';
import Results from './Results';
import Suggestions from './Suggestions';

/** Searches the whole market or, with a `stallId`, one stall. */
const MarketSearch = ({ route }) => {
  const { t } = useTranslation();
  const stallId = route.params?.stallId;
  const stall = useStall(stallId).data;
  const { country, params } = useMarketScope();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({ openNow: false });
  const q = useSettled(text.trim());
  const { count } = useStallCart(stallId);

  const header = (
    <Header actions={<CartButton />}>
      <SearchField
        autoFocus
        className="flex-1"
        placeholder={t(stallId ? 'discovery.searchStall' : 'discovery.search')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => text.trim() && rememberSearch(text.trim())}
      />
    </Header>
  );

  return (
    <Screen header={header} footer={count > 0 && <CartBar stallId={stallId} />}>
      {!stallId && (
        <View className="py-1">
          <FilterChips filters={filters} onChange={setFilters} />
        </View>
      )}
      {q && text ? (
        <Results params={stallId ? { q, stallId, country: stall?.country } : { q, ...params, ...filters }} />
      ) : (
        <Suggestions country={stall?.country ?? country} onPick={setText} />
      )}
    </Screen>
  );
};

export default MarketSearch;
