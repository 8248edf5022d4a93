import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import ProductPicture from '../../components/product/ProductPicture';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { priceLabel } from '../../helpers/product-label';
import { useColumnWidth } from '../../helpers/theme';

/** It turns only when swiped, so that nobody pays for pictures that they did not ask to see. */
const PromotedBanner = ({ products }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = useColumnWidth();
  const [page, setPage] = useState(0);
  if (!products.length) return null;

  const renderItem = ({ item, index }) => (
    <View className="px-4" style={{ width }}>
      <Touchable
        onPress={() => navigation.navigate('Product', { productId: item.id })}
        className="grow flex-row items-center gap-3 rounded-card bg-primary p-3 ps-4"
      >
        <View className="flex-1">
          <Text variant="meta" color="onPrimary" numberOfLines={1}>
            {t('discovery.promotedBy', { name: item.stall.name })}
          </Text>
          <Text variant="header" color="onPrimary" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="title" color="onPrimary">
            {priceLabel(item)}
          </Text>
        </View>
        <ProductPicture thumb url={index <= page + 1 ? item.pictureUrl : null} className="h-20 w-20 rounded-card" />
      </Touchable>
    </View>
  );

  return (
    <View className="gap-2">
      <FlatList
        horizontal
        pagingEnabled
        data={products}
        extraData={page}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setPage(Math.round(Math.abs(nativeEvent.contentOffset.x) / width))}
      />
      {products.length > 1 && (
        <View aria-hidden className="flex-row justify-center gap-1.5">
          {products.map(({ id }, index) => (
            <View
              key={id}
              className={`h-1.5 rounded-full ${index === page ? 'w-4 bg-primary' : 'w-1.5 bg-field-border'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default PromotedBanner;
