import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { errorText } from '../../helpers/i18n';

/** Why others cannot see a video, if they cannot. */
const VideoStatus = ({ video: { status, failure } }) => {
  const { t } = useTranslation();
  if (status === 'visible') return null;
  const words = t(`fireplace.status.${status}`);
  if (status === 'processing') return <Notice icon="hourglass-outline" message={words} />;
  return <Notice tone="warning" icon="eye-off-outline" message={failure ? `${words}\n${errorText(failure)}` : words} />;
};

export default VideoStatus;
