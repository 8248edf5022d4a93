import { foldForSearch } from '../../../domain/text.js';

/** What goes into the `search_text` column of a stall or a product. */
export const searchTextOf = (title) => foldForSearch(title);
