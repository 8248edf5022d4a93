import { View } from 'react-native';
import { useColors } from '../../../helpers/theme';

const [SHORTEST, TALLEST] = [3, 26];

/** `levels` from 0 to 100 as bars, coloured up to `progress`, from 0 to 1. Sound runs left to right in any language. */
const Waveform = ({ levels, progress }) => {
  const { primary, idle } = useColors();
  const barStyle = (level, index) => ({
    width: 2,
    borderRadius: 1,
    height: SHORTEST + ((TALLEST - SHORTEST) * level) / 100,
    backgroundColor: index < progress * levels.length ? primary : idle,
  });
  return (
    <View pointerEvents="none" className="h-11 grow flex-row items-center justify-between" style={{ direction: 'ltr' }}>
      {levels.map((level, index) => (
        <View key={index} style={barStyle(level, index)} />
      ))}
    </View>
  );
};

export default Waveform;
