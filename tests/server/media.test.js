import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MEDIA_LIMITS } from '../../domain/limits/media.js';
import { assertRefused } from '../support/client.js';
import { jpeg, plainPicture } from '../support/pictures.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
const [owner, stranger] = [await server.signIn(), await server.signIn()];

const download = async (client, url) => Buffer.from(await (await client.request('GET', url)).arrayBuffer());

test('a photo is turned upright, shrunk and stripped of its metadata', async () => {
  const sideways = await plainPicture({ width: 4000, height: 3000 })
    .withExif({ IFD0: { Artist: 'Where I live' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { url, width, height } = await owner.upload(sideways);
  const stored = await sharp(await download(server.visitor, url)).metadata();
  assert.deepEqual([stored.width, stored.height, stored.exif, width, height], [960, 1280, undefined, 960, 1280]);
  assert.equal((await sharp(await download(server.visitor, `${url}?size=thumb`)).metadata()).height, 320);
});

test('a file is judged by its content, not its name', async () => {
  const named = { fileName: 'photo.jpg' };
  await assertRefused(owner.upload('<svg onload="x()"/>', undefined, named), 415, 'file_type_refused');
  await assertRefused(owner.upload('', undefined, named), 415, 'file_type_refused');
  await assertRefused(owner.upload((await jpeg()).subarray(0, 200)), 415, 'file_damaged');
});

test('an upload that is too large, or has no purpose, is refused', async () => {
  await assertRefused(owner.upload(Buffer.alloc(MEDIA_LIMITS.uploadBytes + 1)), 413, 'file_too_large');
  await assertRefused(owner.upload(await jpeg(), {}), 400, 'field_missing');
  await assertRefused(owner.post('/media', {}), 415, 'wrong_content_type');
});

test('private media needs a reader’s token', async () => {
  const { url } = await owner.upload(await jpeg(), { purpose: 'chat' });
  assert.equal((await owner.request('GET', url)).status, 200);
  await assertRefused(stranger.get(url), 404);
  await assertRefused(server.visitor.get(url), 401);
});

test('a repeated id gives the first upload, and is refused to anyone else', async () => {
  const fields = { purpose: 'public', id: randomUUID() };
  const first = await owner.upload(await jpeg({ width: 100 }), fields);
  assert.deepEqual(await owner.upload(await jpeg({ width: 200 }), fields), first);
  await assertRefused(stranger.upload(await jpeg({ width: 300 }), fields), 409, 'id_taken');
  assert.equal((await sharp(await download(owner, first.url)).metadata()).width, 100);
});

test('users attach only their own public uploads', async () => {
  const { url } = await owner.upload(await jpeg());
  const secret = await owner.upload(await jpeg(), { purpose: 'credential' });
  await assertRefused(stranger.patch('/me', { photoUrl: url }), 400, 'media_not_yours');
  await assertRefused(owner.patch('/me', { photoUrl: secret.url }), 400, 'media_not_yours');
  await assertRefused(owner.patch('/me', { photoUrl: 'https://example.com/pixel.png' }), 400, 'media_not_yours');
  assert.equal((await owner.patch('/me', { photoUrl: url })).photoUrl, url);
});

test('a file is served in ranges', async () => {
  const { url, bytes } = await owner.upload(await jpeg());
  const part = await owner.request('GET', url, undefined, { range: 'bytes=8-11' });
  assert.deepEqual(
    [part.status, part.headers.get('content-range'), await part.text()],
    [206, `bytes 8-11/${bytes}`, 'WEBP'],
  );
  assert.equal((await owner.request('GET', url, undefined, { range: `bytes=${bytes}-` })).status, 416);
});
