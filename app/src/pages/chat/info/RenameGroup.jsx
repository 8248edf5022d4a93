import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { CHAT_LIMITS } from '../../../../../domain/limits/chat.js';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import Sheet from '../../../components/Sheet';
import { updateGroup } from '../../../controllers/chat/groups';
import { GROUP_RULES } from '../group-rules';

const RenameGroup = ({ chat, onClose }) => {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { title: chat.title },
    validationSchema: GROUP_RULES,
    onSubmit: ({ title }) =>
      updateGroup(chat.id, { title: title.trim() }).then(onClose, (error) => form.setFieldError('title', error)),
  });
  return (
    <Sheet
      title={t('chat.rename')}
      onClose={onClose}
      footer={<Button title={t('common.save')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <FormField
        autoFocus
        form={form}
        name="title"
        label={t('chat.groupName')}
        maxLength={CHAT_LIMITS.titleLength}
        onSubmitEditing={() => form.submitForm()}
      />
    </Sheet>
  );
};

export default RenameGroup;
