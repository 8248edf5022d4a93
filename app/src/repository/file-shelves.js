import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where Expo's modules and `shareFile` leave full-size photos, recordings and documents in the cache folder. */
const SCRATCH = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'VideoThumbnails',
  'shared',
];

const createShelf = (root, folderName) => {
  const folder = () => new Directory(root(), folderName);
  const fileOf = (name) => new File(folder(), name);
  const emptyFile = (name) => {
    folder().create({ idempotent: true, intermediates: true });
    const file = fileOf(name);
    if (file.exists) file.delete();
    return file;
  };
  return {
    copyIn: async (name, uri) => new File(uri).copy(emptyFile(name)),
    write: async (name, bytes) => emptyFile(name).write(bytes),
    read: async (name) => (fileOf(name).exists ? fileOf(name).bytes() : null),
    uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),
    list: async () =>
      (folder().exists ? folder().list() : []).map((file) => ({
        name: file.name,
        size: file.size,
        savedAt: file.modificationTime,
      })),
    remove: async (name) => fileOf(name).exists && fileOf(name).delete(),
    clear: async () => folder().exists && folder().delete(),
  };
};

/** Files waiting to be sent and downloaded utilities, where the system never clears them. */
export const keptShelf = createShelf(() => Paths.document, 'kept');

/** Downloaded private media, which can be fetched again. */
export const mediaShelf = createShelf(() => Paths.cache, 'media');

/** Whatever is still wanted has been copied to a shelf. */
export const clearScratch = () =>
  Promise.allSettled(SCRATCH.map((name) => createShelf(() => Paths.cache, name).clear()));

export const forgetPictures = () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);

/** What `FormData` needs to send the file at `uri`, or null if it has gone. The server works out the real type. */
export const formPart = async (uri) => {
  const file = new File(uri);
  return file.exists ? { uri, name: file.name, type: file.type || 'application/octet-stream' } : null;
};
