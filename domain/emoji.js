import { foldForSearch } from './text.js';

/** Unicode's skin tone modifiers, darkest first. */
export const SKIN_TONES = { dark: '🏿', mediumDark: '🏾', medium: '🏽', mediumLight: '🏼', light: '🏻', yellow: '' };

/** The modifier follows the first code point, in place of any emoji-style selector. */
export const withTone = (emoji, tone) => {
  if (!SKIN_TONES[tone]) return emoji;
  const [first, ...rest] = emoji;
  return first + SKIN_TONES[tone] + rest.join('').replace(/^\uFE0F/, '');
};

/** The newest version of Unicode's emoji that an Android API level can draw, up to the newest that we list. */
export const emojiVersionOfAndroid = (level) => {
  if (level >= 28) return 11;
  return level >= 26 ? 5 : 3;
};

/**
 * Makes a search over `{name, keywords}` entries. Each typed word must begin a word of the entry; whole words come
 * before beginnings, names before keywords, and short names before long.
 */
export const createEmojiSearch = (entries) => {
  const indexed = entries.map((entry) => ({
    entry,
    name: ` ${foldForSearch(entry.name)} `,
    keywords: ` ${foldForSearch(entry.keywords)} `,
  }));
  const rank = ({ name, keywords }, word) =>
    [
      name.includes(` ${word} `),
      keywords.includes(` ${word} `),
      name.includes(` ${word}`),
      keywords.includes(` ${word}`),
    ].indexOf(true);
  return (query) => {
    const words = foldForSearch(query).split(' ').filter(Boolean);
    if (!words.length) return [];
    return indexed
      .map((item) => ({ entry: item.entry, ranks: words.map((word) => rank(item, word)) }))
      .filter(({ ranks }) => !ranks.includes(-1))
      .sort((a, b) => Math.max(...a.ranks) - Math.max(...b.ranks) || a.entry.name.length - b.entry.name.length)
      .map(({ entry }) => entry);
  };
};
