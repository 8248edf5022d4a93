import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { countryFlag, countryPack } from '../../../../domain/countries.js';
import { ACCOUNT_LIMITS } from '../../../../domain/limits/accounts.js';
import { countryOfPhone } from '../../../../domain/phone.js';
import Button from '../../components/Button';
import CountryPicker from '../../components/CountryPicker';
import Field from '../../components/Field';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import { signOut, useServedCountries, useUpdateMe } from '../../controllers/accounts';
import { toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';
import { guessCountry } from './guess-country';
import Intro from './Intro';
import LanguageChips from './LanguageChips';

const RULES = object({ name: string().trim().required('onboarding.nameNeeded') });

const AboutYou = () => {
  const { t, i18n } = useTranslation();
  const me = useMe();
  const served = useServedCountries();
  const updateMe = useUpdateMe();
  const [picking, setPicking] = useState(false);
  const form = useFormik({
    initialValues: {
      name: '',
      country: me?.country ?? (me?.phone && countryOfPhone(me.phone)) ?? guessCountry(served),
    },
    validationSchema: RULES,
    onSubmit: (values) => updateMe.mutateAsync({ ...values, language: i18n.language }).catch(toastError),
  });
  const { country } = form.values;

  return (
    <Screen
      scroll
      onBack={signOut}
      footer={<Button title={t('common.continue')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Intro title={t('onboarding.aboutYou')} message={t('onboarding.aboutYouHint')} />
      <SelectField
        label={t('common.country')}
        value={`${countryFlag(country)}  ${t(`countries.${country}`)}`}
        hint={t('onboarding.pricesIn', { currency: countryPack(country).currency })}
        onPress={() => setPicking(true)}
      />
      <Field label={t('common.language')}>
        <LanguageChips />
      </Field>
      <FormField
        form={form}
        name="name"
        label={t('onboarding.name')}
        hint={t('onboarding.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={ACCOUNT_LIMITS.nameLength}
        onSubmitEditing={() => form.submitForm()}
      />
      {picking && (
        <CountryPicker
          value={country}
          onChange={(code) => form.setFieldValue('country', code)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
};

export default AboutYou;
