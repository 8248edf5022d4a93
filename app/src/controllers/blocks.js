import { api } from './client';
import { useAction, useList } from './queries';

export const useBlockedPeople = () => useList('accounts', '/blocks');

/** Takes `{userId, blocked}`. */
export const useSetBlocked = () =>
  useAction('accounts', ({ userId, blocked }) => (blocked ? api.put : api.delete)(`/blocks/${userId}`));
