import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Picture from '../../../components/Picture';
import Text from '../../../components/Text';
import { useProduct } from '../../../controllers/discovery';
import { priceLabel } from '../../../helpers/product-label';

/** The product that the next message will be about. */
const AttachedProduct = ({ id }) => {
  const { t } = useTranslation();
  const product = useProduct(id).data;
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-quiet p-1.5">
      <Picture url={product?.pictureUrl} thumb icon="pricetag-outline" className="h-11 w-11 rounded-field" />
      <View className="flex-1">
        <Text bold color="heading" numberOfLines={1}>
          {product?.title ?? t('offers.aProduct')}
        </Text>
        {product && <Text color="primary">{priceLabel(product)}</Text>}
      </View>
    </View>
  );
};

export default AttachedProduct;
