import { FARM_LIMITS } from './limits/farms.js';
import { foldForSearch } from './text.js';

/** Trimmed, and without blanks or repeats: "Maize" and " maize" are one crop. */
export const tidyProduce = (names) => {
  const tidy = names.map((name) => name.trim().replace(/\s+/g, ' '));
  const folded = tidy.map(foldForSearch);
  return tidy.filter((_, index) => folded[index] && folded.indexOf(folded[index]) === index);
};

/** Reads a typed list such as "maize, beans; kale": `{produce}`, or `{error, params}`. */
export const parseProduce = (text) => {
  const produce = tidyProduce(text.split(/[,;،\n]/));
  const name = produce.find(({ length }) => length > FARM_LIMITS.produceLength);
  if (name) return { error: 'produce_too_long', params: { name } };
  const limit = FARM_LIMITS.producePerFarm;
  if (produce.length > limit) return { error: 'produce_list_full', params: { limit } };
  return produce.length ? { produce } : { error: 'produce_missing' };
};
