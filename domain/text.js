import { countGraphemes } from 'unicode-segmenter/grapheme';
import { normalizeDigits, stripInvisible } from './digits.js';

// Built at run time: in a literal, Babel would spell out each Unicode class in the app's bundle.
export const unicodePattern = (source, flags = '') => new RegExp(source, `u${flags}`);

const MARKS = unicodePattern('\\p{M}', 'g');
const NOT_WORD = unicodePattern('[^\\p{L}\\p{N}]+', 'g');
const IGNORABLE = unicodePattern('\\p{Default_Ignorable_Code_Point}', 'g');
const LETTER = unicodePattern('\\p{L}');
const LINK_OR_TAG = unicodePattern(
  '(?:https?://|www\\.)\\S+|(?<![\\p{L}\\p{N}_&/#])[#＃]([\\p{L}\\p{N}_][\\p{L}\\p{M}\\p{N}_]*)',
  'gi',
);

// Letters that no Unicode form takes apart, by what people type in their place.
const TYPED_AS = {
  a: 'ɑ', ae: 'æ', b: 'ɓ', d: 'ɗɖđð', e: 'ɛǝə', f: 'ƒ', g: 'ɣɠ', h: 'ħ', i: 'ɩɨı', k: 'ƙ', l: 'ł', n: 'ŋ', ny: 'ɲ',
  o: 'ɔø', oe: 'œ', p: 'ƥ', s: 'ʃ', ss: 'ß', t: 'ƭ', u: 'ʊʉ', v: 'ʋ', w: 'ⱳ', y: 'ƴ', z: 'ʒ',
  ا: 'ٱ', ه: 'ة', ي: 'ىی', ك: 'ک', '': 'ـ',
}; // prettier-ignore
// Ethiopic rows that sound alike, each of seven vowels: ሐ and ኀ as ሀ, ሠ as ሰ, ዐ as አ, ፀ as ጸ.
const SAME_SOUND_ROWS = ['ሐሀ', 'ኀሀ', 'ሠሰ', 'ዐአ', 'ፀጸ'];
const SAME_SOUND_VOWELS = { ሃ: 'ሀ', ኣ: 'አ' };

const inRow = (first, vowel) => String.fromCharCode(first.charCodeAt(0) + vowel);
const PLAIN_LETTERS = new Map([
  ...Object.entries(TYPED_AS).flatMap(([plain, letters]) => [...letters].map((letter) => [letter, plain])),
  ...Object.entries(SAME_SOUND_VOWELS),
  ...SAME_SOUND_ROWS.flatMap(([from, to]) =>
    Array.from({ length: 7 }, (_, vowel) => [
      inRow(from, vowel),
      SAME_SOUND_VOWELS[inRow(to, vowel)] ?? inRow(to, vowel),
    ]),
  ),
]);

/** User-perceived characters: a flag, or a letter with its tone marks, counts once. */
export const characterCount = (text) => countGraphemes(text);

/** The tags of a text, without `#`, in NFC and in order. Of tags that differ only in case, the first is kept. */
export const hashtags = (text) => {
  const tags = new Map();
  for (const [, tag] of text.normalize('NFC').matchAll(LINK_OR_TAG)) {
    if (tag && LETTER.test(tag) && !tags.has(tag.toLowerCase())) tags.set(tag.toLowerCase(), tag);
  }
  return [...tags.values()];
};

/** Lower-case words without accents or punctuation, one space apart, as typed on a plain keyboard. */
export const foldForSearch = (text) =>
  normalizeDigits(stripInvisible(text).normalize('NFKD'))
    .toLowerCase()
    .replace(MARKS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .replace(/\b([ld])['’]/g, '$1 ') // l'huile is two words, but ng'ombe and N'Djamena are one
    .replace(/['’ʼ]/g, '')
    .replace(NOT_WORD, ' ')
    .trim();

/** Equal for texts that look the same. Accents and emoji stay, since they change the meaning. */
export const foldForSpam = (text) =>
  text.replace(IGNORABLE, '').replace(/ـ/g, '').normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** A text in order, as `{text}` parts. Those that `hashtags` would find also have their `tag`. */
export const splitHashtags = (text) => {
  const parts = [];
  let rest = 0;
  for (const { 0: written, 1: tag, index } of text.matchAll(LINK_OR_TAG)) {
    if (!tag || !LETTER.test(tag)) continue;
    parts.push({ text: text.slice(rest, index) }, { text: written, tag });
    rest = index + written.length;
  }
  return [...parts, { text: text.slice(rest) }].filter((part) => part.text);
};
