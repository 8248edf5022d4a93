import { randomBytes } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { Session, wire } from 'turn-server';
import { StartupError } from '../../../core/startup-error.js';
import { createAllocations, RELAYED_IP } from './allocations.js';
import { holderKey, issueCredentials, passwordFor, readUsername } from './credentials.js';

const USUAL_PORT = 3478;
const IDLE_MS = 60_000;
/** Sources that have not shown credentials. They can be forged, so past this number the oldest is forgotten. */
const MOST_STRANGERS = 2000;

async function bind(address, port) {
  const socket = dgram.createSocket(isIPv6(address) ? 'udp6' : 'udp4');
  try {
    await once(socket.bind({ address, port, exclusive: true }), 'listening');
    return socket;
  } catch (error) {
    socket.close();
    if (error.code !== 'EADDRINUSE') throw error;
  }
}

async function listen({ address, port, isDemo }, log) {
  const socket = await bind(address, port ?? (isDemo ? 0 : USUAL_PORT));
  if (socket) return socket;
  if (port) throw new StartupError(`UDP port ${port} is taken. Choose another with TURN_PORT.`);
  const spare = await bind(address, 0);
  log.warn(`UDP port ${USUAL_PORT} is taken, so calls use ${spare.address().port}. Set TURN_PORT to fix one.`);
  return spare;
}

/**
 * A TURN server on one UDP port. turn-server speaks the protocol, but its own server is not used: that opens a socket
 * for each allocation, from which packets can go anywhere. Here they are handed from one allocation to another.
 */
export async function startEmbeddedRelay(settings, log) {
  const socket = await listen(settings, log);
  const secret = randomBytes(32);
  const allocations = createAllocations();
  const clients = new Map();
  const strangers = new Set();
  const report = (error) => error && log.debug({ err: error }, 'The relay dropped a packet');

  function greet(sourceKey, { address, port }) {
    const session = new Session({
      ...{ isServer: true, authMech: 'long-term', realm: 'calls', secureStun: true },
      credentials: Object.create(null),
      source: { ip: address, port },
    });
    const client = { session, idle: setTimeout(close, IDLE_MS).unref(), close };
    function close() {
      clearTimeout(client.idle);
      clients.delete(sourceKey);
      strangers.delete(client);
      allocations.remove(client);
      session.close();
    }

    // The hooks must answer at once: turn-server takes a late answer for a yes.
    session.on('authenticate', (username, realm, answer) => {
      const { key, isFresh } = readUsername(username);
      const isKnown = allocations.isAdmitted(key) && (isFresh || session.getAllocation()?.username === username);
      answer(isKnown ? passwordFor(secret, username) : null);
    });
    session.on('beforeAllocate', ({ username, transport }, allow) =>
      allow(transport === wire.TRANSPORT.UDP && allocations.hasRoom(readUsername(username).key)),
    );
    session.on('allocate', ({ username, confirm }) => {
      strangers.delete(client);
      confirm(allocations.add(client, readUsername(username).key));
    });
    session.on('allocate:expired', () => allocations.remove(client));
    session.on('beforeConnect', (request, allow) => allow(false));
    for (const hook of ['beforePermission', 'beforeChannelBind']) {
      session.on(hook, ({ peer }, allow) => allow(peer.ip === RELAYED_IP));
    }
    for (const event of ['relay', 'data']) session.on(event, (peer, data) => allocations.forward(client, peer, data));
    session.on('message', (packet) => socket.send(packet, port, address, report));
    session.on('error', report);

    if (strangers.size >= MOST_STRANGERS) strangers.values().next().value.close();
    strangers.add(client);
    clients.set(sourceKey, client);
    return client;
  }

  socket.on('error', report);
  socket.on('message', (packet, source) => {
    const sourceKey = `${source.address} ${source.port}`;
    if (!clients.has(sourceKey) && !(source.port > 0 && wire.is_stun(packet))) return;
    const client = clients.get(sourceKey) ?? greet(sourceKey, source);
    client.idle.refresh();
    client.session.message(packet);
  });

  const { port } = socket.address();
  log.info(`Calls are relayed on UDP port ${port}`);
  return {
    /** Without `TURN_HOST`, the app uses the name by which it knows the server. */
    admit(holder) {
      allocations.admit(holderKey(holder), holder.callId);
      return { host: settings.host, port, ...issueCredentials(secret, holder) };
    },
    revoke: (holder) => allocations.revoke(holderKey(holder)),
    countAllocations: allocations.count,
    async close() {
      for (const client of clients.values()) client.close();
      await once(socket.close(), 'close');
    },
  };
}
