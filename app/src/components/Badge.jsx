import clsx from 'clsx';
import { View } from 'react-native';
import Text from './Text';

/** A count, such as unread messages. Nothing shows for zero. */
const Badge = ({ count, muted, label }) =>
  count > 0 && (
    <View
      aria-label={label}
      className={clsx('h-5 min-w-5 items-center justify-center rounded-full px-1.5', muted ? 'bg-idle' : 'bg-primary')}
    >
      <Text variant="meta" bold color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );

export default Badge;
