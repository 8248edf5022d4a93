import { CAMERA } from '../../../../domain/calls/quality.js';
import { closeStream, closeTrack, hasBackCamera, openTracks, streamOf } from '../../helpers/calls/webrtc';
import { useCall } from '../../repository/call';

/** Holds the microphone and the camera for one call. */
export const createDevices = () => {
  const tracks = { audio: null, video: null };
  let isClosed = false;

  const closeCamera = () => {
    const { preview } = useCall.getState();
    if (!tracks.video) return;
    closeStream(preview);
    closeTrack(tracks.video);
    tracks.video = null;
    useCall.setState({ preview: null });
  };

  const open = async ({ microphone = false, facing }) => {
    // A phone cannot have both of its cameras open.
    closeCamera();
    const opened = await openTracks({ audio: microphone, video: Boolean(facing) && { ...CAMERA, facingMode: facing } });
    // The call may have ended while the system was asking for permission.
    if (isClosed) return opened.forEach(closeTrack);
    for (const track of opened) tracks[track.kind] = track;
    if (!tracks.video) return;
    useCall.setState({ preview: streamOf(tracks.video), facing, cameraError: null });
    useCall.setState({ canFlip: await hasBackCamera() });
  };

  return {
    tracks,
    open,
    closeCamera,
    close: () => {
      isClosed = true;
      if (tracks.audio) closeTrack(tracks.audio);
      tracks.audio = null;
      closeCamera();
    },
  };
};
