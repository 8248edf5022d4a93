import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { after, afterEach, test } from 'node:test';
import { crc32, deflateSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { ACCOUNT_LIMITS } from '../../domain/limits/accounts.js';
import { CORE_LIMITS } from '../../domain/limits/core.js';
import { MEDIA_LIMITS } from '../../domain/limits/media.js';
import { TABLE_LIMITS } from '../../domain/limits/table-file.js';
import { packagePath } from '../../server/core/package-path.js';
import { directChat } from '../support/chat.js';
import { assertRefused, signIn } from '../support/client.js';
import { spawnServer } from '../support/command.js';
import { createTestData } from '../support/data-folder.js';
import { jpeg } from '../support/pictures.js';

const MB = 2 ** 20;
const HEAP_MB = 192;
// All writable memory, touched or not: the embedded database, libvips and each thread's stack. Linux enforces it.
const MEMORY_MB = 1400;

const data = await createTestData();
const capped = ['sh', '-c', `ulimit -d ${MEMORY_MB * 1024} && exec "$@"`, 'sh'];
const node = [process.execPath, `--max-old-space-size=${HEAP_MB}`, packagePath('bin', 'african-social-commerce.js')];
const server = await spawnServer(data, { command: [...capped, ...node] });
after(() => server.stop().then(data.remove));

const user = await signIn(server.url);
const chat = await directChat(user, await signIn(server.url));
const bystander = await user.connect();

afterEach(async () => {
  assert.equal((await user.get('/me')).id, user.id);
  await bystander.settle();
});

/** Sends a body as it is. One that is a stream does not say its length beforehand. */
async function postRaw(path, body, type = 'application/json') {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': type };
  const response = await fetch(server.url + path, { method: 'POST', headers, body, duplex: 'half' });
  return [response.status, (await response.json()).error?.code];
}

const streamOf = (head, megabytes, tail) =>
  Readable.from([Buffer.from(head), ...Array(megabytes).fill(Buffer.alloc(MB, 'x')), Buffer.from(tail)]);

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** A real PNG of black, which packs a thousand to one. */
function blackPng(side, { bitsPerPixel, depth, colourType, isInterlaced }) {
  const chunk = (type, content) => {
    const whole = Buffer.concat([Buffer.alloc(4), Buffer.from(type), content, Buffer.alloc(4)]);
    whole.writeUInt32BE(content.length);
    whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
    return whole;
  };
  const header = Buffer.from([...Array(8).fill(0), depth, colourType, 0, 0, Number(isInterlaced)]);
  for (const offset of [0, 4]) header.writeUInt32BE(side, offset);
  const lines = Buffer.alloc(side * ((side * bitsPerPixel) / 8 + 2));
  const signature = Buffer.from('89504e470d0a1a0a', 'hex');
  return Buffer.concat([
    signature,
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(lines, { level: 1 })),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

test('huge JSON is refused, whether or not it says its length', async () => {
  const refusal = [413, 'body_too_large'];
  const text = JSON.stringify({ text: 'x'.repeat(CORE_LIMITS.bodyBytes) });
  assert.deepEqual(await postRaw('/notes', text), refusal);
  // This one never ends, so the refusal shows that the server did not wait to hold all of it.
  const endless = new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from(text)) });
  assert.deepEqual(await postRaw('/notes', endless), refusal);
});

test('deep nesting is refused in a request and in a frame', async () => {
  const deep = nested(100_000);
  assert.deepEqual(await postRaw('/notes', deep), [400, 'field_invalid']);
  assert.deepEqual(await postRaw('/notes', `{"text":${deep}}`), [400, 'field_invalid']);

  // A card's data is the one field whose shape the route leaves open.
  const card = `"kind":"card","card":{"type":"product","data":{"productId":${deep}}}`;
  assert.equal((await postRaw(`/conversations/${chat.id}/messages`, `{${card}}`))[0], 400);
  const socket = await user.connect();
  socket.ws.send(`{"type":"message.send","conversationId":"${chat.id}",${card}}`);
  assert.equal((await socket.next('message.status')).error.status, 400);
  socket.ws.send(`{"type":"call.signal","action":"leave","callId":${deep}}`);
  assert.equal((await socket.next('call.signal')).error.code, 'field_invalid');
});

test('a huge upload is refused, whether or not it says its length', async () => {
  await assertRefused(user.upload(Buffer.alloc(MEDIA_LIMITS.uploadBytes + 1)), 413, 'file_too_large');
  const part = (name) => `--cut\r\ncontent-disposition: form-data; name=${name}\r\n\r\n`;
  const head = `${part('purpose')}public\r\n${part('file; filename=huge')}`;
  const body = streamOf(head, MEDIA_LIMITS.uploadBytes / MB + 1, '\r\n--cut--\r\n');
  assert.deepEqual(await postRaw('/media', body, 'multipart/form-data; boundary=cut'), [413, 'file_too_large']);
});

test('a small file that would unpack to a huge picture is refused, and a camera’s largest is not', async () => {
  const vast = blackPng(24_000, { bitsPerPixel: 1, depth: 1, colourType: 0, isInterlaced: false });
  const heldWhole = blackPng(5600, { bitsPerPixel: 64, depth: 16, colourType: 6, isInterlaced: true });
  for (const bomb of [vast, heldWhole]) await assertRefused(user.upload(bomb), 413, 'picture_too_large');
  assert.equal((await user.upload(await jpeg({ width: 12_000, height: 9000 }))).width, MEDIA_LIMITS.pictureSide);
});

test('zip and sheet bombs are refused', async () => {
  const read = (file) => user.upload(file, { country: 'KE', language: 'en' }, { path: '/price-lists/read' });
  const unpacksHuge = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(TABLE_LIMITS.unpackedBytes + 1) }, { level: 1 });
  const farCell = zipSync({ 'xl/worksheets/sheet1.xml': strToU8('<c r="XFD1048576"><v>1</v></c>') });
  for (const bomb of [unpacksHuge, farCell]) await assertRefused(read(bomb), 413, 'table_too_large');

  await assertRefused(read(`name,price\n${'a,1\n'.repeat(MB)}`), 413, 'table_too_many_rows');
  await assertRefused(read(','.repeat(TABLE_LIMITS.fileBytes)), 400, 'table_no_header');
  await assertRefused(read('a'.repeat(TABLE_LIMITS.fileBytes + 1)), 413, 'file_too_large');
});

test('an oversized frame closes its own socket', async () => {
  const socket = await user.connect();
  socket.ws.send('x'.repeat(4 * CORE_LIMITS.frameBytes));
  assert.equal(await socket.closed, 1009);
});

test('a flood is told how long to wait', async () => {
  const lookUp = () => user.request('POST', '/users/lookup', { phones: ['+254700000000'] });
  const { points, seconds } = ACCOUNT_LIMITS.lookUps;
  const answers = await Promise.all(Array.from({ length: 2 * points }, lookUp));
  const refused = answers.filter(({ status }) => status === 429);
  assert.equal(refused.length, points);
  const wait = Number(refused[0].headers.get('retry-after'));
  assert.ok(wait > 0 && wait <= seconds, `${wait} seconds`);
});
