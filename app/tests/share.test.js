import { written } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from '../src/helpers/share';

jest.mock('expo-sharing');
jest.mock('expo-file-system', () => {
  const files = new Map([['file:///media/photo', 'pixels']]);
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create = () => files.set(this.uri, '');
    write = (content) => files.set(this.uri, content);
    bytes = async () => files.get(this.uri);
  }
  return { written: files, File, Paths: { cache: 'file:///cache' } };
});

test.each([
  [{ name: 'sales.csv', type: 'text/csv', content: 'a,b' }, 'a,b'],
  [{ name: 'photo.webp', type: 'image/webp', uri: 'file:///media/photo' }, 'pixels'],
])('a file is shared under its own name and type', async (file, content) => {
  await shareFile(file);
  expect(shareAsync).toHaveBeenLastCalledWith(`file:///cache/shared/${file.name}`, { mimeType: file.type });
  expect(written.get(`file:///cache/shared/${file.name}`)).toBe(content);
});
