import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { findProgram } from '../setup/programs.js';
import { freePort, startProcess } from './process.js';

const LOOPBACK = '127.0.0.1';

const isListening = (port) =>
  new Promise((resolve) => {
    const probe = net.connect(port, LOOPBACK);
    probe.on('connect', () => resolve(probe.destroy())).on('error', () => resolve(false));
  });

/** A coturn that listens and relays on loopback only. `env` points a server at it. */
export async function startCoturn() {
  const [port, folder] = await Promise.all([freePort(), mkdtemp(path.join(os.tmpdir(), 'coturn-'))]);
  const secret = randomBytes(16).toString('hex');
  const settings = [
    ...[`listening-ip=${LOOPBACK}`, `listening-port=${port}`, `relay-ip=${LOOPBACK}`, 'relay-threads=1'],
    ...['use-auth-secret', `static-auth-secret=${secret}`, 'realm=calls'],
    ...['denied-peer-ip=0.0.0.0-255.255.255.255', `allowed-peer-ip=${LOOPBACK}`, 'allow-loopback-peers'],
    ...['no-tls', 'no-dtls', 'no-cli', 'no-stun', 'no-tcp-relay', 'no-multicast-peers', 'log-file=stdout'],
    ...[`pidfile=${folder}/pid`, `db=${folder}/users`],
  ];
  const coturn = await startProcess(findProgram('coturn'), ['-n', ...settings.map((setting) => `--${setting}`)], {
    isReady: () => isListening(port),
  });
  return {
    port,
    env: { TURN_URLS: `turn:${LOOPBACK}:${port}?transport=udp`, TURN_SECRET: secret },
    async stop() {
      await coturn.stop('SIGKILL');
      await rm(folder, { recursive: true });
    },
  };
}
