import { TextInput } from 'react-native';
import { FONTS } from '../helpers/fonts';
import { useColors } from '../helpers/theme';
import { TYPE } from '../helpers/tokens';
import { useRightToLeft } from './use-right-to-left';

const LEFT_TO_RIGHT_MODES = ['tel', 'email', 'url'];

/** A bare text input in the app's type and colours. */
const Input = ({ style, ...props }) => {
  const colors = useColors();
  const startsAtRight = useRightToLeft() && !LEFT_TO_RIGHT_MODES.includes(props.inputMode);
  const alignment = startsAtRight && !/\btext-(center|end)/.test(props.className) && { textAlign: 'right' };
  return (
    <TextInput
      placeholderTextColor={colors.idle}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={1.6}
      style={[FONTS.regular, { fontSize: TYPE.title.fontSize, color: colors.heading, minWidth: 0 }, alignment, style]}
      {...props}
    />
  );
};

export default Input;
