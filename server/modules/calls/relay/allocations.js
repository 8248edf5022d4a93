/** Allocations are named by a port at this address, which is reserved for documentation. No packet is sent to it. */
export const RELAYED_IP = '192.0.2.1';

const FIRST_PORT = 10_000;
const PORTS = 55_000;
/** A device takes one for each person and each of its networks, and more while it reconnects. */
const ALLOCATIONS_EACH = 48;
/** Several times what video needs, so that a call cannot be used as a free pipe. */
const BYTES_A_SECOND_EACH = 400_000;

function isWithinRate(holder, bytes) {
  const second = Math.floor(performance.now() / 1000);
  if (holder.second !== second) Object.assign(holder, { second, bytes: 0 });
  return (holder.bytes += bytes) <= BYTES_A_SECOND_EACH;
}

/** Who may use the embedded relay, and their allocations. A client is `{ session, close() }`. */
export function createAllocations() {
  const holders = new Map();
  const byPort = new Map();
  let turn = 0;

  function freePort() {
    do turn = (turn + 1) % PORTS;
    while (byPort.has(FIRST_PORT + turn));
    return FIRST_PORT + turn;
  }

  return {
    admit: (key, callId) => void (holders.has(key) || holders.set(key, { callId, clients: new Set() })),
    isAdmitted: (key) => holders.has(key),
    hasRoom: (key) => holders.get(key).clients.size < ALLOCATIONS_EACH && byPort.size < PORTS,
    count: () => byPort.size,

    revoke(key) {
      for (const client of holders.get(key)?.clients ?? []) client.close();
      holders.delete(key);
    },

    add(client, key) {
      Object.assign(client, { holder: holders.get(key), relayed: { ip: RELAYED_IP, port: freePort() } });
      client.holder.clients.add(client);
      byPort.set(client.relayed.port, client);
      return client.relayed;
    },

    remove(client) {
      if (client.holder?.clients.delete(client)) byPort.delete(client.relayed.port);
    },

    /** Delivers only to another allocation of the same call. */
    forward({ holder, relayed }, peer, data) {
      const target = peer.ip === RELAYED_IP && byPort.get(peer.port);
      if (!target || target.holder.callId !== holder.callId || !target.session.hasPermission(RELAYED_IP)) return;
      if (!isWithinRate(holder, data.length)) return;
      const channel = target.session.getChannelByPeer(relayed.ip, relayed.port);
      if (channel === null) target.session.sendData(relayed, data);
      else target.session.sendChannelData(channel, data);
    },
  };
}
