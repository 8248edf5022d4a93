import path from 'node:path';
import { startObjectStore } from '../../scripts/services/object-store.js';
import { startPostgres } from '../../scripts/services/postgres.js';
import { startRedis } from '../../scripts/services/redis.js';
import { requirePrograms } from '../../scripts/setup/programs.js';
import { startKillableServer } from '../support/command.js';
import { removeFolder, temporaryFolder } from '../support/data-folder.js';

/** Two nodes, started at the same moment on an empty PostgreSQL, with Redis and an S3-compatible store. */
export async function startCluster(settings = {}) {
  await requirePrograms(['postgres', 'redis']);
  const [postgres, redis, store] = await Promise.all([startPostgres(), startRedis(), startObjectStore()]);
  const folder = await temporaryFolder();
  const env = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, ...store.env, ...settings };
  const nodes = await Promise.all(
    ['a', 'b'].map((name) => startKillableServer({ dataDir: path.join(folder, name), env })),
  );
  return {
    nodes,
    postgres,
    redis,
    folder,
    async stop() {
      await Promise.all(nodes.map((node) => node.stop()));
      await Promise.all([postgres.stop(), redis.stop(), store.stop(), removeFolder(folder)]);
    },
  };
}
