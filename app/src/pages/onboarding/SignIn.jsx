import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { parseEmail } from '../../../../domain/accounts.js';
import { ACCOUNT_LIMITS } from '../../../../domain/limits/accounts.js';
import { parsePhone } from '../../../../domain/phone.js';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import PhoneField from '../../components/PhoneField';
import Screen from '../../components/Screen';
import { useConfig, useRequestCode, useServedCountries } from '../../controllers/accounts';
import { parsedBy } from '../../helpers/rules';
import { useSession } from '../../repository/session';
import { guessCountry } from './guess-country';
import Intro from './Intro';
import Logo from './Logo';
import PickLanguage from './PickLanguage';
import SampleAccounts from './SampleAccounts';

const WAYS = {
  phone: {
    other: 'email',
    rules: object({ phone: parsedBy((phone, { country }) => parsePhone(phone, country)) }),
    read: ({ phone, country }) => ({ phone: parsePhone(phone, country).e164, country }),
  },
  email: { other: 'phone', rules: object({ email: parsedBy(parseEmail) }), read: ({ email }) => parseEmail(email) },
};

const SignIn = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const expired = useSession((session) => session.expired);
  const { signInWith = Object.keys(WAYS), sampleAccounts } = useConfig().data ?? {};
  const served = useServedCountries();
  const requestCode = useRequestCode();
  const [preferred, setPreferred] = useState('phone');
  const way = signInWith.includes(preferred) ? preferred : WAYS[preferred].other;
  const { other, rules, read } = WAYS[way];

  const form = useFormik({
    initialValues: { phone: '', email: '', country: guessCountry(served) },
    validationSchema: rules,
    onSubmit: async (values) => {
      const address = { ...read(values), language: i18n.language };
      try {
        await requestCode.mutateAsync(address);
        navigation.navigate('EnterCode', { address });
      } catch (error) {
        form.setFieldError(way, error);
      }
    },
  });

  // The form shows before the server has said which countries it serves.
  const { setFieldValue } = form;
  const isServed = served.includes(form.values.country);
  useEffect(() => {
    if (!isServed) setFieldValue('country', guessCountry(served));
  }, [isServed, served, setFieldValue]);

  const switchWay = () => {
    form.resetForm({ values: form.values });
    setPreferred(other);
  };

  return (
    <Screen
      scroll
      header={null}
      footer={<Button title={t('common.continue')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <View className="flex-row items-start justify-between pb-2 pt-4">
        <Logo size={64} />
        <PickLanguage />
      </View>
      <Intro title={t('onboarding.welcome')} message={t(`onboarding.pitch.${way}`)} />
      {expired && <Notice tone="warning" message={t('errors.session_ended')} />}
      {way === 'phone' ? (
        <PhoneField form={form} autoComplete="tel" />
      ) : (
        <FormField
          form={form}
          name="email"
          label={t('onboarding.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          maxLength={ACCOUNT_LIMITS.emailLength}
          onSubmitEditing={() => form.submitForm()}
        />
      )}
      {signInWith.includes(other) && (
        <Button small variant="text" title={t(`onboarding.use.${other}`)} onPress={switchWay} />
      )}
      {sampleAccounts?.length > 0 && <SampleAccounts accounts={sampleAccounts} />}
    </Screen>
  );
};

export default SignIn;
