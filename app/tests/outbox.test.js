import { DAY, HOUR, MINUTE } from '../../domain/durations.js';
import { createOutbox } from '../src/controllers/outbox-core';
import { ApiError, offlineError } from '../src/helpers/api-error';
import { newId } from '../src/helpers/ids';
import { createStorage } from '../src/repository/storage-core';
import { smallDisk } from './support/small-disk';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const setClock = (by) => jest.setSystemTime(Date.now() + by);

let phone;

/** Starts the app, or starts it again, on the same disk. */
const launch = async () => {
  phone.outbox?.stop();
  phone.storage = createStorage({ backend: phone.disk, prefix: 'user/a/' });
  phone.outbox = createOutbox({
    storage: phone.storage,
    kinds: phone.kinds,
    files: phone.files,
    newId,
    isOnline: () => phone.online,
    isAwake: () => phone.awake,
    getClockLag: () => phone.clockLag,
    random: () => 1,
  });
  await phone.outbox.start();
};

const queue = (payload, fields) => phone.outbox.enqueue({ kind: 'note', lane: 'chat', payload, ...fields });
const sent = () => phone.send.mock.calls.map(([payload]) => payload);
const statuses = () => phone.outbox.items().map(({ status }) => status);

const reconnect = async () => {
  phone.online = true;
  await phone.outbox.wake();
  await pass();
};

beforeEach(async () => {
  jest.useFakeTimers();
  const send = jest.fn(async () => {});
  const kinds = new Map([
    ['note', { send }],
    ['step', { send, merge: (earlier, later) => earlier + later }],
  ]);
  const files = {
    keep: async (uri) => `local:${uri}`,
    upload: jest.fn(async ({ uri }) => ({ url: uri.replace('local:', '/media/') })),
    release: jest.fn(async () => {}),
  };
  phone = { disk: smallDisk(), online: false, awake: true, clockLag: 0, send, kinds, files };
  await launch();
});

afterEach(() => {
  phone.outbox.stop();
  jest.useRealTimers();
});

test('C2: items queued offline survive a restart, and go in order though the first try fails', async () => {
  const queueing = Promise.all(['1', '2', '3'].map((text) => queue(text)));
  expect(statuses()).toEqual(['sending', 'sending', 'sending']);
  await queueing;
  await launch();
  phone.send.mockRejectedValueOnce(offlineError());
  await reconnect();
  expect(sent()).toEqual(['1']);
  await pass(1000);
  expect(sent()).toEqual(['1', '1', '2', '3']);
  await launch();
  expect(statuses()).toEqual([]);
});

test('C7: three queued items outlive a cache of 20,000 messages, and a failed write is refused', async () => {
  const cacheMessages = async (from, to) => {
    const messages = Array.from({ length: 200 }, () => ({ id: newId(), body: 'habari '.repeat(50) }));
    for (let page = from; page < to; page++) await phone.storage.cache.set(`chat/${page}`, messages);
  };
  await cacheMessages(0, 50);
  for (const text of ['1', '2', '3']) await queue(text);
  await cacheMessages(50, 100);
  await launch();
  expect(await phone.storage.cache.get('chat/0')).toBeUndefined();
  expect(await phone.storage.cache.get('chat/99')).toHaveLength(200);

  phone.disk.bytes = 0;
  await expect(queue('4')).rejects.toMatchObject({ code: 'storage_full' });
  expect(phone.outbox.items().map(({ payload }) => payload)).toEqual(['1', '2', '3']);
});

test('tries back off up to 30 s, and wait longer when the server says so', async () => {
  const start = Date.now();
  const times = [];
  phone.send.mockImplementation(async () => {
    times.push((Date.now() - start) / 1000);
    throw times.length === 7
      ? new ApiError({ code: 'too_many_requests', status: 429, retryAfterMs: 100_000 })
      : offlineError();
  });
  await queue('1');
  await reconnect();
  await pass(170_000);
  expect(times).toEqual([0, 1, 3, 7, 15, 31, 61, 161]);
});

test('a refusal fails at once with its reason, holds up nothing, and a retry keeps the id', async () => {
  phone.send.mockRejectedValueOnce(new ApiError({ code: 'not_a_member', status: 403 }));
  const { id } = await queue('1');
  await queue('2');
  await reconnect();
  expect(phone.outbox.items()).toMatchObject([{ id, status: 'failed', error: { code: 'not_a_member' } }]);
  await phone.outbox.retry(id);
  await pass();
  expect(sent()).toEqual(['1', '2', '1']);
  expect(phone.send.mock.lastCall[1].item.id).toBe(id);
});

