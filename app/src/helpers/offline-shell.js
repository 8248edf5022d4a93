/** A phone build carries its own code, so there is nothing to keep for offline use. */
export const keepAppOffline = () => {};
