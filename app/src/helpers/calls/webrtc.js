import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCRtpReceiver } from 'react-native-webrtc';
import { ApiError } from '../api-error';

export { RTCPeerConnection, RTCRtpReceiver };

export const openPermissionSettings = () => Linking.openSettings();

/** Asks for permission, then opens the microphone (`audio`), the camera (`video`, its constraints) or both. */
export const openTracks = async ({ audio, video }) => {
  if (audio && !(await Camera.requestMicrophonePermissionsAsync()).granted) {
    throw new ApiError({ code: 'microphone_refused' });
  }
  if (video && !(await Camera.requestCameraPermissionsAsync()).granted) throw new ApiError({ code: 'camera_refused' });
  try {
    return (await mediaDevices.getUserMedia({ audio, video })).getTracks();
  } catch {
    throw new ApiError({ code: video ? 'camera_unavailable' : 'microphone_unavailable' });
  }
};

/** `stop` alone only disables a track here, and leaves the device held. */
export const closeTrack = (track) => {
  track.stop();
  track.release();
};

export const hasBackCamera = async () =>
  (await mediaDevices.enumerateDevices()).some(({ facing }) => facing === 'environment');

export const streamOf = (track) => new MediaStream([track]);

export const closeStream = (stream) => stream.release(false);

/** A phone plays the voices that it receives by itself. Returns what stops one. */
export const playVoice = () => () => {};

/** A phone gives no notice before it ends the app. The server then misses our heartbeat. */
export const onLeavingApp = () => () => {};
