import { restore } from '../../server/backup/restore.js';
import { runCommand } from '../../server/core/commands.js';
import { loadConfig } from '../../server/core/config.js';
import { seedDemo } from '../../server/demo/index.js';
import { startServer } from '../../server/start.js';
import { createClient, signIn } from './client.js';
import { createTestData } from './data-folder.js';

/** Runs with real time until it is `set`, and from then on moves only when told to. */
function createTestClock() {
  let ahead = 0;
  let fixed;
  return {
    now: () => new Date((fixed ?? Date.now()) + ahead),
    advance: (ms) => void (ahead += ms),
    set(time) {
      fixed = new Date(time).getTime();
      ahead = 0;
    },
  };
}

/**
 * Starts a real server in this process, on data of its own. `samples` adds the demo's sample data, and `env` holds
 * settings such as `RATE_LIMITS: 'off'`, and `backup` is a file to start from.
 * Deadlines pass only when the test calls `sweep`.
 */
export async function startTestServer({ samples = false, env = {}, mode = 'demo', backup } = {}) {
  const data = await createTestData({ isBlank: Boolean(backup) });
  if (backup) await restore(loadConfig({ mode: 'command', dataDir: data.dataDir }, data.env), backup);
  const clock = createTestClock();
  const start = (port) =>
    startServer(
      loadConfig({ mode, port, dataDir: data.dataDir }, { HOST: '127.0.0.1', LOG_LEVEL: 'error', ...data.env, ...env }),
      { clock, sweeping: false, prepare: samples ? seedDemo : undefined },
    );

  let running = await start(0).catch(async (error) => {
    await data.remove();
    throw error;
  });
  const { port } = running;
  const url = `http://127.0.0.1:${port}`;

  const server = {
    url,
    clock,
    dataDir: data.dataDir,
    get ctx() {
      return running.ctx;
    },
    get app() {
      return running.app;
    },
    visitor: createClient(url),
    signIn: (person) => signIn(url, person),
    async signInModerator(person) {
      const moderator = await signIn(url, person);
      await server.command('grant-moderator', moderator.phone);
      return moderator;
    },
    command: (name, argument) => runCommand(running.ctx, name, argument),
    sweep: () => running.ctx.jobs.sweepNow(running.ctx),

    /** Stops, waits for `whileDown`, and starts again on the same port and data. */
    async restart(whileDown) {
      await running.stop();
      await whileDown?.();
      running = await start(port);
    },
    async stop() {
      await running.stop();
      await data.remove();
    },
  };
  return server;
}
