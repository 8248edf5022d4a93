import { BACK_OFF, backOffDelay } from '../helpers/back-off.js';
import { systemClock } from '../helpers/clock.js';
import { createEmitter } from '../helpers/emitter.js';
import { createLimiter } from '../helpers/limiter.js';
import { createOutboxItems } from '../repository/outbox-items.js';
import { createAgeKeeper } from './outbox-age.js';

const CHECK_MS = 60_000;

const swapUris = (payload, replacements) =>
  replacements.size
    ? JSON.parse(JSON.stringify(payload), (_, value) => (replacements.has(value) ? replacements.get(value) : value))
    : payload;

/**
 * One user's durable queue of writes; docs/offline.md describes items, lanes and kinds.
 *
 * `kinds` maps a name to `{send, merge?, settle?, canSend?}`. `files` is `{keep, upload, release}`, needed only
 * when items carry files.
 */
export const createOutbox = ({
  storage,
  kinds,
  newId,
  files,
  isOnline = () => true,
  isAwake = () => true,
  getClockLag = () => 0,
  clock = systemClock,
  random = Math.random,
  backOff = BACK_OFF,
}) => {
  const events = createEmitter();
  const age = createAgeKeeper({ clock, getClockLag, isAwake });
  const inOrder = createLimiter(1);
  /** Shown but not stored: items on their way into storage, and sent ones whose result is not on screen yet. */
  const passing = new Map();
  /** By lane: the try in progress, and the pause after a failed one. */
  const tries = new Map();
  const pauses = new Map();
  let shown = [];
  let lastOrder = 0;
  let running = false;
  let checkTimer;
  let stopWatching;

  const publish = () => {
    const unstored = [...passing.values()].filter(({ id }) => !stored.has(id));
    shown = [...stored.all(), ...unstored].sort((a, b) => a.order - b.order);
    events.emit('change', shown);
  };
  const stored = createOutboxItems({ storage, onChange: publish });

  const releaseFiles = (item) => Promise.allSettled(item.files.map((file) => files.release(file)));

  const fail = async (id, { code, params, fields }) => {
    const item = await stored.update(id, () => ({ status: 'failed', error: { code, params, fields } }));
    if (item) events.emit('failed', item);
  };

  const uploadFiles = async (item, signal) => {
    const uploaded = [...item.files];
    for (const [index, file] of uploaded.entries()) {
      if (file.url) continue;
      const onProgress = (part) => events.emit('progress', item.id, (index + part) / uploaded.length);
      uploaded[index] = { ...file, url: (await files.upload(file, { signal, onProgress })).url };
      await stored.update(item.id, () => ({ files: uploaded }));
    }
    return { ...item, files: uploaded };
  };

  const deliver = async (id, signal) => {
    // Once tried, an item may have reached the server, so nothing more is merged into it.
    const claimed = await stored.change(id, (item) => (!item || item.tried ? item : { ...item, tried: true }));
    if (claimed?.status !== 'sending' || signal.aborted) return;
    const item = await uploadFiles(claimed, signal);
    if (signal.aborted) return;
    const kind = kinds.get(item.kind);
    const payload = swapUris(item.payload, new Map(item.files.map(({ uri, url }) => [uri, url])));
    const result = await kind.send(payload, { item, signal });
    if (!running) return;
    if (kind.settle) passing.set(id, { ...item, status: 'sent' });
    await stored.change(id, () => null);
    events.emit('sent', item, result);
    Promise.allSettled([kind.settle?.(result, item)]).then(() => {
      if (passing.delete(id)) publish();
      return releaseFiles(item);
    });
  };

  const pause = (lane, error) => {
    const failures = (pauses.get(lane)?.failures ?? 0) + 1;
    const resume = () => {
      pauses.set(lane, { failures });
      drain();
    };
    const delay = Math.max(error.retryAfterMs ?? 0, backOffDelay(failures, backOff, random));
    pauses.set(lane, { failures, timer: clock.setTimeout(resume, delay) });
  };

  const endPause = (lane) => {
    clock.clearTimeout(pauses.get(lane)?.timer);
    pauses.delete(lane);
  };

  const tryItem = async ({ id, lane }) => {
    const controller = new AbortController();
    tries.set(lane, { id, controller });
    try {
      await storage
        .lock(`lane/${lane}`, () => deliver(id, controller.signal))
        .catch((error) => (error.permanent && running ? fail(id, error) : Promise.reject(error)));
      endPause(lane);
    } catch (error) {
      if (!controller.signal.aborted) pause(lane, error);
    }
    tries.delete(lane);
    drain();
  };

  const isOverdue = (item) => item.status === 'sending' && !item.patient && age.isOverdue(item);

  const followClock = async () => {
    const restamp = age.noticeJump();
    if (restamp) await Promise.allSettled(stored.all().map(({ id }) => stored.update(id, restamp)));
  };

  const drain = () =>
    inOrder(async () => {
      if (!running) return;
      await followClock();
      const overdue = stored.all().filter((item) => isOverdue(item) && tries.get(item.lane)?.id !== item.id);
      await Promise.allSettled(overdue.map(({ id }) => fail(id, { code: 'not_sent_in_time' })));
      if (!running) return;
      const waiting = stored.all().filter(({ status }) => status === 'sending');
      const lanes = new Set();
      for (const item of waiting) {
        if (lanes.has(item.lane)) continue;
        lanes.add(item.lane);
        const kind = kinds.get(item.kind);
        const isFree = !tries.has(item.lane) && pauses.get(item.lane)?.timer === undefined;
        if (kind && isFree && (kind.canSend ?? isOnline)()) tryItem(item);
      }
      clock.clearTimeout(checkTimer);
      if (waiting.length) checkTimer = clock.setTimeout(drain, CHECK_MS);
    });

  const mergeIntoLast = async (item) => {
    const merge = kinds.get(item.kind)?.merge;
    const last = stored.all().findLast(({ lane }) => lane === item.lane);
    if (!merge || last?.kind !== item.kind) return null;
    let payload;
    const merged = await stored.change(last.id, (earlier) => {
      payload = earlier?.status === 'sending' && !earlier.tried && merge(earlier.payload, item.payload);
      if (!payload) return earlier;
      passing.delete(item.id);
      return { ...earlier, payload, files: [...earlier.files, ...item.files] };
    });
    return payload ? merged : null;
  };

  const store = async (draft) => {
    await followClock();
    const kept = await Promise.all(
      draft.files.map(async (file) => ({ ...file, id: newId(), uri: await files.keep(file.uri) })),
    );
    const payload = swapUris(draft.payload, new Map(draft.files.map(({ uri }, at) => [uri, kept[at].uri])));
    const item = { ...draft, ...age.stamp(), payload, files: kept };
    return (await mergeIntoLast(item)) ?? stored.change(item.id, (same) => same ?? item);
  };

  /** Shows the item at once and resolves when it is safely stored. If it cannot be, rejects and keeps nothing. */
  const enqueue = async ({ id = newId(), kind, lane = id, payload, files: attached = [], patient = false }) => {
    lastOrder = Math.max(lastOrder + 1, (shown.at(-1)?.order ?? 0) + 1);
    const draft = {
      id,
      kind,
      lane,
      payload,
      files: attached,
      patient,
      order: lastOrder,
      status: 'sending',
      ...age.stamp(),
    };
    passing.set(id, draft);
    publish();
    try {
      return await inOrder(() => store(draft));
    } finally {
      if (passing.delete(id) && !stored.has(id)) publish();
      drain();
    }
  };

  const retryAll = async (matches = () => true) => {
    await inOrder(async () => {
      await followClock();
      for (const { id, lane } of stored.all().filter((item) => item.status === 'failed' && matches(item))) {
        await stored.update(id, () => ({ status: 'sending', error: undefined, ...age.stamp() }));
        endPause(lane);
      }
    });
    await drain();
  };

  const discard = async (id) => {
    await inOrder(async () => {
      const item = stored.all().find((candidate) => candidate.id === id);
      if (!item) return;
      if (tries.get(item.lane)?.id === id) tries.get(item.lane).controller.abort();
      await stored.change(id, () => null);
      await releaseFiles(item);
    });
    await drain();
  };

  return {
    /** `change(items)`, `sent(item, result)`, `failed(item)` and `progress(id, fraction)`. */
    on: events.on,
    items: () => shown,
    enqueue,
    retry: (id) => retryAll((item) => item.id === id),
    retryAll,
    discard,
    /** Something that held items up has changed: try each lane now. */
    wake: () => {
      [...pauses.keys()].forEach(endPause);
      return drain();
    },
    start: async () => {
      stopWatching = stored.watch(drain);
      await stored.load();
      running = true;
      await drain();
    },
    stop: () => {
      running = false;
      stopWatching?.();
      clock.clearTimeout(checkTimer);
      [...pauses.keys()].forEach(endPause);
      tries.forEach(({ controller }) => controller.abort());
    },
  };
};
