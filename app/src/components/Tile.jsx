import clsx from 'clsx';
import { View } from 'react-native';
import Badge from './Badge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Tile = ({ icon, label, badge, className = 'flex-1', ...press }) => (
  <Touchable label={label} className={clsx('items-center gap-1.5', className)} {...press}>
    <View className="h-14 w-14 items-center justify-center rounded-2xl bg-tint">
      <Icon name={icon} size={26} color="onTint" />
      <View className="absolute -end-1.5 -top-1.5">
        <Badge count={badge} />
      </View>
    </View>
    {/* Four tiles share a line, and larger letters would break their words in half. */}
    <Text
      variant="meta"
      color="body"
      numberOfLines={3}
      maxFontSizeMultiplier={1}
      className="-mx-1.5 max-w-[120%] self-stretch text-center"
    >
      {label}
    </Text>
  </Touchable>
);

export default Tile;
