import { createParts, groupIntoParts } from './chat/parts';

/**
 * A synced list's copy, `{rev, byId}`, in up to 16 chunks, so that a change rewrites only one. Records whose owner is
 * `keptFor` are never evicted, and the rest are in the cache.
 */
export const createSavedRecords = ({ storage, newId, path, keptFor }) => {
  const isKept = ({ ownerId }) => Boolean(keptFor) && ownerId === keptFor;
  const shelf = (area, holds) => ({ holds, parts: createParts({ area, name: `list${path}`, newId }) });
  const shelves = [
    shelf(storage.cache, (record) => !isKept(record)),
    ...(keptFor ? [shelf(storage.data, isKept)] : []),
  ];
  const onEach = (work) => Promise.all(shelves.map(work));

  return {
    /** A copy that has lost a chunk still shows what is left, and its `rev` of 0 fetches the whole list again. */
    load: async () => {
      await onEach(({ parts }) => parts.saved());
      const loaded = await onEach(({ parts }) => parts.load());
      if (!loaded.some(Boolean)) return undefined;
      const rev = loaded[0]?.meta.rev;
      const isWhole = loaded.every(
        (saved) => saved && saved.meta.rev === rev && saved.parts.every((part) => part.isSound),
      );
      const records = loaded.flatMap((saved) => saved?.parts ?? []).flatMap(({ items }) => items);
      return { rev: isWhole ? rev : 0, byId: Object.fromEntries(records.map((record) => [record.id, record])) };
    },
    save: ({ rev, byId }) =>
      onEach(({ parts, holds }) =>
        parts.save(() => ({
          meta: { rev },
          parts: groupIntoParts(Object.values(byId).filter(holds), ({ id }) => id[0]),
        })),
      ),
    remove: () => onEach(({ parts }) => parts.remove()),
  };
};
