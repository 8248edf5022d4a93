import { useTranslation } from 'react-i18next';
import { MARKET_LIMITS } from '../../../../domain/limits/market.js';
import { STALL_CATEGORIES } from '../../../../domain/stalls.js';
import Chips from '../../components/Chips';
import Field from '../../components/Field';
import FormField from '../../components/FormField';
import LocationField from '../../components/map/LocationField';

/** The three things that list a stall. `onChange` gets the ones that changed. */
const StallFields = ({ form, country, onChange }) => {
  const { t } = useTranslation();
  const categories = STALL_CATEGORIES.map((value) => ({ value, label: t(`stallCategories.${value}`) }));
  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('myStall.setup.name')}
        maxLength={MARKET_LIMITS.nameLength}
        autoCapitalize="words"
        onChangeText={(name) => onChange({ name })}
      />
      <Field label={t('myStall.setup.category')}>
        <Chips wrap options={categories} value={form.values.category} onChange={(category) => onChange({ category })} />
      </Field>
      <LocationField
        withLandmark
        country={country}
        value={form.values.pin}
        onChange={(pin) => onChange({ pin })}
        hint={t('myStall.setup.pinHint')}
        error={form.submitCount > 0 && form.errors.pin && t(form.errors.pin)}
      />
    </>
  );
};

export default StallFields;
