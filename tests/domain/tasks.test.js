import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeNote } from '../../domain/tasks/merge-note.js';
import { splitIntoMessages } from '../../domain/tasks/notes.js';
import { groupTasks, titlesOfLines } from '../../domain/tasks/tasks.js';

test('a pasted list gives one title a line, and quantities keep their numbers', () => {
  const pasted = '\ufeff1. Riz\r\n2) Huile  rouge\n\n- [ ] Oignons\n•Sel\n2 kg de sucre\n1.5 l de lait\n---\n\u200b';
  assert.deepEqual(titlesOfLines(pasted), ['Riz', 'Huile rouge', 'Oignons', 'Sel', '2 kg de sucre', '1.5 l de lait']);
});

test('tasks group by their due date, with undated ones last', () => {
  const dueDates = { undated: null, next: '2027-03-06', now: '2027-03-05', late: '2027-03-04' };
  const tasks = Object.entries(dueDates).map(([id, dueDate]) => ({ id, dueDate }));
  const groups = groupTasks([...tasks, { id: 'over', dueDate: '2027-03-01', done: true }], () => '2027-03-05');
  const ids = Object.values(groups).map((group) => group.map(({ id }) => id));
  assert.deepEqual(ids, [['late'], ['now'], ['next', 'undated'], ['over']]);
});

const MERGES = [
  ['T1: two added lines both survive', ['rice', 'rice\noil', 'rice\nsalt'], 'rice\noil\nsalt'],
  ['two first lines both survive', ['', 'oil', 'salt'], 'oil\nsalt'],
  ['a line still being typed is not doubled', ['a\nsa', 'a\noil\nsa', 'a\nsalt'], 'a\noil\nsalt'],
  ['a removal and a far edit both hold', ['a\nb\nc', 'b\nc', 'a\nb\nC'], 'b\nC'],
  ['an edit outlives the removal of its line', ['a\nb', 'a', 'a\nB'], 'a\nB'],
  ['two versions of one line are kept and marked', ['a\n5', 'a\n6', 'a\n7'], 'a\n6\n7', true],
];

for (const [name, [base, stored, edited], text, conflicted = false] of MERGES) {
  test(name, () => assert.deepEqual(mergeNote({ base, stored, edited }), { text, conflicted }));
}

test('a merge never loses a line that was added', () => {
  const anyText = (own) => fc.array(fc.constantFrom('a', 'b', 'c', '', ...own)).map((lines) => lines.join('\n'));
  const property = fc.property(anyText(''), anyText('xy'), anyText('yz'), (base, stored, edited) => {
    const { text } = mergeNote({ base, stored, edited });
    for (const line of 'xyz') assert.equal(text.includes(line), (stored + edited).includes(line));
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});

test('a note of thousands of lines still merges', () => {
  const base = '\n'.repeat(5000);
  assert.equal(mergeNote({ base, stored: `${base}oil`, edited: `${base}salt` }).text, `${base}oil\nsalt`);
});

test('a long note is sent as messages that end between lines', () => {
  const [line, word] = ['x'.repeat(3000), 'y'.repeat(5000)];
  assert.deepEqual(splitIntoMessages(' short\nnote\n'), ['short\nnote']);
  assert.deepEqual(splitIntoMessages(`${line}\n${line} z`), [line, `${line} z`]);
  assert.deepEqual(splitIntoMessages(word), [word.slice(0, 4096), word.slice(4096)]);
});
