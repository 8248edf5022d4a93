import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpenNow } from '../../../../domain/opening-hours.js';
import Icon from '../../components/Icon';
import ProductPicture from '../../components/product/ProductPicture';
import Rating from '../../components/Rating';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useKnownPosition } from '../../controllers/position';
import { CATEGORY_ICONS, distanceTo, joinFacts } from './stall-facts';

const StallRow = ({ stall, onUse }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pin = useKnownPosition();
  const { goods = [] } = stall;
  const picture = stall.photoUrl ?? goods.find(({ pictureUrl }) => pictureUrl)?.pictureUrl;
  const note = goods.map(({ title }) => title).join(', ') || stall.landmark;
  const isOpen = isOpenNow(stall, Date.now());

  const open = () => {
    onUse?.();
    navigation.navigate('Stall', { stallId: stall.id });
  };

  return (
    <Touchable onPress={open} className="flex-row items-center gap-3 px-4 py-2">
      {picture ? (
        <ProductPicture thumb url={picture} className="h-[72px] w-[72px] rounded-card" />
      ) : (
        <View className="h-[72px] w-[72px] items-center justify-center rounded-card bg-tint">
          <Icon name={CATEGORY_ICONS[stall.category]} size={30} color="onTint" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="title" bold numberOfLines={1}>
          {stall.name}
        </Text>
        <View className="flex-row items-center gap-2">
          <Rating average={stall.ratingAvg} count={stall.ratingCount} />
          <Text color="secondary" numberOfLines={1} className="flex-1">
            <Text color={isOpen ? 'success' : 'error'}>{t(isOpen ? 'discovery.open' : 'discovery.closed')}</Text>
            {` · ${joinFacts(t(`stallCategories.${stall.category}`), distanceTo(stall, pin))}`}
          </Text>
        </View>
        {Boolean(note) && (
          <Text variant="meta" numberOfLines={1}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

export default memo(StallRow);
