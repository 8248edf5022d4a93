import { foldForSearch } from './text.js';

/** Trimmed, and without blanks or repeats: "Maize" and " maize" are one crop. */
export const tidyProduce = (names) => {
  const tidy = names.map((name) => name.trim().replace(/\s+/g, ' '));
  const folded = tidy.map(foldForSearch);
  return tidy.filter((_, index) => folded[index] && folded.indexOf(folded[index]) === index);
};

/** The crops in a typed list such as "maize, beans; kale". */
export const splitProduce = (text) => tidyProduce(text.split(/[,;،\n]/));
