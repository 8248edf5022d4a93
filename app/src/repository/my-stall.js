import { applyEdit } from '../../../domain/catalogue-edits.js';
import { PRODUCT_DEFAULTS } from '../../../domain/products.js';
import { createUserStore } from './user-store';

const EDITS_REMEMBERED = 10;
const ALWAYS_KEPT = ['id', 'title', 'priceMinor'];

/**
 * The seller's stall and products as the server has them. They are not in the cache, where a busy chat could push them
 * out before a morning without signal. `since` is null until the first answer.
 */
export const useSavedCatalogue = createUserStore('my-stall', () => ({
  stall: null,
  products: [],
  since: null,
  appliedIds: [],
}));

/** What she has typed and not yet saved: the setup form, prices by starter good, and a pasted list. */
export const useStallDrafts = createUserStore('stall-drafts', () => ({ setup: null, prices: {}, pasted: '' }));

/** Without their default values, the most products that a stall may have fit well within one key. */
export const compactProduct = (product) => {
  const isSet = (name) => JSON.stringify(product[name]) !== JSON.stringify(PRODUCT_DEFAULTS[name]);
  const names = [...ALWAYS_KEPT, ...Object.keys(PRODUCT_DEFAULTS).filter(isSet)];
  return Object.fromEntries(names.map((name) => [name, product[name]]));
};

/** Takes in an edit that the server has accepted. Its id is kept, so that it never counts here and in the outbox too. */
export const keepEdit = (id, edit) =>
  useSavedCatalogue.setState((saved) =>
    saved.appliedIds.includes(id)
      ? saved
      : { ...applyEdit(saved, edit), appliedIds: [id, ...saved.appliedIds].slice(0, EDITS_REMEMBERED) },
  );
