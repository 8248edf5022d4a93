import { setPinned } from '../../../controllers/chat/actions';
import { t } from '../../../helpers/i18n';
import { toastError } from '../../../helpers/toast';
import { CHAT_ACTIONS } from './extensions';

export const chatSettingItems = (chat, openSheet) => [
  {
    icon: 'pin-outline',
    label: t(chat.pinnedAt ? 'chat.unpin' : 'chat.pin'),
    onPress: () => setPinned(chat.id, !chat.pinnedAt).catch(toastError),
  },
  ...CHAT_ACTIONS.map(({ icon, label, Sheet }) => ({
    icon,
    label: t(label),
    onPress: () => openSheet(Sheet, { chat }),
  })),
];

/** What can be done to a chat as a whole, as menu items. */
export const chatMenuItems = (chat, { navigation, openSheet }) => [
  {
    icon: 'information-circle-outline',
    label: t(chat.peer ? 'chat.contactInfo' : 'chat.groupInfo'),
    onPress: () => navigation.navigate('ChatInfo', { id: chat.id }),
  },
  ...chatSettingItems(chat, openSheet),
];
