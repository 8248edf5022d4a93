import { launchCameraAsync } from 'expo-image-picker';

/** A phone's browser opens its camera, and a computer's its files. */
export const takePhoto = async () => (await launchCameraAsync({ mediaTypes: ['images'] })).assets?.[0].uri;
