import clsx from 'clsx';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Looks like an input, and opens a picker. */
const SelectField = ({ label, value, placeholder, icon = 'chevron-down', onPress, ...field }) => (
  <Field label={label} {...field}>
    <Touchable
      label={`${label}, ${value || placeholder}`}
      onPress={onPress}
      className={clsx(
        'min-h-[50px] flex-row items-center gap-2 rounded-field border bg-field px-3',
        field.error ? 'border-error' : 'border-field-border',
      )}
    >
      <Text variant="title" color={value ? 'heading' : 'idle'} className="flex-1" numberOfLines={1}>
        {value || placeholder}
      </Text>
      <Icon name={icon} size={18} color="secondary" />
    </Touchable>
  </Field>
);

export default SelectField;
