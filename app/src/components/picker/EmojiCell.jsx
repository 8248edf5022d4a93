import { withTone } from '../../../../domain/emoji.js';
import { emojiPicture } from '../../../../domain/pictures.js';
import { usePickerStore } from '../../repository/picker';
import Picture from '../Picture';
import Touchable from '../Touchable';
import EmojiGlyph from './EmojiGlyph';

const EmojiCell = ({ item: { id, custom, name, takesTone }, size, onPick }) => {
  const text = usePickerStore(({ tone }) => (takesTone ? withTone(id, tone) : id));
  const pick = () => {
    usePickerStore.getState().remember('emoji', id);
    onPick(text);
  };
  return (
    <Touchable
      label={name}
      onPress={pick}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      {custom ? (
        <Picture url={emojiPicture(custom)} contentFit="contain" className="h-9 w-9" />
      ) : (
        <EmojiGlyph emoji={text} size={27} />
      )}
    </Touchable>
  );
};

export default EmojiCell;
