import clsx from 'clsx';
import { ScrollView, View } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** Jumps to a section, shown by its `icon` or `caption`. At 48 wide, a cut-off one hints that the bar scrolls. */
const SectionBar = ({ sections, current, onChoose }) => (
  <View className="border-t border-hairline">
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
      {sections.map(({ key, title, icon, caption }) => {
        const chosen = key === current;
        const ink = chosen ? 'onTint' : 'secondary';
        return (
          <Touchable
            key={key}
            role="tab"
            label={title}
            aria-selected={chosen}
            onPress={() => onChoose(key)}
            className="min-h-11 min-w-12 grow items-center justify-center"
          >
            <View className={clsx('min-h-8 justify-center rounded-full px-2.5', chosen && 'bg-tint')}>
              {icon ? (
                <Icon name={icon} size={20} color={ink} />
              ) : (
                <Text variant="meta" bold color={ink}>
                  {caption}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  </View>
);

export default SectionBar;
