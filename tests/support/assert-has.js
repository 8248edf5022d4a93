import assert from 'node:assert/strict';

function cutTo(actual, expected) {
  if (!actual || !expected || typeof expected !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => cutTo(item, expected[index]));
  return Object.fromEntries(Object.keys(expected).map((key) => [key, cutTo(actual[key], expected[key])]));
}

/** `deepEqual` on only the fields that `expected` names. Lists must be of the same length. */
export const assertHas = (actual, expected) => assert.deepEqual(cutTo(actual, expected), expected);
