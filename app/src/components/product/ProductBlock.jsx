import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../Button';
import IconButton from '../IconButton';
import { useProductTalk } from '../orders/use-product-talk';
import Rating from '../Rating';
import Text from '../Text';
import Touchable from '../Touchable';
import Price from './Price';
import ProductPicture from './ProductPicture';
import { useBuying } from './use-buying';

/** A product, with its `stall`, that can be bought where it stands. `compact` puts the picture beside the words. */
const ProductBlock = ({ product, compact, withChat = true }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isMine, onSale, qty, setQty } = useBuying(product);
  const { messageSeller, busy } = useProductTalk();

  const pill = qty
    ? { title: t('discovery.inCart', { count: qty }), variant: 'tint', onPress: () => navigation.navigate('Cart') }
    : { title: t('discovery.addToCart'), onPress: () => setQty(1) };

  return (
    <View className="gap-2">
      <Touchable
        onPress={() => navigation.navigate('Product', { productId: product.id })}
        className={compact ? 'flex-row items-center gap-3' : 'gap-2'}
      >
        <ProductPicture
          thumb
          url={product.pictureUrl}
          className={compact ? 'h-20 w-20 rounded-card' : 'aspect-square w-full rounded-card'}
        />
        <View className={compact ? 'flex-1 gap-0.5' : 'gap-0.5'}>
          <Text variant="title" bold numberOfLines={2}>
            {product.title}
          </Text>
          <Price product={product} />
          {product.ratingCount > 0 && <Rating average={product.ratingAvg} count={product.ratingCount} />}
          <Text variant="meta" numberOfLines={1}>
            {product.stall.name}
          </Text>
        </View>
      </Touchable>
      {!isMine && (
        <View className="flex-row items-center gap-2">
          <Button
            small
            className="flex-1"
            {...(onSale ? pill : { title: t('discovery.soldOut'), variant: 'quiet', disabled: true })}
          />
          {withChat && (
            <IconButton
              icon="chatbubble-outline"
              size={20}
              variant="quiet"
              label={t('discovery.messageSeller')}
              disabled={busy}
              onPress={() => messageSeller({ stall: product.stall, product })}
            />
          )}
        </View>
      )}
    </View>
  );
};

export default ProductBlock;
