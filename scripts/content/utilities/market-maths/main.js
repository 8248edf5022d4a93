import {
  answers,
  anyOf,
  between,
  button,
  currency,
  el,
  formatNumber,
  gameTile,
  liveText,
  numberField,
  picture,
  readJson,
  say,
  show,
  shuffled,
  start,
  tile,
  topBar,
} from '../kit.js';

// Amounts are in minor units throughout, so that sums are exact.
const UNIT = 10 ** currency.digits;
const toMinor = (amount) => Math.round(amount * UNIT);

const { goods, money } = readJson('data.json');
const [COINS, NOTES] = ['coins', 'notes'].map((kind) => (money[currency.code] ?? money.other)[kind].map(toMinor));
const PIECES = [...COINS, ...NOTES];

const figure = (minor) => formatNumber(minor / UNIT, { minimumFractionDigits: minor % UNIT ? currency.digits : 0 });
const priced = (minor) => {
  const parts = currency.leads ? [currency.symbol, figure(minor)] : [figure(minor), currency.symbol];
  return `\u2066${parts.join('\u00a0')}\u2069`;
};
const lookOf = (piece) => (COINS.includes(piece) ? '.coin' : '.note');
const totalOf = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const fact = (words, minor) => el('p', {}, el('small', {}, words), el('b', {}, priced(minor)));

/** A note to pay with, and change that is made of real pieces: more of them as the round goes on. */
function sale(index) {
  const paid = anyOf(NOTES.filter((note) => note > PIECES[0]));
  const smaller = PIECES.filter((piece) => piece < paid).slice(-5);
  const change = shuffled(smaller)
    .slice(0, 1 + Math.floor(index / 3))
    .reduce((total, piece) => (total + piece < paid ? total + piece : total), 0);
  return { paid, change };
}

function give({ index, right, wrong }) {
  const { paid, change } = sale(index);
  const given = [];
  const tray = el('div.stage.short');
  const hand = button('.main', () => {
    if (totalOf(given) === change) right();
    else wrong(say(totalOf(given) < change ? 'tooLittle' : 'tooMuch'));
  });
  const pieceButton = (piece, label, move) => {
    const onclick = () => {
      move();
      draw();
    };
    return el(`button${lookOf(piece)}`, { label, onclick }, figure(piece));
  };
  function draw() {
    const inHand = (piece, at) =>
      pieceButton(piece, say('takeBack', { amount: priced(piece) }), () => given.splice(at, 1));
    tray.replaceChildren(...(given.length ? given.map(inHand) : [el('small', {}, say('pick'))]));
    hand.textContent = say('hand', { amount: priced(totalOf(given)) });
  }
  draw();
  const till = PIECES.filter((piece) => piece < paid).map((piece) => pieceButton(piece, null, () => given.push(piece)));
  const deal = el(
    'section.card',
    {},
    picture(anyOf(goods)),
    fact(say('price'), paid - change),
    fact(say('paid'), paid),
  );
  return [deal, el('div.pieces', {}, till), tray, hand];
}

function total(turn) {
  const step = PIECES[Math.floor(PIECES.length / 3)];
  const basket = shuffled(goods)
    .slice(0, turn.index < 4 ? 2 : 3)
    .map((name) => ({ name, count: between(1, turn.index < 2 ? 1 : 3), price: step * between(1, 6) }));
  const answer = totalOf(basket.map(({ count, price }) => count * price));
  const line = ({ name, count, price }) =>
    el('section.card', {}, picture(name), el('b', {}, `${count} × ${priced(price)}`));
  const options = shuffled([0, ...shuffled([-1, 1, 2, 3]).slice(0, 2)]).map((off) => figure(answer + off * step));
  return [el('h1', {}, say('howMuch')), ...basket.map(line), answers(options, figure(answer), turn)];
}

/** A form whose result, `explain(...numbers)`, follows the typing. */
function calculator(keys, explain) {
  const numbers = keys.map(() => null);
  const result = liveText('section.result');
  const draw = () => result.replaceChildren(...(numbers.includes(null) ? [say('fill')] : explain(...numbers)));
  const fieldOf = (key, at) =>
    numberField(say(key), '', (number) => {
      numbers[at] = number;
      draw();
    });
  draw();
  show(topBar(), keys.map(fieldOf), result);
}

const headline = (key, minor) => [el('h1', {}, say(key)), el('p.big', {}, priced(minor))];

function explainChange(price, paid) {
  let left = toMinor(paid) - toMinor(price);
  if (left < 0) return headline('owed', -left);
  const lines = headline('change', left);
  const pieces = [...PIECES].reverse().map((piece) => {
    const count = Math.floor(left / piece);
    left -= count * piece;
    return count > 0 && el(`span${lookOf(piece)}`, { dir: 'ltr' }, count > 1 && `${count} × `, figure(piece));
  });
  return [...lines, el('div.pieces', {}, pieces, left > 0 && say('rest', { amount: priced(left) }))];
}

function explainProfit(cost, count, each) {
  const profit = toMinor(count * each) - toMinor(cost);
  const even = toMinor(each) > 0 ? say('even', { count: formatNumber(Math.ceil(toMinor(cost) / toMinor(each))) }) : '';
  return [...headline(profit < 0 ? 'loss' : 'gain', Math.abs(profit)), even];
}

start(() =>
  el('div.tiles', {}, [
    gameTile('give', 'coin', give),
    gameTile('total', 'basket', total),
    tile('abacus', say('work'), () => calculator(['price', 'paid'], explainChange)),
    tile('chart-increasing', say('profit'), () => calculator(['cost', 'pieces', 'each'], explainProfit)),
  ]),
);
