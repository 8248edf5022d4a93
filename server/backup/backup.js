import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pg from 'pg';
import tar from 'tar-stream';
import { whileFilesAreHeld, withScratchPath } from '../core/files.js';
import { StartupError } from '../core/startup-error.js';
import { BACKUP_FORMAT, fileEntry, MANIFEST, tableEntry } from './format.js';
import { describeTables, withTransaction } from './tables.js';

const { escapeIdentifier: quoted } = pg;
const ROWS_PER_FETCH = 2000;
const FILE_LIST = 'file-list';

// These would hold the files of the restored server, or name files that the backup leaves out.
const ONLY_ROWS = { server_facts: "name NOT LIKE 'hold on files %'", stored_files: 'remove_after IS NULL' };

async function* linesOf(client, table, columnNames) {
  const values = columnNames.map((name) => `${quoted(name)}::text`).join(', ');
  await client.query(`DECLARE lines NO SCROLL CURSOR FOR
    SELECT json_build_array(${values})::text AS line FROM ${quoted(table)} WHERE ${ONLY_ROWS[table] ?? 'true'}`);
  for (;;) {
    const { rows } = await client.query(`FETCH ${ROWS_PER_FETCH} FROM lines`);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await client.query('CLOSE lines');
}

/** Writes every table, as of one instant, into `folder`. The embedded database serves nobody else meanwhile. */
const dumpTables = (ctx, folder) =>
  withTransaction(ctx.pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', async (client) => {
    const dump = (file, table, columns) =>
      pipeline(linesOf(client, table, columns), createWriteStream(path.join(folder, file)));
    const tables = {};
    for (const { name, columns } of await describeTables(client)) {
      tables[name] = columns.map((column) => column.name);
      await dump(`${name}.jsonl`, name, tables[name]);
    }
    await dump(FILE_LIST, 'stored_files', ['key', 'bytes']);
    const migrations = await client.query('SELECT name FROM kysely_migration ORDER BY name');
    const sequences = await client.query(`SELECT sequencename AS name, last_value::text AS value FROM pg_sequences
      WHERE schemaname = current_schema() AND last_value IS NOT NULL`);
    return {
      format: BACKUP_FORMAT,
      createdAt: ctx.clock.now(),
      migrations: migrations.rows.map(({ name }) => name),
      sequences: sequences.rows,
      tables,
    };
  });

async function addEntries(ctx, archive, folder, manifest) {
  const add = (name, size, content) =>
    new Promise((resolve, reject) => {
      const entry = archive.entry({ name, size, mode: 0o600 }, (error) => (error ? reject(error) : resolve()));
      content.on('error', reject).pipe(entry).on('error', reject);
    });

  archive.entry({ name: MANIFEST, mode: 0o600 }, JSON.stringify(manifest));
  for (const table of Object.keys(manifest.tables)) {
    const file = path.join(folder, `${table}.jsonl`);
    await add(tableEntry(table), (await stat(file)).size, createReadStream(file));
  }
  for await (const line of createInterface(createReadStream(path.join(folder, FILE_LIST)))) {
    const [key, bytes] = JSON.parse(line);
    await add(fileEntry(key), Number(bytes), await ctx.files.read(key));
  }
  archive.finalize();
}

async function writeArchive(ctx, target, folder) {
  await mkdir(folder);
  const manifest = await dumpTables(ctx, folder);
  const archive = tar.pack();
  addEntries(ctx, archive, folder, manifest).catch((error) => archive.destroy(error));
  await pipeline(archive, createGzip({ level: 3 }), createWriteStream(target, { mode: 0o600, flush: true }));
}

/** An earlier backup at `file` is replaced only once the new one is whole. */
export async function backUp(ctx, file) {
  const partial = `${file}.${crypto.randomUUID()}.partial`;
  try {
    await whileFilesAreHeld(ctx, () => withScratchPath(ctx, (folder) => writeArchive(ctx, partial, folder)));
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw new StartupError(`The backup failed: ${error.message}`);
  }
  return `Backed up to ${file} (${Math.ceil((await stat(file)).size / 1024)} KB).`;
}
