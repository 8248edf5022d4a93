import { View } from 'react-native';
import { usePersonInk } from '../helpers/theme';
import Icon from './Icon';
import Text from './Text';

const WASH = '24';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** A tinted circle with the `icon`, or else the name's initials. */
const Initials = ({ name, icon, size }) => {
  const words = name?.trim() ?? '';
  const ink = usePersonInk(words);
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden className="items-center justify-center" style={[circle, { backgroundColor: ink + WASH }]}>
      {icon || !words ? (
        <Icon name={icon ?? 'person'} size={size / 2} color={ink} />
      ) : (
        <Text bold color={ink} allowFontScaling={false} style={{ fontSize: size * 0.38, lineHeight: size / 2 }}>
          {initialsOf(words)}
        </Text>
      )}
    </View>
  );
};

export default Initials;
