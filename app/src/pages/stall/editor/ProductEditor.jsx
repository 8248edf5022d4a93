import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import WithStall from '../WithStall';
import ProductForm from './ProductForm';

/** `productId` is `new` for a product that is being added. */
const ProductEditor = ({ route: { params } }) => {
  const { t } = useTranslation();
  return (
    <WithStall>
      {({ stall, products }) => {
        const product = products.find(({ id }) => id === params.productId);
        if (product || params.productId === 'new') {
          return <ProductForm stall={stall} products={products} product={product} />;
        }
        return (
          <Screen title={t('myStall.product.edit')}>
            <EmptyState icon="pricetag-outline" message={t('errors.product_not_found')} />
          </Screen>
        );
      }}
    </WithStall>
  );
};

export default ProductEditor;
