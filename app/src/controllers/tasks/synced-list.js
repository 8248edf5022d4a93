import { useMemo } from 'react';
import { MINUTE } from '../../../../domain/durations.js';
import { reportCrash } from '../../helpers/crashes';
import { outbox, useOutboxItems } from '../outbox';
import { useResource } from '../queries';
import { queueWrite, usePendingWrites } from '../writes';
import { catchUp, takeIn } from './copies';

const NONE = [];
// Every change is announced, so opening a chat again need not spend data on asking.
const TRUSTED_MS = 10 * MINUTE;

/** Lays waiting edits over records. `isWanted` says which records that the server does not have yet belong here. */
export const withWaiting = (byId, edits, isWanted = () => true) => {
  const shown = { ...byId };
  for (const { isWhole, ...fields } of edits) {
    if (shown[fields.id] || (isWhole && isWanted(fields))) {
      shown[fields.id] = { ...shown[fields.id], ...fields, isWaiting: true };
    }
  }
  return Object.values(shown).filter(({ deleted }) => !deleted);
};

/** The records of `module`'s unsent writes: those to the list at `path`, or without one to any. */
export const useWaitingEdits = (module, path) => {
  const writes = usePendingWrites(module);
  return useMemo(
    () =>
      writes
        .filter(({ status }) => status !== 'failed')
        .flatMap(({ payload }) => payload.meta.edits)
        .filter(({ list }) => !path || list.path === path)
        .map(({ record }) => record),
    [writes, path],
  );
};

const useCopy = (list) =>
  useResource(list.module, list.path, {
    id: list.id,
    queryFn: () => catchUp(list),
    structuralSharing: false,
    staleTime: TRUSTED_MS,
    persist: false,
  });

/** A query with `items`: the phone's copy, with the user's unsent changes on top. */
export const useSyncedList = (list) => {
  const query = useCopy(list);
  const edits = useWaitingEdits(list.module, list.path);
  const byId = query.data?.byId;
  const items = useMemo(() => (byId || edits.length ? withWaiting(byId, edits) : NONE), [byId, edits]);
  return { ...query, items };
};

/** The same for one record, as `item`. */
export const useSyncedRecord = (list, id) => {
  const query = useCopy(list);
  const edits = useWaitingEdits(list.module, list.path);
  const stored = query.data?.byId[id];
  const [item] = useMemo(
    () => withWaiting(stored && { [id]: stored }, edits, (edit) => edit.id === id),
    [stored, edits, id],
  );
  return { ...query, item };
};

/**
 * Queues a write that shows at once. `edits` are `{list, record}`: the fields that change, or with `isWhole` a record
 * that the list does not hold. `text` is what the user typed, which is offered back if the server refuses.
 */
export const queueChange = ({ edits, text, alsoRefreshes, ...write }) => {
  const modules = [...edits.map(({ list }) => list.module), alsoRefreshes].filter(Boolean);
  return queueWrite({ ...write, module: [...new Set(modules)], patient: true, meta: { edits, text } });
};

/** Deleting and its undo, for a record at `path`. */
export const queueDeleted = ({ list, record, path, ...write }, isDeleted) =>
  queueChange({
    ...write,
    ...(isDeleted ? { method: 'delete', path } : { path: `${path}/restore` }),
    edits: [
      { list, record: isDeleted ? { id: record.id, deleted: true } : { ...record, deleted: false, isWhole: true } },
    ],
  });

/** The writes to these lists that the server refused, oldest first. */
export const useRefusedWrites = (lists) => {
  const isHere = ({ list }) => lists.some(({ path }) => path === list.path);
  return useOutboxItems(({ status, payload }) => status === 'failed' && payload.meta?.edits?.some(isHere));
};

// The answer goes straight into the copy, so that the change stays on screen if the signal drops right after it.
outbox.on('sent', ({ payload }, answer) => {
  if (!payload.meta?.edits || !answer) return;
  const records = answer.items ?? (answer.share ? [answer.round, answer.share] : [answer]);
  for (const { list, record } of payload.meta.edits) {
    const stored = records.filter(({ id }) => id === record.id);
    takeIn(list, stored).catch(reportCrash);
  }
});
