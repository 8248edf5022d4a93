import { randomUUID as newId } from 'node:crypto';
import { createSavedRecords } from '../src/repository/saved-records';
import { createStorage } from '../src/repository/storage-core';

const copyOf = (rev, records) => ({ rev, byId: Object.fromEntries(records.map((record) => [record.id, record])) });

const openPhone = (keptFor) => {
  const values = new Map();
  const backend = {
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    write: jest.fn(async (key, text) => void values.set(key, text)),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  const storage = createStorage({ backend, prefix: 'user/' });
  return { backend, storage, restart: () => createSavedRecords({ storage, newId, path: '/list', keptFor }) };
};

test('4,500 tasks outlive a restart, and ticking one rewrites a small part of them', async () => {
  const { backend, restart } = openPhone();
  const tasks = Array.from({ length: 4500 }, () => ({ id: newId(), title: 'x'.repeat(540) }));
  await restart().save(copyOf(7, tasks));

  const saved = restart();
  const { rev, byId } = await saved.load();
  expect([rev, Object.keys(byId).length]).toEqual([7, 4500]);

  backend.write.mockClear();
  await saved.save({ rev: 8, byId: { ...byId, [tasks[0].id]: { ...tasks[0], done: true } } });
  expect(backend.write.mock.calls.reduce((bytes, [, text]) => bytes + text.length, 0)).toBeLessThan(250_000);
  expect((await restart().load()).byId[tasks[0].id].done).toBe(true);
});

test('my notes in a chat outlast the cache, and the others are then fetched again', async () => {
  const { storage, restart } = openPhone('amina');
  const [mine, theirs] = ['amina', 'brian'].map((ownerId) => ({ id: newId(), ownerId }));
  await restart().save(copyOf(7, [mine, theirs]));
  expect(await restart().load()).toEqual(copyOf(7, [mine, theirs]));

  await storage.cache.remove(...(await storage.cache.keys()));
  expect(await restart().load()).toEqual(copyOf(0, [mine]));
});
