import { launchImageLibraryAsync } from 'expo-image-picker';
import { ApiError } from './api-error';
import { openPhoto } from './photo-encoder';

export const PHOTO_BYTES = 150_000;

/** The longest side and the JPEG quality, best first. The last fits even a picture of pure noise. */
const TRIES = [
  [1280, 0.7],
  [1280, 0.5],
  [1024, 0.5],
  [800, 0.45],
  [480, 0.4],
];

/** A JPEG of at most `PHOTO_BYTES`: `{uri, width, height, size}`. */
export const shrinkPhoto = async (uri) => {
  const photo = await openPhoto(uri).catch(() => {
    throw new ApiError({ code: 'photo_unreadable' });
  });
  try {
    let shrunk;
    for (const [longest, quality] of TRIES) {
      const scale = Math.min(1, longest / Math.max(photo.width, photo.height));
      const [width, height] = [photo.width, photo.height].map((side) => Math.max(1, Math.round(side * scale)));
      shrunk = { width, height, ...(await photo.encode({ width, height }, quality)) };
      if (shrunk.size <= PHOTO_BYTES) break;
    }
    return shrunk;
  } finally {
    photo.close();
  }
};

export const pickPhotos = async (limit = 1) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  const photos = [];
  // One at a time: a cheap phone has memory for one full-size photo.
  for (const { uri } of assets?.slice(0, limit) ?? []) photos.push(await shrinkPhoto(uri));
  return photos;
};
