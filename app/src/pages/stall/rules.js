import { object, string } from 'yup';
import { MARKET_LIMITS } from '../../../../domain/limits/market.js';
import { formatAmount, parsePrice } from '../../../../domain/money.js';
import { readUnit } from '../../../../domain/price-list/vocabulary.js';
import { unitLabel } from '../../../../domain/product-words.js';
import { currentLanguage, t } from '../../helpers/i18n';
import { parsedBy } from '../../helpers/rules';

/** How prices are read and written in this stall's fields. */
export const readPrice = (text, { country }, options) =>
  parsePrice(text, { country, language: currentLanguage(), ...options });

export const writePrice = (minor, { currency }) => formatAmount(minor, { currency, language: currentLanguage() });

export const STALL_RULES = {
  name: string().trim().required('myStall.setup.nameMissing').max(MARKET_LIMITS.nameLength),
  pin: object().nullable().required('myStall.setup.pinMissing'),
};

export const productRules = (stall) => ({
  title: string()
    .trim()
    .required('myStall.product.titleMissing')
    .max(MARKET_LIMITS.titleLength, 'errors.line_too_long'),
  price: parsedBy((text) => readPrice(text, stall)),
});

/** The stall's own fields from the part of the form that setup and settings share. */
export const stallFieldsOf = ({ name, category, pin: { lat, lng, landmark = '' } }) => ({
  name: name.trim(),
  category,
  lat,
  lng,
  landmark: landmark.trim(),
});

/** What `ProductFields` shows of a product, and back again. */
export const productValuesOf = ({ title = '', priceMinor, unit }, stall) => ({
  title,
  price: priceMinor ? writePrice(priceMinor, stall) : '',
  unit: unitLabel(unit, t),
});

export const productFieldsOf = ({ title, price, unit }, stall) => ({
  title: title.trim(),
  priceMinor: readPrice(price, stall).minor,
  unit: readUnit(unit),
});
