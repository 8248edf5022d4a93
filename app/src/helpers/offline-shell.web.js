/**
 * Installs the service worker, and hands it the files that the page loaded before it took over. Calls
 * `onUpdate(reload)` when a newer build is ready.
 */
export const keepAppOffline = async (onUpdate) => {
  if (__DEV__ || !navigator.serviceWorker) return;
  if (navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', () => onUpdate(() => window.location.reload()));
  }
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
