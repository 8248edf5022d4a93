import { useEffect, useRef } from 'react';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const Video = ({ stream, isMirrored }) => {
  const element = useRef();
  useEffect(() => void (element.current.srcObject = stream), [stream]);
  return <video ref={element} autoPlay muted playsInline style={{ ...FILL, scale: isMirrored ? '-1 1' : undefined }} />;
};

export default Video;
