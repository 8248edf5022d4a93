import { useColors } from '../helpers/theme';
import Glyph from './Glyph';
import { useRightToLeft } from './use-right-to-left';

const POINTS_ALONG_THE_TEXT = /back|forward|undo|redo|^send|^exit|^log-/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** An Ionicon. `color` is a token's name, or any colour. */
const Icon = ({ name, size = 22, color = 'body', style }) => {
  const colors = useColors();
  const mirrored = useRightToLeft() && POINTS_ALONG_THE_TEXT.test(name);
  return <Glyph name={name} size={size} color={colors[color] ?? color} style={[mirrored && MIRRORED, style]} />;
};

export default Icon;
