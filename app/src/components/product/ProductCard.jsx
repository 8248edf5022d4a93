import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProduct } from '../../controllers/discovery';
import { errorText } from '../../helpers/i18n';
import Icon from '../Icon';
import Spinner from '../Spinner';
import Text from '../Text';
import ProductBlock from './ProductBlock';

/** A ProductBlock for a chat message or a post. It has only an id, so the price shown is always the server's. */
const ProductCard = ({ productId, className = '', ...block }) => {
  const { t } = useTranslation();
  const { data, error, isPaused } = useProduct(productId);
  const trouble = error ? errorText(error) : isPaused && t('common.notSaved');
  return (
    <View className={`rounded-card border border-hairline bg-surface p-2 ${className}`}>
      {data ? (
        <ProductBlock product={data} {...block} />
      ) : (
        <View className="min-h-20 flex-row items-center justify-center gap-2 px-2">
          {trouble ? <Icon name="pricetag-outline" color="idle" /> : <Spinner />}
          <Text color="secondary" className="shrink">
            {trouble || t('common.loading')}
          </Text>
        </View>
      )}
    </View>
  );
};

export default ProductCard;
