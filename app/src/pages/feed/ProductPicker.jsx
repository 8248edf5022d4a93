import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PagedList from '../../components/PagedList';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { useSettled } from '../../components/use-settled';
import { useTaggableProducts } from '../../controllers/feed-products';
import ProductLine from './ProductLine';

/** A seller's own products at first, and anyone's by search. */
const ProductPicker = ({ takenIds, onPick, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const q = useSettled(search.trim());
  const products = useTaggableProducts(q);
  const pick = (product) => {
    onPick(product);
    onClose();
  };
  return (
    <Sheet tall title={t('feed.tagProduct')} onClose={onClose}>
      <SearchField
        className="mx-4 mb-2"
        value={search}
        onChangeText={setSearch}
        placeholder={t('feed.searchProducts')}
      />
      <PagedList
        query={products}
        items={products.items.filter(({ id }) => !takenIds.includes(id))}
        renderItem={({ item }) => <ProductLine product={item} end={null} onPress={() => pick(item)} />}
        empty={{ icon: 'pricetag-outline', message: t(q ? 'feed.noProducts' : 'feed.findProducts') }}
      />
    </Sheet>
  );
};

export default ProductPicker;
