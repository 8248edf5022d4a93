import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Text from './Text';
import Touchable from './Touchable';

/** Labelled promotions, apart from the list beneath them. An item is `{id, start, title, note, onPress}`. */
const PromotedStrip = ({ items }) => {
  const { t } = useTranslation();
  if (!items.length) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow gap-2 px-4 py-2">
      {items.map(({ id, start, title, note, onPress }) => (
        <Touchable
          key={id}
          onPress={onPress}
          className="w-72 grow flex-row items-center gap-3 rounded-card bg-tint p-3"
        >
          {start}
          <View className="flex-1">
            <Text variant="meta" color="onTint">
              {t('promotion.label')}
            </Text>
            <Text variant="title" bold numberOfLines={1}>
              {title}
            </Text>
            <Text color="onTint" numberOfLines={1}>
              {note}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
};

export default PromotedStrip;
