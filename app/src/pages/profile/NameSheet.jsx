import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { ACCOUNT_LIMITS } from '../../../../domain/limits/accounts.js';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Sheet from '../../components/Sheet';
import { useUpdateMe } from '../../controllers/accounts';

const RULES = object({ name: string().trim().required('onboarding.nameNeeded') });

const NameSheet = ({ name, onClose }) => {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const form = useFormik({
    initialValues: { name },
    validationSchema: RULES,
    onSubmit: (values) => updateMe.mutateAsync(values).then(onClose, (error) => form.setFieldError('name', error)),
  });
  return (
    <Sheet
      visible
      title={t('profile.changeName')}
      onClose={onClose}
      footer={<Button title={t('common.save')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <FormField
        autoFocus
        form={form}
        name="name"
        label={t('onboarding.name')}
        autoCapitalize="words"
        maxLength={ACCOUNT_LIMITS.nameLength}
        onSubmitEditing={() => form.submitForm()}
      />
    </Sheet>
  );
};

export default NameSheet;
