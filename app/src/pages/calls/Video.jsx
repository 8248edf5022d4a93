import { StyleSheet } from 'react-native';

/** Fills its parent. Android draws video on surfaces of its own, so one that lies over another must say so. */
const Video = ({ stream, isMirrored, isOnTop }) => {
  // Required here, because loading the library starts its native side, which a phone that makes no call can do without.
  const { RTCView } = require('react-native-webrtc');
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={Boolean(isMirrored)}
      zOrder={isOnTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default Video;
