import { lazy } from '../../../components/lazy';

// What other modules add to the chat list. This is in the first download, so wrap anything large in `lazy`.
import MuteChatSheet from './MuteChatSheet';
import MutedMark from './MutedMark';

/** Components among the header's buttons. */
export const LIST_BUTTONS = [
  lazy(
    () => import('../../tasks/MyTasksButton'),
    () => null,
  ),
];

/** Components of `{chat}`, beside a row's unread count. */
export const ROW_MARKS = [MutedMark];

/** `{icon, label, Sheet}`, in the menu of a row and of a conversation. `Sheet` gets `{chat, onClose}`. */
export const CHAT_ACTIONS = [
  { icon: 'notifications-off-outline', label: 'notifications.mute.menu', Sheet: MuteChatSheet },
];
