import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '../helpers/api-error';
import { createEmitter } from '../helpers/emitter';
import { newId } from '../helpers/ids';
import { useConnection } from '../repository/connection';
import { useDeviceSettings } from '../repository/device-settings';
import { createOutbox } from './outbox-core';
import { socket } from './socket';
import { queuedFiles } from './uploads';

const EMPTY = { items: [], progress: {} };
const kinds = new Map();
const events = createEmitter();
const useOutboxState = create(() => EMPTY);
let current = null;

const whileSignedIn =
  (method) =>
  async (...values) => {
    if (!current) throw new ApiError({ code: 'session_ended', status: 401 });
    return current[method](...values);
  };

/** The signed-in user's outbox. Listeners stay from one user to the next. */
export const outbox = {
  on: events.on,
  items: () => useOutboxState.getState().items,
  enqueue: whileSignedIn('enqueue'),
  retry: whileSignedIn('retry'),
  retryAll: whileSignedIn('retryAll'),
  discard: whileSignedIn('discard'),
};

/** Items of a kind wait until it is registered, so register it from a file that `later.js` loads. */
export const registerKind = (name, kind) => {
  kinds.set(name, kind);
  current?.wake();
};

/** The items that `matches`, oldest first, to lay over what the server last said. */
export const useOutboxItems = (matches) => useOutboxState(useShallow(({ items }) => items.filter(matches)));

/** From 0 to 1 while an item's files go up. */
export const useUploadProgress = (id) => useOutboxState(({ progress }) => progress[id] ?? 0);

export const useUnsentCount = () =>
  useOutboxState(({ items }) => items.filter(({ status }) => status !== 'sent').length);

export const runOutbox = async (storage) => {
  const opened = createOutbox({
    storage,
    kinds,
    newId,
    files: queuedFiles,
    isOnline: () => useConnection.getState().online,
    isAwake: () => useConnection.getState().foreground,
    getClockLag: () => useDeviceSettings.getState().clockLagMs,
  });
  const stops = [
    opened.on('change', (items) => useOutboxState.setState(items.length ? { items } : EMPTY)),
    opened.on('progress', (id, part) =>
      useOutboxState.setState(({ progress }) => ({ progress: { ...progress, [id]: part } })),
    ),
    ...['change', 'sent', 'failed'].map((name) => opened.on(name, (...values) => events.emit(name, ...values))),
    socket.on('ready', opened.wake),
    useConnection.subscribe((now, before) => {
      if ((now.online && !before.online) || now.foreground !== before.foreground) opened.wake();
    }),
    opened.stop,
  ];
  await opened.start();
  current = opened;
  // Kinds may have been registered meanwhile.
  opened.wake();
  return () => {
    stops.forEach((stop) => stop());
    current = null;
    useOutboxState.setState(EMPTY);
  };
};
