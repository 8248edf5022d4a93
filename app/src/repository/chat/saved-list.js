import { createParts, groupIntoParts } from './parts.js';

const PREVIEW_LENGTH = 160;

const withShortPreview = (chat) => {
  if (!chat.lastMessage) return chat;
  const { body, media, ...message } = chat.lastMessage;
  const short = [...body].slice(0, PREVIEW_LENGTH).join('');
  return { ...chat, lastMessage: { ...message, body: short, media: media && { durationMs: media.durationMs } } };
};

/** The chat list and its sync cursor. It is never evicted, so the app always opens on its chats. */
export const createSavedList = ({ storage, newId }) => {
  const parts = createParts({ area: storage.data, name: 'chats', newId, toStored: withShortPreview });
  return {
    /** Without a cursor, the next sync fetches the whole list. */
    load: async () => {
      const saved = await parts.load();
      const chats = saved?.parts.flatMap(({ items }) => items) ?? [];
      return {
        chats: Object.fromEntries(chats.map((chat) => [chat.id, chat])),
        cursor: saved?.parts.every(({ isSound }) => isSound) ? saved.meta.cursor : undefined,
      };
    },
    save: ({ chats, cursor }) =>
      parts.save(() => ({ meta: { cursor }, parts: groupIntoParts(Object.values(chats), ({ id }) => id[0]) })),
    saved: parts.saved,
  };
};
