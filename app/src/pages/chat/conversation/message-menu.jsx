import { View } from 'react-native';
import { allowedActions } from '../../../../../domain/chat/messages.js';
import { answerDialog, confirm, openMenu } from '../../../components/dialogs';
import ReportSheet from '../../../components/ReportSheet';
import { deleteMessage, forwardMessage, reactTo, retryMessage } from '../../../controllers/chat/actions';
import { messageText } from '../../../controllers/chat/wording';
import { copyText } from '../../../helpers/clipboard';
import { t } from '../../../helpers/i18n';
import { toast, toastError } from '../../../helpers/toast';
import { currentUser } from '../../../repository/session';
import ChooseChats from '../ChooseChats';
import { authorOf, isOwnMessage } from './author';
import Excerpt from './Excerpt';
import { MESSAGE_ACTIONS } from './extensions';
import QuickReactions from './sheets/QuickReactions';
import ReactionPicker from './sheets/ReactionPicker';
import ReadBy from './sheets/ReadBy';

const askToDelete = async (message) => {
  const scope = message.seq ? 'everyone' : 'unsent';
  const question = { title: t('chat.deleteTitle'), action: t(`chat.delete.${scope}`), destructive: true };
  if (await confirm(question)) await deleteMessage(message).catch(toastError);
};

const forwarding = (message) => ({
  title: t('chat.forwardTo'),
  action: t('chat.forward'),
  onChoose: (chatIds) =>
    forwardMessage(message, chatIds).then(() => toast(t('chat.forwardedTo', { count: chatIds.length })), toastError),
});

/** `composer` is missing where the user may not write. */
export const openMessageMenu = (message, { chat, composer, openSheet }) => {
  if (message.removal) return;
  const isStored = Boolean(message.seq);
  const may = isStored
    ? allowedActions(message, { userId: currentUser().id, isAdmin: chat.isAdmin })
    : { delete: true };
  const hasWords = Boolean(message.body) && !['sticker', 'gif'].includes(message.kind);
  const item = (icon, label, onPress, more) => ({ icon, label: t(label), onPress, ...more });
  const opening = (Sheet, props) => () => openSheet(Sheet, { chat, message, ...props });
  const react = (emoji) => reactTo(message, emoji === message.myReaction ? null : emoji).catch(toastError);
  const report = { targetType: 'message', targetId: message.id, hint: t('chat.reportHint') };

  openMenu({
    top: (
      <>
        <View className="px-4 pb-2">
          <Excerpt title={authorOf(message, chat.peer?.name)} text={messageText(message)} />
        </View>
        {may.react && (
          <QuickReactions
            chosen={message.myReaction}
            onChoose={(emoji) => answerDialog({ onPress: () => react(emoji) })}
            onMore={() => answerDialog({ onPress: opening(ReactionPicker, { onChoose: react }) })}
          />
        )}
      </>
    ),
    items: [
      message.status === 'failed' && item('refresh', 'chat.retry', () => retryMessage(message)),
      may.reply && composer && item('arrow-undo-outline', 'chat.reply', () => composer.reply(message)),
      hasWords && item('copy-outline', 'common.copy', () => copyText(message.body)),
      may.forward && item('arrow-redo-outline', 'chat.forward', opening(ChooseChats, forwarding(message))),
      may.edit && composer && item('create-outline', 'common.edit', () => composer.edit(message)),
      ...MESSAGE_ACTIONS.filter(({ show }) => isStored && (show?.(message) ?? true)).map(({ icon, label, onPress }) =>
        item(icon, label, () => onPress(message)),
      ),
      isStored && !chat.peer && isOwnMessage(message) && item('checkmark-done', 'chat.readBy', opening(ReadBy)),
      may.report && item('flag-outline', 'report.action', opening(ReportSheet, report)),
      may.delete && item('trash-outline', 'common.delete', () => askToDelete(message), { destructive: true }),
    ],
  });
};
