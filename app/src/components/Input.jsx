import { TextInput } from 'react-native';
import { FONTS } from '../helpers/fonts';
import { useColors } from '../helpers/theme';
import { TYPE } from '../helpers/tokens';

/** A bare text input in the app's type and colours. */
const Input = ({ style, ...props }) => {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.idle}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={1.6}
      style={[FONTS.regular, { fontSize: TYPE.title.fontSize, color: colors.heading, minWidth: 0 }, style]}
      {...props}
    />
  );
};

export default Input;
