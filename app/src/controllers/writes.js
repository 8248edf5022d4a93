import { newId } from '../helpers/ids';
import { createLimiter } from '../helpers/limiter';
import { api } from './client';
import { outbox, registerKind, useOutboxItems } from './outbox';
import { refresh } from './queries';

const KIND = 'write';
const fewAtOnce = createLimiter(3);

const send = ({ method, path, body }, { signal }) =>
  fewAtOnce(() => api[method](path, body, { signal })).catch((error) => {
    // Deleting what has already gone, perhaps by our own unanswered try, is a success.
    if (method === 'delete' && error.status === 404) return null;
    throw error;
  });

const merge = (earlier, later) => {
  if (!later.merge || earlier.method !== later.method || earlier.path !== later.path) return null;
  const sums = (later.merge.add ?? [])
    .filter((field) => field in earlier.body && field in later.body)
    .map((field) => [field, earlier.body[field] + later.body[field]]);
  const kept = (later.merge.keep ?? []).map((field) => [field, earlier.body[field]]);
  return { ...later, body: { ...earlier.body, ...later.body, ...Object.fromEntries([...sums, ...kept]) } };
};

registerKind(KIND, { send, merge, settle: (result, { payload }) => refresh(payload.module) });

/**
 * Queues an HTTP write, and refreshes `module`'s queries once it has gone through.
 *
 * - `lane`: writes that share one go in order. It defaults to the path.
 * - `files`: `[{uri, purpose}]`, uploaded first. Wherever `body` holds one of those uris, it gets the file's url.
 * - `merge`: true folds this write into an unsent one to the same path; `{add: [field]}` also sums those fields,
 *   and `{keep: [field]}` leaves them as they were.
 * - `patient`: keeps trying past 24 hours.
 * - `meta`: anything that screens need to show the write while it waits.
 */
export const queueWrite = ({ module, method = 'post', path, body, lane = path, files, merge, patient, meta }) => {
  const sent = method === 'post' ? { ...body, id: body?.id ?? newId() } : body;
  return outbox.enqueue({
    kind: KIND,
    lane,
    files,
    patient,
    payload: { module, method, path, body: sent, merge, meta },
  });
};

export const isWriteOf = (module) => (item) => item.kind === KIND && [item.payload.module].flat().includes(module);

/** A module's waiting and failed writes, as outbox items whose `payload` is `{method, path, body, meta}`. */
export const usePendingWrites = (module, matches = () => true) =>
  useOutboxItems((item) => isWriteOf(module)(item) && matches(item.payload));
