/** netinfo's web build misses `online` and `offline` in browsers that have `navigator.connection`. */
export const watchNetwork = (listener) => {
  const { connection } = navigator;
  const report = () =>
    listener({ connected: navigator.onLine, cellular: connection?.type === 'cellular' || !!connection?.saveData });
  const watching = new AbortController();
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  connection?.addEventListener('change', report, { signal: watching.signal });
  report();
  return () => watching.abort();
};
