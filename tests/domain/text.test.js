import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { characterCount, foldForSearch, foldForSpam, hashtags } from '../../domain/text.js';
import { readCases } from './cases.js';

const ANSWERS = {
  hashtags,
  length: (input, { limit }) => ({ count: characterCount(input), fits: characterCount(input) <= limit }),
  search: (input, { text }) => foldForSearch(text).includes(foldForSearch(input)),
  identical: (input, { previous }) => foldForSpam(input) === foldForSpam(previous),
};

for (const { kind, input, context, expected, why } of readCases('text')) {
  test(`${kind}: ${why}`, () => assert.deepEqual(ANSWERS[kind](input, context), expected));
}

test('an apostrophe splits a French article but not a name', () => {
  assert.equal(foldForSearch('L’huile de N’Djaména, ng’ombe'), 'l huile de ndjamena ngombe');
});

test('folded text holds only words, whichever Unicode form it came in', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    assert.match(foldForSearch(text), /^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u);
    assert.equal(foldForSearch(text.normalize('NFD')), foldForSearch(text));
    assert.equal(foldForSpam(text.normalize('NFD')), foldForSpam(text));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
