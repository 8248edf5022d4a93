/** The browser's own scaler, since expo-image-manipulator's web one takes seconds over a camera photo. */
export const openPhoto = async (source) => {
  const original = await createImageBitmap(await (await fetch(source)).blob());
  return {
    width: original.width,
    height: original.height,
    encode: async ({ width, height }, quality) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const brush = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
      brush.fillRect(0, 0, width, height);
      brush.drawImage(original, 0, 0, width, height);
      const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
      return { uri: URL.createObjectURL(blob), size: blob.size };
    },
    close: () => original.close(),
  };
};
