import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '../../helpers/api-error';
import { useAllDrafts } from '../../repository/chat/drafts';
import { useOnline } from '../../repository/connection';
import { useMe } from '../../repository/session';
import { api } from '../client';
import { useOutboxItems } from '../outbox';
import { engineIfRunning, useChatState } from './engine';
import { chatInView, chatsInView, isChatItem } from './view';

export { saveDraft, useDraft } from '../../repository/chat/drafts';

const NOBODY = [];
const NOT_A_MEMBER = new ApiError({ code: 'not_a_member', status: 403 });

const sync = () => engineIfRunning()?.sync();

export const useQueuedIn = (id) => useOutboxItems((item) => isChatItem(item) && item.payload.conversationId === id);

/** `error` is set only when there is nothing to show. */
export const useChats = () => {
  const userId = useMe()?.id;
  const { chats, hasSynced, error } = useChatState(
    useShallow(({ chats, cursor, error }) => ({ chats, hasSynced: Boolean(cursor), error })),
  );
  const items = useOutboxItems(isChatItem);
  const drafts = useAllDrafts();
  const shown = useMemo(() => chatsInView({ chats, items, drafts, userId }), [chats, items, drafts, userId]);
  const isUnknown = !hasSynced && !shown.length;
  return { chats: shown, isLoading: isUnknown && !error, error: isUnknown ? error : null, refetch: sync };
};

export const useUnreadTotal = () =>
  useChatState(({ chats }) => Object.values(chats).reduce((total, { unread }) => total + unread, 0));

export const useTyping = (id) => useChatState(({ typing }) => typing[id] ?? NOBODY);

/** A sync does not report a new name or photo, so a chat is read again the first time that a session opens it. */
const refreshedBy = new WeakMap();

const refreshOnce = async (engine, id) => {
  if (!refreshedBy.has(engine)) refreshedBy.set(engine, new Set());
  const chat = engine.chatOf(id);
  if (chat?.type === 'group' || (chat && refreshedBy.get(engine).has(id))) return;
  refreshedBy.get(engine).add(id);
  await engine.takeSummary(await api.get(`/conversations/${id}`));
};

export const useConversation = (id) => {
  const userId = useMe()?.id;
  const chat = useChatState(({ chats }) => chats[id]);
  const isLoaded = useChatState((state) => state.isLoaded);
  const items = useQueuedIn(id);
  const online = useOnline();
  const [outcome, setOutcome] = useState(null);

  const refetch = useCallback(async () => {
    const engine = engineIfRunning();
    if (!engine || !id) return;
    const error = await refreshOnce(engine, id).catch((failure) => failure);
    setOutcome({ id, error: error ?? NOT_A_MEMBER });
  }, [id]);

  useEffect(() => {
    if (isLoaded) refetch();
  }, [isLoaded, online, refetch]);

  const data = useMemo(() => chat && chatInView(chat, items, userId), [chat, items, userId]);
  // A chat that was found and is now missing is one that the user has left.
  const error = !chat && outcome && outcome.id === id ? outcome.error : null;
  return { data, isLoading: !chat && !error, error, refetch };
};
