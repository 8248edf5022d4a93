// Browsers have no keychain; the origin's own storage is the nearest thing.
export const readSecret = async (name) => localStorage.getItem(name);
export const writeSecret = async (name, value) => localStorage.setItem(name, value);
export const removeSecret = async (name) => localStorage.removeItem(name);
