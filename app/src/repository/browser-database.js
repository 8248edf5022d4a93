const TABLES = ['values', 'files', 'media'];

let opening;

const open = () =>
  (opening ??= new Promise((resolve, reject) => {
    const request = indexedDB.open('african-social-commerce', 1);
    request.onupgradeneeded = () => TABLES.forEach((table) => request.result.createObjectStore(table));
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      request.result.onclose = () => (opening = undefined);
      resolve(request.result);
    };
  }));

/** Makes one request, or a list of them, in one IndexedDB transaction, and resolves once that has committed. */
export const inTable = async (table, mode, makeRequests) => {
  const transaction = (await open()).transaction(table, mode);
  const made = makeRequests(transaction.objectStore(table));
  await new Promise((resolve, reject) => {
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error);
  });
  return Array.isArray(made) ? made.map(({ result }) => result) : made.result;
};
