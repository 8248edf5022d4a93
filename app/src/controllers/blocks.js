import { api } from './client';
import { useAction, useList } from './queries';

/** Every direct chat reads this, and the server says when it changes, so it is never fetched again for its age. */
export const useBlockedPeople = (options) => useList('accounts', '/blocks', { staleTime: Infinity, ...options });

/** Takes `{userId, blocked}`. */
export const useSetBlocked = () =>
  useAction('accounts', ({ userId, blocked }) => (blocked ? api.put : api.delete)(`/blocks/${userId}`));
