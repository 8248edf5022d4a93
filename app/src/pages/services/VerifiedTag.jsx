import { useTranslation } from 'react-i18next';
import Tag from '../../components/Tag';

const VerifiedTag = ({ provider }) => {
  const { t } = useTranslation();
  return (
    provider.verification === 'verified' && (
      <Tag tone="success" icon="shield-checkmark" label={t('services.verified')} />
    )
  );
};

export default VerifiedTag;
