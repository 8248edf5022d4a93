import { useTranslation } from 'react-i18next';
import { gifPicture, gifStill } from '../../../../domain/pictures.js';
import { useReducedMotion } from '../../helpers/reduced-motion';
import Picture from '../Picture';
import { gifName } from './names';

/** It stands still for those who have asked their phone for less motion. */
const Gif = ({ id, size = 180 }) => {
  const { t } = useTranslation();
  const pictureOf = useReducedMotion() ? gifStill : gifPicture;
  return (
    <Picture
      url={pictureOf(encodeURIComponent(id))}
      label={gifName(id, t)}
      className="rounded-card"
      style={{ width: size, height: size }}
    />
  );
};

export default Gif;
