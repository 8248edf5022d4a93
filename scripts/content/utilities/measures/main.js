import {
  button,
  choiceField,
  country,
  currency,
  el,
  formatNumber,
  goHome,
  numberField,
  readJson,
  save,
  saved,
  say,
  start,
} from '../kit.js';

const UNITS = readJson('data.json');
const typed = { amount: { number: 1, text: '1' }, price: { number: null, text: '' } };

const kind = () => saved.kind ?? 'weight';
const isMarketMeasure = (unit) => Boolean(UNITS[kind()][unit][1]);
const sizeOf = (unit) => saved.sizes?.[unit] ?? UNITS[kind()][unit][0];

const unitsHere = () =>
  Object.entries(UNITS[kind()])
    .filter(([, [, countries]]) => !countries?.length || countries.includes(country))
    .map(([unit]) => unit);

const chosenUnit = () => (unitsHere().includes(saved.unit) ? saved.unit : unitsHere()[0]);

function lineOf(unit, inBase) {
  const amount = inBase / sizeOf(unit);
  const about = isMarketMeasure(unit) || isMarketMeasure(chosenUnit()) ? '≈ ' : '';
  const figure = formatNumber(amount, amount < 1 ? { maximumSignificantDigits: 3 } : { maximumFractionDigits: 2 });
  const each = amount > 0 && typed.price.number / amount;
  const price = each && `${formatNumber(each, { maximumFractionDigits: 2 })} ${currency.symbol}`;
  const name = el('span', {}, say(unit), each > 0 && [el('br'), el('small', {}, say('each', { price }))]);
  return el('p.line', {}, name, el('b', { dir: 'ltr' }, about + figure));
}

function choose(changes) {
  save(changes);
  goHome();
}

function converter() {
  const unit = chosenUnit();
  const results = el('section');
  const draw = () => {
    const { number } = typed.amount;
    const others = unitsHere().filter((other) => other !== unit);
    results.replaceChildren(
      ...(number === null ? [say('fill')] : others.map((to) => lineOf(to, number * sizeOf(unit)))),
    );
  };
  const field = (name, label) =>
    numberField(label, typed[name].text, (number, text) => {
      typed[name] = { number, text };
      draw();
    });
  const base = say(unitsHere().find((each) => UNITS[kind()][each][0] === 1));
  const resize = (size) => {
    save({ sizes: { ...saved.sizes, [unit]: size || undefined } });
    draw();
  };
  const tab = (name) => button(name === kind() ? '.chosen' : '.quiet', () => choose({ kind: name }), say(name));
  const names = unitsHere().map((each) => [each, say(each)]);

  draw();
  return [
    el('div.tabs', {}, Object.keys(UNITS).map(tab)),
    el(
      'div.row',
      {},
      field('amount', say('amount')),
      choiceField(say('unit'), names, unit, (to) => choose({ unit: to })),
    ),
    isMarketMeasure(unit) && numberField(say('size', { base }), formatNumber(sizeOf(unit)), resize),
    field('price', say('price', currency)),
    results,
    el('small', {}, say('varies')),
  ];
}

start(converter);
