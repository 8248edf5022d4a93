import { View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { CALL_COLORS, HUNG_UP } from './look';

const FILLS = { off: 'rgba(255, 255, 255, 0.18)', on: 'white', accept: CALL_COLORS.accept, end: CALL_COLORS.end };

/** `tone` is `off`, `on`, `accept` or `end`. */
const RoundControl = ({ icon, caption, label = caption, tone = 'off', size = 56, onPress }) => (
  <Touchable label={label} onPress={() => onPress()} className="flex-1 items-center gap-2">
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: FILLS[tone] }}
    >
      <Icon
        name={icon}
        size={size * 0.44}
        color={tone === 'on' ? CALL_COLORS.ink : 'white'}
        style={tone === 'end' && HUNG_UP}
      />
    </View>
    <Text variant="meta" color="white" numberOfLines={2} className="text-center">
      {caption}
    </Text>
  </Touchable>
);

export default RoundControl;
