import { COUNTRY_LISTS } from '../content/starter/countries.js';
import { GOODS, NAME_LANGUAGES } from '../content/starter/goods.js';
import { REGION_LISTS } from '../content/starter/regions.js';
import { UNITS } from '../content/starter/units.js';
import { countryPack } from './countries.js';
import { DEFAULT_LANGUAGE } from './languages.js';
import { producePicture } from './pictures.js';
import { foldForSearch } from './text.js';

const wordIn = (language, words) => words?.[NAME_LANGUAGES.indexOf(language)];

const PHONES_COME_IN = ['en', 'fr'];

// Buyers read these titles, so they are in a language of the country. The seller's setting chooses among those only
// where phones come set to the main one: English on a phone in Cairo says nothing about her customers.
const namingLanguage = ({ languages }, language) => {
  const spoken = languages.filter((code) => NAME_LANGUAGES.includes(code));
  return spoken.includes(language) && PHONES_COME_IN.includes(spoken[0]) ? language : (spoken[0] ?? DEFAULT_LANGUAGE);
};

/** What grocers in a country sell, most sold first: `[{key, title, unit, picture}]`. Empty for an unknown country. */
export const starterList = (country, language) => {
  const pack = countryPack(country);
  if (!pack) return [];
  if (pack.starter)
    return pack.starter.map((good, at) => ({ ...good, key: `own-${at}`, picture: pictureFor(good.title) }));
  const naming = namingLanguage(pack, language);
  const list = COUNTRY_LISTS[country] ?? { items: REGION_LISTS[pack.region] };
  return list.items.map(([key, unit, localName]) => ({
    key,
    title: (list.language === naming && localName) || wordIn(naming, GOODS[key]),
    unit: wordIn(naming, UNITS[unit]) ?? unit,
    picture: producePicture(key),
  }));
};

// Singular and plural, with or without the Arabic article, are one word.
const stems = (text) =>
  foldForSearch(text)
    .split(' ')
    .map((word) => word.replace(/^ال(?=...)/, '').replace(/(...)s$/, '$1'));

const buildIndex = () => {
  const names = new Map(Object.entries(GOODS).map(([key, words]) => [key, new Set(words)]));
  for (const [key, , localName] of Object.values(COUNTRY_LISTS).flatMap(({ items }) => items)) {
    // "Piment (kaani)" is two names.
    for (const name of localName?.replace(')', '').split(' (') ?? []) names.get(key).add(name);
  }
  const keys = new Map();
  for (const [key, words] of names) {
    for (const phrase of [...words].map((word) => stems(word).join(' '))) {
      if (!keys.has(phrase)) keys.set(phrase, key);
    }
  }
  return { names, keys, longest: Math.max(...[...keys.keys()].map((phrase) => phrase.split(' ').length)) };
};

let built;
const index = () => (built ??= buildIndex());

/** The first good that a title names. The longest name wins, so "pommes de terre" are not apples. */
const goodNamedBy = (title) => {
  const { keys, longest } = index();
  const words = stems(title);
  for (let start = 0; start < words.length; start += 1) {
    for (let length = longest; length > 0; length -= 1) {
      const key = keys.get(words.slice(start, start + length).join(' '));
      if (key) return key;
    }
  }
  return null;
};

/** Every name of the good that a title names, so that "nyanya" finds "Ripe tomatoes". Not folded. */
export const synonymsOf = (title) => [...(index().names.get(goodNamedBy(title)) ?? [])];

/** The path of the picture for a typed title, or null when it names none of our goods. */
export const pictureFor = (title) => {
  const key = goodNamedBy(title);
  return key && producePicture(key);
};
