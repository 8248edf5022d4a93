import { countryPack } from '../../../domain/countries.js';
import { CATALOGUE_COLUMNS, TOTAL_WORDS } from '../../../domain/data/catalogue-columns.js';
import { MARKET_LIMITS as LIMITS } from '../../../domain/limits/market.js';
import { moneyWordKind, parsePrice } from '../../../domain/money.js';
import { readItem } from '../../../domain/price-list/item.js';
import { ownUnitOf, readUnit } from '../../../domain/price-list/vocabulary.js';
import { parseStock } from '../../../domain/products.js';
import { foldForSearch } from '../../../domain/text.js';
import { badRequest } from '../../core/refusal.js';
import { readTableFile } from '../../core/table-file.js';

const TOTALS = new Set(TOTAL_WORDS.map(foldForSearch));
const LENGTHS = ['title', 'unit', 'packSize', 'description'].map((name) => [name, LIMITS[`${name}Length`]]);
const EXCERPT_LENGTH = 200;

// A workbook's number is exact, so it is written with the one decimal mark that can never mean thousands.
const textOfNumber = (cell) =>
  typeof cell === 'number' ? String(Number(cell.toPrecision(15))).replace('.', '٫') : cell;

const otherCurrency = (country) => ({
  error: 'price_other_currency',
  params: { currency: countryPack(country).symbol },
});

/** `{minor, unit?}`: the cell may say "50/kg". */
function readPrice(cell, locale) {
  const price = parsePrice(textOfNumber(cell), locale);
  if (price.error !== 'price_unreadable') return price;
  const { row } = readItem(`x: ${cell}`, locale);
  return row?.title === 'x' && row.unit ? row : price;
}

function readRow({ price, stock: count = '', ...cells }, headings, locale) {
  const text = (name) => String(cells[name] ?? '');
  if (!text('title')) return { error: 'line_no_title' };
  if (TOTALS.has(foldForSearch(text('title')))) return { error: 'line_not_product' };
  if (price === '') return { error: 'line_no_price' };
  if (text('currency') && moneyWordKind(text('currency'), locale.country) !== 'own')
    return otherCurrency(locale.country);
  const [tooLong, max] = LENGTHS.find(([name, length]) => text(name).length > length) ?? [];
  if (tooLong) return { error: 'cell_too_long', params: { column: headings[tooLong], max } };

  const [priced, counted] = [readPrice(price, locale), parseStock(textOfNumber(count))];
  if (priced.error || counted.error) return priced.error ? priced : counted;
  const unitOfColumn = ownUnitOf(foldForSearch(headings.price).split(' ').at(-1));
  return {
    row: {
      title: text('title'),
      minor: priced.minor,
      unit: readUnit(text('unit')) || priced.unit || unitOfColumn || null,
      // A blank cell leaves what the product already has.
      packSize: text('packSize') || undefined,
      description: text('description') || undefined,
      stock: counted.stock ?? undefined,
    },
  };
}

/** Reads a seller's CSV or XLSX file into the entries that a pasted list gives, for the same review. It stores nothing. */
export async function readCatalogueFile(file, locale) {
  const table = { columns: CATALOGUE_COLUMNS, required: ['title', 'price'], maxRows: LIMITS.productsPerStall };
  const { rows, headings } = await readTableFile(file, table);
  // "Price (USD)". Small letters are left alone, since many short words are also some country's money.
  const named = headings.price.match(/\b[A-Z]{3}\b|[$€£₦]/g) ?? [];
  const kinds = named.map((word) => moneyWordKind(word, locale.country));
  if (kinds.includes('foreign') && !kinds.includes('own')) {
    const { error, params } = otherCurrency(locale.country);
    throw badRequest(error, params);
  }

  return rows.map(({ line, values, error }) => {
    const read = error ? { error } : readRow(values, headings, locale);
    if (read.row) return { line, ...read };
    const text = Object.values(values)
      .filter((cell) => cell !== '')
      .join(' · ');
    return {
      line,
      ...read,
      text: text.slice(0, EXCERPT_LENGTH),
      title: String(values.title).slice(0, LIMITS.titleLength),
    };
  });
}
