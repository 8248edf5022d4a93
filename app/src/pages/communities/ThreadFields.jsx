import { useTranslation } from 'react-i18next';
import { COMMUNITY_LIMITS } from '../../../../domain/limits/communities.js';
import FormField from '../../components/FormField';

const ThreadFields = ({ form }) => {
  const { t } = useTranslation();
  return (
    <FormField
      multiline
      autoFocus
      rows={8}
      form={form}
      name="text"
      label={t('communities.thread.prompt')}
      maxLength={COMMUNITY_LIMITS.textLength}
    />
  );
};

export default ThreadFields;
