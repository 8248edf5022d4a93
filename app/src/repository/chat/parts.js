const isSameList = (a, b) => a?.length === b.length && a.every((item, at) => item === b[at]);

/**
 * Keeps one value as a head and named lists, so that a change rewrites only a small key. The head names the stamp of
 * each list that it was saved with: one that was evicted, half-written or overwritten by another tab is not `isSound`.
 */
export const createParts = ({ area, name, newId, toStored = (item) => item }) => {
  let written = new Map();
  let wanted = null;
  let saving = null;

  const keyOf = (part) => `${name}/${part}`;

  const write = async ({ meta, parts }) => {
    const next = new Map();
    for (const [part, items] of parts) {
      if (isSameList(written.get(part)?.items, items)) {
        next.set(part, written.get(part));
        continue;
      }
      const stamp = newId().slice(0, 8);
      const isStored = (await area.set(keyOf(part), { stamp, items: items.map(toStored) })) !== false;
      next.set(part, { stamp, items: isStored ? items : undefined });
    }
    await area.set(keyOf('head'), { meta, stamps: [...next].map(([part, { stamp }]) => [part, stamp]) });
    const unused = [...written.keys()].filter((part) => !next.has(part));
    written = next;
    if (unused.length) await area.remove(...unused.map(keyOf));
  };

  const writeLatest = async () => {
    // Changes made in one go are written once.
    await null;
    while (wanted) {
      const describe = wanted;
      wanted = null;
      // The storage shows its own failures, and the server has all of this.
      await write(describe()).catch(() => written.clear());
    }
    saving = null;
  };

  return {
    /** Resolves to `{meta, parts: [{items, isSound}]}` in the order saved, or to nothing. */
    load: async () => {
      const head = await area.get(keyOf('head'));
      if (!head) return undefined;
      const parts = [];
      for (const [part, stamp] of head.stamps) {
        const stored = await area.get(keyOf(part));
        const isSound = stored?.stamp === stamp;
        written.set(part, { stamp, items: isSound ? stored.items : undefined });
        parts.push({ items: stored?.items ?? [], isSound });
      }
      return { meta: head.meta, parts };
    },
    /** `describe()` gives `{meta, parts}`, a Map of lists. Only the latest is written; resolves when it has been. */
    save: (describe) => {
      wanted = describe;
      return (saving ??= writeLatest());
    },
    saved: () => saving,
    remove: async () => {
      wanted = null;
      await saving;
      written = new Map();
      await area.remove(...(await area.keys(`${name}/`)));
    },
  };
};

export const groupIntoParts = (items, partOf) => {
  const parts = new Map();
  for (const item of items) {
    const part = partOf(item);
    if (!parts.has(part)) parts.set(part, []);
    parts.get(part).push(item);
  }
  return parts;
};
