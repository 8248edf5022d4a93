import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';

/** A whole number between minus and plus. `label` names what is counted, for screen readers. */
const Stepper = ({ value, onChange, min = 1, max = 999, label }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full bg-quiet">
      <IconButton
        icon="remove"
        size={20}
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title" bold aria-live="polite" className="min-w-7 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        size={20}
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

export default Stepper;
