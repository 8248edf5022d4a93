import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { parse } from 'csv-parse/sync';
import { TABLE_LIMITS } from '../../../domain/limits/table-file.js';
import { badRequest, tooLarge, unsupported } from '../refusal.js';

// A grid is a list of `{line, cells}`. A file offers several: its sheets, or its text split at each separator.

const SEPARATORS = [',', ';', '\t', '|'];
const SIGNATURES = { zip: '504b0304', oldExcel: 'd0cf11e0', utf16: 'fffe' };

// Excel keeps 15 figures, and shows 0.1 + 0.2 as 0.3.
const cellOf = (value) => {
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
};

/** In a thread of its own, so that a hostile workbook stalls nobody and can be stopped. */
async function workbookGrids(bytes) {
  const worker = new Worker(new URL('./workbook-worker.js', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });
  const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(TABLE_LIMITS.readMs) })
    .catch((error) => {
      const gaveUp = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code);
      throw gaveUp ? tooLarge('table_too_large') : unsupported('table_unreadable');
    })
    .finally(() => worker.terminate());
  if (result.tooLarge) throw tooLarge('table_too_large');
  return result.sheets.map((rows) => () => rows.map((row, index) => ({ line: index + 1, cells: row.map(cellOf) })));
}

function splitText(bytes, delimiter, rowCount) {
  let line = 0;
  try {
    return parse(bytes, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_quotes: true,
      relax_column_count: true,
      ltrim: true,
      to: rowCount,
      on_record: (cells) => ({ line: (line += 1), cells }),
    });
  } catch {
    throw badRequest('table_open_quote', { line: line + 1 });
  }
}

/** Each grid is a function of how many rows are wanted, so that only the right separator reads the whole file. */
export async function gridsOf(bytes) {
  const startsAs = (kind) => bytes.toString('hex', 0, 4).startsWith(SIGNATURES[kind]);
  if (startsAs('zip')) return workbookGrids(bytes);
  if (startsAs('oldExcel')) throw unsupported('table_old_excel');
  if (!startsAs('utf16')) {
    if (bytes.includes(0)) throw unsupported('table_unreadable');
    if (!isUtf8(bytes)) throw unsupported('table_not_utf8');
  }
  return SEPARATORS.map((separator) => (rowCount) => splitText(bytes, separator, rowCount));
}
