import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { MARKET_LIMITS } from '../../../../../domain/limits/market.js';
import { choosePhotos } from '../../../components/choose-photos';
import { openMenu } from '../../../components/dialogs';
import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';

/** A product's photos. The first is the one that lists show. */
const Photos = ({ urls, onChange }) => {
  const { t } = useTranslation();
  const room = MARKET_LIMITS.photosPerProduct - urls.length;
  const add = async () => onChange([...urls, ...(await choosePhotos({ limit: room })).map(({ uri }) => uri)]);

  const offerChanges = (url) => {
    const others = urls.filter((other) => other !== url);
    const lead = {
      icon: 'star-outline',
      label: t('myStall.product.showFirst'),
      onPress: () => onChange([url, ...others]),
    };
    const remove = {
      icon: 'trash-outline',
      label: t('common.remove'),
      destructive: true,
      onPress: () => onChange(others),
    };
    return openMenu({ items: [url !== urls[0] && lead, remove] });
  };

  return (
    <View className="-mx-4">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
        {room > 0 && (
          <Touchable
            label={t('myStall.addPhoto')}
            onPress={add}
            className="h-24 w-24 items-center justify-center gap-1 rounded-card bg-tint px-1"
          >
            <Icon name="camera-outline" size={28} color="onTint" />
            <Text variant="meta" bold color="onTint" className="text-center">
              {t('myStall.addPhoto')}
            </Text>
          </Touchable>
        )}
        {urls.map((url, index) => (
          <Touchable
            key={url}
            label={t('myStall.product.photo', { number: index + 1 })}
            onPress={() => offerChanges(url)}
          >
            <Picture thumb url={url} className="h-24 w-24 rounded-card" />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
};

export default Photos;
