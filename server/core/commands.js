import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { defineHandIn } from './hand-ins.js';
import { Refusal } from './refusal.js';
import { StartupError } from './startup-error.js';
import { describeRefusal } from './wording.js';

const commands = defineHandIn();

/** `run(ctx, argument)` resolves to the line to print. An importer's name is `import KIND`, its argument a full path. */
export const defineCommand = commands.add;

export async function runCommand(ctx, name, argument) {
  const run = commands.get(ctx, name);
  const known = commands.all(ctx).map(([each]) => each);
  if (!run) throw new StartupError(`There is no "${name}". There are: ${known.join(', ')}.`);
  try {
    return await run(ctx, argument);
  } catch (error) {
    throw error instanceof Refusal ? new StartupError(describeRefusal(error).message) : error;
  }
}

const addressFile = (dataDir) => path.join(dataDir, 'command-socket');

/**
 * Lets commands reach this running server. The socket is in a private folder of its own, because a socket's path has a
 * short limit that the data folder's might pass.
 */
export async function listenForCommands(ctx) {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'asc-'));
  const address = path.join(process.platform === 'win32' ? '\\\\?\\pipe' : '', folder, 'commands');
  const server = net.createServer({ allowHalfOpen: true }, (socket) => {
    let request = '';
    socket.setEncoding('utf8');
    socket.on('error', (error) => ctx.log.warn({ err: error }, 'A command lost its caller'));
    socket.on('data', (chunk) => (request += chunk));
    socket.on('end', async () => {
      try {
        socket.end(JSON.stringify({ output: await runCommand(ctx, ...JSON.parse(request)) }));
      } catch (error) {
        socket.end(JSON.stringify({ failure: error.message }));
      }
    });
  });
  await once(server.listen(address), 'listening');
  await writeFile(addressFile(ctx.config.dataDir), address, { mode: 0o600 });
  return async () => {
    server.close();
    await rm(addressFile(ctx.config.dataDir), { force: true });
    await rm(folder, { recursive: true, force: true });
  };
}

export async function sendCommand(dataDir, name, argument) {
  const { output, failure } = await readFile(addressFile(dataDir), 'utf8')
    .then((address) => json(net.connect(address).end(JSON.stringify([name, argument]))))
    .catch(() => ({ failure: `Whatever is using ${dataDir} is not taking commands yet. Try again in a moment.` }));
  if (failure) throw new StartupError(failure);
  return output;
}
