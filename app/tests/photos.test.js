import { launchImageLibraryAsync } from 'expo-image-picker';
import { PHOTO_BYTES, pickPhotos } from '../src/helpers/photos';

const mockLive = new Set();
const mockBytesPerPixel = { 'file:///plain.jpg': 0.1, 'file:///leafy.jpg': 0.6 };

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.size = Number(uri.match(/\d+/)[0]);
    }
  },
}));
jest.mock('expo-image-manipulator', () => {
  const held = (object) => {
    mockLive.add(object);
    return Object.assign(object, { release: () => mockLive.delete(object) });
  };
  const manipulate = (source) => {
    const density = source.density ?? mockBytesPerPixel[source];
    let size = { width: 3000, height: 4000 };
    const saveAsync = async ({ compress }) => ({
      uri: `file:///${Math.round(size.width * size.height * density * compress)}.jpg`,
    });
    const context = held({
      resize: (smaller) => {
        size = smaller;
        return context;
      },
      renderAsync: async () =>
        density ? held({ ...size, density, saveAsync }) : Promise.reject(new Error('Not a picture')),
    });
    return context;
  };
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const pick = (...uris) => launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });

test('12 MP photos shrink to the budget, each no further than it must, and free their memory', async () => {
  pick('file:///plain.jpg', 'file:///leafy.jpg');
  const [plain, leafy] = await pickPhotos(2);
  expect(plain).toMatchObject({ width: 960, height: 1280 });
  expect(leafy).toMatchObject({ width: 600, height: 800 });
  expect(Math.max(plain.size, leafy.size)).toBeLessThanOrEqual(PHOTO_BYTES);
  expect(mockLive.size).toBe(0);
});

test('a cancelled picker gives no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos()).toEqual([]);
});

test('a file that is not a picture is refused by name', async () => {
  pick('file:///notes.txt');
  await expect(pickPhotos()).rejects.toMatchObject({ code: 'photo_unreadable' });
});
