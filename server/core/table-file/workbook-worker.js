import { parentPort, workerData } from 'node:worker_threads';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { TABLE_LIMITS } from '../../../domain/limits/table-file.js';

const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** The reader fills the whole rectangle up to the farthest cell, so one stray cell can cost gigabytes. */
function cellsSpanned(xml) {
  let [columns, rows] = [0, 0];
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
    rows = Math.max(rows, Number(row));
  }
  return columns * rows;
}

async function readSheets(bytes) {
  let unpacked = 0;
  const fits = () => unpacked <= TABLE_LIMITS.unpackedBytes;
  // fflate gives each part only the size that it declares, so a zip that lies is cut short.
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += originalSize;
      return fits();
    },
  });
  const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(strFromU8(part)), 0);
  if (!fits() || cells > TABLE_LIMITS.cells) return { tooLarge: true };
  const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
  return { sheets: sheets.map(({ data }) => data) };
}

parentPort.postMessage(await readSheets(workerData));
