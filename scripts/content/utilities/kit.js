/* global utility */
// What the bundled utilities share. It runs in the sandbox, in front of each one's own code.

const LANGUAGE_NAMES = { en: 'English', fr: 'Français', sw: 'Kiswahili', pt: 'Português', ar: 'العربية' };
const WORDS = JSON.parse(utility.text('words.json'));
const ROUND = 8;

export const { country, currency } = utility;
export const readJson = (path) => JSON.parse(utility.text(path));

export const saved = { stars: {}, ...utility.progress };
export const save = (changes) => utility.save(Object.assign(saved, changes));

export const language = () => saved.language ?? (utility.language in WORDS ? utility.language : 'en');
export const say = (key, values = {}) => WORDS[language()][key].replace(/{(\w+)}/g, (_, name) => values[name]);

export const formatNumber = (number, options) => number.toLocaleString(`${language()}-u-nu-latn`, options);

/** Reads `1 500`, `1,500`, `2,5` or `١٥٠`. A lone mark before three digits groups them unless it is the decimal one. */
export function readNumber(typed) {
  const text = typed
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/٫/g, '.')
    .replace(/[\s٬]/g, '');
  const group = ['fr', 'pt'].includes(language()) ? '.' : ',';
  const isGrouped = new RegExp(`^[1-9]\\d{0,2}([${group}]\\d{3})+([^\\d${group}]\\d*)?$`).test(text);
  const plain = (isGrouped ? text.split(group).join('') : text).replace(',', '.');
  return /^(\d{1,12}\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

/** `el('button.big', { onclick }, 'Go')`. Falsy children are skipped. */
export function el(selector, { label, ...properties } = {}, ...children) {
  const [tag, ...classes] = selector.split('.');
  const node = Object.assign(document.createElement(tag), { className: classes.join(' ') }, properties);
  if (label) node.setAttribute('aria-label', label);
  node.append(...children.flat(Infinity).filter((child) => child || child === 0));
  return node;
}

export const button = (selector, onclick, ...children) => el(`button${selector}`, { onclick }, children);
export const picture = (name, alt = '') => el('img', { src: utility.url(`pictures/${name}.svg`), alt });

export function liveText(selector) {
  const node = el(selector);
  node.setAttribute('role', 'status');
  return node;
}

export function numberField(label, value, onChange) {
  const input = el('input', { inputMode: 'decimal', dir: 'ltr', maxLength: 18, value });
  input.oninput = () => onChange(readNumber(input.value), input.value);
  return el('label', {}, label, input);
}

/** `options` are `[value, words]`. */
export function choiceField(label, options, chosen, onChange) {
  const choices = options.map(([value, words]) => el('option', { value, selected: value === chosen }, words));
  return el('label', {}, label, el('select', { label, onchange: ({ target }) => onChange(target.value) }, choices));
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const between = (low, high) => low + Math.floor(Math.random() * (high - low + 1));
export const anyOf = (list) => list[between(0, list.length - 1)];
export const shuffled = (list) => {
  const left = [...list];
  return list.map(() => left.splice(between(0, left.length - 1), 1)[0]);
};

let drawHome;

export function goHome() {
  Object.assign(document.documentElement, { lang: language(), dir: language() === 'ar' ? 'rtl' : 'ltr' });
  const chooser = choiceField(say('language'), Object.entries(LANGUAGE_NAMES), language(), (chosen) => {
    save({ language: chosen });
    goHome();
  });
  show(drawHome(), el('footer', {}, chooser));
}

export function start(home) {
  document.documentElement.classList.toggle('dark', utility.isDark);
  drawHome = home;
  goHome();
}

export function show(...children) {
  document.body.replaceChildren(el('main', {}, children));
  scrollTo(0, 0);
}

export const topBar = (...children) => el('nav', {}, button('.quiet', goHome, say('menu')), children);

const stars = (count) =>
  el(
    'span.stars',
    { label: say('stars', { count }), role: 'img' },
    times(3, (index) => el(index < count ? 'span' : 'span.unearned', {}, picture('star'))),
  );

export const tile = (icon, title, onclick, ...more) =>
  button('.tile', onclick, picture(icon), el('b', {}, title), more);

/** A tile that starts a round of `ask`, and shows the best result so far. */
export const gameTile = (name, icon, ask) =>
  tile(icon, say(name), () => play(name, ask), stars(saved.stars[name] ?? 0));

function finish(name, ask, firstTime) {
  const earned = 1 + Number(firstTime >= ROUND - 3) + Number(firstTime >= ROUND - 1);
  save({ stars: { ...saved.stars, [name]: Math.max(earned, saved.stars[name] ?? 0) } });
  show(
    el(
      'section.cheer',
      {},
      picture('trophy'),
      el('h1', {}, say('finished')),
      stars(earned),
      el('p', {}, say('score', { right: firstTime, all: ROUND })),
    ),
    button('.main', () => play(name, ask), say('again')),
    button('.quiet', goHome, say('menu')),
  );
}

/** One question after another. `ask({ index, right, wrong })` draws one; a wrong answer only means another try. */
function play(name, ask, index = 0, firstTime = 0) {
  if (index === ROUND) return finish(name, ask, firstTime);
  let hasSlipped = false;
  const verdict = liveText('p.verdict');
  const question = el('fieldset');
  const wrong = (hint = say('tryAgain')) => {
    hasSlipped = true;
    verdict.textContent = hint;
  };
  const right = () => {
    question.disabled = true;
    verdict.replaceChildren(picture('star'), say('wellDone'));
    const next = button('.main.next', () => play(name, ask, index + 1, firstTime + Number(!hasSlipped)), say('next'));
    verdict.after(next);
    next.focus();
  };
  question.append(...ask({ index, right, wrong }));
  show(topBar(el('progress', { max: ROUND, value: index, label: say(name) })), question, verdict);
}

/** Big buttons, of which `answer` is the right one. */
export function answers(options, answer, { right, wrong }) {
  const choose = (option, { currentTarget }) => {
    if (option === answer) currentTarget.classList.add('right');
    else currentTarget.disabled = true;
    return option === answer ? right() : wrong();
  };
  return el(
    'div.answers',
    {},
    options.map((option) => button('.key', (event) => choose(option, event), option)),
  );
}
