import clsx from 'clsx';
import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Chip = ({ label, icon, selected, ...props }) => {
  const ink = selected ? 'onTint' : 'body';
  return (
    <Touchable
      label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className="min-h-11 justify-center"
      {...props}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3.5',
          selected ? 'border-primary bg-tint' : 'border-field-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text color={ink} bold={Boolean(selected)}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

export default Chip;
