import { afterCommit } from '../database/transaction.js';
import { compileForJson } from '../validation.js';

const channelOf = (userId) => `user:${userId}`;

/** Knows who is connected to this node and which frames modules handle, and sends to users on any node. */
export function createSocketHub(bus) {
  const connectionsByUser = new Map();
  const handlers = new Map();
  const closeListeners = [];

  // An event for many users is encoded once in each form, and one that reaches no device here is not encoded at all.
  let encoded = {};
  function textFor(connection, event) {
    if (encoded.event !== event) encoded = { event, short: undefined, full: undefined };
    return (encoded[connection.wantsShortFrames ? 'short' : 'full'] ??= connection.encode(event.frame));
  }

  function deliver(connections, event) {
    const { except, only } = event;
    for (const connection of connections) {
      if (connection.id !== except && (!only || connection.id === only))
        connection.sendText(textFor(connection, event));
    }
  }

  return {
    /**
     * `handle(frame, connection)` gets frames that match `schema` from users with `access`. A refusal that it throws
     * goes back as `refusalFrame(frame, error)`, by default an `error` frame.
     */
    on(type, { schema, access = 'user', refusalFrame }, handle) {
      handlers.set(type, { validate: compileForJson(schema), access, refusalFrame, handle });
    },
    onClose: (listener) => void closeListeners.push(listener),

    /** Reaches every device of these users, `except` one connection's id or `only` that one. */
    send(userIds, frame, { except, only } = {}) {
      const event = { frame, except, only };
      for (const userId of userIds) bus.publish(channelOf(userId), event);
    },

    handledTypes: () => [...handlers.keys()],
    handlerFor: (type) => handlers.get(type),
    countUsers: () => connectionsByUser.size,
    connectionsOf: (userId) => connectionsByUser.get(userId) ?? [],

    /** Resolves once frames from other nodes will reach it. */
    add(connection) {
      const userId = connection.user.id;
      if (!connectionsByUser.has(userId)) {
        const connections = new Set();
        connectionsByUser.set(userId, connections);
        connections.subscribed = bus.subscribe(channelOf(userId), (event) => deliver(connections, event));
      }
      return connectionsByUser.get(userId).add(connection).subscribed;
    },

    remove(connection) {
      const userId = connection.user.id;
      const connections = connectionsByUser.get(userId);
      connections.delete(connection);
      if (connections.size === 0) {
        connectionsByUser.delete(userId);
        bus.unsubscribe(channelOf(userId));
      }
      for (const listener of closeListeners) listener(connection);
    },
  };
}

/** Tells these users' apps to refresh what they show of `module`, once the change has committed. */
export const announceChange = (ctx, userIds, module, id) =>
  afterCommit(ctx, ({ sockets }) => sockets.send(userIds, { type: 'changed', module, id }));
