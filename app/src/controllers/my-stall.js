import { useMemo } from 'react';
import { applyEdit } from '../../../domain/catalogue-edits.js';
import { PRODUCT_DEFAULTS } from '../../../domain/products.js';
import { useSavedCatalogue } from '../repository/my-stall';
import { useMe } from '../repository/session';
import { outbox, useOutboxItems } from './outbox';
import { useResource } from './queries';
import { isStallItem, syncCatalogue } from './stall-sync';

const hasFailed = ({ status }) => status === 'failed';

const withEdits = (saved, items) =>
  items
    // A stall that was refused stays on screen, with the reason, until she gives it up.
    .filter((item) => !saved.appliedIds.includes(item.id) && !(saved.stall && hasFailed(item)))
    .reduce((catalogue, { payload }) => applyEdit(catalogue, payload), saved);

/** The catalogue as she sees it now, for code outside React. */
export const currentCatalogue = () => withEdits(useSavedCatalogue.getState(), outbox.items().filter(isStallItem));

// A product that has not changed stays the same object, so that its row is not drawn again.
const completed = new WeakMap();
const complete = (product, currency) => {
  if (!completed.has(product)) completed.set(product, { ...PRODUCT_DEFAULTS, ...product, currency });
  return completed.get(product);
};

/**
 * A query of `{stall, products, isLive}` with the unsent edits laid over it. `stall` is null for someone who has none,
 * and `isLive` says that the server has it.
 */
export const useMyStall = ({ enabled } = {}) => {
  const mayHaveOne = useMe()?.roles.includes('seller');
  const saved = useSavedCatalogue();
  const items = useOutboxItems(isStallItem);
  const query = useResource(['catalogue', 'market'], '/me/stall', { queryFn: syncCatalogue, persist: false, enabled });

  const data = useMemo(() => {
    const { stall, products } = withEdits(saved, items);
    if (!stall) return saved.since || !mayHaveOne ? { stall, products: [], isLive: false } : undefined;
    return { stall, products: products.map((each) => complete(each, stall.currency)), isLive: Boolean(saved.stall) };
  }, [saved, items, mayHaveOne]);
  return { ...query, data };
};

/** Costs no request: until My stall has been opened on this phone, the seller role stands for a stall. */
export const useHasStall = () => {
  const isSeller = Boolean(useMe()?.roles.includes('seller'));
  const isOpening = useOutboxItems((item) => isStallItem(item) && item.payload.type === 'open').length > 0;
  return useSavedCatalogue(({ stall, since }) => Boolean(stall) || isOpening || (isSeller && !since));
};

/** The edits that have not reached the server: `waiting` and `failed` outbox items, and what to do about the latter. */
export const useUnsentEdits = () => {
  const items = useOutboxItems(isStallItem);
  const failed = items.filter(hasFailed);
  return {
    waiting: items.filter(({ status }) => status === 'sending'),
    failed,
    retry: () => outbox.retryAll(isStallItem),
    discard: () => Promise.all(failed.map(({ id }) => outbox.discard(id))),
  };
};
