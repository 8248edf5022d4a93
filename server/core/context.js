import { createLocalBus, createRedisBus } from './bus.js';
import { openDataFolder } from './data-folder.js';
import { tidyEmbedded } from './database/embedded.js';
import { openDatabase } from './database/index.js';
import { migrate } from './database/migrate.js';
import { claimData } from './database/purpose.js';
import { forgetOldWrites } from './database/repeat-safe.js';
import { removeDiscardedFiles } from './files.js';
import { createIdentity } from './identity.js';
import { createJobs } from './jobs.js';
import { createLog } from './log.js';
import { createRateLimits } from './rate-limits.js';
import { connectRedis } from './redis.js';
import { createSocketHub } from './socket/hub.js';
import { createFolderStore } from './storage/folder.js';
import { openS3Store } from './storage/s3.js';

const systemClock = { now: () => new Date() };

/** Runs `open(closeLater)` and adds `close` to its result. If it fails, what it had opened is closed. */
async function openAll(open) {
  const closers = [];
  const close = async () => {
    while (closers.length > 0) await closers.pop()();
  };
  try {
    return { ...(await open((closer) => closers.push(closer))), close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Opens the data folder, the database and the files as they are, without migrating. */
export const openStorage = (config) =>
  openAll(async (closeLater) => {
    const log = createLog(config.logLevel);
    const folder = openDataFolder(config.dataDir);
    closeLater(folder.close);
    const { db, pool, close } = await openDatabase(config.database, { folder: folder.database, log });
    closeLater(close);
    const files = config.s3.url ? await openS3Store(config.s3) : createFolderStore(folder);
    return { config, log, folder, db, pool, files };
  });

/** Opens everything that modules share. They receive it as `ctx`. */
export const openContext = (config, { clock = systemClock } = {}) =>
  openAll(async (closeLater) => {
    const storage = await openStorage(config);
    closeLater(storage.close);
    const { db, pool, log } = storage;
    await migrate(db);
    await claimData(db, config.mode);

    async function openRedis() {
      const connection = await connectRedis(config.redisUrl, log);
      closeLater(() => connection.quit().catch(() => connection.disconnect()));
      return connection;
    }
    const redis = config.redisUrl && (await openRedis());
    const bus = redis ? await createRedisBus(redis, await openRedis()) : createLocalBus();

    const jobs = createJobs(pool, log);
    jobs.every('hour', 'forget old writes', forgetOldWrites);
    jobs.every('minute', 'remove discarded files', removeDiscardedFiles);
    if (!config.database.url) jobs.every('minute', 'tidy the embedded database', () => tidyEmbedded(pool));

    return {
      ...storage,
      clock,
      bus,
      jobs,
      identity: createIdentity(bus),
      sockets: createSocketHub(bus),
      limit: createRateLimits(config, redis),
      handIns: new Map(),
    };
  });
