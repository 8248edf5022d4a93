import { getThumbnailAsync } from 'expo-video-thumbnails';

/** A picked video's length, or 0 if it is not known. */
export const secondsOf = ({ duration }) => (duration ?? 0) / 1000;

/** The address of a picture of the video at that moment. */
export const frameOf = async (uri, seconds) => (await getThumbnailAsync(uri, { time: Math.round(seconds * 1000) })).uri;
