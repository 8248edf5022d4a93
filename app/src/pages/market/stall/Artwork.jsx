import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isAvailable } from '../../../../../domain/products.js';
import Picture from '../../../components/Picture';
import Price from '../../../components/product/Price';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';

/** A work in an artist's gallery, shown whole. */
const Artwork = ({ product }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Product', { productId: product.id })} className="gap-0.5 px-4 py-2">
      <Picture thumb url={product.pictureUrl} contentFit="contain" className="mb-1.5 h-60 rounded-card bg-quiet" />
      <Text variant="title" bold>
        {product.title}
      </Text>
      {isAvailable(product) ? <Price product={product} /> : <Tag label={t('discovery.soldOut')} />}
    </Touchable>
  );
};

export default Artwork;
