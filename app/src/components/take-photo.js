import { Camera } from 'expo-camera';
import { ApiError } from '../helpers/api-error';
import CameraShot from './CameraShot';
import { openDialog } from './dialogs';

/** A new photo's address, or nothing. The viewfinder is ours, since a cheap phone may kill us to run its camera app. */
export const takePhoto = async () => {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) throw new ApiError({ code: 'photo_not_allowed' });
  const shot = await openDialog(CameraShot);
  if (shot?.error) throw new ApiError({ code: 'camera_failed' });
  return shot?.uri;
};
