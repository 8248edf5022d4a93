import { synonymsOf } from '../../../domain/starter.js';
import { foldForSearch } from '../../../domain/text.js';

/** Folded words. Arabic's article is dropped, since people search with it or without. */
export const searchWordsOf = (text) =>
  foldForSearch(text)
    .split(' ')
    .map((word) => word.replace(/^ال(?=...)/, ''))
    .filter(Boolean);

/** What goes into the `search_text` column of a stall or a product: its own words, then the other names of its goods. */
export const searchTextOf = (title) => [...new Set(searchWordsOf([title, ...synonymsOf(title)].join(' ')))].join(' ');
