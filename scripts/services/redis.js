import os from 'node:os';
import { findProgram, requirePrograms } from '../setup/programs.js';
import { freePort, startProcess } from './process.js';

/** A throw-away Redis on loopback. */
export async function startRedis() {
  await requirePrograms(['redis']);
  const port = await freePort();
  const start = () =>
    startProcess(findProgram('redis'), ['--bind', '127.0.0.1', '--port', port, '--save', ''], {
      cwd: os.tmpdir(),
      isReady: (output) => output.includes('Ready to accept connections'),
    });
  let running = await start();
  return {
    url: `redis://127.0.0.1:${port}`,
    async crash(whileDown) {
      await running.stop('SIGKILL');
      await whileDown?.();
      running = await start();
    },
    stop: () => running.stop(),
  };
}
