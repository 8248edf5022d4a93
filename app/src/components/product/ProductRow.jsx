import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../IconButton';
import Rating from '../Rating';
import Stepper from '../Stepper';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';
import Price from './Price';
import ProductPicture from './ProductPicture';
import { useBuying } from './use-buying';

/** A product in a list, with its stepper. `note` is a line beneath; `onUse` hears of it being opened or added. */
const ProductRow = ({ product, stall = product.stall, note, onUse }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isMine, onSale, qty, max, setQty } = useBuying(product, stall);

  const open = () => {
    onUse?.();
    navigation.navigate('Product', { productId: product.id });
  };
  const add = () => {
    onUse?.();
    setQty(1);
  };
  const control = qty ? (
    <Stepper value={qty} min={0} max={max} label={product.title} onChange={setQty} />
  ) : (
    <IconButton icon="add" variant="tint" label={t('discovery.add', { title: product.title })} onPress={add} />
  );

  return (
    <View className="flex-row items-center gap-2 px-4">
      <Touchable onPress={open} className="flex-1 flex-row items-center gap-3 py-2">
        <ProductPicture
          thumb
          url={product.pictureUrl}
          className={`h-16 w-16 rounded-card ${onSale ? '' : 'opacity-50'}`}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="title" numberOfLines={2}>
            {product.title}
          </Text>
          <Price product={product} />
          {product.ratingCount > 0 && <Rating average={product.ratingAvg} count={product.ratingCount} />}
          {Boolean(note) && (
            <Text variant="meta" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      <View>{onSale ? !isMine && control : <Tag label={t('discovery.soldOut')} />}</View>
    </View>
  );
};

export default memo(ProductRow);
