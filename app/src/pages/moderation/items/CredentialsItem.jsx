import { useTranslation } from 'react-i18next';
import Text from '../../../components/Text';
import PrivateFiles from './PrivateFiles';

const CredentialsItem = ({ item: { preview, files } }) => {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('moderation.checkName', { name: preview.title })}</Text>
      <PrivateFiles files={files} />
    </>
  );
};

export default CredentialsItem;
