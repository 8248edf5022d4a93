import { createEmitter } from '../helpers/emitter';
import { CACHE_BYTES, keyValue } from './key-value';
import { createStorage } from './storage-core';

const USERS = 'user/';
const events = createEmitter();

const open = (prefix) =>
  createStorage({
    backend: keyValue,
    prefix,
    cacheBytes: CACHE_BYTES,
    onFailure: (error) => events.emit('failure', error),
  });

export const onStorageFailure = (listener) => events.on('failure', listener);

/** What belongs to the phone and outlives signing out. */
export const deviceStorage = open('device/');

export const openUserStorage = (userId) => open(`${USERS}${userId}/`);

export const wipeUserStorage = async () =>
  keyValue.remove((await keyValue.keys()).filter((key) => key.startsWith(USERS)));
