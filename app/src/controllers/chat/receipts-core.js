import { lastSeqOf, messagesAfter } from './log.js';

/** Long enough for an open chat to be marked read, which makes a receipt for delivery needless. */
const GATHER_MS = 300;

/** Moves this phone's delivered and read cursors, and tells the server. A lost receipt is sent again after a sync. */
export const createReceipts = ({ state, socket, clock, userId }) => {
  /** By conversation, the cursors that have been sent on this connection. */
  const told = new Map();
  const due = new Set();
  let timer;

  const tell = (id) => {
    const chat = state.chatOf(id);
    if (!chat) return;
    const { deliveredSeq, readSeq } = chat;
    const isNews = (cursor) => chat[cursor] > Math.max(chat.confirmed[cursor], told.get(id)?.[cursor] ?? 0);
    if (isNews('readSeq')) socket.send({ type: 'message.read', conversationId: id, seq: readSeq });
    if (isNews('deliveredSeq') && deliveredSeq > readSeq) {
      socket.send({ type: 'message.delivered', conversationId: id, seq: deliveredSeq });
    }
    told.set(id, { deliveredSeq, readSeq });
  };

  const flush = async () => {
    clock.clearTimeout(timer);
    timer = undefined;
    // "Delivered" promises that the phone has kept them.
    await state.saved();
    if (socket.isReady() && !state.isClosed()) due.forEach(tell);
    due.clear();
  };

  const move = (id, cursors) => {
    const log = state.logOf(id);
    const chat = state.chatOf(id);
    if (!log) return;
    const hasOthers = messagesAfter(log, chat[cursors[0]]).some(({ senderId }) => senderId !== userId);
    const hasUnreadBefore = cursors[0] === 'readSeq' && chat.unread > 0 && lastSeqOf(log) > chat.readSeq;
    if (!hasOthers && !hasUnreadBefore) return;
    const moved = cursors.map((cursor) => [cursor, Math.max(chat[cursor], lastSeqOf(log))]);
    state.update(id, { chat: { ...chat, ...Object.fromEntries(moved) } });
    due.add(id);
    timer ??= clock.setTimeout(flush, GATHER_MS);
  };

  return {
    markDelivered: (id) => move(id, ['deliveredSeq']),
    markRead: (id) => move(id, ['readSeq', 'deliveredSeq']),
    /** Sends whatever the server has not confirmed and this connection has not carried. */
    flushAll: () => {
      Object.keys(state.get().chats).forEach((id) => due.add(id));
      return flush();
    },
    forgetConnection: () => told.clear(),
    stop: () => clock.clearTimeout(timer),
  };
};
