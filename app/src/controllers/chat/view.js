import { statusOf } from '../../../../domain/chat/messages.js';
import { CHANGE, MESSAGE, PIN } from './writes-core.js';

// What the screens show: the server's state with the outbox laid over it. Unchanged rows keep their identity.

/** Remembers the last result for each source object, for as long as `key` is the same. */
const rememberBySource = (make) => {
  const made = new WeakMap();
  return (source, key, ...rest) => {
    if (!made.has(source) || made.get(source).key !== key) made.set(source, { key, value: make(source, key, ...rest) });
    return made.get(source).value;
  };
};

const withStatus = rememberBySource((message, status) =>
  message.status === status ? message : { ...message, status },
);

const pendingMessage = rememberBySource(({ id, payload, status, error, queuedAt }, senderId) => ({
  ...payload,
  ...(payload.card && { card: { ...payload.card, isShared: true } }),
  ...{ id, senderId, status, error, sentAt: new Date(queuedAt).toISOString() },
}));

const withReaction = (message, emoji) => {
  const counts = new Map(message.reactions?.map((reaction) => [reaction.emoji, reaction.count]));
  if (message.myReaction) counts.set(message.myReaction, counts.get(message.myReaction) - 1);
  if (emoji) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  const reactions = [...counts].filter(([, count]) => count > 0).map(([emoji, count]) => ({ emoji, count }));
  return { ...message, reactions: reactions.length ? reactions : undefined, myReaction: emoji ?? undefined };
};

const withChange = (message, { payload: { action, body, mentionIds, emoji }, queuedAt }) => {
  if (message.removal) return message;
  if (action === 'react') return withReaction(message, emoji);
  if (action === 'edit') return { ...message, body, mentionIds, editedAt: new Date(queuedAt).toISOString() };
  const { id, conversationId, senderId, senderName, kind, sentAt, status, seq, rev } = message;
  return { id, conversationId, senderId, senderName, kind, sentAt, status, seq, rev, body: '', removal: 'deleted' };
};

export const isChatItem = ({ kind }) => kind === MESSAGE || kind === CHANGE || kind === PIN;

/** `stored` and then what waits to be sent, oldest first. `items` are the conversation's own in the outbox. */
export const messagesInView = ({ chat, stored, items, userId }) => {
  const queued = items.filter(({ id, kind }) => kind === MESSAGE && !stored.findLast((message) => message.id === id));
  const changes = items.filter(({ kind, status }) => kind === CHANGE && status !== 'failed');
  const messages = [
    ...stored.map((message) =>
      message.senderId === userId ? withStatus(message, statusOf(message.seq, chat)) : message,
    ),
    ...queued.map((item) => pendingMessage(item, userId)),
  ];
  if (!changes.length) return messages;
  return messages.map((message) =>
    changes.filter(({ payload }) => payload.messageId === message.id).reduce(withChange, message),
  );
};

const overlaid = (chat, userId, items = []) => {
  const lastMessage = messagesInView({ chat, stored: chat.lastMessage ? [chat.lastMessage] : [], items, userId }).at(
    -1,
  );
  const pin = items.findLast(({ kind, status }) => kind === PIN && status !== 'failed');
  return {
    ...chat,
    lastMessage,
    ...(lastMessage && !lastMessage.seq && { lastMessageAt: lastMessage.sentAt }),
    ...(pin && { pinnedAt: pin.payload.isPinned ? new Date(pin.queuedAt).toISOString() : null }),
  };
};

const withNothingQueued = rememberBySource(overlaid);

export const chatInView = (chat, items, userId) =>
  items?.length ? overlaid(chat, userId, items) : withNothingQueued(chat, userId);

const isWaiting = ({ lastMessage }) => lastMessage?.status === 'sending';
const latestFirst = (a = '', b = '') => Number(a < b) - Number(a > b);

// A message that is waiting is the latest, whatever the phone's clock says.
const listOrder = (a, b) =>
  latestFirst(a.pinnedAt ?? '', b.pinnedAt ?? '') ||
  isWaiting(b) - isWaiting(a) ||
  latestFirst(a.lastMessageAt, b.lastMessageAt);

/** Pinned chats, then the latest. A direct chat appears once something has been written in it, if only a draft. */
export const chatsInView = ({ chats, items, drafts = {}, userId }) => {
  const itemsOf = {};
  for (const item of items) (itemsOf[item.payload.conversationId] ??= []).push(item);
  return Object.values(chats)
    .map((chat) => chatInView(chat, itemsOf[chat.id], userId))
    .filter(({ id, type, lastMessage }) => type === 'group' || lastMessage || drafts[id])
    .sort(listOrder);
};
