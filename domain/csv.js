import { writingOf } from './languages.js';

// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';
const STARTS_FORMULA = /^\s*[=+@-]/;

const cellOf = (value) => {
  const text = String(value ?? '');
  const inert = typeof value === 'string' && STARTS_FORMULA.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
};

/** Rows of cells as a CSV file that a spreadsheet in that language opens, and in which no text runs as a formula. */
export const toCsv = (rows, language) => {
  const delimiter = writingOf(language).decimal === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.map(cellOf).join(delimiter)}\r\n`).join('');
};

/** An amount from `formatAmount` without its grouping, so that a spreadsheet reads it as a number. */
export const ungrouped = (amount, language) => amount.replaceAll(writingOf(language).group, '');
