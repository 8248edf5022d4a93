import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { writeNumber } from '../../../../../domain/calculator/numbers.js';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';

const ROWS = [
  ['clear', '(', ')', '/'],
  ['7', '8', '9', '*'],
  ['4', '5', '6', '-'],
  ['1', '2', '3', '+'],
  ['%', '0', '.', '='],
];

const QUIET = { fill: 'bg-quiet', ink: 'heading' };
const TINT = { fill: 'bg-tint', ink: 'onTint' };
const SIGNS = {
  clear: { name: 'clear', face: 'C', ...TINT },
  '(': { name: 'open', ...TINT },
  ')': { name: 'close', ...TINT },
  '/': { name: 'divide', face: '÷', ...TINT },
  '*': { name: 'times', face: '×', ...TINT },
  '-': { name: 'minus', face: '−', ...TINT },
  '+': { name: 'plus', ...TINT },
  '%': { name: 'percent', ...QUIET },
  '.': { name: 'decimal', ...QUIET },
  '=': { name: 'equals', fill: 'bg-primary', ink: 'onPrimary' },
};

const Keypad = ({ numberStyle, onPress }) => {
  const { t } = useTranslation();

  const drawKey = (key) => {
    const { name, face = writeNumber(key, numberStyle), fill, ink } = SIGNS[key] ?? QUIET;
    return (
      <Touchable
        key={key}
        label={name ? t(`calculator.keys.${name}`) : face}
        onPress={() => onPress(key)}
        className={clsx('min-h-14 flex-1 items-center justify-center rounded-card', fill)}
      >
        <Text variant="heading" bold={false} color={ink}>
          {face}
        </Text>
      </Touchable>
    );
  };

  // A keypad has one layout in every language.
  return (
    <View className="gap-2" style={{ direction: 'ltr' }}>
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map(drawKey)}
        </View>
      ))}
    </View>
  );
};

export default Keypad;
