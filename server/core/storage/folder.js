import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function createFolderStore({ files, scratch }) {
  const pathOf = (key) => path.join(files, key.slice(0, 2), key);
  return {
    async put(key, content) {
      // The key appears only once the file is whole and on disk.
      const partial = path.join(scratch, randomUUID());
      try {
        await writeFile(partial, Buffer.isBuffer(content) ? content : createReadStream(content), { flush: true });
        await mkdir(path.dirname(pathOf(key)), { recursive: true });
        await rename(partial, pathOf(key));
      } finally {
        await rm(partial, { force: true });
      }
    },
    read: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
