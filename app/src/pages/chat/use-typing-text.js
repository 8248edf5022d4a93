import { useTranslation } from 'react-i18next';
import { useTyping } from '../../controllers/chat/hooks';

/** "typing…", with who in a group, or null. */
export const useTypingText = (chatId) => {
  const { t } = useTranslation();
  const typists = useTyping(chatId);
  if (typists.length === 0) return null;
  if (typists.length > 1) return t('chat.typingSeveral', { count: typists.length });
  return typists[0].name ? t('chat.typingNamed', { name: typists[0].name.split(' ')[0] }) : t('chat.typing');
};
