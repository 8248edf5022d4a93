import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

const GIVE_UP_AFTER_MS = 90_000;

export async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a long-running program, and resolves once `isReady(output)` holds. `stop(signal)` waits for its end. */
export async function startProcess(program, args, { isReady, ...options }) {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const exited = once(child, 'close');
  const killOnExit = () => child.kill('SIGKILL');
  process.on('exit', killOnExit);
  child.on('exit', () => process.off('exit', killOnExit));

  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output = (output + text).slice(-1e5)));

  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  for (const deadline = Date.now() + GIVE_UP_AFTER_MS; !(await isReady(output)); await pause(50)) {
    if (child.exitCode === null && !child.signalCode && Date.now() < deadline) continue;
    await stop('SIGKILL');
    throw new Error(`${program} did not start:\n${output}`);
  }
  return { pid: child.pid, output: () => output, stop };
}
