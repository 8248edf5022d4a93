import Big from 'big.js';
import jsep from 'jsep';
import { tidyNumberText } from '../digits.js';
import { CALCULATOR_LIMITS } from '../limits/tasks.js';
import { numberStyle, readNumber, writeNumber, zeroOf } from './numbers.js';

const Decimal = Big();
Decimal.DP = 60;
// Far below what is shown, and far above what a division leaves over: 1 ÷ 3 × 3 is exactly 1.
const NOISE_PLACES = 30;

// jsep has no postfix operators, so `10%` is given to it as `10 % 0`, binding tighter than anything else.
jsep.addBinaryOp('%', 20);

const TOKEN = /[\d.,٫](?:[\d.,٫٬'’]| (?=\d))*|\S/g;
const SPELLINGS = { '+': '+＋', '-': '-', '*': '*×xX·', '/': '/÷:', '%': '%٪％', '(': '([', ')': ')]' };
const SHOWN = { '+': '+', '-': '−', '*': '×', '/': '÷' };
const METHODS = { '+': 'plus', '-': 'minus', '*': 'times', '/': 'div' };

class SumError extends Error {
  constructor(code, params) {
    super(code);
    this.refusal = { error: code, ...(params && { params }) };
  }
}

export const isNumber = (token = '') => /^\d/.test(token);
export const endsValue = (token) => isNumber(token) || token === ')' || token === '%';

const readToken = (text, language) => {
  const sign = Object.keys(SPELLINGS).find((each) => SPELLINGS[each].includes(text));
  const token = sign ?? readNumber(text, language);
  if (token) return token;
  throw new SumError(/\d/.test(text) ? 'sum_number' : 'sum_character', { text });
};

/** Numbers and signs, with the × that people leave out beside a bracket. */
const readTokens = (text, language) =>
  (text.match(TOKEN) ?? [])
    .map((each) => readToken(each, language))
    .flatMap((token, at, all) => (endsValue(all[at - 1]) && (token === '(' || isNumber(token)) ? ['*', token] : token));

/** The tokens of a typed sum, finished or not, or undefined if some of it cannot be read. */
export const readSum = (input, language) => {
  try {
    return readTokens(tidyNumberText(input), language);
  } catch {
    return undefined;
  }
};

const parse = (tokens) => {
  let depth = 0;
  for (const token of tokens) {
    depth += Number(token === '(') - Number(token === ')');
    if (depth < 0) break;
  }
  if (depth !== 0) throw new SumError('sum_brackets');
  try {
    return jsep(tokens.map((token) => (token === '%' ? '% 0' : token)).join(' '));
  } catch {
    throw new SumError('sum_incomplete');
  }
};

const evaluate = (node) => {
  if (node.type === 'Literal') return Decimal(node.raw);
  if (node.type === 'UnaryExpression') return evaluate(node.argument).times(node.operator === '-' ? -1 : 1);
  if (node.type !== 'BinaryExpression') throw new SumError('sum_incomplete');

  const left = evaluate(node.left);
  if (node.operator === '%') return left.div(100);
  const right = evaluate(node.right);
  if (node.operator === '/' && right.round(NOISE_PLACES).eq(0)) throw new SumError('sum_zero_divisor');
  // As on a shop's calculator, 200 + 10% adds a tenth of 200.
  const isShare = node.right.operator === '%' && '+-'.includes(node.operator);
  return left[METHODS[node.operator]](isShare ? left.times(right) : right);
};

/** Writes tokens the way they read in a message: `60 × (2 500 − 10%)`. */
export const writeSum = (tokens, style) =>
  tokens
    .map((token, at) => {
      if (isNumber(token)) return writeNumber(token, style);
      if (!SHOWN[token]) return token;
      return endsValue(tokens[at - 1]) ? ` ${SHOWN[token]} ` : SHOWN[token];
    })
    .join('');

/**
 * Works out a sum in exact decimals: `{value, result, working}`, or `{error, params?}`. `value` is plain, like `1500.5`.
 * The other two use the language's separators and the digits that the sum was typed in.
 */
export const calculate = (input, { language }) => {
  const text = tidyNumberText(input).replace(/ ?=$/, '');
  if (!text) return { error: 'sum_empty' };
  if (text.length > CALCULATOR_LIMITS.sumLength) return { error: 'sum_too_long' };
  try {
    const tokens = readTokens(text, language);
    const exact = evaluate(parse(tokens)).round(NOISE_PLACES);
    if (exact.e >= CALCULATOR_LIMITS.wholeDigits) return { error: 'sum_too_large' };
    const rounded = exact.round(CALCULATOR_LIMITS.decimals);
    const value = rounded.eq(0) ? '0' : rounded.toFixed();
    const style = numberStyle(language, zeroOf(input));
    const result = writeNumber(value, style).replace('-', SHOWN['-']);
    return { value, result, working: `${writeSum(tokens, style)} ${rounded.eq(exact) ? '=' : '≈'} ${result}` };
  } catch (error) {
    if (error instanceof SumError) return error.refusal;
    throw error;
  }
};
