import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { finished, pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import pg from 'pg';
import tar from 'tar-stream';
import { openStorage } from '../core/context.js';
import { migrate, migrationNames } from '../core/database/migrate.js';
import { withScratchPath } from '../core/files.js';
import { StartupError } from '../core/startup-error.js';
import { BACKUP_FORMAT, FILE_ENTRY, MANIFEST, tableEntry } from './format.js';
import { columnList, describeTables, withTransaction } from './tables.js';

const { escapeIdentifier: quoted } = pg;
const BYTES_PER_INSERT = 1024 * 1024;

export async function* entriesOf(file) {
  const archive = tar.extract();
  // A failure reaches the reader below, through the archive.
  pipeline(createReadStream(file), createGunzip(), archive).catch(() => {});
  for await (const entry of archive)
    yield { name: entry.header.name, content: Readable.from(entry, { objectMode: false }) };
}

/** Reads the whole backup, so that a damaged one is refused before anything is written. */
async function checkBackup(file) {
  let manifest;
  try {
    for await (const { name, content } of entriesOf(file)) {
      if (!manifest && name !== MANIFEST) break;
      if (manifest) await finished(content.resume());
      else manifest = await json(content);
    }
  } catch (error) {
    throw new StartupError(`${file} is not a whole backup: ${error.message}`);
  }
  if (!manifest?.migrations) throw new StartupError(`${file} is not a backup.`);
  const known = await migrationNames();
  if (manifest.format > BACKUP_FORMAT || !manifest.migrations.every((name) => known.includes(name))) {
    throw new StartupError('This backup was written by a newer release. Upgrade the server to restore it.');
  }
  return manifest;
}

async function requireEmpty(pool) {
  for (const { name } of await describeTables(pool)) {
    if ((await pool.query(`SELECT FROM ${quoted(name)} LIMIT 1`)).rowCount === 0) continue;
    throw new StartupError('This folder or database already holds data. Restore into an empty one.');
  }
}

async function loadTable(client, table, columnNames, content) {
  if (table.columns.map(({ name }) => name).join() !== columnNames.join()) {
    throw new StartupError(`The backup's table ${table.name} has other columns than its migrations give it.`);
  }
  const values = table.columns.map(({ type }, index) => `(line->>${index})::${type}`).join(', ');
  const insert = `INSERT INTO ${quoted(table.name)} (${columnList(table)}) OVERRIDING SYSTEM VALUE
    SELECT ${values} FROM jsonb_array_elements($1) AS line`;
  let batch = '';
  for await (const line of createInterface({ input: content })) {
    batch += `,${line}`;
    if (batch.length < BYTES_PER_INSERT) continue;
    await client.query(insert, [`[${batch.slice(1)}]`]);
    batch = '';
  }
  await client.query(insert, [`[${batch.slice(1)}]`]);
}

/** Rows arrive table by table and already complete, so references and triggers wait until all are in. */
async function withoutReferences(client, tables, load) {
  const { rows: references } = await client.query(`
    SELECT conrelid::regclass::text AS owner, conname AS name, pg_get_constraintdef(oid) AS definition
    FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`);
  const setTriggers = (state) =>
    client.query(tables.map(({ name }) => `ALTER TABLE ${quoted(name)} ${state} TRIGGER USER`).join(';'));
  for (const { owner, name } of references) await client.query(`ALTER TABLE ${owner} DROP CONSTRAINT ${quoted(name)}`);
  await setTriggers('DISABLE');
  await load();
  await setTriggers('ENABLE');
  for (const { owner, name, definition } of references) {
    await client.query(`ALTER TABLE ${owner} ADD CONSTRAINT ${quoted(name)} ${definition}`);
  }
}

async function loadBackup(storage, client, file, manifest) {
  const tables = await describeTables(client);
  await withoutReferences(client, tables, async () => {
    for await (const { name, content } of entriesOf(file)) {
      const table = tables.find((each) => tableEntry(each.name) === name);
      const [, key] = FILE_ENTRY.exec(name) ?? [];
      if (table) await loadTable(client, table, manifest.tables[table.name], content);
      else if (!key) content.resume();
      else await withScratchPath(storage, (copy) => writeFile(copy, content).then(() => storage.files.put(key, copy)));
    }
  });
  for (const { name, value } of manifest.sequences) await client.query('SELECT setval($1, $2)', [quoted(name), value]);
}

/** Loads the rows under the schema that they were written in, all or none, then migrates them. */
export async function restore(config, file) {
  const manifest = await checkBackup(file);
  const storage = await openStorage(config);
  try {
    await requireEmpty(storage.pool);
    await migrate(storage.db, { upTo: manifest.migrations.at(-1) });
    await withTransaction(storage.pool, 'BEGIN', (client) => loadBackup(storage, client, file, manifest));
    await migrate(storage.db);
    await storage.pool.query('ANALYZE');
  } finally {
    await storage.close();
  }
  return `Restored the backup of ${manifest.createdAt}.`;
}
