import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql } from 'kysely';
import { packagePath } from '../package-path.js';
import { StartupError } from '../startup-error.js';

export const MIGRATIONS_FOLDER = packagePath('server', 'migrations');

async function getMigrations() {
  const fromFile = (file) => ({
    up: async (db) => sql.raw(await readFile(path.join(MIGRATIONS_FOLDER, file), 'utf8')).execute(db),
  });
  const files = (await readdir(MIGRATIONS_FOLDER)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [path.basename(file, '.sql'), fromFile(file)]));
}

export async function migrate(db) {
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new StartupError('This data was written by a newer release. Upgrade the server to open it.');
  }
  if (error) throw error;
}
