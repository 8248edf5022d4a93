import os from 'node:os';
import { loadConfig } from '../core/config.js';
import { seedDemo } from '../demo/index.js';
import { startServer } from '../start.js';

function stopOnSignal({ stop }) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
}

const lanAddresses = () =>
  Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

export async function demo({ empty, ...options }) {
  const config = loadConfig({ mode: 'demo', ...options });
  const server = await startServer(config, { prepare: empty ? undefined : seedDemo });
  stopOnSignal(server);
  console.log(`Ready at http://127.0.0.1:${server.port}`);
  if (config.isLoopbackOnly) return;
  for (const address of lanAddresses()) console.log(`On this network: http://${address}:${server.port}`);
  console.log('Sign-in codes will be printed here.');
}

export async function serve(options) {
  const config = loadConfig({ mode: 'serve', ...options });
  const server = await startServer(config);
  stopOnSignal(server);
  server.ctx.log.info(`Ready at http://${config.host}:${server.port}`);
}
