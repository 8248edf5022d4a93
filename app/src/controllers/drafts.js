import { usePostingDrafts } from '../repository/drafts';

export const changeDraft = (name, changes) =>
  usePostingDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: { ...drafts[name], ...changes } } }));

export const clearDraft = (name) =>
  usePostingDrafts.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => key !== name)),
  }));

/** What was typed, laid over `blank`. It outlasts a refusal, leaving the screen and a restart. */
export const useDraft = (name, blank) => ({ ...blank, ...usePostingDrafts(({ drafts }) => drafts[name]) });
