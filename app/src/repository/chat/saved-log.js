import { createParts, groupIntoParts } from './parts.js';

const CHUNK_SIZE = 50;
/** However long a chat is, opening it reads no more than this. */
export const MESSAGES_KEPT = 500;

/** The end of one conversation, in chunks, in the evictable cache. */
export const createSavedLog = ({ storage, newId, conversationId }) => {
  const parts = createParts({ area: storage.cache, name: `chat/${conversationId}`, newId });
  return {
    /** A log has no holes, so whatever lies before a lost chunk is lost with it. */
    load: async () => {
      const saved = await parts.load();
      if (!saved || saved.parts.at(-1)?.isSound === false) return undefined;
      const sound = saved.parts.slice(saved.parts.findLastIndex(({ isSound }) => !isSound) + 1);
      return { ...saved.meta, messages: sound.flatMap(({ items }) => items) };
    },
    save: ({ messages, ...meta }) =>
      parts.save(() => {
        const chunks = groupIntoParts(messages.slice(-MESSAGES_KEPT), ({ seq }) => Math.floor(seq / CHUNK_SIZE));
        // Trimming the oldest chunk by one would rewrite it with every new message.
        if (messages.length > MESSAGES_KEPT) chunks.delete(chunks.keys().next().value);
        return { meta, parts: chunks };
      }),
    saved: parts.saved,
    remove: parts.remove,
  };
};
