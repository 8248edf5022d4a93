import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isOnlyEmoji } from '../../../../../domain/chat/rich-text.js';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { onRightClick } from '../../../helpers/desktop';
import { usePersonInk } from '../../../helpers/theme';
import { authorOf } from './author';
import { contentOf } from './kinds';
import Quote from './Quote';
import RichText from './RichText';
import Stamp from './Stamp';

const CAPTIONED = ['text', 'image', 'card'];
const PICTURES = ['sticker', 'gif'];

const Bubble = ({ message, isOwn, startsRun, peerName, actions }) => {
  const { t } = useTranslation();
  const { kind, body, removal, replyToId, isForwarded } = message;
  const author = authorOf(message, peerName);
  const ink = usePersonInk(author);
  const Content = contentOf(message);
  const hasWords = !removal && CAPTIONED.includes(kind) && Boolean(body);
  const isLarge = hasWords && kind === 'text' && !replyToId && isOnlyEmoji(body);
  const isBare = isLarge || (!removal && PICTURES.includes(kind) && !replyToId);
  const showMenu = () => actions.showMenu(message);

  return (
    <Pressable
      accessible={false}
      onPress={showMenu}
      onLongPress={showMenu}
      {...onRightClick(showMenu)}
      className={clsx(
        'rounded-2xl p-1 active:opacity-80 web:select-none',
        kind === 'text' || removal ? 'max-w-[85%]' : 'max-w-[256px]',
        !isBare && (isOwn ? 'bg-tint' : 'bg-quiet'),
        startsRun && (isOwn ? 'rounded-se' : 'rounded-ss'),
      )}
    >
      {startsRun && !isOwn && !peerName && (
        <Text bold color={ink} numberOfLines={1} className="px-2 pt-0.5">
          {author}
        </Text>
      )}
      {isForwarded && (
        <View className="flex-row items-center gap-1 px-2 py-0.5">
          <Icon name="arrow-redo" size={13} color="secondary" />
          <Text variant="meta">{t('chat.forwarded')}</Text>
        </View>
      )}
      {Boolean(replyToId) && !removal && <Quote message={message} peerName={peerName} actions={actions} />}
      {Content && <Content message={message} isOwn={isOwn} actions={actions} />}
      <View className={clsx('gap-x-2 px-2 py-0.5', isLarge ? 'items-end' : 'flex-row flex-wrap items-end justify-end')}>
        {hasWords && <RichText message={message} large={isLarge} />}
        <Stamp message={message} isOwn={isOwn} onMenu={showMenu} />
      </View>
    </Pressable>
  );
};

export default Bubble;
