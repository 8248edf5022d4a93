import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CALCULATOR_LIMITS } from '../../../../../domain/limits/tasks.js';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Input from '../../../components/Input';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { errorText } from '../../../helpers/i18n';
import History from './History';
import Keypad from './Keypad';
import { useCalculator } from './use-calculator';

const FIGURES = { textAlign: 'right', writingDirection: 'ltr' };
const SUM = { ...FIGURES, fontSize: 20 };

/** `insertText(text)` gets the result or the working. */
const CalculatorSheet = ({ insertText, onClose }) => {
  const { t, i18n } = useTranslation();
  const { text, isFinished, outcome, style, type, press, finish, recall } = useCalculator(i18n.language);
  const [showsHistory, setShowsHistory] = useState(false);

  const insert = (part) => {
    const finished = finish();
    if (!finished) return;
    insertText(finished[part]);
    onClose();
  };

  const reuse = (value) => {
    recall(value);
    setShowsHistory(false);
  };

  return (
    <Sheet
      title={t('calculator.title')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            small
            className="flex-1"
            variant="tint"
            title={t('calculator.insertWorking')}
            onPress={() => insert('working')}
          />
          <Button small className="flex-1" title={t('calculator.insertResult')} onPress={() => insert('result')} />
        </View>
      }
    >
      <View className="rounded-card border border-field-border bg-field px-1">
        <View className="flex-row items-center">
          <Input
            aria-label={t('calculator.sum')}
            placeholder={style.zero}
            value={text}
            onChangeText={type}
            onSubmitEditing={finish}
            inputMode="none"
            showSoftInputOnFocus={false}
            autoCorrect={false}
            maxLength={CALCULATOR_LIMITS.sumLength}
            style={SUM}
            className="min-h-12 flex-1 px-2"
          />
          <IconButton icon="backspace-outline" label={t('calculator.keys.erase')} onPress={() => press('erase')} />
        </View>
        <View className="min-h-12 flex-row items-center pe-3" aria-live="polite">
          <IconButton
            icon={showsHistory ? 'keypad-outline' : 'time-outline'}
            label={t(showsHistory ? 'calculator.keypad' : 'calculator.history')}
            onPress={() => setShowsHistory(!showsHistory)}
          />
          {outcome.error ? (
            <Text role="alert" color="error" style={FIGURES} className="flex-1">
              {isFinished && errorText(outcome)}
            </Text>
          ) : (
            <Text
              selectable
              variant="heading"
              color={isFinished ? 'primary' : 'secondary'}
              style={FIGURES}
              className="flex-1"
            >
              {`= ${outcome.result}`}
            </Text>
          )}
        </View>
      </View>
      {showsHistory ? <History onPick={reuse} /> : <Keypad numberStyle={style} onPress={press} />}
    </Sheet>
  );
};

export default CalculatorSheet;
