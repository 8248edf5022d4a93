import { splitEmojiText } from '../../../../../../domain/expressions.js';
import EmojiText from '../../../../components/picker/EmojiText';
import Text from '../../../../components/Text';

/** An input can show our own emoji only as `:matatu:`, so this shows the message as it will look. */
const EmojiPreview = ({ text }) =>
  splitEmojiText(text).some(({ emoji }) => emoji) && (
    <Text aria-hidden variant="title" numberOfLines={2} className="px-5 pt-2">
      <EmojiText text={text} />
    </Text>
  );

export default EmojiPreview;
