import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { COUNTRY_LISTS } from '../../content/starter/countries.js';
import { GOODS } from '../../content/starter/goods.js';
import { COUNTRY_CODES } from '../../domain/countries.js';
import { LANGUAGE_CODES } from '../../domain/languages.js';
import { coverPicture, producePicture } from '../../domain/pictures.js';
import { pictureFor, starterList, synonymsOf } from '../../domain/starter.js';

const sizeOf = (path) => statSync(new URL(`../../content${path}`, import.meta.url)).size;
const everyList = COUNTRY_CODES.flatMap((country) =>
  LANGUAGE_CODES.map((language) => [`${country} ${language}`, starterList(country, language)]),
);
const entry = (country, language, key) => {
  const { title, unit } = starterList(country, language).find((item) => item.key === key);
  return `${title} / ${unit}`;
};

test('every country has at least 40 different items, each with a name and a unit', () => {
  for (const [name, list] of everyList) {
    assert.ok(list.length >= 40, name);
    assert.equal(new Set(list.map(({ key }) => key)).size, list.length, name);
    assert.equal(new Set(list.map(({ title }) => title)).size, list.length, name);
    assert.ok(
      list.every(({ title, unit }) => title && unit),
      name,
    );
  }
  assert.deepEqual(starterList('FR', 'fr'), []);
});

test('ten countries have their own list, with local names and measures', () => {
  assert.deepEqual(Object.keys(COUNTRY_LISTS).sort(), ['CI', 'EG', 'ET', 'GH', 'KE', 'NG', 'SN', 'TZ', 'UG', 'ZA']);
  assert.equal(entry('KE', 'en', 'kale'), 'Sukuma wiki / bunch');
  assert.equal(entry('NG', 'en', 'garri'), 'Garri / paint');
  assert.equal(entry('CI', 'fr', 'scotch-bonnet'), 'Piment / tas');
  assert.equal(entry('TZ', 'en', 'tomato'), 'Nyanya / fungu');
});

test("a region's list comes in the country's language", () => {
  assert.equal(entry('ML', 'en', 'tomato'), 'Tomates / tas');
  assert.equal(entry('MZ', 'en', 'kale'), 'Couve / molho');
  assert.equal(entry('SD', 'en', 'mint'), 'نعناع / حزمة');
  assert.equal(entry('CM', 'en', 'onion'), 'Onions / heap');
  assert.equal(entry('CM', 'fr', 'onion'), 'Oignons / tas');
});

test('every good has a small picture, and every kind of stall a cover', () => {
  for (const key of Object.keys(GOODS)) assert.ok(sizeOf(producePicture(key)) < 4500, key);
  for (const category of ['food', 'grocer', 'fashion', 'artist', 'frame_maker', 'other']) {
    assert.ok(sizeOf(coverPicture(category)) < 50_000, category);
  }
});

test('each starter title leads back to its own picture, but for a few words that mean different goods by country', () => {
  const strays = everyList.flatMap(([, list]) => list.filter(({ title, picture }) => pictureFor(title) !== picture));
  assert.deepEqual([...new Set(strays.map(({ title }) => title))].sort(), [
    'Beans',
    'Pepper',
    'Piment',
    'Piment (kaani)',
  ]);
});

test('a typed title finds its picture', () => {
  for (const [title, key] of [
    ['Fresh TOMATO 1kg', 'tomato'],
    ['Pommes de terre', 'potato'],
    ['pomme', 'apple'],
    ['nyanya chungu', 'garden-egg'],
    ['Sweet potatoes (big)', 'sweet-potato'],
    ['epinards', 'spinach'],
    ['الطماطم', 'tomato'],
    ['ቲማቲም', 'tomato'],
  ]) {
    assert.equal(pictureFor(title), producePicture(key), title);
  }
  for (const title of ['', '???', 'Phone charger', 'Price list', 'constructor']) assert.equal(pictureFor(title), null);
});

test('synonyms cross languages', () => {
  for (const name of ['Nyanya', 'Tomates', 'طماطم']) assert.ok(synonymsOf('Ripe tomatoes').includes(name), name);
  assert.ok(synonymsOf('Ugu').includes('Pumpkin leaves'));
  assert.deepEqual(synonymsOf('Leather shoes'), []);
});
