import Text from '../Text';

/** A Unicode emoji as a picture of fixed size, whatever the phone's text size. */
const EmojiGlyph = ({ emoji, size }) => (
  <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.3 }}>
    {emoji}
  </Text>
);

export default EmojiGlyph;
