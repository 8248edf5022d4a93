import { create } from 'zustand';

const PREFIX = 'store/';
const stores = new Map();
let saved = new Map();
let storage = null;
let stopWatching;

/**
 * A zustand store that is kept on the phone for the signed-in user and emptied when they leave. It is filled before
 * any screen shows, even when its module loads later. `pick` chooses what is kept; functions never are.
 */
export const createUserStore = (name, initializer, { pick = (state) => state } = {}) => {
  const key = PREFIX + name;
  const useStore = create(initializer);
  let restoring = false;

  const restore = () => {
    restoring = true;
    useStore.setState({ ...useStore.getInitialState(), ...saved.get(key) }, true);
    restoring = false;
  };

  let written = null;
  const write = (target) => {
    written = null;
    // The storage shows its own failures, and the state stays usable in memory.
    if (target === storage) target.data.set(key, pick(useStore.getState())).catch(() => {});
  };

  useStore.subscribe(() => {
    if (!restoring && storage) written ??= Promise.resolve(storage).then(write);
  });
  stores.set(key, restore);
  restore();
  return useStore;
};

/** Points every store at a user's storage, or with null empties them. */
export const loadUserStores = async (next) => {
  stopWatching?.();
  storage = null;
  saved = new Map(await next?.data.entries(PREFIX));
  storage = next;
  stores.forEach((restore) => restore());
  stopWatching = next?.data.watch(PREFIX, async (key) => {
    const value = await next.data.get(key);
    if (next !== storage) return;
    saved.set(key, value);
    stores.get(key)?.();
  });
};
