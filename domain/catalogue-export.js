import { toCsv, ungrouped } from './csv.js';
import { formatAmount } from './money.js';
import { priceLabel, unitLabel } from './product-words.js';
import { isAvailable } from './products.js';

const COLUMNS = ['title', 'price', 'currency', 'unit', 'packSize', 'stock', 'description'];

/** The products as a spreadsheet, which can be edited and imported again. */
export const catalogueCsv = (products, t, language) => {
  const rows = products.map(({ title, priceMinor, currency, unit, packSize, stock, description }) => {
    const price = ungrouped(formatAmount(priceMinor, { currency, language }), language);
    return [title, price, currency, unitLabel(unit, t), packSize, stock, description];
  });
  return toCsv([COLUMNS.map((column) => t(`catalogueColumns.${column}`)), ...rows], language);
};

/** What is on sale, as a message for customers. Pasted back, it names the same products. */
export const priceListText = ({ stall, products, link }, t, language) => {
  const lines = products.filter(isAvailable).map(({ packSize, ...product }) => {
    const name = [product.title, packSize].filter(Boolean).join(' ');
    return `${name} - ${priceLabel(product, t, language)}`;
  });
  return [t('stallPage.listHeading', { name: stall.name }), '', ...lines, '', t('stallPage.listLink', { link })].join(
    '\n',
  );
};
