const store = (name, records = []) => ({ name, records, autoIncrement: false, indexes: [] });

/** A browser's storage as signing in leaves it, which spares each journey the sign-in screens. */
export const savedSession = (origin, token, user) =>
  savedStorage(origin, token, [{ key: 'device/data/session', value: JSON.stringify({ user, active: true }) }]);

/** `values` are the `{ key, value }` pairs that a phone holds in AsyncStorage. */
export function savedStorage(origin, token, values) {
  const stores = [store('values', values), store('files'), store('media')];
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: [{ name: 'session-token', value: token }],
        indexedDB: [{ name: 'african-social-commerce', version: 1, stores }],
      },
    ],
  };
}
