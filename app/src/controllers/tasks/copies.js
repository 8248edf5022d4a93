import { newId } from '../../helpers/ids';
import { createSavedRecords } from '../../repository/saved-records';
import { userStorage } from '../../repository/session';
import { api } from '../client';
import { queryKey } from '../queries';
import { isGone, queryClient } from '../query-client';

// A list is `{module, path, id, keptFor?}`. The phone's copy is `{rev, byId}`, and asks only for what follows its rev.
const EMPTY = { rev: 0, byId: {} };

const savedByStorage = new WeakMap();

const savedOf = ({ path, keptFor }) => {
  const storage = userStorage();
  if (!savedByStorage.has(storage)) savedByStorage.set(storage, new Map());
  const lists = savedByStorage.get(storage);
  if (!lists.has(path)) lists.set(path, createSavedRecords({ storage, newId, path, keptFor }));
  return lists.get(path);
};

const keyOf = ({ module, path }) => queryKey(module, path);

const copyOf = (list) => queryClient.getQueryData(keyOf(list));

/** Only asking the server makes a copy fresh. */
const show = (list, copy) =>
  queryClient.setQueryData(keyOf(list), copy, {
    updatedAt: queryClient.getQueryState(keyOf(list))?.dataUpdatedAt ?? 0,
  });

/** Records that did not change stay the same objects, so their rows are not drawn again, nor their chunks written. */
const withRecords = (copy, records, rev = copy.rev) => {
  if (!records.length) return copy;
  const byId = { ...copy.byId };
  for (const record of records) {
    if (byId[record.id]?.rev > record.rev) continue;
    if (record.deleted) delete byId[record.id];
    else byId[record.id] = record;
  }
  return { rev, byId };
};

const restore = async (list) => {
  const storage = userStorage();
  const copy = await savedOf(list).load();
  if (copy && storage === userStorage() && !copyOf(list)) show(list, copy);
};

const fetchChanges = async ({ path }, since) => {
  const records = [];
  let cursor;
  do {
    const page = await api.get(path, { since, cursor });
    records.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return records;
};

/** Shows what the phone has at once, and resolves to the copy with the server's changes. */
export const catchUp = async (list) => {
  const saved = savedOf(list);
  if (!copyOf(list)) await restore(list);
  const records = await fetchChanges(list, copyOf(list)?.rev ?? 0).catch(async (error) => {
    if (isGone(error)) await saved.remove();
    throw error;
  });
  const copy = withRecords(copyOf(list) ?? EMPTY, records, records.at(-1)?.rev);
  saved.save(copy);
  return copy;
};

/** Puts the server's answer to a write into the copy, even one that no screen has opened since the app started. */
export const takeIn = async (list, records) => {
  const saved = savedOf(list);
  if (!copyOf(list)) await restore(list);
  if (copyOf(list)) await saved.save(show(list, withRecords(copyOf(list), records)));
};
