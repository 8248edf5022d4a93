import { useMemo } from 'react';
import { useMe } from '../../repository/session';
import { useConversation } from '../chat/hooks';
import { chatTitle } from '../chat/wording';

/**
 * What the task tools need of a conversation, with `me` as the rules in domain/tasks/ know a member. It stays the same
 * object as messages come and go.
 */
export const useTaskChat = (conversation) => {
  const myId = useMe()?.id;
  const { id, type, timeZone, memberCount, isAdmin } = conversation ?? {};
  const title = conversation && chatTitle(conversation);
  return useMemo(
    () => id && { id, title, timeZone, memberCount, me: { id: myId, isAdmin, isDirect: type === 'direct' } },
    [id, title, timeZone, memberCount, myId, isAdmin, type],
  );
};

/** The same as a query, for pages that open from an address. */
export const useTaskChatById = (id) => {
  const query = useConversation(id);
  return { ...query, isError: Boolean(query.error), data: useTaskChat(query.data) };
};
