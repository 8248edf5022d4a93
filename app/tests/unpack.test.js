import { deflateRawSync } from 'node:zlib';
import { categories } from '../../content/emoji/ar.json';
import { unpack } from '../src/helpers/unpack';

test('packed data keeps its letters, emoji and percent signs', () => {
  const data = { categories, words: 'Ɗan kasuwa, ẹ̀kọ́, 100% %20 %u0041' };
  expect(unpack(deflateRawSync(JSON.stringify(data)).toString('base64'))).toEqual(data);
});
