import { createUserStore } from './user-store';

/** Posts, replies and adverts that are not yet sent, each under the name of the place that it is for. */
export const usePostingDrafts = createUserStore('posting-drafts', () => ({ drafts: {} }));
