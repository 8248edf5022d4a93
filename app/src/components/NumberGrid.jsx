import clsx from 'clsx';
import { View } from 'react-native';
import Text from './Text';
import Touchable from './Touchable';

const NumberGrid = ({ options, value, onChange }) => (
  <View className="flex-row flex-wrap">
    {options.map(({ value: own, label }) => (
      <Touchable
        key={own}
        aria-pressed={own === value}
        accessibilityState={{ selected: own === value }}
        className={clsx('min-h-11 w-1/6 items-center justify-center rounded-full', own === value && 'bg-primary')}
        onPress={() => onChange(own)}
      >
        <Text variant="title" bold={own === value} color={own === value ? 'onPrimary' : 'heading'}>
          {label}
        </Text>
      </Touchable>
    ))}
  </View>
);

export default NumberGrid;
