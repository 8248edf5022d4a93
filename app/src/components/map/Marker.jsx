import clsx from 'clsx';
import { View } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const [WIDTH, TARGET] = [120, 44];

const Marker = ({ at, label, icon = 'location', selected, named, onPress }) => {
  const Target = onPress ? Touchable : View;
  return (
    <View
      pointerEvents={onPress ? 'box-none' : 'none'}
      className="absolute start-0 top-0 items-center"
      style={{ width: WIDTH, transform: [{ translateX: at.x - WIDTH / 2 }, { translateY: at.y - TARGET / 2 }] }}
    >
      <Target
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onPress={onPress}
        className="h-11 w-11 items-center justify-center"
      >
        <View
          className={clsx(
            'items-center justify-center rounded-full border-2',
            selected ? 'h-9 w-9 border-surface bg-primary' : 'h-7 w-7 border-primary bg-surface',
          )}
        >
          <Icon name={icon} size={selected ? 18 : 14} color={selected ? 'onPrimary' : 'primary'} />
        </View>
      </Target>
      {named && Boolean(label) && (
        <View aria-hidden pointerEvents="none" className="-mt-1 max-w-full rounded-full bg-surface px-2">
          <Text variant="meta" bold color="heading" numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
};

export default Marker;
