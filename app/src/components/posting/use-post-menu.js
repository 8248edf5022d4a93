import { useTranslation } from 'react-i18next';
import { deletePosted, removePosted } from '../../controllers/posting';
import { copyText } from '../../helpers/clipboard';
import { toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';
import { confirm, openMenu } from '../dialogs';
import ReportSheet from '../ReportSheet';
import { useOpenChat } from '../use-open-chat';
import { useSheet } from '../use-sheet';
import ReasonSheet from './ReasonSheet';

/**
 * `[sheet, showMenu]` for a post, thread or advert, whose `type` names both its address and its kind of report.
 * `isJudge` lets someone other than a platform moderator remove it, and `onGone` hears that it went.
 */
export const usePostMenu = ({ module, type, id, author, text, isJudge, isPublic = true, ownItems = [], onGone }) => {
  const { t } = useTranslation();
  const me = useMe();
  const { openChat } = useOpenChat();
  const [sheet, openSheet] = useSheet();
  const path = `/${type}s/${id}`;

  const askToDelete = async () => {
    const question = { title: t('posting.deleteTitle'), message: t('posting.deleteHint'), action: t('common.delete') };
    if (await confirm({ ...question, destructive: true })) await deletePosted(module, path).then(onGone, toastError);
  };
  const askToRemove = () =>
    openSheet(ReasonSheet, {
      title: t('posting.removeTitle'),
      message: t('moderation.authorIsTold'),
      action: t('common.remove'),
      destructive: true,
      onConfirm: (reason) => removePosted(module, path, reason).then(onGone),
    });

  const forAuthor = () => [
    ...ownItems,
    { icon: 'trash-outline', label: t('common.delete'), destructive: true, onPress: askToDelete },
  ];
  const forOthers = () => [
    {
      icon: 'chatbubble-outline',
      label: t('posting.message', { name: author.name }),
      onPress: () => openChat(author.id),
    },
    isPublic && {
      icon: 'flag-outline',
      label: t('report.action'),
      onPress: () => openSheet(ReportSheet, { targetType: type, targetId: id }),
    },
    (isJudge || me.roles.includes('moderator')) && {
      icon: 'shield-outline',
      label: t('common.remove'),
      destructive: true,
      onPress: askToRemove,
    },
  ];
  const showMenu = () =>
    openMenu({
      items: [
        text && { icon: 'copy-outline', label: t('common.copy'), onPress: () => copyText(text) },
        ...(author.id === me.id ? forAuthor() : forOthers()),
      ],
    });
  return [sheet, showMenu];
};
