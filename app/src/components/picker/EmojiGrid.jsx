import EmojiCell from './EmojiCell';
import Grid from './Grid';
import { EMOJI_CELL } from './sizes';
import { useWithRecents } from './use-with-recents';

const EmojiGrid = ({ sections, onEmoji }) => (
  <Grid sections={useWithRecents('emoji', sections)} cell={EMOJI_CELL} Cell={EmojiCell} onPick={onEmoji} />
);

export default EmojiGrid;
