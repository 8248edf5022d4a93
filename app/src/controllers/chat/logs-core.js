import { CHAT_LIMITS } from '../../../../domain/limits/chat.js';
import { fetchCurrent, fetchOlder } from './fetch-log.js';
import { firstSeqOf, hasOlder, lastSeqOf, messagesAfter, withChanges } from './log.js';
import { countUnread, withMessage } from './summary.js';

/** Beyond this, frames that wait for a gap to heal are dropped: the fetch that heals it brings them too. */
const EARLY_KEPT = 200;

/**
 * Keeps logs in step with the server. A message is applied only when its `rev` comes next; one that is early waits,
 * and `onGap()` asks for what was missed. `onGained(id, messages)` gets the messages that are new to this phone.
 */
export const createLogs = ({ state, api, userId, onGap, onGained }) => {
  const early = new Map();

  const commit = (id, chat, log) => {
    const before = state.logOf(id);
    const isCurrent = log?.rev >= chat.rev;
    state.update(id, { chat: isCurrent && chat.isBehind ? { ...chat, isBehind: false } : chat, log });
    const gained = log ? messagesAfter(log, before ? lastSeqOf(before) : chat.deliveredSeq) : [];
    if (gained.length) onGained(id, gained);
  };

  /** A log can begin with the last message alone, if the user has had all those before it. */
  const beginLog = ({ joinedSeq, deliveredSeq, lastSeq, rev }, message) => {
    if (lastSeq === joinedSeq) return { joinedSeq, rev, messages: [] };
    const isEnough = message?.seq === lastSeq && message.rev === rev && deliveredSeq >= lastSeq - 1;
    return isEnough ? { joinedSeq, rev, messages: [message] } : undefined;
  };

  const applyEarly = (id) => {
    let chat = state.chatOf(id);
    if (!chat) return;
    let log = state.logOf(id) ?? beginLog(chat);
    const waiting = [];
    for (const message of (early.get(id) ?? []).sort((a, b) => a.rev - b.rev)) {
      if (message.seq <= chat.joinedSeq) continue;
      if (message.rev === chat.rev + 1) chat = withMessage(chat, message, userId);
      if (!log) log = beginLog(chat, message);
      else if (message.rev === log.rev + 1) log = withChanges(log, [message], message.rev);
      if (!log || message.rev > Math.min(chat.rev, log.rev)) waiting.push(message);
    }
    if (waiting.length) early.set(id, waiting);
    else early.delete(id);
    commit(id, chat, log);
  };

  const keep = (message) => {
    const id = message.conversationId;
    early.set(id, [...(early.get(id) ?? []), message].slice(-EARLY_KEPT));
  };

  /** Runs a fetch, and keeps its log unless the user has left or rejoined meanwhile. */
  const fetchInto = async (id, fetch) => {
    const log = await fetch(state.chatOf(id), state.logOf(id));
    if (state.chatOf(id)?.joinedSeq === log.joinedSeq) commit(id, state.chatOf(id), log);
  };

  const isBehind = (id) => state.chatOf(id) && !(state.logOf(id)?.rev >= state.chatOf(id).rev);

  const fill = (id) =>
    state.inTurn(id, async () => {
      await state.loadLog(id);
      applyEarly(id);
      if (!isBehind(id)) return;
      await fetchInto(id, (chat, log) => fetchCurrent(api, chat, log));
      applyEarly(id);
    });

  /** Pages back until the log holds `seq`, or the conversation's start. */
  const loadBackTo = async (id, seq) => {
    const isShort = () => state.logOf(id) && hasOlder(state.logOf(id)) && firstSeqOf(state.logOf(id)) > seq;
    while (isShort() && !state.isClosed()) {
      const start = firstSeqOf(state.logOf(id));
      await state.inTurn(id, () => isShort() && fetchInto(id, (chat, log) => fetchOlder(api, chat, log, seq)));
      // An empty page means that the user has rejoined, which a sync is about to tell us.
      if (isShort() && firstSeqOf(state.logOf(id)) === start) return;
    }
  };

  return {
    fill,
    loadBackTo,
    /** Holds a message for the next `fill`, which it may spare a request. */
    keep,
    drop: (id) => state.inTurn(id, () => state.dropLog(id)),
    forgetEarly: (id) => early.delete(id),

    /** Takes in a new or changed message. Resolves once it is in the log, or the attempt to get it there is over. */
    receive: async (message) => {
      const id = message.conversationId;
      keep(message);
      if (state.chatOf(id)) await state.inTurn(id, () => state.loadLog(id).then(() => applyEarly(id)));
      const chat = state.chatOf(id);
      const isUnreadRevised = chat && message.removal && message.seq > chat.readSeq;
      const isCountDoubtful = isUnreadRevised && countUnread(chat, state.logOf(id), userId) === undefined;
      if (chat && isBehind(id)) state.update(id, { chat: { ...chat, isBehind: true } });
      if (!chat || message.rev > chat.rev || isCountDoubtful) await onGap();
      else if (isBehind(id)) await fill(id).catch(onGap);
    },

    /** Fills a chat that is on screen: at least a page, and back to its first unread message within reason. */
    show: async (id) => {
      await fill(id);
      const chat = state.chatOf(id);
      if (!chat) return;
      const firstUnread = Math.max(chat.readSeq + 1, chat.lastSeq - CHAT_LIMITS.mostMessagesPerPage);
      await loadBackTo(
        id,
        Math.min(chat.unread ? firstUnread : Infinity, chat.lastSeq - CHAT_LIMITS.messagesPerPage / 2),
      );
    },
  };
};
