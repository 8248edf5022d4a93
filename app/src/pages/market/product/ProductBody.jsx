import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isLowOnStock } from '../../../../../domain/products.js';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import CartBar from '../../../components/orders/CartBar';
import { useProductTalk } from '../../../components/orders/use-product-talk';
import Price from '../../../components/product/Price';
import { useBuying } from '../../../components/product/use-buying';
import Rating from '../../../components/Rating';
import Reviews from '../../../components/ratings/Reviews';
import SectionTitle from '../../../components/SectionTitle';
import Stepper from '../../../components/Stepper';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { formatMoney } from '../../../helpers/format';
import StallTerms from '../stall/StallTerms';
import StallRow from '../StallRow';
import Photos from './Photos';

const ProductBody = ({ product }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stall } = product;
  const { isMine, onSale, qty, max, setQty } = useBuying(product);
  const { messageSeller, nameAPrice, busy } = useProductTalk();
  const [wanted, setWanted] = useState(1);
  // Once it is in the cart, the stepper changes the cart itself.
  const quantity = qty || Math.min(wanted, max);
  const goneLabel = t(product.isArchived ? 'discovery.noLongerSold' : 'discovery.soldOut');

  const mainAction = () => {
    if (isMine)
      return <Button variant="tint" title={t('discovery.manage')} onPress={() => navigation.navigate('MyStall')} />;
    if (!onSale) return <Button variant="quiet" disabled title={goneLabel} />;
    return qty ? (
      <CartBar stallId={stall.id} />
    ) : (
      <Button title={t('discovery.addToCart')} onPress={() => setQty(quantity)} />
    );
  };

  return (
    <>
      <ScrollView contentContainerClassName="gap-3 py-4">
        <Photos product={product} />
        <View className="gap-1 px-4">
          <Text variant="header">{product.title}</Text>
          <Price product={product} variant="heading" />
          {product.ratingCount > 0 && <Rating average={product.ratingAvg} count={product.ratingCount} />}
          {onSale && isLowOnStock(product) && (
            <Tag tone="warning" label={t('discovery.left', { count: product.stock })} />
          )}
        </View>
        {onSale && !isMine && (
          <View className="gap-3 px-4">
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text bold color="heading">
                  {t('discovery.quantity')}
                </Text>
                <Text color="secondary">
                  {t('discovery.total', { total: formatMoney(quantity * product.priceMinor, product.currency) })}
                </Text>
              </View>
              <Stepper
                value={quantity}
                min={qty ? 0 : 1}
                max={max}
                label={product.title}
                onChange={qty ? setQty : setWanted}
              />
            </View>
            <Button
              small
              variant="quiet"
              icon="pricetag-outline"
              title={t('discovery.nameAPrice')}
              disabled={busy}
              onPress={() => nameAPrice({ stall, product })}
            />
          </View>
        )}
        {Boolean(product.description) && <Text className="px-4">{product.description}</Text>}
        <View className="border-t border-hairline">
          <SectionTitle title={t('discovery.soldBy')} className="px-4" />
          <StallRow stall={stall} />
          <StallTerms stall={stall} />
        </View>
        {product.ratingCount > 0 && (
          <View className="border-t border-hairline px-4">
            <SectionTitle title={t('discovery.reviews')} className="" />
            <Reviews targetType="product" targetId={product.id} />
          </View>
        )}
      </ScrollView>
      <View className="flex-row items-center gap-2 border-t border-hairline px-4 py-3">
        <View className="flex-1">{mainAction()}</View>
        {!isMine && (
          <IconButton
            icon="chatbubble-outline"
            variant="quiet"
            label={t('discovery.messageSeller')}
            disabled={busy}
            onPress={() => messageSeller({ stall, product })}
            className="h-[50px] w-[50px]"
          />
        )}
      </View>
    </>
  );
};

export default ProductBody;
