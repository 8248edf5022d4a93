import * as words from '../../../domain/product-words.js';
import { currentLanguage, t } from './i18n';

// The wordings of domain/product-words.js, in the app's language.

export const unitLabel = (unit) => words.unitLabel(unit, t);
export const measureLabel = (product) => words.packLabel(product, t);
export const priceLabel = (product) => words.priceLabel(product, t, currentLanguage());
