import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countryFlag, countryPack } from '../../../domain/countries.js';
import { inDigitOrder } from '../helpers/i18n';
import CountryPicker from './CountryPicker';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** The country that a list is scoped to or, with `dialCode`, that a phone number is in. A tap changes it. */
const CountryPill = ({ value, onChange, dialCode }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = t(`countries.${value}`);
  return (
    <>
      <Touchable
        label={`${t('common.country')}, ${name}`}
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center"
      >
        <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-quiet px-3">
          <Text>{countryFlag(value)}</Text>
          <Text bold color="heading" numberOfLines={1} className="max-w-32">
            {dialCode ? inDigitOrder(`+${countryPack(value).dialCode}`) : name}
          </Text>
          <Icon name="chevron-down" size={14} color="secondary" />
        </View>
      </Touchable>
      {open && (
        <CountryPicker value={value} onChange={onChange} onClose={() => setOpen(false)} withDialCodes={dialCode} />
      )}
    </>
  );
};

export default CountryPill;
