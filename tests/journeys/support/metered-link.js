import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

const PACKET_BYTES = 1400;
const QUIET_MS = 3000;

/** The most that each kind of visit may cost, both ways and with headers. */
export const BYTE_BUDGETS = { firstVisit: 420_000, laterVisit: 10_000, reconnect: 3000 };

/** One direction of the link, which all its connections share. Resolves when `bytes` more have crossed it. */
function createLane({ kilobitsPerSecond, latencyMs }) {
  let [freeAt, last] = [0, null];
  return (bytes) => {
    freeAt = Math.max(freeAt, performance.now()) + (bytes * 8) / kilobitsPerSecond;
    last = Promise.all([last, pause(Math.max(0, freeAt + latencyMs / 2 - performance.now()))]).then(() => {});
    return last;
  };
}

/**
 * A relay to the server at `url` that counts bytes and can be slow. Unlike the browser's own throttling, it also
 * covers the socket and the service worker.
 */
export async function openMeteredLink(url, speed = { kilobitsPerSecond: Infinity, latencyMs: 0 }) {
  const [up, down] = [createLane(speed), createLane(speed)];
  const connections = new Set();
  let [bytes, movedAt] = [0, 0];

  function relay(from, to, cross) {
    from.on('error', () => {}).on('close', () => cross(0).then(() => to.end()));
    from.setNoDelay().on('data', (chunk) => {
      for (let start = 0; start < chunk.length; start += PACKET_BYTES) {
        const packet = chunk.subarray(start, start + PACKET_BYTES);
        cross(packet.length).then(() => {
          [bytes, movedAt] = [bytes + packet.length, performance.now()];
          to.write(packet);
        });
      }
    });
  }

  const link = createServer((near) => {
    const far = connect(new URL(url).port, '127.0.0.1');
    relay(near, far, up);
    relay(far, near, down);
    connections.add(near);
  }).listen(0, '127.0.0.1');
  await once(link, 'listening');
  const drop = () => connections.forEach((connection) => connection.destroy());

  return {
    url: `http://127.0.0.1:${link.address().port}`,
    drop,

    /** The bytes that cross from the start of `act` until the link has gone quiet. */
    async count(act) {
      const before = bytes;
      await act();
      do await pause(QUIET_MS);
      while (performance.now() - movedAt < QUIET_MS);
      return bytes - before;
    },
    close() {
      drop();
      link.close();
    },
  };
}
