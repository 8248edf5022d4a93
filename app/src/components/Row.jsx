import clsx from 'clsx';
import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A list row: an `icon` or a `start` element, words, then a `value` and an `end` element (a chevron if tappable).
 * `titleGrowth` caps large text where a one-word title has little room.
 */
const Row = ({ icon, start, title, subtitle, value, end, destructive, titleGrowth, className, ...press }) => {
  const Frame = press.onPress ? Touchable : View;
  const chevron = press.onPress && <Icon name="chevron-forward" size={18} color="idle" />;
  return (
    <Frame className={clsx('min-h-[52px] flex-row items-center gap-3 px-4 py-2', className)} {...press}>
      {icon ? <Icon name={icon} color={destructive ? 'error' : 'primary'} /> : start}
      {/* A value drops below a title that needs the whole line. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className={subtitle ? 'flex-1' : 'shrink grow'}>
          <Text
            variant="title"
            color={destructive ? 'error' : 'heading'}
            numberOfLines={3}
            maxFontSizeMultiplier={titleGrowth}
          >
            {title}
          </Text>
          {Boolean(subtitle) && <Text color="secondary">{subtitle}</Text>}
        </View>
        {Boolean(value) && (
          <Text color="secondary" className={subtitle ? 'max-w-[55%]' : 'shrink'} numberOfLines={1}>
            {value}
          </Text>
        )}
      </View>
      {end === undefined ? chevron : end}
    </Frame>
  );
};

export default Row;
