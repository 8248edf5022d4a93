import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { loadConfig } from '../../server/core/config.js';
import { openContext } from '../../server/core/context.js';
import { MIGRATIONS_FOLDER } from '../../server/core/database/migrate.js';
import { packagePath } from '../../server/core/package-path.js';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });
export const temporaryFolder = () => mkdtemp(path.join(os.tmpdir(), 'asc-test-'));

// Creating and migrating an embedded database takes seconds, and copying one does not.
async function migratedTemplate() {
  const hash = createHash('sha256').update(
    await readFile(packagePath('node_modules/@electric-sql/pglite/package.json')),
  );
  for (const file of await readdir(MIGRATIONS_FOLDER)) {
    hash.update(file).update(await readFile(path.join(MIGRATIONS_FOLDER, file)));
  }
  const template = path.join(os.tmpdir(), `asc-template-${os.userInfo().username}-${hash.digest('hex').slice(0, 16)}`);
  if (existsSync(template)) return template;

  const dataDir = await temporaryFolder();
  const ctx = await openContext(loadConfig({ mode: 'command', dataDir }, {}));
  await ctx.jobs.start(ctx, { sweeping: false });
  await ctx.jobs.stop();
  await ctx.close();
  // Another test file may have finished the same template first.
  await rename(dataDir, template).catch(() => removeFolder(dataDir));
  return template;
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and database: the embedded one, or a new one on the server at TEST_DATABASE_URL. */
export async function createTestData({ isBlank } = {}) {
  const dataDir = await temporaryFolder();
  if (!POSTGRES_URL) {
    if (!isBlank) await cp(await migratedTemplate(), dataDir, { recursive: true });
    return { dataDir, env: {}, remove: () => removeFolder(dataDir) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    dataDir,
    env: { DATABASE_URL: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href },
    remove: () => Promise.all([removeFolder(dataDir), administer(`DROP DATABASE ${name} WITH (FORCE)`)]),
  };
}

/** Opens the data of a server that has stopped. */
export async function withContextOn({ dataDir, env = {} }, work) {
  const ctx = await openContext(loadConfig({ mode: 'command', dataDir }, env));
  return work(ctx).finally(ctx.close);
}
