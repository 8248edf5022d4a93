import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenNow } from '../../../../../domain/opening-hours.js';
import Button from '../../../components/Button';
import PagedList from '../../../components/PagedList';
import ProductRow from '../../../components/product/ProductRow';
import SectionTitle from '../../../components/SectionTitle';
import { useLatest } from '../../../components/use-latest';
import { rememberSearch, useMarketSearch } from '../../../controllers/discovery';
import { useKnownPosition } from '../../../controllers/position';
import { distanceTo, joinFacts } from '../stall-facts';
import StallRow from '../StallRow';

const Results = ({ params }) => {
  const { t } = useTranslation();
  const pin = useKnownPosition();
  const [widenedFor, setWidenedFor] = useState(null);
  const allStalls = widenedFor === params.q;
  const { products, stalls } = useMarketSearch(params, { allStalls });
  const remember = useLatest(() => rememberSearch(params.q));

  const noteOf = ({ stall }) =>
    !params.stallId &&
    joinFacts(!isOpenNow(stall, Date.now()) && t('discovery.closed'), distanceTo(stall, pin), stall.name);
  const hasStalls = stalls.items.length > 0;

  const header = hasStalls ? (
    <>
      <SectionTitle title={t('discovery.stalls')} className="px-4" />
      {stalls.items.map((stall) => (
        <StallRow key={stall.id} stall={stall} onUse={remember} />
      ))}
      {stalls.hasNextPage && (
        <Button
          small
          variant="text"
          title={t('discovery.moreStalls')}
          loading={stalls.isFetching}
          onPress={() => (allStalls ? stalls.loadMore() : setWidenedFor(params.q))}
        />
      )}
      {products.items.length > 0 && <SectionTitle title={t('discovery.products')} className="px-4" />}
    </>
  ) : null;

  return (
    <PagedList
      query={products}
      items={products.items}
      header={header}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <ProductRow product={item} note={noteOf(item)} onUse={remember} />}
      empty={
        !hasStalls &&
        !stalls.isFetching && { icon: 'search-outline', message: t('discovery.nothingFound', { text: params.q }) }
      }
    />
  );
};

export default Results;
