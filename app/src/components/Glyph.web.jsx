import { Text } from 'react-native';

/** The build's style sheet draws the glyph, which keeps Ionicons' table of names out of the download. */
const Glyph = ({ name, size, color, style }) => (
  <Text
    aria-hidden
    dataSet={{ icon: name }}
    style={[{ fontFamily: 'Ionicons', fontSize: size, lineHeight: size, width: size, height: size, color }, style]}
  />
);

export default Glyph;
