import clsx from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import Field from './Field';
import Input from './Input';
import Text from './Text';

// A dial code comes before its number, on the left, in every language.
const DIAL_ORDER = { direction: 'ltr' };

const adorn = (content) =>
  typeof content === 'string' ? (
    <Text variant="title" color="secondary">
      {content}
    </Text>
  ) : (
    content
  );

/** `start` and `end` are a word (a currency, a unit) or an element inside the box. Other props go to the input. */
const TextField = ({ label, error, hint, start, end, className, onFocus, onBlur, ...input }) => {
  const [focused, setFocused] = useState(false);
  const border = focused ? 'border-primary' : 'border-field-border';
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <View
        style={input.inputMode === 'tel' && DIAL_ORDER}
        className={clsx(
          'flex-row items-center gap-2 rounded-field border bg-field px-3',
          error ? 'border-error' : border,
        )}
      >
        {adorn(start)}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx('flex-1 px-0', input.multiline ? 'min-h-24 py-3' : 'min-h-12')}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {adorn(end)}
      </View>
    </Field>
  );
};

export default TextField;
