import { readFile, stat } from 'node:fs/promises';
import { stripInvisible } from '../../domain/digits.js';
import { TABLE_LIMITS } from '../../domain/limits/table-file.js';
import { foldForSearch } from '../../domain/text.js';
import { badRequest, tooLarge } from './refusal.js';
import { gridsOf } from './table-file/grids.js';

export { TABLE_LIMITS };

// Spreadsheets save long runs of empty rows, which are read but not counted.
const MOST_ROWS_READ = 100_000;
const LONGEST_HEADING = 80;

// The apostrophe is how exports, ours among them, keep a cell from being run as a formula.
const tidy = (cell = '') =>
  typeof cell === 'number'
    ? cell
    : cell
        .replace(/[^\u200d]+/g, stripInvisible) // the joiner holds emoji together
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .replace(/^'(?=[=+@-])/, '');

/** "Price (KSh)" and "price_ksh" are both a price, but a column named just "Price" comes first. */
function placeColumns(cells, columns) {
  const headings = cells.map((cell) => foldForSearch(String(cell).slice(0, LONGEST_HEADING)));
  const places = {};
  const twice = [];
  const isSame = (heading, word) => heading.replaceAll(' ', '') === word.replaceAll(' ', '');
  for (const matches of [isSame, (heading, word) => heading.startsWith(`${word} `)]) {
    for (const [name, words] of columns) {
      if (name in places) continue;
      const free = [...headings.keys()].filter((index) => !Object.values(places).includes(index));
      const found = words
        .map((word) => free.filter((index) => matches(headings[index], word)))
        .find((all) => all.length);
      if (found) places[name] = found[0];
      if (found?.length > 1) twice.push(tidy(cells[found[0]]));
    }
  }
  return { places, twice };
}

function findHeader(grids, columns, required) {
  let splitFailure;
  for (const grid of grids) {
    try {
      for (const { line, cells } of grid(TABLE_LIMITS.rowsAboveHeader).slice(0, TABLE_LIMITS.rowsAboveHeader)) {
        const { places, twice } = placeColumns(cells.slice(0, 200), columns);
        if (required.every((name) => name in places)) return { grid, line, cells, places, twice };
      }
    } catch (error) {
      splitFailure ??= error;
    }
  }
  throw splitFailure ?? badRequest('table_no_header', { columns: required.join(', ') });
}

/**
 * Reads a CSV or XLSX file as spreadsheets save it. `columns` maps each name to the headings that mean it, best first.
 * Resolves to `{rows: [{line, values, error?}], headings}`. A value is tidy text, or a number from a workbook's number cell; a
 * column that the file lacks is left out. `error` marks a row whose cells have shifted. A bad file is a Refusal.
 */
export async function readTable(bytes, { columns, required, maxRows = TABLE_LIMITS.rows }) {
  if (bytes.length > TABLE_LIMITS.fileBytes) throw tooLarge('table_too_large');
  if (!bytes.length) throw badRequest('table_empty');
  const folded = Object.entries(columns).map(([name, words]) => [name, [...words, name].map(foldForSearch)]);
  const header = findHeader(await gridsOf(bytes), folded, required);
  if (header.twice.length) throw badRequest('table_column_twice', { column: header.twice[0] });

  const places = Object.entries(header.places);
  const valuesOf = (cells) => Object.fromEntries(places.map(([name, index]) => [name, tidy(cells[index])]));
  const headings = valuesOf(header.cells);
  const grid = header.grid(MOST_ROWS_READ);
  const rows = grid.slice(header.line).flatMap(({ line, cells }) => {
    const values = valuesOf(cells);
    const isBlank = Object.values(values).every((value) => value === '');
    if (isBlank || required.every((name) => values[name] === headings[name])) return [];
    const hasShifted = cells.slice(header.cells.length).some((cell) => tidy(cell) !== '');
    return [{ line, values, ...(hasShifted && { error: 'table_extra_cells' }) }];
  });
  if (rows.length > maxRows || grid.length >= MOST_ROWS_READ) throw tooLarge('table_too_many_rows', { max: maxRows });
  if (!rows.length) throw badRequest('table_empty');
  return { rows, headings };
}

/** `readTable` for an operator's file on this machine. */
export async function readTableFile(file, options) {
  const cannotOpen = () => Promise.reject(badRequest('table_cannot_open', { file }));
  const { size } = await stat(file).catch(cannotOpen);
  if (size > TABLE_LIMITS.fileBytes) throw tooLarge('table_too_large');
  return readTable(await readFile(file).catch(cannotOpen), options);
}
