import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MEDIA_LIMITS } from '../../../domain/limits/media.js';
import { Refusal, tooLarge, unsupported } from '../../core/refusal.js';

const PLACEHOLDER_SIDE = 16;
const RGBA_BYTES = 4;

// Uploads are read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

function checkSize({ width, height }, bytesHeldPerPixel) {
  const pixels = width * height;
  if (pixels > MEDIA_LIMITS.picturePixels || pixels * bytesHeldPerPixel > MEDIA_LIMITS.wholePictureBytes) {
    throw tooLarge('picture_too_large');
  }
}

/** A plain JPEG or PNG is shrunk a few lines at a time. Any other is first unpacked whole. */
function bytesHeldPerPixel({ format, isProgressive, depth }) {
  if (!isProgressive && ['jpeg', 'png'].includes(format)) return 0;
  return depth === 'uchar' ? RGBA_BYTES : 2 * RGBA_BYTES;
}

// sharp's own build cannot read the HEIC that iPhones save.
async function openHeic(file) {
  const { default: decodeHeic } = await import('heic-decode');
  const images = await decodeHeic.all({ buffer: await readFile(file) });
  try {
    checkSize(images[0], RGBA_BYTES);
    const { width, height, data } = await images[0].decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function open(file, contentType) {
  if (/^image\/hei[cf]/.test(contentType)) return openHeic(file);
  const picture = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const metadata = await picture.metadata();
  checkSize(metadata, bytesHeldPerPixel(metadata));
  return picture.rotate();
}

const within = (picture, side, quality) =>
  picture.resize(side, side, { fit: 'inside', withoutEnlargement: true }).webp({ quality });

/** Draws the picture again, upright and without its metadata, with a thumbnail and a tiny placeholder. */
export async function preparePicture({ file, contentType, purpose }) {
  const side = purpose === 'credential' ? MEDIA_LIMITS.credentialSide : MEDIA_LIMITS.pictureSide;
  try {
    const { data, info } = await within(await open(file, contentType), side, 72).toBuffer({ resolveWithObject: true });
    const [thumbnail, placeholder] = await Promise.all([
      within(sharp(data), MEDIA_LIMITS.thumbnailSide, 55).toBuffer(),
      within(sharp(data), PLACEHOLDER_SIDE, 30).toBuffer(),
    ]);
    return {
      content: data,
      contentType: 'image/webp',
      thumbnail,
      details: {
        width: info.width,
        height: info.height,
        placeholder: `data:image/webp;base64,${placeholder.toString('base64')}`,
      },
    };
  } catch (error) {
    throw error instanceof Refusal ? error : unsupported('file_damaged');
  }
}
