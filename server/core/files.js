import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Stores files in a folder, under keys that the server makes. */
export function createFileStore({ files, scratch }) {
  const pathOf = (key) => path.join(files, key.slice(0, 2), key);
  return {
    /** `content` is a Buffer or a stream. The key appears only once the file is whole and on disk. */
    async put(key, content) {
      const partial = path.join(scratch, randomUUID());
      try {
        const source = Buffer.isBuffer(content) ? Readable.from([content]) : content;
        await pipeline(source, createWriteStream(partial, { flush: true }));
        await mkdir(path.dirname(pathOf(key)), { recursive: true });
        await rename(partial, pathOf(key));
      } finally {
        await rm(partial, { force: true });
      }
    },
    read: async (key, range) => createReadStream(pathOf(key), range),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}

/** Gives `work` a path to write to, and removes whatever is there afterwards. */
export async function withScratchPath(ctx, work) {
  const file = path.join(ctx.folder.scratch, randomUUID());
  try {
    return await work(file);
  } finally {
    await rm(file, { recursive: true, force: true });
  }
}
