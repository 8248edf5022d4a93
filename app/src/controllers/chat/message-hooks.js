import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { countsAsUnread } from '../../../../domain/chat/messages.js';
import { searchMessages } from '../../../../domain/chat/search.js';
import { CHAT_LIMITS } from '../../../../domain/limits/chat.js';
import { useOnline } from '../../repository/connection';
import { useMe } from '../../repository/session';
import { useOutboxItems } from '../outbox';
import { useResource } from '../queries';
import { engineIfRunning, useChatState } from './engine';
import { useQueuedIn } from './hooks';
import { hasOlder, messageAt } from './log';
import { messagesInView } from './view';

const logIn = ({ chats, logs }, id) =>
  chats[id] && logs[id]?.joinedSeq === chats[id].joinedSeq ? logs[id] : undefined;

const useLog = (id) => useChatState((state) => logIn(state, id));

/** Gives `[isBusy, run(task)]`. A page that fails to come is simply still missing, and is asked for again. */
const useBusy = () => {
  const [isBusy, setBusy] = useState(false);
  const running = useRef(null);
  const run = useCallback((task) => {
    if (running.current) return running.current;
    setBusy(true);
    running.current = Promise.allSettled([task()]).then(() => {
      running.current = null;
      setBusy(false);
    });
    return running.current;
  }, []);
  return [isBusy, run];
};

/** The first message that was unread when the chat was opened. It stays marked after it has been read. */
const useFirstUnreadId = (chat, log, userId) => {
  const [opened, setOpened] = useState(null);
  if (chat && opened?.id !== chat.id) setOpened(chat);
  const isFirst = (message) =>
    message.seq > opened.readSeq && message.seq <= opened.lastSeq && countsAsUnread(message, userId);
  return opened?.unread ? log?.messages.find(isFirst)?.id : undefined;
};

/** A conversation's messages, newest first, with what waits in the outbox. */
export const useMessages = (id) => {
  const userId = useMe()?.id;
  const chat = useChatState(({ chats }) => chats[id]);
  const log = useLog(id);
  const items = useQueuedIn(id);
  const online = useOnline();
  const [failure, setFailure] = useState(null);
  const [isLoadingOlder, page] = useBusy();
  const { joinedSeq, othersDeliveredSeq, othersReadSeq } = chat ?? {};

  const refetch = useCallback(async () => {
    setFailure(null);
    await engineIfRunning()?.show(id).catch(setFailure);
  }, [id]);

  useEffect(() => {
    const stopWatching = engineIfRunning()?.watch(id);
    return () => void stopWatching?.();
  }, [id, userId]);

  useEffect(() => {
    if (joinedSeq !== undefined) refetch();
  }, [joinedSeq, online, refetch]);

  const messages = useMemo(() => {
    const cursors = { othersDeliveredSeq, othersReadSeq };
    return messagesInView({ chat: cursors, stored: log?.messages ?? [], items, userId }).reverse();
  }, [log, items, userId, othersDeliveredSeq, othersReadSeq]);

  return {
    messages,
    isLoading: !log && !failure,
    error: messages.length || log ? null : failure,
    refetch,
    hasOlder: Boolean(log && hasOlder(log)),
    isLoadingOlder,
    loadOlder: useCallback(() => page(() => engineIfRunning()?.loadOlder(id)), [id, page]),
    loadBackTo: useCallback(async (seq) => engineIfRunning()?.loadBackTo(id, seq), [id]),
    firstUnreadId: useFirstUnreadId(chat, log, userId),
    failedCount: items.filter(({ status }) => status === 'failed').length,
  };
};

/** The message that `message` answers; nothing while it loads, or if it is from before the user joined. */
export const useQuoted = ({ conversationId, replyToId, replyToSeq }) => {
  const userId = useMe()?.id;
  const stored = useChatState((state) => {
    const log = replyToId && logIn(state, conversationId);
    if (!log) return undefined;
    return replyToSeq ? messageAt(log, replyToSeq) : log.messages.findLast(({ id }) => id === replyToId);
  });
  const isVisible = useChatState(({ chats }) => replyToSeq > chats[conversationId]?.joinedSeq);
  const items = useOutboxItems(({ id }) => id === replyToId);
  // Not kept on the phone, where it would outlive its deletion.
  const fetched = useResource('chat-quote', `/messages/${replyToId}`, {
    enabled: isVisible && !stored,
    persist: false,
  });
  return stored ?? messagesInView({ stored: [], items, userId })[0] ?? fetched.data;
};

/** Searches what the phone holds, since the server never reads a message. `searchOlder` fetches more to search. */
export const useMessageSearch = (id, query) => {
  const log = useLog(id);
  const [isSearching, page] = useBusy();
  const results = useMemo(() => searchMessages(log?.messages ?? [], query).reverse(), [log, query]);
  return {
    results,
    hasOlder: Boolean(log && hasOlder(log)),
    isSearching,
    searchOlder: () => page(() => engineIfRunning()?.loadOlder(id, CHAT_LIMITS.mostMessagesPerPage)),
  };
};
