import { Text as NativeText } from 'react-native';
import { FONTS } from '../helpers/fonts';
import { useColors } from '../helpers/theme';
import { TYPE } from '../helpers/tokens';
import { LINE_START } from '../helpers/writing';

const INKS = { meta: 'secondary', body: 'body', title: 'heading', header: 'heading', heading: 'heading' };
const HEADINGS = ['header', 'heading'];
const AT_START = { textAlign: LINE_START };

/**
 * `variant` is a size of `TYPE`. `color` is a token's name, or any colour. `ownDirection` is for a paragraph that
 * someone wrote, which aligns by its script and not with the app.
 */
const Text = ({
  variant = 'body',
  color = INKS[variant],
  bold = HEADINGS.includes(variant),
  ownDirection,
  maxFontSizeMultiplier = 1.6,
  style,
  ...props
}) => {
  const colors = useColors();
  const alignment = !ownDirection && !/\btext-(center|end)/.test(props.className) && AT_START;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TYPE[variant], bold ? FONTS.bold : FONTS.regular, { color: colors[color] ?? color }, alignment, style]}
      {...props}
    />
  );
};

export default Text;
