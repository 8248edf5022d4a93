import clsx from 'clsx';
import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A list row: an `icon` or a `start` element, words, then a `value` and an `end` element (a chevron if tappable). */
const Row = ({ icon, start, title, subtitle, value, end, destructive, className, ...press }) => {
  const Frame = press.onPress ? Touchable : View;
  const chevron = press.onPress && <Icon name="chevron-forward" size={18} color="idle" />;
  return (
    <Frame className={clsx('min-h-[52px] flex-row items-center gap-3 px-4 py-2', className)} {...press}>
      {icon ? <Icon name={icon} color={destructive ? 'error' : 'primary'} /> : start}
      <View className="flex-1">
        <Text variant="title" color={destructive ? 'error' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text color="secondary">{subtitle}</Text>}
      </View>
      {Boolean(value) && (
        <Text color="secondary" className="max-w-[45%]" numberOfLines={1}>
          {value}
        </Text>
      )}
      {end === undefined ? chevron : end}
    </Frame>
  );
};

export default Row;
