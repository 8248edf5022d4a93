/** Carries plain-data events to whoever listens on a channel. An event may be lost: the database is the truth. */
export function createBus() {
  const listeners = new Map();
  return {
    /** A channel has one listener on each node. */
    subscribe: (channel, listener) => void listeners.set(channel, listener),
    unsubscribe: (channel) => void listeners.delete(channel),
    publish: (channel, event) => void listeners.get(channel)?.(event),
  };
}
