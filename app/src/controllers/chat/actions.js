import { api } from '../client';
import { outbox } from '../outbox';
import { engineIfRunning, getEngine, useChatState, withAlerts } from './engine';
import { createChatWrites } from './writes-core';

export { onChatRefusal } from './engine';

const writes = createChatWrites({ outbox });

export const { forwardMessage, editMessage, deleteMessage, reactTo, retryMessage, retryAll, setPinned } = writes;

/** Takes `{kind, body, uri, media, replyTo, mentionIds, card}`, and resolves once the message is safe on the phone. */
export const sendMessage = async (conversationId, draft) => {
  engineIfRunning()?.stopTyping(conversationId, { isSilent: true });
  const item = await writes.sendMessage(conversationId, draft);
  withAlerts(({ offerNotifications }) => offerNotifications());
  return item;
};

export const markRead = (id) => engineIfRunning()?.markRead(id);
export const noteTyping = (id) => engineIfRunning()?.noteTyping(id);
export const stopTyping = (id) => engineIfRunning()?.stopTyping(id);

/** Takes in a conversation that a request returned, so that its screen opens at once. */
export const takeConversation = (summary) => getEngine().takeSummary(summary);

/** Resolves to the direct chat with someone. One that the phone already has needs no connection. */
export const openDirectChat = async (userId) =>
  Object.values(useChatState.getState().chats).find(({ peer }) => peer?.id === userId) ??
  takeConversation(await api.post('/conversations', { type: 'direct', memberIds: [userId] }));
