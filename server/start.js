import { tuneCountries } from '../domain/countries.js';
import { buildApp } from './app.js';
import { listenForCommands } from './core/commands.js';
import { openContext } from './core/context.js';
import { StartupError } from './core/startup-error.js';
import { loadWording } from './core/wording.js';

const USUAL_PORT = 3000;
const FINISH_REQUESTS_WITHIN_MS = 10_000;

async function listen(app, { host, port, isDemo }) {
  try {
    await app.listen({ host, port: port ?? USUAL_PORT });
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    if (port === undefined && isDemo) return listen(app, { host, port: 0 });
    throw new StartupError(`Port ${error.port} is taken. Choose another with --port.`);
  }
}

/** Starts a whole server. `prepare(ctx, app)` runs before it listens. */
export async function startServer(config, { clock, prepare, sweeping = true } = {}) {
  loadWording();
  tuneCountries(config.countryTunings);
  const ctx = await openContext(config, { clock });
  let app, stopCommands;

  async function stop() {
    await stopCommands?.();
    const cutOff = setTimeout(() => app.server.closeAllConnections(), FINISH_REQUESTS_WITHIN_MS);
    await app?.close();
    clearTimeout(cutOff);
    await ctx.jobs.stop();
    await ctx.close();
  }

  try {
    app = await buildApp(ctx);
    await ctx.jobs.start(ctx, { sweeping });
    await prepare?.(ctx, app);
    await listen(app, config);
    stopCommands = await listenForCommands(ctx);
  } catch (error) {
    await stop();
    throw error;
  }
  return { ctx, app, port: app.server.address().port, stop };
}
