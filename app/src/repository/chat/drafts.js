import { createUserStore } from '../user-store';

const useDrafts = createUserStore('chat-drafts', () => ({ drafts: {} }));

/** `{text, replyToId?, mentions}`, or nothing. */
export const useDraft = (conversationId) => useDrafts(({ drafts }) => drafts[conversationId]);

export const useAllDrafts = () => useDrafts(({ drafts }) => drafts);

export const saveDraft = (conversationId, draft) => {
  const { [conversationId]: before, ...others } = useDrafts.getState().drafts;
  if (draft?.text?.trim() || draft?.replyToId) useDrafts.setState({ drafts: { ...others, [conversationId]: draft } });
  else if (before) useDrafts.setState({ drafts: others });
};
