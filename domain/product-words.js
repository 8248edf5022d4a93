import { formatPrice } from './money.js';
import { formatMinute, WEEKDAYS } from './opening-hours.js';

// How products and stalls read, in the app and on the public page. `t(key, params)` words a string.

const LOT = /^(\d+) pieces$/;

/** `kg`, `piece` and `3 pieces` are ours and are translated. Any other unit is the seller's own word. */
export const unitLabel = (unit, t) => {
  if (unit === 'kg' || unit === 'piece') return t(`units.${unit}`);
  return LOT.test(unit) ? t('units.pieces', { number: LOT.exec(unit)[1] }) : (unit ?? '');
};

/** What one price buys: `kg`, `125 g`, `bag (2 kg)`, or nothing. */
export const packLabel = ({ unit, packSize }, t) =>
  unit && packSize ? `${unitLabel(unit, t)} (${packSize})` : packSize || unitLabel(unit, t);

/** `KSh 50 / kg` */
export const priceLabel = (product, t, language) =>
  [formatPrice(product.priceMinor, { currency: product.currency, language }), packLabel(product, t)]
    .filter(Boolean)
    .join(' / ');

const daysLabel = (days, t) => {
  if (days.length === WEEKDAYS.length) return t('weekdays.all');
  const names = days.map((day) => t(`weekdays.${day}`));
  const isRun = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
};

/** `Mon–Sat 06:00–19:00` */
export const hoursLabel = ({ days, opens, closes }, t) =>
  `${daysLabel(days, t)} ${formatMinute(opens)}–${formatMinute(closes)}`;
