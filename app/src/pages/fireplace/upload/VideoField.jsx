import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import Picture from '../../../components/Picture';
import { formatBytes } from '../../../helpers/format';
import { errorText } from '../../../helpers/i18n';
import { pickVideo, VIDEO_BOUNDS } from '../../../helpers/videos';

const VideoField = ({ video, error, onChange }) => {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState(null);
  const [isOpening, setOpening] = useState(false);

  const choose = () => {
    setRefusal(null);
    setOpening(true);
    pickVideo()
      .then((picked) => picked && onChange(picked), setRefusal)
      .finally(() => setOpening(false));
  };

  const hint = video?.bytes
    ? t('fireplace.upload.cost', { size: formatBytes(video.bytes) })
    : t('fireplace.upload.limits', VIDEO_BOUNDS);
  return (
    <Field error={refusal ? errorText(refusal) : error} hint={hint}>
      <Picture
        url={video?.thumbUri}
        icon={video ? 'checkmark-circle-outline' : 'videocam-outline'}
        className="aspect-video rounded-card"
      />
      <Button
        small
        variant="tint"
        title={video ? t('fireplace.upload.change') : t('fireplace.upload.choose')}
        loading={isOpening}
        onPress={choose}
      />
    </Field>
  );
};

export default VideoField;
