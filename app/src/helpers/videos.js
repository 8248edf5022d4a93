import { launchImageLibraryAsync } from 'expo-image-picker';
import { FIREPLACE_LIMITS } from '../../../domain/limits/fireplace.js';
import { MEDIA_LIMITS } from '../../../domain/limits/media.js';
import { ApiError } from './api-error';
import { shrinkPhoto } from './photos';
import { frameOf, secondsOf } from './video-frames';

export const VIDEO_BOUNDS = { minutes: FIREPLACE_LIMITS.videoMinutes, megabytes: MEDIA_LIMITS.videoBytes / 2 ** 20 };

/** `{uri, bytes, thumbUri}`, or null if none was chosen. What the server would refuse is refused before it costs data. */
export const pickVideo = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['videos'] }).catch(() => {
    throw new ApiError({ code: 'video_unreadable' });
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const seconds = secondsOf(asset);
  if (asset.type === 'image') throw new ApiError({ code: 'video_unreadable' });
  if (asset.fileSize > MEDIA_LIMITS.videoBytes) throw new ApiError({ code: 'file_too_large', params: VIDEO_BOUNDS });
  if (seconds > VIDEO_BOUNDS.minutes * 60 + 1) throw new ApiError({ code: 'video_too_long', params: VIDEO_BOUNDS });

  // The server makes a thumbnail of a video that the phone cannot decode.
  const thumbnail = await frameOf(asset.uri, Math.min(1, seconds / 2))
    .then(shrinkPhoto)
    .catch(() => null);
  return { uri: asset.uri, bytes: asset.fileSize, thumbUri: thumbnail?.uri };
};
