import { ApiError } from '../api-error';

export const { RTCPeerConnection, RTCRtpReceiver } = window;

/** A page cannot open the browser's settings. */
export const openPermissionSettings = null;

export const openTracks = async ({ audio, video }) => {
  if (!navigator.mediaDevices || !RTCPeerConnection) throw new ApiError({ code: 'calls_unsupported' });
  try {
    return (await navigator.mediaDevices.getUserMedia({ audio, video })).getTracks();
  } catch ({ name }) {
    const isMissing = ['NotFoundError', 'NotReadableError', 'OverconstrainedError', 'AbortError'].includes(name);
    if (isMissing) throw new ApiError({ code: video ? 'camera_unavailable' : 'microphone_unavailable' });
    throw new ApiError({ code: video ? 'camera_refused' : 'microphone_refused' });
  }
};

export const closeTrack = (track) => track.stop();

export const hasBackCamera = async () =>
  (await navigator.mediaDevices.enumerateDevices()).some((device) =>
    device.getCapabilities?.().facingMode?.includes('environment'),
  );

export const streamOf = (track) => new MediaStream([track]);

export const closeStream = () => {};

/** The element belongs to no screen, so the voice goes on while the user looks elsewhere. */
export const playVoice = (track) => {
  const speaker = Object.assign(new Audio(), { autoplay: true, srcObject: streamOf(track) });
  return () => (speaker.srcObject = null);
};

export const onLeavingApp = (listener) => {
  window.addEventListener('pagehide', listener);
  return () => window.removeEventListener('pagehide', listener);
};
