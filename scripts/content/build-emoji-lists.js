// Builds content/emoji/<language>.json: `{categories: {key: [[emoji, name, keywords, version, takes a tone?]]}}`.
import { createRequire } from 'node:module';
import { COUNTRY_CODES, countryFlag } from '../../domain/countries.js';
import { SKIN_TONES, withTone } from '../../domain/emoji.js';
import { LANGUAGE_CODES } from '../../domain/languages.js';
import { foldForSearch } from '../../domain/text.js';
import { save } from './art/output.js';

const require = createRequire(import.meta.url);

// Android 9. Anything newer would reach many recipients as an empty box.
const NEWEST_VERSION = 11;
const CATEGORIES = {
  smileys_emotion: 'smileys',
  people_body: 'people',
  animals_nature: 'nature',
  food_drink: 'food',
  travel_places: 'travel',
  activities: 'activities',
  objects: 'objects',
  symbols: 'symbols',
  flags: 'flags',
};
const AFRICAN_FLAGS = COUNTRY_CODES.map(countryFlag);
// Tones for several people at once came after Android 9.
const SEVERAL_PEOPLE = /^[🤝👯🤼👫👬👭💏💑👪]|❤.*[👨👩]/u;
const ONE_EMOJI = new RegExp('^\\p{RGI_Emoji}$', 'v');
// Ends the three flags of British nations, which CLDR's annotations do not name.
const TAG_END = '\u{E007F}';

const bare = (emoji) => emoji.replace(/[\uFE0F\u20E3]/gu, '');
const annotationsOf = (language) =>
  require(`cldr-annotations-full/annotations/${language}/annotations.json`).annotations.annotations;

const countryOf = (flag) => [...flag].map((letter) => String.fromCodePoint(letter.codePointAt(0) - 0x1f1a5)).join('');

/** CLDR leaves flags, keycaps and some joined emoji to be named from their parts. */
const describe = (emoji, language) => {
  const annotations = annotationsOf(language);
  if (/^\p{Regional_Indicator}/u.test(emoji)) {
    return { name: new Intl.DisplayNames(language, { type: 'region' }).of(countryOf(emoji)), keywords: [] };
  }
  const parts = annotations[bare(emoji)] ? [bare(emoji)] : bare(emoji).split('\u200D');
  return {
    name: parts.map((part) => annotations[part]?.tts[0] ?? (part === '🔟' ? '10' : part)).join(', '),
    keywords: parts.flatMap((part) => annotations[part]?.default ?? []),
  };
};

const row = ({ emoji, emoji_version: version, skin_tone_support: hasTones }, language) => {
  const { name, keywords } = describe(emoji, language);
  const inName = foldForSearch(name).split(' ');
  // People type English whatever their phone speaks.
  const words = new Set(foldForSearch([...keywords, describe(emoji, 'en').name].join(' ')).split(' '));
  const takesTone =
    hasTones &&
    !SEVERAL_PEOPLE.test(emoji) &&
    Object.keys(SKIN_TONES).every((tone) => ONE_EMOJI.test(withTone(emoji, tone)));
  return [
    emoji,
    name,
    [...words].filter((word) => word.length > 1 && !inName.includes(word)).join(' '),
    Math.ceil(version),
    ...(takesTone ? [1] : []),
  ];
};

const isAfrican = ({ emoji }) => AFRICAN_FLAGS.includes(emoji);
const groups = require('unicode-emoji-json/data-by-group.json').map(({ slug, emojis }) => [
  CATEGORIES[slug],
  emojis
    .filter(({ emoji, emoji_version: version }) => version <= NEWEST_VERSION && !emoji.includes(TAG_END))
    .sort((a, b) => isAfrican(b) - isAfrican(a)),
]);

for (const language of LANGUAGE_CODES) {
  const lists = groups.map(([category, emojis]) => [category, emojis.map((emoji) => row(emoji, language))]);
  await save(`content/emoji/${language}.json`, `${JSON.stringify({ categories: Object.fromEntries(lists) })}\n`);
}
