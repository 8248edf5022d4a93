import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseProduce } from '../../domain/farms.js';

test('typed produce is split, tidied and counted once', () => {
  const { produce } = parseProduce(' Maïs,, sweet   potato;\r\nMAIS\nطماطم، بصل,');
  assert.deepEqual(produce, ['Maïs', 'sweet potato', 'طماطم', 'بصل']);
});

test('a list that cannot be kept says why', () => {
  assert.equal(parseProduce(' , ').error, 'produce_missing');
  assert.equal(parseProduce('maize beans kale cabbage spinach onions carrots').error, 'produce_too_long');
  assert.equal(
    parseProduce(Array.from({ length: 31 }, (_, index) => `crop ${index}`).join()).error,
    'produce_list_full',
  );
});
