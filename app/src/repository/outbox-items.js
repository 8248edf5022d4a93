import { createLimiter } from '../helpers/limiter.js';

const PREFIX = 'outbox/';

/**
 * The outbox's items, one to a key, so that tabs never overwrite each other and no key grows large. Each change is
 * made to the stored item, under a lock, and `onChange` follows it.
 */
export const createOutboxItems = ({ storage, onChange }) => {
  const inTurn = createLimiter(1);
  const exclusively = (task) => inTurn(() => storage.lock('outbox', task));
  const items = new Map();

  const remember = (id, item) => {
    if (item) items.set(id, item);
    else items.delete(id);
    onChange();
    return item ?? null;
  };

  /** `edit(item)` returns the new item, null to remove it, or the same item to leave it. Resolves with the result. */
  const change = (id, edit) =>
    exclusively(async () => {
      const stored = (await storage.data.get(PREFIX + id)) ?? null;
      const edited = edit(stored);
      if (edited !== stored) await (edited ? storage.data.set(PREFIX + id, edited) : storage.data.remove(PREFIX + id));
      return remember(id, edited);
    });

  return {
    all: () => [...items.values()].sort((a, b) => a.order - b.order),
    has: (id) => items.has(id),
    change,
    /** Merges fields into an item, unless it has gone. */
    update: (id, fields) => change(id, (item) => item && { ...item, ...fields(item) }),
    load: () =>
      exclusively(async () => {
        (await storage.data.entries(PREFIX)).forEach(([, item]) => items.set(item.id, item));
        onChange();
      }),
    watch: (listener) =>
      storage.data.watch(PREFIX, (key) => change(key.slice(PREFIX.length), (item) => item).then(listener)),
  };
};
