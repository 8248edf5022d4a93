import clsx from 'clsx';
import { View } from 'react-native';
import Badge from './Badge';
import Icon from './Icon';
import Touchable from './Touchable';

const LOOKS = {
  plain: { ink: 'primary' },
  quiet: { ink: 'heading', fill: 'bg-quiet' },
  tint: { ink: 'onTint', fill: 'bg-tint' },
  primary: { ink: 'onPrimary', fill: 'bg-primary' },
  overlay: { ink: 'white', fill: 'bg-black/50' },
};

const IconButton = ({ icon, variant = 'plain', color, size = 24, badge, className, ...props }) => (
  <Touchable
    className={clsx('min-h-11 min-w-11 items-center justify-center rounded-full', LOOKS[variant].fill, className)}
    {...props}
  >
    <Icon name={icon} size={size} color={color ?? LOOKS[variant].ink} />
    {badge > 0 && (
      <View className="absolute end-0 top-0">
        <Badge count={badge} />
      </View>
    )}
  </Touchable>
);

export default IconButton;
