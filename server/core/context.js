import { createBus } from './bus.js';
import { openDataFolder } from './data-folder.js';
import { tidyEmbedded } from './database/embedded.js';
import { openDatabase } from './database/index.js';
import { migrate } from './database/migrate.js';
import { claimData } from './database/purpose.js';
import { forgetOldWrites } from './database/repeat-safe.js';
import { createFileStore } from './files.js';
import { createIdentity } from './identity.js';
import { createJobs } from './jobs.js';
import { createLog } from './log.js';
import { createRateLimits } from './rate-limits.js';
import { createSocketHub } from './socket/hub.js';

const systemClock = { now: () => new Date() };

/** Opens everything that modules share. They receive it as `ctx`. */
export async function openContext(config, { clock = systemClock } = {}) {
  const log = createLog(config.logLevel);
  const folder = openDataFolder(config.dataDir);
  let database;
  const close = async () => {
    await database?.close();
    folder.close();
  };
  try {
    database = await openDatabase(config.database, { folder: folder.database, log });
    await migrate(database.db);
    await claimData(database.db, config.mode);
  } catch (error) {
    await close();
    throw error;
  }

  const { db, pool, isEmbedded } = database;
  const bus = createBus();
  const jobs = createJobs(pool, log);
  jobs.every('hour', 'forget old writes', forgetOldWrites);
  if (isEmbedded) jobs.every('minute', 'tidy the embedded database', () => tidyEmbedded(pool));

  return {
    config,
    log,
    clock,
    folder,
    db,
    pool,
    bus,
    jobs,
    files: createFileStore(folder),
    identity: createIdentity(bus),
    sockets: createSocketHub(bus),
    limit: createRateLimits(config),
    handIns: new Map(),
    close,
  };
}
