import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDecimal } from '../helpers/format';
import Icon from './Icon';
import IconButton from './IconButton';

const STEPS = [1, 2, 3, 4, 5];

const starAt = (step, value) => {
  if (value >= step - 0.25) return { name: 'star', color: 'star' };
  return value >= step - 0.75 ? { name: 'star-half', color: 'star' } : { name: 'star-outline', color: 'idle' };
};

/** Five stars to read or, with `onChange`, to tap. */
const Stars = ({ value, onChange, size = onChange ? 34 : 14 }) => {
  const { t } = useTranslation();
  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('common.rated', { stars: formatDecimal(value) })}
        className="flex-row gap-0.5"
      >
        {STEPS.map((step) => (
          <Icon key={step} size={size} {...starAt(step, value)} />
        ))}
      </View>
    );
  }
  return (
    <View role="radiogroup" className="flex-row">
      {STEPS.map((step) => {
        const { name, color } = starAt(step, value);
        return (
          <IconButton
            key={step}
            role="radio"
            aria-checked={step === value}
            label={t('common.stars', { count: step })}
            icon={name}
            color={color}
            size={size}
            onPress={() => onChange(step)}
          />
        );
      })}
    </View>
  );
};

export default Stars;
