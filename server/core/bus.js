import { randomUUID } from 'node:crypto';

const GAP = 'gap';

/**
 * Carries plain-data events to whoever listens on a channel. A channel has one listener on each node.
 * An event may be lost, and then `onGap` listeners are told: the database is the truth.
 */
export function createLocalBus() {
  const listeners = new Map();
  const gapListeners = [];
  return {
    subscribe: (channel, listener) => void listeners.set(channel, listener),
    unsubscribe: (channel) => void listeners.delete(channel),
    publish: (channel, event) => void listeners.get(channel)?.(event),
    onGap: (listener) => void gapListeners.push(listener),
    reportGap: () => gapListeners.forEach((listener) => listener()),
    channels: () => [...listeners.keys()],
  };
}

/** The same between nodes. This node's own listeners hear an event at once, without Redis. */
export async function createRedisBus(publisher, subscriber) {
  const local = createLocalBus();
  const nodeId = randomUUID();
  // A command fails only with its connection, whose return is handled below.
  const quietly = (command) => command.catch(() => {});
  const relay = (channel, event) => publisher.publish(channel, nodeId + JSON.stringify(event));

  const bus = {
    onGap: local.onGap,
    /** Resolves once events from other nodes will be heard. */
    subscribe(channel, listener) {
      local.subscribe(channel, listener);
      return quietly(subscriber.subscribe(channel));
    },
    unsubscribe(channel) {
      local.unsubscribe(channel);
      quietly(subscriber.unsubscribe(channel));
    },
    publish(channel, event) {
      local.publish(channel, event);
      quietly(relay(channel, event));
    },
  };

  subscriber.on('message', (channel, message) => {
    if (!message.startsWith(nodeId)) local.publish(channel, JSON.parse(message.slice(nodeId.length)));
  });
  // Either this node missed what others said, or they missed what it said.
  subscriber.on('ready', () => quietly(subscriber.subscribe(local.channels()).then(local.reportGap)));
  publisher.on('ready', () => quietly(relay(GAP, {})));
  await bus.subscribe(GAP, local.reportGap);
  return bus;
}
