import { inTable } from './browser-database';

const readBlob = async (uri) => (await fetch(uri)).blob();

const createShelf = (tableName) => {
  const uris = new Map();
  const put = (name, blob) =>
    inTable(tableName, 'readwrite', (table) => table.put({ name, blob, size: blob.size, savedAt: Date.now() }, name));
  return {
    copyIn: async (name, uri) => put(name, await readBlob(uri)),
    write: (name, bytes, type) => put(name, new Blob([bytes], { type })),
    read: async (name) => {
      const found = await inTable(tableName, 'readonly', (table) => table.get(name));
      return found ? new Uint8Array(await found.blob.arrayBuffer()) : null;
    },
    uriOf: async (name) => {
      const found = await inTable(tableName, 'readonly', (table) => table.get(name));
      if (!found) return null;
      if (!uris.has(name)) uris.set(name, URL.createObjectURL(found.blob));
      return uris.get(name);
    },
    list: () => inTable(tableName, 'readonly', (table) => table.getAll()),
    remove: (name) => inTable(tableName, 'readwrite', (table) => table.delete(name)),
    clear: () => {
      uris.forEach((uri) => URL.revokeObjectURL(uri));
      uris.clear();
      return inTable(tableName, 'readwrite', (table) => table.clear());
    },
  };
};

export const keptShelf = createShelf('files');

export const mediaShelf = createShelf('media');

// A browser keeps no files for a page beyond the shelves, and its picture cache is its own.
export const clearScratch = async () => {};
export const forgetPictures = async () => {};

export const formPart = (uri) => readBlob(uri).catch(() => null);
