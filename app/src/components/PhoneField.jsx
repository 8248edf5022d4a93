import { useTranslation } from 'react-i18next';
import { examplePhone, PHONE_INPUT_MAX } from '../../../domain/phone.js';
import CountryPill from './CountryPill';
import FormField from './FormField';

/** The `phone` and `country` values of a form. */
const PhoneField = ({ form, ...props }) => {
  const { t } = useTranslation();
  const { country } = form.values;
  return (
    <FormField
      form={form}
      name="phone"
      label={t('common.phone')}
      inputMode="tel"
      maxLength={PHONE_INPUT_MAX}
      placeholder={examplePhone(country)}
      start={<CountryPill dialCode value={country} onChange={(code) => form.setFieldValue('country', code)} />}
      onSubmitEditing={() => form.submitForm()}
      {...props}
    />
  );
};

export default PhoneField;
