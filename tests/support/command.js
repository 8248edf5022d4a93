import { execFile } from 'node:child_process';
import { packagePath } from '../../server/core/package-path.js';
import { freePort, startProcess } from '../../scripts/services/process.js';

const COMMAND = packagePath('bin', 'african-social-commerce.js');
const READY = /Ready at (http:[^\s"]+)/;

/** Runs the command to its end, as an operator would. */
export const runCommandLine = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [COMMAND, ...args], { env: { ...process.env, ...env } }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });

/** Starts `demo` or `serve` in a process of its own, which a test can kill. */
export async function spawnServer(
  { dataDir, env },
  { args = ['demo', '--empty'], port = 0, command = [process.execPath, COMMAND] } = {},
) {
  const server = await startProcess(command[0], [...command.slice(1), ...args, '--port', port, '--data', dataDir], {
    env: { ...process.env, HOST: '127.0.0.1', ...env },
    isReady: (output) => READY.test(output),
  });
  return { ...server, url: READY.exec(server.output())[1] };
}

/** A server that `crash` ends with `kill -9`, and starts again at the same address on the same data. */
export async function startKillableServer(data) {
  const port = await freePort();
  let running = await spawnServer(data, { port });
  return {
    ...data,
    url: running.url,
    output: () => running.output(),
    async crash() {
      await running.stop('SIGKILL');
      running = await spawnServer(data, { port });
    },
    stop: (signal) => running.stop(signal),
  };
}
