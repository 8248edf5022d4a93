import { t } from '../helpers/i18n';
import { pickPhotos, shrinkPhoto } from '../helpers/photos';
import { toastError } from '../helpers/toast';
import { openMenu } from './dialogs';
import { takePhoto } from './take-photo';

/** Shrunk photos from the gallery, or from the `camera`. A failure is shown, and gives none. */
export const getPhotos = async ({ camera, limit } = {}) => {
  try {
    if (!camera) return await pickPhotos(limit);
    const uri = await takePhoto();
    return uri ? [await shrinkPhoto(uri)] : [];
  } catch (error) {
    toastError(error);
    return [];
  }
};

/** Asks "camera or gallery?", and resolves to a list of up to `limit` `{uri, width, height, size}`. */
export const choosePhotos = async ({ limit = 1, moreItems = [] } = {}) => {
  const chosen = await openMenu({
    items: [
      { icon: 'camera-outline', label: t('common.takePhoto'), onPress: () => getPhotos({ camera: true }) },
      { icon: 'images-outline', label: t('common.choosePhoto'), onPress: () => getPhotos({ limit }) },
      ...moreItems,
    ],
  });
  return Array.isArray(chosen) ? chosen : [];
};
