import { ApiError } from '../helpers/api-error.js';
import { createLimiter } from '../helpers/limiter.js';

/** Android accepts a longer value and then cannot read it back. */
const VALUE_BYTES = 1_900_000;
const MEASURED_AT_ONCE = 50;

const byteLength = (text) => text.length + 2 * text.replace(/[ -~]+/g, '').length;

const parse = (text) => {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
};

/**
 * JSON storage under one prefix, in two areas with the same methods. `data` is never evicted, and a failed write
 * throws. `cache` drops what was used longest ago, to stay within `cacheBytes` or to make room for `data`.
 *
 * `backend` is `{keys(), read(keys), write(key, text), remove(keys)}`, plus `watch` and `lock` where tabs share it.
 */
export const createStorage = ({ backend, prefix, cacheBytes = 3_000_000, onFailure = () => {} }) => {
  const dataPrefix = `${prefix}data/`;
  const cachePrefix = `${prefix}cache/`;
  const inTurn = createLimiter(1);
  const keysUnder = async (start) => (await backend.keys()).filter((key) => key.startsWith(start));
  /** Size by key, least recently used first. Measured at the first write, which keeps it out of start-up. */
  let sizes;
  let uses = 0;
  const readEarly = new Set();
  let closed = false;

  const touch = (key, size = sizes.get(key)) => {
    sizes.delete(key);
    if (size !== undefined) sizes.set(key, size);
  };

  const measure = async () => {
    if (sizes) return;
    const keys = await keysUnder(cachePrefix);
    const found = [];
    for (let at = 0; at < keys.length; at += MEASURED_AT_ONCE) {
      const batch = keys.slice(at, at + MEASURED_AT_ONCE);
      (await backend.read(batch)).forEach((text, index) => {
        // A cached text starts with "[N," where N counts writes, so the order outlives restarts and needs no clock.
        if (text) found.push({ key: batch[index], size: byteLength(text), use: parseInt(text.slice(1), 10) || 0 });
      });
    }
    found.sort((a, b) => a.use - b.use);
    uses = found.at(-1)?.use ?? 0;
    sizes = new Map(found.map(({ key, size }) => [key, size]));
    readEarly.forEach((key) => touch(key));
  };

  const cachedBytes = () => [...sizes.values()].reduce((sum, size) => sum + size, 0);

  const evictDownTo = async (bytes) => {
    let excess = cachedBytes() - bytes;
    const evicted = [];
    for (const [key, size] of sizes) {
      if (excess <= 0) break;
      evicted.push(key);
      excess -= size;
    }
    if (evicted.length) await backend.remove(evicted);
    evicted.forEach((key) => sizes.delete(key));
  };

  const writeMakingRoom = async (key, text) => {
    for (;;) {
      try {
        return await backend.write(key, text);
      } catch (error) {
        await measure();
        if (!sizes.size) throw error;
        await evictDownTo(cachedBytes() / 2);
      }
    }
  };

  const setData = async (key, text) => {
    try {
      if (byteLength(text) > VALUE_BYTES) throw new RangeError('The value is too long to store');
      await writeMakingRoom(key, text);
    } catch {
      const error = new ApiError({ code: 'storage_full' });
      onFailure(error);
      throw error;
    }
  };

  const setCached = async (key, text) => {
    try {
      await measure();
      const size = byteLength(text);
      sizes.delete(key);
      // An older value must not pass for the one that did not fit.
      if (size > Math.min(VALUE_BYTES, cacheBytes)) return await backend.remove([key]).then(() => false);
      await evictDownTo(cacheBytes - size);
      await writeMakingRoom(key, `[${(uses += 1)},${text}]`);
      touch(key, size);
      return true;
    } catch {
      onFailure(new ApiError({ code: 'storage_full' }));
      return false;
    }
  };

  const createArea = (start, store, decode) => {
    const read = async (keys) => (await backend.read(keys)).map((text, index) => decode(parse(text), keys[index]));
    return {
      get: (name) => inTurn(async () => (await read([start + name]))[0]),
      set: (name, value) => {
        const text = JSON.stringify(value ?? null);
        return inTurn(() => !closed && store(start + name, text));
      },
      remove: (...names) =>
        inTurn(async () => {
          await backend.remove(names.map((name) => start + name));
          names.forEach((name) => sizes?.delete(start + name));
        }),
      keys: (under = '') => inTurn(async () => (await keysUnder(start + under)).map((key) => key.slice(start.length))),
      entries: (under = '') =>
        inTurn(async () => {
          const keys = await keysUnder(start + under);
          const values = await read(keys);
          return keys
            .map((key, at) => [key.slice(start.length), values[at]])
            .filter(([, value]) => value !== undefined);
        }),
      /** Calls `listener(name)` when another browser tab changes a name that starts with `under`. */
      watch: (under, listener) =>
        backend.watch?.((key) => key.startsWith(start + under) && listener(key.slice(start.length))) ?? (() => {}),
    };
  };

  const decodeCached = (stored, key) => {
    if (sizes) touch(key);
    else readEarly.add(key);
    return stored?.[1];
  };

  return {
    data: createArea(dataPrefix, setData, (value) => value),
    cache: createArea(cachePrefix, setCached, decodeCached),
    /** Runs `task` while no other browser tab runs one of the same name. */
    lock: (name, task) => (backend.lock ? backend.lock(prefix + name, task) : task()),
    /** Later writes are ignored, so that a late answer cannot put anything back after signing out. */
    close: () => inTurn(() => void (closed = true)),
  };
};
