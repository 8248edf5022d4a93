import { useTranslation } from 'react-i18next';
import { stickerPicture } from '../../../../domain/pictures.js';
import Picture from '../Picture';
import { stickerName } from './names';

/** A sticker newer than this app is fetched from the server. */
const Sticker = ({ id, size = 144 }) => {
  const { t } = useTranslation();
  return (
    <Picture
      url={stickerPicture(encodeURIComponent(id))}
      label={stickerName(id, t)}
      icon="happy-outline"
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
};

export default Sticker;
