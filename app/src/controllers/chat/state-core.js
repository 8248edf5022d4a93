import { createSavedList } from '../../repository/chat/saved-list.js';
import { createSavedLog, MESSAGES_KEPT } from '../../repository/chat/saved-log.js';
import { countUnread } from './summary.js';

const LOGS_IN_MEMORY = 20;

export const EMPTY_STATE = { chats: {}, logs: {}, typing: {}, cursor: undefined, isLoaded: false, error: null };

const without = (object, key) => Object.fromEntries(Object.entries(object).filter(([name]) => name !== key));

/** The chats and their logs, in `store` and on the phone. After `close` nothing more is changed. */
export const createChatState = ({ store, storage, newId, userId }) => {
  const savedList = createSavedList({ storage, newId });
  /** By conversation, least recently used first. */
  const savedLogs = new Map();
  const watchers = new Map();
  const turns = new Map();
  let isClosed = false;

  const set = (changes) => {
    if (isClosed) return;
    store.setState(changes);
    if ('chats' in changes) savedList.save(store.getState());
  };

  const chatOf = (id) => store.getState().chats[id];

  /** A log from before the user left and rejoined is not theirs to see. */
  const logOf = (id) => {
    const log = store.getState().logs[id];
    return log?.joinedSeq === chatOf(id)?.joinedSeq ? log : undefined;
  };

  const counted = (chat, log) => {
    const unread = countUnread(chat, log?.joinedSeq === chat.joinedSeq ? log : undefined, userId) ?? chat.unread;
    return unread === chat.unread ? chat : { ...chat, unread };
  };

  const savedLogOf = (id) => {
    const saved = savedLogs.get(id) ?? createSavedLog({ storage, newId, conversationId: id });
    savedLogs.delete(id);
    savedLogs.set(id, saved);
    return saved;
  };

  const forgetIdleLogs = () => {
    const isIdle = (id) => !watchers.has(id) && !turns.has(id) && !savedLogs.get(id).saved();
    const excess = Math.max(0, savedLogs.size - LOGS_IN_MEMORY);
    for (const id of [...savedLogs.keys()].filter(isIdle).slice(0, excess)) {
      savedLogs.delete(id);
      set({ logs: without(store.getState().logs, id) });
    }
  };

  const trimmed = (id, log) =>
    watchers.has(id) || log.messages.length <= 2 * MESSAGES_KEPT
      ? log
      : { ...log, messages: log.messages.slice(-2 * MESSAGES_KEPT) };

  return {
    set,
    get: store.getState,
    chatOf,
    logOf,
    counted,
    isClosed: () => isClosed,
    load: async () => {
      const saved = await savedList.load();
      if (!isClosed) store.setState({ ...saved, isLoaded: true });
    },

    /** Changes a chat, its log or both, and counts its unread messages again. */
    update: (id, { chat = chatOf(id), log }) => {
      if (isClosed || !chatOf(id)) return;
      const { chats, logs } = store.getState();
      const next = counted(chat, log ?? logOf(id));
      const isNewLog = log && log !== logs[id];
      set({
        ...(next !== chats[id] && { chats: { ...chats, [id]: next } }),
        ...(isNewLog && { logs: { ...logs, [id]: trimmed(id, log) } }),
      });
      if (isNewLog) savedLogOf(id).save(log);
    },

    /** Work on one conversation's log takes turns, so that a page and a frame never cross. */
    inTurn: (id, task) => {
      const result = (turns.get(id) ?? Promise.resolve()).then(task);
      const turn = result.catch(() => {}).then(() => turns.get(id) === turn && turns.delete(id));
      turns.set(id, turn);
      return result;
    },

    /** Brings a log into memory if the phone has it. Call it in turn. */
    loadLog: async (id) => {
      if (savedLogs.has(id)) return void savedLogOf(id);
      forgetIdleLogs();
      const log = await savedLogOf(id).load();
      if (log) set({ logs: { ...store.getState().logs, [id]: log } });
    },

    /** Call it in turn. */
    dropLog: async (id) => {
      set({ logs: without(store.getState().logs, id) });
      await savedLogOf(id).remove();
      savedLogs.delete(id);
    },

    /** Keeps a log whole and in memory until the returned function is called. */
    watch: (id) => {
      watchers.set(id, (watchers.get(id) ?? 0) + 1);
      return () => (watchers.get(id) > 1 ? watchers.set(id, watchers.get(id) - 1) : watchers.delete(id));
    },
    isWatched: (id) => watchers.has(id),

    /** Resolves when all that has been changed so far is on the phone. */
    saved: () => Promise.all([savedList, ...savedLogs.values()].map((part) => part.saved())),
    close: () => void (isClosed = true),
  };
};
