import { createUserStore } from './user-store';

const MOST_RECENTS = { emoji: 24, sticker: 8 };

/** The skin tone, and the ids last picked of each kind, newest first. */
export const usePickerStore = createUserStore('picker', (set) => ({
  tone: 'mediumDark',
  recents: { emoji: [], sticker: [] },
  setTone: (tone) => set({ tone }),
  remember: (kind, id) =>
    set(({ recents }) => ({
      recents: { ...recents, [kind]: [...new Set([id, ...recents[kind]])].slice(0, MOST_RECENTS[kind]) },
    })),
}));
