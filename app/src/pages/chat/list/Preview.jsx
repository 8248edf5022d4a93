import { useTranslation } from 'react-i18next';
import { plainEmojiText } from '../../../../../domain/expressions.js';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { useDraft } from '../../../controllers/chat/hooks';
import { messageText } from '../../../controllers/chat/wording';
import { useMe } from '../../../repository/session';
import StatusTicks from '../StatusTicks';
import { useTypingText } from '../use-typing-text';

const KIND_ICONS = { image: 'camera', voice: 'mic', sticker: 'happy', gif: 'film', call: 'call' };
const LINE = { color: 'secondary', numberOfLines: 1, className: 'flex-1' };

/** A row's second line: who is typing, else my draft, else the last message. */
const Preview = ({ chat: { id, type, unread, lastMessage } }) => {
  const { t } = useTranslation();
  const me = useMe();
  const typing = useTypingText(id);
  const draft = useDraft(id)?.text?.trim();

  if (typing) {
    return (
      <Text {...LINE} color="success">
        {typing}
      </Text>
    );
  }
  if (draft && !unread) {
    return (
      <Text {...LINE}>
        <Text color="error">{t('chat.draft')} </Text>
        {plainEmojiText(draft)}
      </Text>
    );
  }
  if (!lastMessage) return <Text {...LINE} />;

  const { kind, senderId, senderName, status, removal } = lastMessage;
  const isSaid = kind !== 'system' && !removal;
  const isOwn = senderId === me?.id;
  const text = messageText(lastMessage);
  const name = isSaid && !isOwn && type === 'group' && senderName?.split(' ')[0];
  return (
    <>
      {isSaid && isOwn && kind !== 'call' && <StatusTicks status={status} />}
      {isSaid && !name && kind in KIND_ICONS && <Icon name={KIND_ICONS[kind]} size={15} color="secondary" />}
      <Text {...LINE} color={unread ? 'heading' : 'secondary'}>
        {name ? t('messageText.fromSender', { name, text }) : text}
      </Text>
    </>
  );
};

export default Preview;
