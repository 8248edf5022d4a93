/** The service worker would answer a plain reload with the old app. */
export const getUpdate = async () => {
  await (await navigator.serviceWorker?.getRegistration())?.unregister();
  window.location.reload();
};
