import { countryPack } from '../countries.js';
import { LEADING_MULTIPLIERS } from '../data/price-list-words.js';
import { moneyWordKind } from '../money.js';
import { unicodePattern } from '../text.js';
import { isLotWord, isMeasure, isPerWord, isSize } from './vocabulary.js';

const NUMBER = /\d\/\d(?!\d)|\d{1,3}(?: \d{3})+(?:[.,٫]\d+)?(?!\d)|\d+(?:[.,'٫٬$]\d+)*/g;
const MONEY_WORD = '[\\p{L}\\p{Sc}#][\\p{L}\\p{M}\\p{Sc}.]*';
const WORD_BEFORE = unicodePattern(`(?:^|[^\\p{L}\\p{M}\\p{N}\\p{Sc}])(${MONEY_WORD})( ?)$`);
const WORD_AFTER = unicodePattern(`^( ?)(/[=-]|%|${MONEY_WORD})`);
const ENDS_IN_LETTER = unicodePattern('[\\p{L}\\p{M}]$');
const LONGEST_MONEY_WORD = 16;
const MOST_WORDS_AFTER = 3;

/** How many characters before a number belong to its price: `Ksh `, `₦`, `elfu `. */
const leadLength = (before, country) => {
  const [, word, gap] = before.slice(-LONGEST_MONEY_WORD).match(WORD_BEFORE) ?? [];
  if (!word) return 0;
  const kind = moneyWordKind(word, country);
  // Across a space, short words are too easily something else: Vitamin C 50, Riz le 500.
  const belongs = {
    own: !gap || word.length > 1 || !/[a-z]/i.test(word) || word === countryPack(country).symbol,
    foreign: !gap || !/^[a-z]{1,2}$/i.test(word),
    multiplier: LEADING_MULTIPLIERS.includes(word.toLowerCase()),
  }[kind];
  return belongs ? word.length + gap.length : 0;
};

/** How many characters after a number belong to its price: `k`, ` F CFA`, `/=`. */
const tailLength = (after, country) => {
  let length = 0;
  for (let count = 0; count < MOST_WORDS_AFTER; count += 1) {
    const [whole, , word] = after.slice(length).match(WORD_AFTER) ?? [];
    const kind = word && moneyWordKind(word, country);
    if (!kind || (kind === 'foreign' && (count > 0 || isPerWord(word)))) break;
    length += whole.length;
  }
  return length;
};

/**
 * The numbers of a line that could be its price, as `{start, end, figures, marked, counts}`. `marked` ones have a
 * currency, an @ or a slash beside them; `counts` ones stand before a measure. Pack sizes and names such as 7up are left out.
 */
export const findAmounts = (text, country) =>
  [...text.matchAll(NUMBER)].flatMap(({ 0: figures, index }) => {
    const [before, after] = [text.slice(0, index), text.slice(index + figures.length)];
    const lead = leadLength(before, country);
    const tail = tailLength(after, country);
    const [, gap, nextWord] = after.match(WORD_AFTER) ?? [];
    const introduced = lead > 0 || /@ ?$/.test(before);

    if (!lead && ENDS_IN_LETTER.test(before) && !isLotWord(before.split(' ').at(-1))) return [];
    const isPackSize = nextWord && !nextWord.includes('$') && isSize(nextWord); // 5 L is litres, 5 L$ is money
    if (!introduced && (isPackSize || (nextWord && !gap && !tail))) return [];
    const marked = introduced || tail > 0 || /^ ?\/ ?\D/.test(after);
    const counts = !marked && Boolean(nextWord) && isMeasure(nextWord);
    return [{ start: index - lead, end: index + figures.length + tail, figures, marked, counts }];
  });
