import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isOnlyEmoji, mentionBeingTyped, splitRichText } from '../../domain/chat/rich-text.js';

const linksIn = (text) => splitRichText(text).flatMap(({ url }) => url ?? []);

test('links are found without the punctuation around them, and only web links are', () => {
  assert.deepEqual(linksIn('See (https://a.example/x?y=1), WWW.b.example! *http://c.example*'), [
    'https://a.example/x?y=1',
    'https://WWW.b.example',
    'http://c.example',
  ]);
  assert.deepEqual(linksIn('javascript:alert(1) file:///etc tel:0712 https:// Awww.so sweet'), []);
});

test('stars make words bold, but not sums', () => {
  assert.deepEqual(splitRichText('Only *80 bob* today'), [
    { text: 'Only ' },
    { text: '80 bob', isBold: true },
    { text: ' today' },
  ]);
  for (const sum of ['3*50*2', '3 * 50 * 2', '*144#']) assert.deepEqual(splitRichText(sum), [{ text: sum }]);
});

test('a mention is the longest name that fits, whatever signs it holds', () => {
  const mentions = splitRichText('@Awa Diop and @Awa, not @Khady; @Ali (Jr.)', ['Awa', 'Awa Diop', 'Ali (Jr.)']);
  assert.deepEqual(
    mentions.filter(({ isMention }) => isMention).map(({ text }) => text),
    ['@Awa Diop', '@Awa', '@Ali (Jr.)'],
  );
});

test('splitting loses nothing but the stars of bold words', () => {
  const piece = fc.constantFrom('*', ' ', '\n', '@', 'Awa', 'www.', 'https://', 'é', '.', ')', '🙂');
  const withoutStars = (text) => text.replaceAll('*', '');
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const parts = splitRichText(pieces.join(''), ['Awa']).map(({ text }) => text);
      assert.equal(withoutStars(parts.join('')), withoutStars(pieces.join('')));
    }),
    { seed: 3 },
  );
});

test('up to three emoji, ours included, are shown large, and a number is not', () => {
  for (const text of ['🙏🏾', '👨‍👩‍👧 🇰🇪 ❤️', ':matatu:']) assert.ok(isOnlyEmoji(text), text);
  for (const text of ['🙏🙏🙏🙏', '50', '#', 'ok 👍', ':nothing:']) assert.ok(!isOnlyEmoji(text), text);
});

test('an @ starts a mention at the start of a word, up to the cursor', () => {
  assert.deepEqual(mentionBeingTyped('Hi @aw there', 6), { start: 3, query: 'aw' });
  assert.equal(mentionBeingTyped('awa@example', 11), null);
});
