import { PRICE_LIST_WORDS } from '../data/price-list-words.js';
import { UNITS_BY_COUNTRY, UNITS_BY_LANGUAGE } from '../data/units.js';
import { foldForSearch } from '../text.js';

const fold = (word) => foldForSearch(word) || word;
const wordsOf = (kind) => Object.values(PRICE_LIST_WORDS).flatMap((words) => words[kind]?.split(', ') ?? []);
const matcher = (words) => {
  const known = new Set(words.map(fold));
  return (word) => known.has(fold(word));
};

const isKg = matcher(wordsOf('kg'));
const isPiece = matcher(wordsOf('piece'));
const isListedMeasure = matcher([...Object.values(UNITS_BY_LANGUAGE), ...Object.values(UNITS_BY_COUNTRY)].flat());
const isListedSize = matcher(wordsOf('size'));
const spaced = (text) => ` ${foldForSearch(text)} `;
const [OPENINGS, NOTICES, FROMS, GONES] = ['opening', 'notice', 'from', 'gone'].map((kind) =>
  wordsOf(kind).map(spaced),
);
const PER_PREFIXES = wordsOf('perPrefix');

export const isPerWord = matcher(wordsOf('per'));
export const isLotWord = matcher(wordsOf('lot'));
export const isLabel = matcher(wordsOf('label'));
export const isFiller = matcher(wordsOf('filler'));
export const isMeasure = (word) => isListedMeasure(word) || isListedMeasure(word.replace(/e?s$/, ''));
export const isSize = (word) => isKg(word) || isListedSize(word);

/** `kg` or `piece`, however it is written, or undefined. */
export const ownUnitOf = (word) => (isKg(word) ? 'kg' : isPiece(word) ? 'piece' : undefined);

/** A unit typed by itself, as it is stored: ours in any language, else the seller's own word, or null for none. */
export const readUnit = (typed) => {
  const text = typed.trim();
  const [, count, word] = /^(\d+) (\S+)s$/.exec(text) ?? [];
  return count && isPiece(word) ? `${count} pieces` : text ? (ownUnitOf(text) ?? text) : null;
};

/** `للكيلو` is "per kilo" in one word. Gives the unit alone, or undefined. */
export const withoutPerPrefix = (word) => {
  const prefix = PER_PREFIXES.find((start) => word.startsWith(start) && word.length > start.length + 1);
  return prefix && word.slice(prefix.length);
};

export const opensARange = (before) => FROMS.some((words) => spaced(before).endsWith(words));
export const saysSoldOut = (text) => GONES.some((words) => spaced(text).includes(words));

/** Whether a line is a greeting, a heading, or says how to call or pay. */
export const isNotice = (text) => {
  const words = spaced(text);
  return OPENINGS.some((opening) => words.startsWith(opening)) || NOTICES.some((notice) => words.includes(notice));
};
