import { useTranslation } from 'react-i18next';
import { mayPost } from '../../../../../../domain/chat/messages.js';
import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import { useBlocking } from '../../use-blocking';
import Composer from './Composer';

/** The composer, or why there is none. */
const Foot = ({ chat, ...composer }) => {
  const { t } = useTranslation();
  const { isBlocked, toggle } = useBlocking(chat.peer);
  const notice = (icon, code, end) => (
    <Notice icon={icon} className="min-h-14" message={t(`errors.${code}`)} end={end} />
  );

  if (chat.peer?.isDeleted) return notice('person-remove-outline', 'chat_closed');
  if (isBlocked)
    return notice(
      'ban',
      'you_blocked_them',
      <Button small variant="text" title={t('chat.unblock')} onPress={toggle} />,
    );
  if (!mayPost(chat)) return notice('megaphone-outline', 'announce_only');
  return <Composer chat={chat} {...composer} />;
};

export default Foot;
