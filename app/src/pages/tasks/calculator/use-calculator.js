import { useMemo, useState } from 'react';
import { calculate, readSum, writeSum } from '../../../../../domain/calculator/calculate.js';
import { pressKey, tokensOfValue } from '../../../../../domain/calculator/keypad.js';
import { numberStyle, zeroOf } from '../../../../../domain/calculator/numbers.js';
import { useCalculatorHistory } from '../../../repository/tasks';

const BLANK = { text: '', tokens: [] };

/** The digits that the phone is set to show. */
const phoneZero = () => zeroOf((0).toLocaleString());

/** A sum that is keyed, typed or pasted. `tokens` is absent while typed text cannot be read. */
export const useCalculator = (language) => {
  const style = useMemo(() => numberStyle(language, phoneZero()), [language]);
  const remember = useCalculatorHistory((history) => history.remember);
  const [sum, setSum] = useState(BLANK);
  const outcome = calculate(sum.text, { language });

  const type = (text) => setSum({ text, tokens: readSum(text, language) });
  const show = (tokens) => setSum({ text: writeSum(tokens, style), tokens });

  /** Gives the outcome if there is one, and otherwise shows why not. */
  const finish = () => {
    setSum({ ...sum, isFinished: true });
    if (outcome.error) return undefined;
    remember(outcome);
    return outcome;
  };

  const press = (key) => {
    if (key === 'clear') return setSum(BLANK);
    if (!sum.tokens && key === 'erase') return type(sum.text.slice(0, -1));
    if (!sum.tokens || key === '=') return finish();
    if (!sum.isFinished || outcome.error || key === 'erase') return show(pressKey(sum.tokens, key));
    // After "=", an operator goes on from the result and a figure starts afresh.
    return show(pressKey('+-*/%'.includes(key) ? tokensOfValue(outcome.value) : [], key));
  };

  /** Puts an earlier result into the sum. */
  const recall = (value) => {
    const goesOn = '+-*/('.includes(sum.tokens?.at(-1));
    show([...(goesOn ? sum.tokens : []), ...tokensOfValue(value)]);
  };

  return { ...sum, outcome, style, type, press, finish, recall };
};
