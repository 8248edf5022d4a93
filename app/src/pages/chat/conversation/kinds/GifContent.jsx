import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { gifPicture, gifStill } from '../../../../../../domain/pictures.js';
import IconButton from '../../../../components/IconButton';
import Gif from '../../../../components/picker/Gif';
import Picture from '../../../../components/Picture';
import { bundledPicture } from '../../../../helpers/pictures';
import { useDataSaver } from '../../../../repository/device-settings';

const SIZE = 180;

/** Under the data saver, a GIF that would have to be downloaded shows one frame until it is tapped. */
const GifContent = ({ message: { body: id }, isOwn }) => {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(isOwn);
  if (!useDataSaver() || asked || bundledPicture(gifPicture(id))) return <Gif id={id} size={SIZE} />;
  return (
    <Picture url={gifStill(encodeURIComponent(id))} className="rounded-card" style={{ width: SIZE, height: SIZE }}>
      <IconButton icon="play" variant="overlay" label={t('chat.playGif')} onPress={() => setAsked(true)} />
    </Picture>
  );
};

export default GifContent;
