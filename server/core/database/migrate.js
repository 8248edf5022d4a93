import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql } from 'kysely';
import { packagePath } from '../package-path.js';
import { StartupError } from '../startup-error.js';

export const MIGRATIONS_FOLDER = packagePath('server', 'migrations');

export const migrationNames = async () =>
  (await readdir(MIGRATIONS_FOLDER)).filter((file) => file.endsWith('.sql')).map((file) => path.basename(file, '.sql'));

async function getMigrations() {
  const fromFile = (name) => ({
    up: async (db) => sql.raw(await readFile(path.join(MIGRATIONS_FOLDER, `${name}.sql`), 'utf8')).execute(db),
  });
  return Object.fromEntries((await migrationNames()).map((name) => [name, fromFile(name)]));
}

export async function migrate(db, { upTo } = {}) {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new StartupError('This data was written by a newer release. Upgrade the server to open it.');
  }
  if (error) throw error;
}
