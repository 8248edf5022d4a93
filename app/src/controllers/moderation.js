import { api } from './client';
import { refresh, useList } from './queries';

// Other people's reported messages and credentials are not kept on a moderator's phone.
const IN_MEMORY = { persist: false, staleTime: 0 };

export const useQueue = (scopeId) => useList('moderation', '/moderation/queue', { params: { scopeId }, ...IN_MEMORY });
export const useModerationLog = (scopeId) =>
  useList('moderation', '/moderation/log', { params: { scopeId }, ...IN_MEMORY });
export const useBlockedAccounts = () => useList('moderation', '/moderation/blocked', IN_MEMORY);

const act = (path, reason) =>
  api.post(`/moderation/${path}`, { reason }).finally(() => refresh(['moderation', 'communities', 'feed']));

/** `action` is `approve` or `reject`. */
export const judge = (id, action, reason) => act(`queue/${id}/${action}`, reason);

/** `action` is `block` or `unblock`. */
export const judgeAccount = (id, action, reason) => act(`users/${id}/${action}`, reason);
