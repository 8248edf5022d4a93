import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { parsePhone } from '../../../../domain/phone.js';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PhoneField from '../../components/PhoneField';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useGoBack } from '../../components/use-go-back';
import { useRequestCode } from '../../controllers/accounts';
import { useAddPhone } from '../../controllers/profile';
import { parsedBy } from '../../helpers/rules';
import { toast } from '../../helpers/toast';
import { useMe } from '../../repository/session';
import CodeScreen from '../onboarding/CodeScreen';

const RULES = object({ phone: parsedBy((phone, { country }) => parsePhone(phone, country)) });

const AddPhone = () => {
  const { t, i18n } = useTranslation();
  const me = useMe();
  const goBack = useGoBack();
  const [address, setAddress] = useState();
  const requestCode = useRequestCode();
  const addPhone = useAddPhone(() => {
    toast(t('profile.phoneAdded'));
    goBack();
  });

  const form = useFormik({
    initialValues: { phone: '', country: me.country },
    validationSchema: RULES,
    onSubmit: ({ phone, country }) => {
      const typed = { phone: parsePhone(phone, country).e164, country, language: i18n.language };
      addPhone.reset();
      return requestCode.mutateAsync(typed).then(
        () => setAddress(typed),
        (error) => form.setFieldError('phone', error),
      );
    },
  });

  if (address) return <CodeScreen address={address} verifyCode={addPhone} onBack={() => setAddress(undefined)} />;
  if (me.phone) {
    return (
      <Screen title={t('profile.addPhone')}>
        <EmptyState icon="call-outline" message={t('errors.phone_already_set')} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      title={t('profile.addPhone')}
      footer={<Button title={t('common.continue')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text>{t('profile.addPhoneIntro')}</Text>
      <PhoneField form={form} autoComplete="tel" />
    </Screen>
  );
};

export default AddPhone;
