import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allowedActions } from '../../domain/chat/messages.js';
import { searchMessages } from '../../domain/chat/search.js';
import { expand, shorten } from '../../domain/short-frames.js';

test('search ignores case, accents and word order, and finds emoji', () => {
  const messages = [
    { kind: 'text', body: 'Le Thiéboudienne est prêt 🎉' },
    { kind: 'image', body: 'Ẹ̀wà and ɗanwake' },
    { kind: 'sticker', body: 'east-mambo' },
  ];
  const find = (query) => searchMessages(messages, query).map((message) => messages.indexOf(message));
  assert.deepEqual(['PRET thieb', 'ewa danwake', '🎉', 'mambo', ' ', 'pret ewa'].map(find), [
    [0],
    [1],
    [0],
    [],
    [],
    [],
  ]);
});

test('a card that the server made can be answered, but not changed or passed on', () => {
  const allowed = (message, viewer) =>
    Object.entries(allowedActions({ senderId: 'ann', ...message }, viewer)).flatMap(([action, may]) =>
      may ? action : [],
    );
  assert.deepEqual(allowed({ kind: 'card', card: {} }, { userId: 'ann', isAdmin: true }), ['reply', 'react']);
  assert.deepEqual(allowed({ kind: 'voice' }, { userId: 'ann' }), ['reply', 'react', 'forward', 'delete']);
  assert.deepEqual(allowed({ kind: 'text' }, { userId: 'ben' }), ['reply', 'react', 'forward', 'report']);
  assert.deepEqual(allowed({ kind: 'text', removal: 'hidden' }, { userId: 'ben', isAdmin: true }), []);
});

test('short frames lose nothing, and frames with other fields stay as they are', () => {
  const receipt = { type: 'message.status', conversationId: 'c', userId: 'u', status: 'read', seq: 7 };
  const ack = { type: 'message.status', id: 'm', status: 'sent', seq: 7, rev: 9, sentAt: 'noon' };
  for (const frame of [receipt, ack, { type: 'message.delivered', conversationId: 'c', seq: 0 }]) {
    assert.ok(Array.isArray(shorten(frame)));
    assert.deepEqual(expand(JSON.parse(JSON.stringify(shorten(frame)))), frame);
  }
  assert.deepEqual(shorten(receipt), [4, 'c', 'u', 7]);
  for (const frame of [{ ...ack, message: {} }, { ...receipt, userId: undefined }, { type: 'ping' }]) {
    assert.equal(shorten(frame), frame);
  }
  for (const broken of [[], [99], ['length'], null]) assert.equal(expand(broken), broken);
});
