const GIVE_UP_MS = 8000;

// The picker gives seconds here, and Infinity for a browser's own recording.
export const secondsOf = ({ duration }) => (Number.isFinite(duration) ? duration : 0);

export const frameOf = async (uri, seconds) => {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri });
  await new Promise((resolve, reject) => {
    Object.assign(video, { onseeked: resolve, onerror: reject, onloadeddata: () => (video.currentTime = seconds) });
    setTimeout(reject, GIVE_UP_MS);
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d').drawImage(video, 0, 0);
  return URL.createObjectURL(await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg')));
};
