const store = (name, records = []) => ({ name, records, autoIncrement: false, indexes: [] });

/** A browser's storage as signing in leaves it, which spares each journey the sign-in screens. */
export function savedSession(origin, token, user) {
  const session = { key: 'device/data/session', value: JSON.stringify({ user, active: true }) };
  const stores = [store('values', [session]), store('files'), store('media')];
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
