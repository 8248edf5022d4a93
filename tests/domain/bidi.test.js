import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keepOrder } from '../../domain/bidi.js';
import { word } from '../../server/core/wording.js';

test('a name that runs against its sentence is isolated, and the sentence keeps its direction', () => {
  assert.equal(word('ar', 'chat.typingNamed', { name: 'Awa D.' }), '\u200f\u2068Awa D.\u2069 يكتب…');
  assert.equal(word('en', 'chat.typingNamed', { name: 'سلمى' }), '\u200e\u2068سلمى\u2069 is typing…');
  assert.equal(word('en', 'chat.typingNamed', { name: 'ሰላም' }), 'ሰላም is typing…');
});

test('links and sign-in codes stay bare, for other apps to find', () => {
  assert.match(word('ar', 'stallPage.listLink', { link: 'https://a.example/s/1' }), / https:\/\/a\.example\/s\/1$/);
  assert.match(word('ar', 'signInMessage.text', { code: '123456', minutes: 10 }), /^123456 /);
});

test('a phone number is held in order only where it could turn around', () => {
  assert.deepEqual([keepOrder('+20 10', 'rtl'), keepOrder('+20 10', 'ltr')], ['\u2066+20 10\u2069', '+20 10']);
});
