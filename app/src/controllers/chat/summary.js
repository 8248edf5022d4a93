import { countsAsUnread } from '../../../../domain/chat/messages.js';
import { CHAT_LIMITS } from '../../../../domain/limits/chat.js';
import { firstSeqOf, messagesAfter } from './log.js';

// A chat is the server's summary of a conversation, kept current by frames. Its `deliveredSeq` and `readSeq` are this
// phone's, and `confirmed` holds the server's, which trail them until the receipts get through.

const CURSORS = ['deliveredSeq', 'readSeq', 'othersDeliveredSeq', 'othersReadSeq'];

/** Cursors never go back, and a summary that frames have overtaken does not undo them. */
export const withSummary = (known, { memberIds, adminIds, ...summary }) => {
  const chat = { ...summary, confirmed: { deliveredSeq: summary.deliveredSeq, readSeq: summary.readSeq } };
  if (known?.joinedSeq !== summary.joinedSeq) return chat;
  for (const cursor of CURSORS) chat[cursor] = Math.max(known[cursor], summary[cursor]);
  chat.isBehind = known.isBehind;
  if (known.rev === summary.rev) chat.unread = Math.min(known.unread, summary.unread);
  if (known.rev <= summary.rev) return chat;
  const { rev, lastSeq, lastMessage, lastMessageAt, unread } = known;
  return { ...chat, rev, lastSeq, lastMessage, lastMessageAt, unread };
};

/** Takes in the message whose `rev` comes next. */
export const withMessage = (chat, message, userId) => {
  const { rev, seq, sentAt } = message;
  if (seq < chat.lastSeq) return { ...chat, rev };
  if (seq === chat.lastSeq) return { ...chat, rev, lastMessage: message };
  const unread = Math.min(CHAT_LIMITS.unreadCounted, chat.unread + Number(countsAsUnread(message, userId)));
  return { ...chat, rev, lastSeq: seq, lastMessage: message, lastMessageAt: sentAt, unread };
};

/** The exact number, or nothing if the log does not hold every unread message as it now is. */
export const countUnread = (chat, log, userId) => {
  if (chat.readSeq >= chat.lastSeq) return 0;
  if (!log || log.rev < chat.rev || firstSeqOf(log) > chat.readSeq + 1) return undefined;
  const unread = messagesAfter(log, chat.readSeq).filter(
    (message) => message.seq <= chat.lastSeq && countsAsUnread(message, userId),
  );
  return Math.min(CHAT_LIMITS.unreadCounted, unread.length);
};

/** In a group, only a receipt that names nobody speaks for all the others. */
export const withReceipt = (chat, { userId, status, seq }) => {
  if (userId && chat.type === 'group') return chat;
  return {
    ...chat,
    othersDeliveredSeq: Math.max(chat.othersDeliveredSeq, seq),
    othersReadSeq: Math.max(chat.othersReadSeq, status === 'read' ? seq : 0),
  };
};
