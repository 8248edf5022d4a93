import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { DISCOVERY_LIMITS } from '../../../../domain/limits/discovery.js';
import { asSynonym, searchWordsOf } from '../search-text.js';

const SHORTEST_CORRECTED = 4;
const SHORTEST_SYNONYM_START = 4;
const MOST_CORRECTIONS = 4;

// A word that a market has used is never unlearnt, so it needs checking only once.
const knownWords = new WeakMap();
const knownWordsOf = ({ db }) => knownWords.get(db) ?? knownWords.set(db, new LRUCache({ max: 20_000 })).get(db);

/** "Dresses" should find a dress. Every word is matched as a beginning, so the reverse needs nothing. */
const singular = (word) => word.replace(/(?<=....)es$|(?<=..[^s])s$/u, '');

/** For each word with which nothing in the country's market begins, the words that are one slip away. */
async function correctionsOf(ctx, country, words) {
  const known = knownWordsOf(ctx);
  const doubtful = words.filter(
    (word) => word.length >= SHORTEST_CORRECTED && !/\d/.test(word) && !known.get(country + word),
  );
  if (!doubtful.length) return new Map();
  const { rows } = await sql`
    SELECT typed, ARRAY(
      SELECT word FROM market_words
      WHERE slips && (with_one_letter_dropped(typed) || with_one_letter_dropped(stem)) AND country || '' = ${country}
      ORDER BY left(word, 1) <> left(typed, 1), abs(length(word) - length(typed)), word LIMIT ${MOST_CORRECTIONS}
    ) AS meant
    FROM unnest(${doubtful}::text[], ${doubtful.map(singular)}::text[]) AS words (typed, stem)
    WHERE NOT starts_with(
      coalesce((SELECT min(word) FROM market_words WHERE country = ${country} AND word >= stem COLLATE "C"), ''), stem
    )`.execute(ctx.db);
  const corrections = new Map(rows.map(({ typed, meant }) => [typed, meant]));
  for (const word of doubtful) if (!corrections.has(word)) known.set(country + word, true);
  return corrections;
}

// Folded words hold only letters and digits, so none can break out of its quotes.
const synonymTerm = (words) => `'${asSynonym(words)}'${words.join('').length >= SHORTEST_SYNONYM_START ? ':*' : ''}`;

const wordsOf = (text) => searchWordsOf(text).slice(0, DISCOVERY_LIMITS.queryWords);
const ownTerm = (word) => `'${singular(word)}':*`;

/** A `tsquery` for the words just as they were typed, without other names or corrections. */
export const toLiteralQuery = (text) => wordsOf(text).map(ownTerm).join(' & ');

/** What was typed as a `tsquery` that wants every word, or null when it has no words. */
export async function toSearchQuery(ctx, country, text) {
  const words = wordsOf(text);
  if (!words.length) return null;
  const corrections = await correctionsOf(ctx, country, words);
  const termsOf = (word) => [
    ownTerm(word),
    synonymTerm([singular(word)]),
    ...(singular(word).length < SHORTEST_SYNONYM_START ? [synonymTerm([word])] : []),
    ...(corrections.get(word) ?? []).flatMap((meant) => [`'${meant}':*`, `'${asSynonym([meant])}'`]),
  ];
  const everyWord = words.map((word) => `(${[...new Set(termsOf(word))].join(' | ')})`).join(' & ');
  return words.length > 1 ? `${everyWord} | ${synonymTerm(words)}` : everyWord;
}
