// What a screen reader says. An id that this version of the app does not know gets the name of its kind.
import { findSticker, isGif } from '../../../../domain/expressions.js';

export const stickerName = (id, t) => {
  const sticker = findSticker(id);
  if (!sticker) return t('picker.sticker');
  return t('picker.stickerNamed', { words: sticker.lettering, meaning: t(`picker.meanings.${sticker.meaning}`) });
};

export const gifName = (id, t) =>
  isGif(id) ? t('picker.gifNamed', { name: t(`picker.gifs.${id}`) }) : t('picker.gif');
