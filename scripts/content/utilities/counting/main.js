import { answers, anyOf, between, el, gameTile, picture, readJson, say, shuffled, start, times } from '../kit.js';

const THINGS = readJson('data.json');

/** The answer among three near misses, smallest first. */
function numberAnswers(answer, turn) {
  const near = shuffled([-3, -2, -1, 1, 2, 3].map((step) => answer + step).filter((number) => number >= 0));
  const options = [answer, ...near.slice(0, 3)].sort((one, other) => one - other);
  return answers(options, answer, turn);
}

/** Heaps of one thing. Touching one gives it the next number, as a finger does when counting aloud. */
function heaps(sizes, { gone = 0 } = {}) {
  const name = anyOf(THINGS);
  let counted = 0;
  const countable = () => {
    const thing = el('button.thing', { label: say('countMe') }, picture(name));
    thing.addEventListener('click', () => thing.append(el('b', {}, ++counted)), { once: true });
    return thing;
  };
  const thingAt = (place, size) => (place < size - gone ? countable() : el('span.thing.gone', {}, picture(name)));
  return el(
    'div.stage',
    {},
    sizes.map((size) =>
      el(
        'div.heap',
        {},
        times(size, (place) => thingAt(place, size)),
      ),
    ),
  );
}

const smallHeaps = (sizes, name = anyOf(THINGS)) =>
  el(
    'div.stage',
    {},
    sizes.map((size) =>
      el(
        'div.heap',
        {},
        times(size, () => picture(name)),
      ),
    ),
  );

const heading = (key) => el('h1', {}, say(key));
const sum = (text) => el('p.big', {}, `${text} = ?`);

// Each round grows harder with the question's index.
function count(turn) {
  const size = between(1 + turn.index, 4 + turn.index + Math.floor(turn.index / 2));
  return [heading('howMany'), heaps([size]), numberAnswers(size, turn)];
}

function compare(turn) {
  const sizes = shuffled(times(5 + turn.index, (number) => number + 1)).slice(0, 3);
  return [heading('whichBiggest'), smallHeaps(sizes), answers(sizes, Math.max(...sizes), turn)];
}

function add(turn) {
  const [first, second] = [between(1, 3 + turn.index), between(1, 5)];
  return [
    heading('altogether'),
    heaps([first, second]),
    sum(`${first} + ${second}`),
    numberAnswers(first + second, turn),
  ];
}

function subtract(turn) {
  const all = between(3, 5 + turn.index);
  const gone = between(1, all - 1);
  return [heading('left'), heaps([all], { gone }), sum(`${all} − ${gone}`), numberAnswers(all - gone, turn)];
}

function sequence(turn) {
  const step = [1, 1, 1, 2, 2, 10, 5, 3][turn.index];
  const [first, gap] = [step * between(1, 6), between(1, 3)];
  const row = times(4, (place) => el('p.heap.big', {}, `\u00a0${place === gap ? '?' : first + place * step}\u00a0`));
  return [heading('sequence'), el('div.stage', {}, row), numberAnswers(first + gap * step, turn)];
}

function multiply(turn) {
  const [groups, size] = [between(2, 5), between(2, Math.min(3 + turn.index, 7))];
  const stage = smallHeaps(times(groups, () => size));
  return [heading('altogether'), stage, sum(`${groups} × ${size}`), numberAnswers(groups * size, turn)];
}

start(() =>
  el('div.tiles', {}, [
    gameTile('count', 'mango', count),
    gameTile('compare', 'balance-scale', compare),
    gameTile('add', 'basket', add),
    gameTile('subtract', 'monkey', subtract),
    gameTile('sequence', 'bug', sequence),
    gameTile('multiply', 'egg', multiply),
  ]),
);
