import { t } from '../../../helpers/i18n';
import { currentUser } from '../../../repository/session';

export const isOwnMessage = (message) => message.senderId === currentUser()?.id;

/** Messages name their sender only in groups, so a direct chat gives its `peerName`. */
export const authorOf = (message, peerName) =>
  isOwnMessage(message) ? t('chat.you') : peerName || message.senderName || t('messageText.deletedAccount');
