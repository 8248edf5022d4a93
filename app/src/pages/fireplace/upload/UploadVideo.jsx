import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { useConfig } from '../../../controllers/accounts';
import UploadForm from './UploadForm';

const UploadVideo = () => {
  const { t } = useTranslation();
  if (useConfig().data?.takesVideos !== false) return <UploadForm />;
  return (
    <Screen title={t('fireplace.upload.title')}>
      <EmptyState icon="videocam-off-outline" message={t('errors.videos_unavailable')} />
    </Screen>
  );
};

export default UploadVideo;
