import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const render = async (source, size) => {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
};

/** Decodes a photo once, so that it can be encoded at several sizes. */
export const openPhoto = async (source) => {
  const original = await render(source);
  return {
    width: original.width,
    height: original.height,
    encode: async (size, compress) => {
      const resized = await render(original, size);
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress });
      resized.release();
      return { uri, size: new File(uri).size };
    },
    close: () => original.release(),
  };
};
