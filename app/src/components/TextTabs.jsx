import clsx from 'clsx';
import { View } from 'react-native';
import Badge from './Badge';
import Text from './Text';
import Touchable from './Touchable';

/** `tabs` are `{value, label, badge?}`. */
const TextTabs = ({ tabs, value, onChange }) => (
  <View role="tablist" className="flex-row border-b border-hairline">
    {tabs.map((tab) => {
      const chosen = tab.value === value;
      return (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={chosen}
          onPress={() => onChange(tab.value)}
          className="min-h-11 shrink grow px-1"
        >
          <View className="flex-1 flex-row items-center justify-center gap-1.5 pt-1">
            <Text
              bold={chosen}
              color={chosen ? 'primary' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="shrink"
            >
              {tab.label}
            </Text>
            <Badge count={tab.badge} />
          </View>
          <View className={clsx('h-[3px] rounded-t-full', chosen && 'bg-primary')} />
        </Touchable>
      );
    })}
  </View>
);

export default TextTabs;
