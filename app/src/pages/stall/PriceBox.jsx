import clsx from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { countryPack } from '../../../../domain/countries.js';
import { PRICE_INPUT_MAX } from '../../../../domain/money.js';
import Input from '../../components/Input';
import Text from '../../components/Text';
import { FONTS } from '../../helpers/fonts';

const CHARACTERS_THAT_FIT = 9;

/** A price typed in place, beside the picture and name that label it. Other props go to the input. */
const PriceBox = ({ label, country, invalid, className, onBlur, ...input }) => {
  const [focused, setFocused] = useState(false);
  const border = focused ? 'border-primary' : 'border-field-border';
  const { symbol } = countryPack(country);
  // In so small a box, the digits matter more than the currency.
  const hasRoom = symbol.length + (input.value || input.placeholder || '').length <= CHARACTERS_THAT_FIT;
  return (
    <View
      className={clsx(
        'min-w-[88px] flex-row items-center gap-1 rounded-field border bg-field ps-2',
        invalid ? 'border-error' : border,
        className,
      )}
    >
      {hasRoom && <Text variant="meta">{symbol}</Text>}
      <Input
        aria-label={label}
        aria-invalid={invalid}
        inputMode="decimal"
        maxLength={PRICE_INPUT_MAX}
        selectTextOnFocus
        style={FONTS.bold}
        className="min-h-11 w-0 flex-1 px-0"
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        {...input}
      />
    </View>
  );
};

export default PriceBox;
