import clsx from 'clsx';
import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

const TONES = {
  quiet: { ink: 'secondary', fill: 'bg-quiet' },
  tint: { ink: 'onTint', fill: 'bg-tint' },
  success: { ink: 'success', fill: 'bg-quiet' },
  warning: { ink: 'onWarning', fill: 'bg-warning' },
  error: { ink: 'error', fill: 'bg-quiet' },
};

/** A short status: Paid, Verified, Promoted. */
const Tag = ({ label, icon, tone = 'quiet', className }) => (
  <View
    className={clsx('flex-row items-center gap-1 self-start rounded-full px-2 py-0.5', TONES[tone].fill, className)}
  >
    {icon && <Icon name={icon} size={13} color={TONES[tone].ink} />}
    <Text variant="meta" bold color={TONES[tone].ink} className="shrink">
      {label}
    </Text>
  </View>
);

export default Tag;
