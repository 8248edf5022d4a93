import { synonymsOf } from '../../../domain/starter.js';
import { foldForSearch } from '../../../domain/text.js';

const LONGEST_WORD = 40;

/** Folded words. Arabic's article is dropped, since people search with it or without. */
export const searchWordsOf = (text) =>
  foldForSearch(text)
    .split(' ')
    .map((word) => [...word.replace(/^ال(?=...)/, '')].slice(0, LONGEST_WORD).join(''))
    .filter(Boolean);

/** Another name of the goods is marked and is one word, so that "terre" and "po" do not find every potato. */
export const asSynonym = (words) => `~${words.join('')}`;

/** What goes into the `search_text` column of a stall or a product: its own words, then the other names of its goods. */
export const searchTextOf = (title) =>
  [...new Set([...searchWordsOf(title), ...synonymsOf(title).map(searchWordsOf).map(asSynonym)])].join(' ');
