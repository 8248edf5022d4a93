import {
  answers,
  button,
  el,
  gameTile,
  language,
  picture,
  readJson,
  save,
  saved,
  say,
  show,
  shuffled,
  start,
  tile,
  topBar,
} from '../kit.js';

const ALPHABETS = readJson('data.json');
const alphabet = () => ALPHABETS[language()];
const capital = (letter) => letter[0].toUpperCase() + letter.slice(1);
const placeOf = ({ letter, word }) => word.normalize('NFD').indexOf(letter.normalize('NFD'));

/** A slate with the letter in pale, to draw over. */
function slate(letter) {
  const canvas = el('canvas', { width: 640, height: 440, role: 'img', label: letter });
  const pen = canvas.getContext('2d');
  const shapes = [...new Set([capital(letter), letter])].join(' ');
  const wipe = () => {
    pen.clearRect(0, 0, canvas.width, canvas.height);
    Object.assign(pen, { font: '300px sans-serif', textAlign: 'center', textBaseline: 'middle', fillStyle: '#8886' });
    pen.fillText(shapes, canvas.width / 2, canvas.height / 2, canvas.width - 40);
  };
  const draw = ({ offsetX, offsetY, buttons }) => {
    if (!buttons) return;
    const scale = canvas.width / canvas.clientWidth;
    Object.assign(pen, { lineWidth: 26, lineCap: 'round', lineJoin: 'round', strokeStyle: '#e8590c' });
    pen.lineTo(offsetX * scale, offsetY * scale);
    pen.stroke();
  };
  canvas.onpointerdown = (event) => {
    pen.beginPath();
    draw(event);
  };
  canvas.onpointermove = draw;
  wipe();
  return { canvas, wipe };
}

const seenLetters = () => saved.seen?.[language()] ?? [];

function showLetter(index) {
  const entry = alphabet()[index];
  if (!entry) return showAlphabet();
  const { letter, word, image } = entry;
  save({ seen: { ...saved.seen, [language()]: [...new Set([...seenLetters(), letter])] } });
  const [from, to] = [placeOf(entry), placeOf(entry) + letter.length];
  const { canvas, wipe } = slate(letter);
  const marked = el('p.big', {}, word.slice(0, from), el('mark', {}, word.slice(from, to)), word.slice(to));
  show(
    topBar(),
    el('div.word', {}, picture(image), marked),
    el('h1', {}, say('trace')),
    canvas,
    el(
      'div.row.next',
      {},
      button('.quiet', wipe, say('wipe')),
      button('.main', () => showLetter(index + 1), say('next')),
    ),
  );
}

function showAlphabet() {
  const keyOf = ({ letter }, index) =>
    button(seenLetters().includes(letter) ? '.key.seen' : '.key', () => showLetter(index), capital(letter));
  show(topBar(), el('div.letters', {}, alphabet().map(keyOf)));
}

let deck = [];

/** The word to ask about, which does not come twice in a round, and two others. */
function deal(index) {
  if (index === 0) deck = shuffled(alphabet().filter((entry) => entry.word.startsWith(entry.letter)));
  return [deck[index], ...shuffled(deck.filter((entry) => entry !== deck[index])).slice(0, 2)];
}

const scene = (key, { image, word }) => [el('h1', {}, say(key)), el('div.stage', {}, picture(image, word))];

function first(turn) {
  const entries = deal(turn.index);
  const [{ letter, word }] = entries;
  const written = el('p.big', {}, `… ${word.slice(letter.length)}`);
  const right = () => {
    written.textContent = word;
    turn.right();
  };
  const letters = shuffled(entries.map((entry) => entry.letter));
  return [...scene('whichFirst', entries[0]), written, answers(letters, letter, { ...turn, right })];
}

function read(turn) {
  const entries = deal(turn.index);
  return [...scene('whichWord', entries[0]), answers(shuffled(entries.map(({ word }) => word)), entries[0].word, turn)];
}

function spell({ index, right, wrong }) {
  const [entry] = deal(index);
  const written = el('p.big');
  const place = (letter, key) => {
    if (!entry.word.startsWith(written.textContent + letter)) return wrong();
    written.textContent += letter;
    key.disabled = true;
    if (written.textContent === entry.word) right();
  };
  const keys = shuffled([...entry.word]).map((letter) => button('.key', ({ target }) => place(letter, target), letter));
  return [...scene('inOrder', entry), written, el('div.answers', {}, keys)];
}

start(() =>
  el('div.tiles', {}, [
    tile(
      'pencil',
      say('learn'),
      showAlphabet,
      el('small', { dir: 'ltr' }, `${seenLetters().length} / ${alphabet().length}`),
    ),
    gameTile('first', 'lion', first),
    gameTile('read', 'open-book', read),
    gameTile('spell', 'puzzle-piece', spell),
  ]),
);
