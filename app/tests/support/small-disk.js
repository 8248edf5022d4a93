/** A storage backend with Android's limits: 6 MB in all, and nothing over 2 MB can be read back. */
export const smallDisk = ({ bytes = 6_000_000 } = {}) => {
  const values = new Map();
  const used = () => [...values.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  const disk = {
    bytes,
    used,
    values,
    keys: async () => [...values.keys()],
    read: async (keys) =>
      keys.map((key) => {
        if (Buffer.byteLength(values.get(key) ?? '') > 2_000_000) throw new Error('Row too big for CursorWindow');
        return values.get(key) ?? null;
      }),
    write: async (key, text) => {
      if (used() - Buffer.byteLength(values.get(key) ?? '') + Buffer.byteLength(text) > disk.bytes)
        throw new Error('SQLITE_FULL');
      values.set(key, text);
    },
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return disk;
};
