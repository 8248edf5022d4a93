import { alertKindOf } from '../../../../domain/chat/messages.js';
import { CHAT_LIMITS } from '../../../../domain/limits/chat.js';
import { systemClock } from '../../helpers/clock.js';
import { createEmitter } from '../../helpers/emitter.js';
import { firstSeqOf } from './log.js';
import { createLogs } from './logs-core.js';
import { createReceipts } from './receipts-core.js';
import { createChatState } from './state-core.js';
import { countUnread, withReceipt, withSummary } from './summary.js';
import { createSync } from './sync-core.js';
import { createTyping } from './typing-core.js';

/**
 * Keeps one user's chats in `store` (zustand's, shaped as `EMPTY_STATE`) in step with the server; see docs/chat.md.
 * It emits `gained(messages)` for what is new to this phone, `alerts(messages)` for those that may alert, all at once
 * after a catch-up, and `read(conversationId)`.
 */
export const createChatEngine = ({ userId, store, api, socket, storage, newId, clock = systemClock, backOff }) => {
  const events = createEmitter();
  const state = createChatState({ store, storage, newId, userId });
  const receipts = createReceipts({ state, socket, clock, userId });
  const typing = createTyping({ state, socket, clock });
  const silencedIds = new Set();
  let gathered = null;
  let stops = [];
  let loading;

  const raise = (messages) => {
    const unread = messages.filter(({ conversationId, seq }) => seq > state.chatOf(conversationId)?.readSeq);
    if (unread.length) events.emit('alerts', unread);
  };

  const onGained = (id, messages) => {
    receipts.markDelivered(id);
    events.emit('gained', messages);
    const alerting = messages.filter(
      (message) =>
        !silencedIds.delete(message.id) && message.senderId !== userId && !message.removal && alertKindOf(message),
    );
    if (gathered) gathered.push(...alerting);
    else raise(alerting);
  };

  const around = async (round) => {
    await loading;
    const unreadIds = Object.values(state.get().chats).flatMap(({ id, unread }) => (unread ? id : []));
    gathered = [];
    try {
      await round();
    } finally {
      raise(gathered);
      gathered = null;
      unreadIds.filter((id) => !state.chatOf(id)?.unread).forEach((id) => events.emit('read', id));
      await receipts.flushAll();
    }
  };

  const logs = createLogs({ state, api, userId, onGained, onGap: () => syncing.sync() });
  const syncing = createSync({ state, logs, api, socket, clock, backOff, around });
  const { sync } = syncing;

  const receive = ({ type, alert, ...message }) => {
    if (alert === false) silencedIds.add(message.id);
    if (type === 'message.new') typing.hide(message.conversationId, message.senderId);
    return logs.receive(message);
  };

  const onReceipt = (frame) => {
    const chat = state.chatOf(frame.conversationId);
    if (chat) state.update(chat.id, { chat: withReceipt(chat, frame) });
    else if (frame.conversationId) sync();
  };

  const onReadElsewhere = ({ conversationId: id, seq }) => {
    const known = state.chatOf(id);
    if (!known) return sync();
    const [readSeq, deliveredSeq] = [Math.max(known.readSeq, seq), Math.max(known.deliveredSeq, seq)];
    const chat = { ...known, readSeq, deliveredSeq, confirmed: { ...known.confirmed, readSeq: seq } };
    state.update(id, { chat });
    if (state.chatOf(id).unread === 0) events.emit('read', id);
    if (countUnread(chat, state.logOf(id), userId) === undefined) sync();
  };

  /** Takes in a summary that a request gave, so that its screen can open without waiting for a sync. */
  const takeSummary = async (summary) => {
    await loading;
    const known = state.chatOf(summary.id);
    if (known?.rev > summary.rev) return known;
    const chat = withSummary(known, summary);
    chat.isBehind ||= chat.rev !== known?.rev;
    state.set({ chats: { ...state.get().chats, [chat.id]: state.counted(chat, state.logOf(chat.id)) } });
    if (chat.isBehind) logs.fill(chat.id).catch(sync);
    return chat;
  };

  const start = async () => {
    await (loading = state.load());
    if (state.isClosed()) return;
    stops = [
      socket.on('ready', sync),
      socket.on('closed', typing.clear),
      socket.on('closed', receipts.forgetConnection),
      socket.on('changed', ({ module }) => module === 'chat' && sync()),
      socket.on('message.new', receive),
      socket.on('message.changed', receive),
      socket.on('message.status', onReceipt),
      socket.on('conversation.read', onReadElsewhere),
      socket.on('typing', typing.receive),
    ];
    if (socket.isReady() || !state.get().cursor) sync();
  };

  return {
    on: events.on,
    start,
    sync,
    takeSummary,
    chatOf: state.chatOf,
    logOf: state.logOf,
    watch: state.watch,
    saved: state.saved,
    noteTyping: typing.note,
    stopTyping: typing.stop,
    loadBackTo: logs.loadBackTo,
    receive: (message) => loading.then(() => receive(message)),
    /** Loads a chat for its screen: first what the phone has, then what it lacks. */
    show: (id) => loading.then(() => logs.show(id)),
    loadOlder: async (id, count = CHAT_LIMITS.messagesPerPage) =>
      state.logOf(id) && logs.loadBackTo(id, firstSeqOf(state.logOf(id)) - count),
    markRead: (id) => {
      receipts.markRead(id);
      events.emit('read', id);
    },
    stop: () => {
      [...stops, typing.clear, receipts.stop, syncing.stop, state.close].forEach((stop) => stop());
      return state.saved();
    },
  };
};
