import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import EmojiText from '../../../components/picker/EmojiText';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import WhoReacted from './sheets/WhoReacted';

const KINDS_SHOWN = 4;

const Reactions = ({ message, actions }) => {
  const { t } = useTranslation();
  const count = message.reactions.reduce((sum, reaction) => sum + reaction.count, 0);
  const emoji = message.reactions.slice(0, KINDS_SHOWN).map((reaction) => reaction.emoji);
  return (
    <Touchable
      label={t('chat.reactions', { count })}
      hitSlop={8}
      onPress={() => actions.openSheet(WhoReacted, { message })}
      className={clsx(
        'mx-2 -mt-1.5 mb-1 min-h-7 flex-row items-center gap-1 rounded-full border-2 border-surface px-2',
        message.myReaction ? 'bg-tint' : 'bg-quiet',
      )}
    >
      <Text>
        <EmojiText text={emoji.join('')} size={18} />
      </Text>
      {count > 1 && <Text variant="meta">{count}</Text>}
    </Touchable>
  );
};

export default Reactions;
