import { execFileSync } from 'node:child_process';
import { chown, mkdtemp, realpath, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { findProgram, requirePrograms } from '../setup/programs.js';
import { freePort, startProcess } from './process.js';

// PostgreSQL refuses to run as root.
function unprivileged() {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  return { uid, gid };
}

/** A throw-away PostgreSQL on loopback. */
export async function startPostgres(settings = {}) {
  await requirePrograms(['postgres']);
  const initdb = await realpath(findProgram('postgres'));
  const folder = await mkdtemp(path.join(os.tmpdir(), 'asc-postgres-'));
  const options = { cwd: folder, ...unprivileged() };
  if (options.uid) await chown(folder, options.uid, options.gid);
  execFileSync(initdb, ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '-N'], options);

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', max_connections: 300, ...settings };
  const args = ['-D', folder, ...Object.entries(all).flatMap(([name, value]) => ['-c', `${name}=${value}`])];
  const start = () =>
    startProcess(path.join(path.dirname(initdb), 'postgres'), args, {
      ...options,
      isReady: (output) => output.includes('ready to accept connections'),
    });
  let running = await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    pid: () => running.pid,
    /** Stops as in a power cut, and recovers. */
    async crash() {
      await running.stop('SIGQUIT');
      running = await start();
    },
    async stop() {
      await running.stop('SIGINT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
