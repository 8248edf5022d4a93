export const PANEL_HEIGHT = 340;

/** A search field and two rows of results, which leaves room for the keyboard. */
export const SEARCH_HEIGHT = 156;

export const EMOJI_CELL = 44;
