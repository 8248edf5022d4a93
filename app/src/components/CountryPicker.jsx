import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { countryFlag, countryPack } from '../../../domain/countries.js';
import { foldForSearch } from '../../../domain/text.js';
import { useServedCountries } from '../controllers/accounts';
import { inDigitOrder } from '../helpers/i18n';
import { byName } from '../helpers/person-name';
import EmptyState from './EmptyState';
import Icon from './Icon';
import Row from './Row';
import SearchField from './SearchField';
import Sheet from './Sheet';
import Text from './Text';

/** A sheet of the countries that are served, the chosen one first. Render it only while it is open. */
const CountryPicker = ({ value, onChange, onClose, withDialCodes }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const countries = useServedCountries()
    .map((code) => ({ ...countryPack(code), name: t(`countries.${code}`) }))
    .filter(({ name, dialCode }) => foldForSearch(`${name} ${dialCode}`).includes(foldForSearch(search)))
    .sort((one, other) => (other.code === value) - (one.code === value) || byName(one, other));

  return (
    <Sheet tall title={t('common.country')} onClose={onClose}>
      <SearchField
        className="mx-4 mb-2"
        placeholder={t('common.searchCountries')}
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        data={countries}
        keyExtractor={({ code }) => code}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="earth-outline" message={t('common.noCountry')} />}
        renderItem={({ item: { code, name, dialCode } }) => (
          <Row
            label={name}
            start={<Text variant="heading">{countryFlag(code)}</Text>}
            title={name}
            value={withDialCodes && inDigitOrder(`+${dialCode}`)}
            end={code === value && <Icon name="checkmark" color="primary" />}
            onPress={() => {
              onClose();
              onChange(code);
            }}
          />
        )}
      />
    </Sheet>
  );
};

export default CountryPicker;
