import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android allows 6 MB in all, with SQLite's overhead. What the cache leaves is for things that cannot be fetched again. */
export const CACHE_BYTES = 3_000_000;

export const keyValue = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => (keys.length ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : []),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: async (keys) => keys.length && AsyncStorage.multiRemove(keys),
};
