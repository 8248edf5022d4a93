import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER_LIMITS } from '../../../../../domain/limits/orders.js';
import { isAvailable } from '../../../../../domain/products.js';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import PagedList from '../../../components/PagedList';
import Picture from '../../../components/Picture';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import { useSettled } from '../../../components/use-settled';
import { useMarketSearch, useStallProducts } from '../../../controllers/discovery';
import { priceLabel } from '../../../helpers/product-label';

const ProductPicker = ({ stall, chosenIds, onAdd, onRemove, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useSettled(text.trim());
  const all = useStallProducts(stall.id);
  const found = useMarketSearch({ q, stallId: stall.id, country: stall.country }, {}).products;
  const query = q ? found : all;

  const renderItem = ({ item: product }) => {
    const checked = chosenIds.includes(product.id);
    return (
      <ChoiceRow
        many
        start={<Picture url={product.pictureUrl} thumb icon="basket-outline" className="h-11 w-11 rounded-field" />}
        title={product.title}
        subtitle={priceLabel(product)}
        checked={checked}
        disabled={!checked && chosenIds.length >= ORDER_LIMITS.linesPerOrder}
        onPress={() => (checked ? onRemove(product.id) : onAdd(product))}
      />
    );
  };

  return (
    <Sheet
      tall
      title={t('offers.chooseProducts')}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={onClose} />}
    >
      <SearchField value={text} onChangeText={setText} placeholder={t('common.search')} className="mx-4 mb-2" />
      <PagedList
        query={query}
        items={query.items.filter(isAvailable)}
        renderItem={renderItem}
        empty={{ icon: 'basket-outline', message: t('offers.noProducts') }}
      />
    </Sheet>
  );
};

export default ProductPicker;
