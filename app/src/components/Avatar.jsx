import { View } from 'react-native';
import { usePersonInk } from '../helpers/theme';
import Icon from './Icon';
import Picture from './Picture';
import Text from './Text';

const WASH = '24';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** A photo; without one, the `icon` or the name's initials. */
const Avatar = ({ name, url, icon, size = 48, ...picture }) => {
  const words = name?.trim() ?? '';
  const ink = usePersonInk(words);
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (url) return <Picture url={url} thumb style={circle} {...picture} />;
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

export default Avatar;
