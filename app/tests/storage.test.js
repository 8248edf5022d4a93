import { createStorage } from '../src/repository/storage-core';
import { smallDisk } from './support/small-disk';

const open = (backend, options) => createStorage({ backend, prefix: 'user/a/', ...options });
const page = (kilobytes) => 'x'.repeat(kilobytes * 1000);

test('the cache stays within its size, and drops what was used longest ago, across restarts too', async () => {
  const disk = smallDisk();
  const before = open(disk, { cacheBytes: 35_000 });
  for (const name of ['first', 'second', 'third']) await before.cache.set(name, page(10));

  const { cache } = open(disk, { cacheBytes: 35_000 });
  await cache.get('first');
  await cache.set('fourth', page(10));
  expect((await cache.keys()).sort()).toEqual(['first', 'fourth', 'third']);
  expect(disk.used()).toBeLessThan(35_000);
});

test('text outside ASCII is counted in bytes', async () => {
  const disk = smallDisk();
  const { cache } = open(disk, { cacheBytes: 50_000 });
  for (const name of ['a', 'b', 'c']) await cache.set(name, 'ሰላም🍅'.repeat(1500));
  expect(disk.used()).toBeLessThan(50_000);
});

test('on a full disk the cache makes room for data, and data is never evicted', async () => {
  const disk = smallDisk({ bytes: 100_000 });
  const { data, cache } = open(disk);
  await data.set('queued', page(40));
  for (let index = 0; index < 20; index++) await cache.set(`page/${index}`, page(10));
  await data.set('draft', page(50));
  expect([await data.get('queued'), await data.get('draft')]).toEqual([page(40), page(50)]);
});

test('a write that cannot be stored, or could not be read back, is reported and leaves the last value', async () => {
  const onFailure = jest.fn();
  const disk = smallDisk();
  const { data, cache } = open(disk, { onFailure });
  await data.set('note', 'short');
  await expect(data.set('note', page(2100))).rejects.toMatchObject({ code: 'storage_full' });
  disk.bytes = 1000;
  await expect(data.set('note', page(2))).rejects.toMatchObject({ code: 'storage_full' });
  expect(await cache.set('list', page(2))).toBe(false);
  expect(onFailure).toHaveBeenCalledTimes(3);
  expect(await data.get('note')).toBe('short');
});

test('a damaged value counts as absent, and nothing is written after closing', async () => {
  const disk = smallDisk();
  const storage = open(disk);
  await storage.data.set('outbox/1', { id: 1 });
  disk.values.set('user/a/data/outbox/2', '{"id":');
  await storage.close();
  await storage.data.set('outbox/3', { id: 3 });
  expect(await storage.data.entries('outbox/')).toEqual([['outbox/1', { id: 1 }]]);
});
