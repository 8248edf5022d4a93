/** Installs the service worker, and hands it the files that the page loaded before it took over. */
export const keepAppOffline = async () => {
  if (__DEV__ || !navigator.serviceWorker) return;
  if (document.readyState !== 'complete') await new Promise((loaded) => window.addEventListener('load', loaded));
  // Private windows and blocked storage refuse the worker; the app then simply needs a network to open.
  const registration = await navigator.serviceWorker.register('/app/service-worker.js').catch(() => null);
  if (!registration) return;
  const { active } = await navigator.serviceWorker.ready;
  new PerformanceObserver((loaded) =>
    active.postMessage({ keep: loaded.getEntries().map(({ name }) => name) }),
  ).observe({
    type: 'resource',
    buffered: true,
  });
};
