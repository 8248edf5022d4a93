import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { createEmojiSearch, withTone } from '../../domain/emoji.js';
import {
  CUSTOM_EMOJI,
  dropLastCharacter,
  GIFS,
  isGif,
  isSticker,
  plainEmojiText,
  REGIONS,
  shortcode,
  splitEmojiText,
  STICKERS,
} from '../../domain/expressions.js';
import { LANGUAGE_CODES } from '../../domain/languages.js';
import { emojiPicture, gifPicture, gifStill, stickerPicture } from '../../domain/pictures.js';

const fromRoot = (path) => new URL(`../../${path}`, import.meta.url);
const picture = (path) => readFileSync(fromRoot(`content${path}`));
const json = (path) => JSON.parse(readFileSync(fromRoot(path), 'utf8'));

test('the set has 24 emoji, 12 stickers a region and 8 GIFs, or more', () => {
  assert.ok(CUSTOM_EMOJI.length >= 24);
  assert.ok(GIFS.length >= 8);
  for (const region of REGIONS) assert.ok(STICKERS.filter((sticker) => sticker.region === region).length >= 12, region);
});

test('each has a small picture, and no picture is left over', () => {
  const limits = [
    ...CUSTOM_EMOJI.map(({ id }) => [emojiPicture(id), 6000]),
    ...STICKERS.map(({ id }) => [stickerPicture(id), 16_000]),
    ...GIFS.flatMap((id) => [
      [gifPicture(id), 50_000],
      [gifStill(id), 6000],
    ]),
  ];
  for (const [path, limit] of limits) assert.ok(picture(path).length < limit, path);
  const files = ['emoji', 'stickers', 'gifs'].flatMap((folder) => readdirSync(fromRoot(`content/pictures/${folder}`)));
  assert.equal(files.length, limits.length);
});

test('GIFs move, and loop', async () => {
  for (const id of GIFS) {
    const { pages, loop } = await sharp(picture(gifPicture(id))).metadata();
    assert.ok(pages >= 6 && loop === 0, id);
  }
});

test('each has a name in every language, and every language has an emoji list', () => {
  for (const language of LANGUAGE_CODES) {
    const { picker } = json(`locales/${language}/picker.json`);
    for (const { id } of CUSTOM_EMOJI) assert.ok(picker.emoji[id], id);
    for (const { meaning } of STICKERS) assert.ok(picker.meanings[meaning], meaning);
    for (const id of GIFS) assert.ok(picker.gifs[id], id);
    for (const category of Object.keys(json(`content/emoji/${language}.json`).categories))
      assert.ok(picker.categories[category], category);
  }
});

test('only catalogue ids pass as stickers and GIFs', () => {
  assert.ok(isSticker('east-mambo') && isGif('dance'));
  for (const id of ['', 'dance-still', '../covers/food', 'constructor', 'EAST-MAMBO', undefined])
    assert.ok(!isSticker(id) && !isGif(id), id);
});

test('shortcodes become emoji, and other colons stay text', () => {
  assert.deepEqual(splitEmojiText('At 10:30::jollof::kente: :nope:'), [
    { text: 'At 10:30:' },
    { emoji: 'jollof' },
    { emoji: 'kente' },
    { text: ' :nope:' },
  ]);
  assert.equal(plainEmojiText('On the :matatu: now :nope:'), 'On the 🚐 now :nope:');
});

test('splitting loses nothing', () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(':', 'fez', ':fez:', ':talking-drum:'));
  const rejoins = (pieces) =>
    splitEmojiText(pieces.join(''))
      .map(({ text, emoji }) => text ?? shortcode(emoji))
      .join('') === pieces.join('');
  fc.assert(fc.property(fc.array(piece), rejoins), { seed: 3 });
});

test('backspace takes one whole character', () => {
  for (const last of [':jollof:', '👩🏿‍🌾', '🇰🇪', 'ẹ́', ':']) assert.equal(dropLastCharacter(`Hi ${last}`), 'Hi ');
  assert.equal(dropLastCharacter(''), '');
});

test('a skin tone goes on the person, and yellow changes nothing', () => {
  assert.equal(withTone('✌️', 'dark'), '✌🏿');
  assert.equal(withTone('🤷‍♀️', 'medium'), '🤷🏽‍♀️');
  assert.equal(withTone('✌️', 'yellow'), '✌️');
});

test('search ignores accents and case, puts names first, and knows English too', () => {
  const search = createEmojiSearch(
    Object.values(json('content/emoji/fr.json').categories)
      .flat()
      .map(([id, name, keywords]) => ({ id, name, keywords })),
  );
  for (const [query, first] of [
    ['ELEPHANT', '🐘'],
    ['sénég', '🇸🇳'],
    ['coeur rouge', '❤️'],
    ['goat', '🐐'],
    ['feu', '🔥'],
  ]) {
    assert.equal(search(query)[0].id, first, query);
  }
  assert.deepEqual([...search('  '), ...search('.*'), ...search('zzzqx')], []);
});
