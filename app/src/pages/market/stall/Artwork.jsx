import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isAvailable } from '../../../../../domain/products.js';
import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import Price from '../../../components/product/Price';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';

/** A work in an artist's gallery, shown whole. Its picture opens full screen, and its title leads to buying it. */
const Artwork = ({ product, onView }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-1.5 px-4 py-2">
      <Touchable
        label={t('gallery.view', { title: product.title })}
        disabled={!product.pictureUrl}
        onPress={() => onView(product)}
      >
        <Picture thumb url={product.pictureUrl} contentFit="contain" className="h-60 rounded-card bg-quiet" />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('Product', { productId: product.id })}
        className="min-h-11 flex-row items-center"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="title" bold>
            {product.title}
          </Text>
          {isAvailable(product) ? <Price product={product} /> : <Tag label={t('discovery.soldOut')} />}
        </View>
        <Icon name="chevron-forward" size={18} color="idle" />
      </Touchable>
    </View>
  );
};

export default Artwork;
