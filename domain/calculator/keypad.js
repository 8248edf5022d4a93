import { CALCULATOR_LIMITS } from '../limits/tasks.js';
import { endsValue, isNumber } from './calculate.js';

const OPERATORS = ['+', '-', '*', '/'];

const withLast = (tokens, last) => [...tokens.slice(0, -1), last];
const countOf = (tokens, sign) => tokens.filter((token) => token === sign).length;

const typeFigures = (tokens, figures) => {
  const last = tokens.at(-1);
  if (!isNumber(last)) return typeFigures([...tokens, ...(endsValue(last) ? ['*'] : []), '0'], figures);
  if (figures === '.' && last.includes('.')) return tokens;
  const number = (last + figures).replace(/^0+(?=\d)/, '');
  return number.length > CALCULATOR_LIMITS.wholeDigits ? tokens : withLast(tokens, number);
};

const typeOperator = (tokens, operator) => {
  const last = tokens.at(-1);
  if (endsValue(last) || (operator === '-' && last !== '-' && last !== '+')) return [...tokens, operator];
  return OPERATORS.includes(last) ? typeOperator(tokens.slice(0, -1), operator) : tokens;
};

/** The sum's tokens after a key: figures, `.`, an operator, a bracket, `%`, `erase` or `clear`. */
export const pressKey = (tokens, key) => {
  const last = tokens.at(-1);
  if (key === 'clear') return [];
  if (key === 'erase') return last?.length > 1 ? withLast(tokens, last.slice(0, -1)) : tokens.slice(0, -1);
  if (OPERATORS.includes(key)) return typeOperator(tokens, key);
  if (key === '(') return [...tokens, ...(endsValue(last) ? ['*'] : []), key];
  if (key === ')') return endsValue(last) && countOf(tokens, '(') > countOf(tokens, ')') ? [...tokens, key] : tokens;
  if (key === '%') return endsValue(last) && last !== '%' ? [...tokens, key] : tokens;
  return typeFigures(tokens, key);
};

/** The tokens that go on from a result. */
export const tokensOfValue = (value) => (value.startsWith('-') ? ['-', value.slice(1)] : [value]);
