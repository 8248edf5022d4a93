import clsx from 'clsx';
import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

const TONES = { tint: { ink: 'onTint', fill: 'bg-tint' }, warning: { ink: 'onWarning', fill: 'bg-warning' } };

/** A sentence that must not be missed, with an optional `end` such as a button. */
const Notice = ({ icon = 'information-circle-outline', message, tone = 'tint', end, className = 'rounded-card' }) => (
  <View className={clsx('flex-row flex-wrap items-center justify-end gap-x-2 px-3', TONES[tone].fill, className)}>
    {/* `end` drops below the sentence when it would leave it too narrow. */}
    <View className="min-w-40 flex-1 flex-row items-center gap-2">
      <Icon name={icon} size={20} color={TONES[tone].ink} />
      <Text color={TONES[tone].ink} className="flex-1 py-2.5">
        {message}
      </Text>
    </View>
    {Boolean(end) && <View className="max-w-full flex-row items-center py-1">{end}</View>}
  </View>
);

export default Notice;
