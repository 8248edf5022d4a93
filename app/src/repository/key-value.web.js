import { inTable } from './browser-database';

export const CACHE_BYTES = 12_000_000;

const otherTabs = new BroadcastChannel('storage');

export const keyValue = {
  keys: () => inTable('values', 'readonly', (table) => table.getAllKeys()),
  read: (keys) => inTable('values', 'readonly', (table) => keys.map((key) => table.get(key))),
  write: async (key, text) => {
    await inTable('values', 'readwrite', (table) => table.put(text, key));
    otherTabs.postMessage([key]);
  },
  remove: async (keys) => {
    await inTable('values', 'readwrite', (table) => keys.map((key) => table.delete(key)));
    otherTabs.postMessage(keys);
  },
  watch: (listener) => {
    const relay = ({ data: keys }) => keys.forEach(listener);
    otherTabs.addEventListener('message', relay);
    return () => otherTabs.removeEventListener('message', relay);
  },
  // Browsers offer locks on HTTPS and loopback only. Without them two tabs may send an item twice, under one id.
  lock: (name, task) => (navigator.locks ? navigator.locks.request(name, task) : task()),
};