describe('the 24 hours', () => {
  test('run from queueing, with the app open or closed, and again from a retry', async () => {
    await queue('1');
    await queue('patient', { patient: true });
    await pass(DAY - 2 * MINUTE);
    expect(statuses()).toEqual(['sending', 'sending']);
    await pass(2 * MINUTE);
    expect(phone.outbox.items()[0]).toMatchObject({ status: 'failed', error: { code: 'not_sent_in_time' } });

    await phone.outbox.retryAll();
    await pass(HOUR);
    expect(statuses()).toEqual(['sending', 'sending']);
    phone.outbox.stop();
    setClock(23 * HOUR);
    await launch();
    expect(statuses()).toEqual(['failed', 'sending']);
  });

  test.each([2 * DAY, -2 * DAY])('C4: are not changed by moving the clock %d ms with the app open', async (by) => {
    await queue('1');
    setClock(by);
    await pass(HOUR);
    await launch();
    expect(statuses()).toEqual(['sending']);
    await pass(23 * HOUR + MINUTE);
    expect(statuses()).toEqual(['failed']);
  });

  test('C4: are not used up by correcting, with the app closed, a clock that was known to be slow', async () => {
    phone.clockLag = 2 * DAY;
    await queue('1');
    phone.outbox.stop();
    setClock(2 * DAY + MINUTE);
    await launch();
    expect(statuses()).toEqual(['sending']);
  });

  test('go on while the phone sleeps', async () => {
    await queue('1');
    phone.awake = false;
    await phone.outbox.wake();
    setClock(DAY);
    phone.awake = true;
    await phone.outbox.wake();
    expect(statuses()).toEqual(['failed']);
  });
});

test('steps merge while they wait, but never into one that may have reached the server', async () => {
  const step = (by) => queue(by, { kind: 'step' });
  await Promise.all([step(1), step(1), step(3)]);
  phone.send.mockRejectedValueOnce(offlineError());
  await reconnect();
  await step(-1);
  await step(-1);
  await pass(1000);
  expect(sent()).toEqual([5, 5, -2]);
});

test('files go up once each, before their item, and a slow one holds up only its own lane', async () => {
  const files = ['a.jpg', 'b.jpg'].map((uri) => ({ uri, purpose: 'public' }));
  await queue({ photoUrls: ['/media/old', 'a.jpg', 'b.jpg'] }, { files });
  await queue('after');
  await queue('elsewhere', { lane: 'other' });
  expect(phone.outbox.items()[0].payload.photoUrls).toEqual(['/media/old', 'local:a.jpg', 'local:b.jpg']);

  phone.files.upload.mockResolvedValueOnce({ url: '/media/a.jpg' }).mockReturnValueOnce(new Promise(() => {}));
  await reconnect();
  expect(sent()).toEqual(['elsewhere']);

  await launch();
  await pass();
  expect(phone.files.upload.mock.calls.map(([{ uri }]) => uri)).toEqual(['local:a.jpg', 'local:b.jpg', 'local:b.jpg']);
  expect(sent().slice(1)).toEqual([{ photoUrls: ['/media/old', '/media/a.jpg', '/media/b.jpg'] }, 'after']);
  expect(phone.files.release).toHaveBeenCalledTimes(2);
});

test('discarding stops an upload and frees its lane', async () => {
  phone.files.upload.mockImplementation(
    (file, { signal }) =>
      new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Cancelled')))),
  );
  const { id } = await queue('photo', { files: [{ uri: 'a.jpg' }] });
  await queue('text');
  await reconnect();
  await phone.outbox.discard(id);
  await pass();
  expect(sent()).toEqual(['text']);
  expect(phone.files.release).toHaveBeenCalledTimes(1);
});

test('an item waits for its kind to be loaded, and stays on screen until its result is', async () => {
  await queue('1', { kind: 'lazy' });
  await reconnect();
  expect(statuses()).toEqual(['sending']);
  phone.kinds.set('lazy', { send: phone.send, settle: () => new Promise((resolve) => setTimeout(resolve, 500)) });
  await reconnect();
  expect(statuses()).toEqual(['sent']);
  await pass(500);
  expect(statuses()).toEqual([]);
});
