/** What a user may send. `system` lines and `call` records come only from the server, and so do most cards. */
export const SENDABLE_KINDS = ['text', 'voice', 'image', 'sticker', 'gif', 'card'];

/** Whether a person wrote or shared it, as opposed to the server speaking in their name. */
export const isWrittenByUser = ({ kind, card }) =>
  kind === 'card' ? Boolean(card?.isShared) : SENDABLE_KINDS.includes(kind);

const isEditable = (message) => isWrittenByUser(message) && ['text', 'image', 'card'].includes(message.kind);

export const countsAsUnread = (message, userId) => message.senderId !== userId && !message.isQuiet && !message.removal;

export const mayPost = ({ isAnnounceOnly, isAdmin }) => !isAnnounceOnly || isAdmin;

/** What `userId` may do with a stored message. `isAdmin` is their standing in its conversation. */
export function allowedActions(message, { userId, isAdmin }) {
  const isOwn = message.senderId === userId;
  const isShown = !message.removal && message.kind !== 'system';
  const isWritten = isShown && isWrittenByUser(message);
  return {
    reply: isShown,
    react: isShown,
    forward: isWritten,
    edit: isShown && isOwn && isEditable(message),
    delete: isWritten && (isOwn || Boolean(isAdmin)),
    report: isWritten && !isOwn,
  };
}

/** The status of one's own stored message, given how far all the other members have got. */
export function statusOf(seq, { othersDeliveredSeq, othersReadSeq }) {
  if (seq <= othersReadSeq) return 'read';
  return seq <= othersDeliveredSeq ? 'delivered' : 'sent';
}

/** The `{ module, kind }` whose settings decide whether a message alerts, or nothing if it never does. */
export function alertKindOf(message, conversationType) {
  if (message.isSilent) return undefined;
  return message.alertAs ?? { module: 'chat', kind: conversationType === 'group' ? 'group_message' : 'message' };
}

export const chatLink = (conversationId) => `/chats/${conversationId}`;
