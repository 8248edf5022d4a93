import { DAY, later } from '../../../domain/durations.js';
import { MARKET_LIMITS } from '../../../domain/limits/market.js';
import { arePricesCheckedToday } from '../../../domain/opening-hours.js';
import { ApiError } from '../helpers/api-error';
import { newId } from '../helpers/ids';
import { dropKeptFile, keepFile } from '../repository/files';
import { useStallDrafts } from '../repository/my-stall';
import { currentUser } from '../repository/session';
import { currentCatalogue } from './my-stall';
import { queueEdit, queuePhotos } from './stall-sync';

// Everything here works offline. Each resolves when its edit is stored on the phone, and rejects if it cannot be.

const isEmpty = (fields) => Object.keys(fields).length === 0;

export const changeStall = async ({ photoUrl, ...fields }) => {
  if (!isEmpty(fields)) await queueEdit({ type: 'stall', fields });
  if (photoUrl === undefined) return;
  await queuePhotos(photoUrl ? [photoUrl] : [], ([photo = null]) => ({ type: 'stall', fields: { photoUrl: photo } }));
};

export const saveSetupDraft = (changes) =>
  useStallDrafts.setState(({ setup }) => ({ setup: { ...setup, ...changes } }));

/** The picker's own file may be gone after a restart, so the draft keeps a copy. Null removes the photo. */
export const saveSetupPhoto = async (uri) => {
  const before = useStallDrafts.getState().setup?.photoUrl;
  saveSetupDraft({ photoUrl: uri && (await keepFile(uri)) });
  if (before) await dropKeptFile(before);
};

export const openStall = async (fields) => {
  // The first of two quick taps has already opened it.
  if (currentCatalogue().stall) return;
  const { id: ownerId, country } = currentUser();
  const photoUrl = useStallDrafts.getState().setup?.photoUrl;
  // Setup does not ask about delivery, so it must not promise any.
  await queueEdit({ type: 'open', fields: { ...fields, id: newId(), ownerId, country, offersDelivery: false } });
  if (photoUrl) await changeStall({ photoUrl });
  await saveSetupPhoto(null);
  useStallDrafts.setState({ setup: null });
};

export const markPricesChecked = async () => {
  const now = new Date();
  if (!arePricesCheckedToday(currentCatalogue().stall, now)) await changeStall({ pricesCheckedAt: now.toISOString() });
};

export const changeProduct = async (productId, { photoUrls, ...fields }) => {
  if (!isEmpty(fields)) await queueEdit({ type: 'product', productId, fields });
  if (fields.priceMinor) await markPricesChecked();
  if (photoUrls)
    await queuePhotos(photoUrls, (photos) => ({ type: 'product', productId, fields: { photoUrls: photos } }));
};

const checkRoomFor = (count) => {
  const max = MARKET_LIMITS.productsPerStall;
  const onSale = currentCatalogue().products.filter(({ isArchived }) => !isArchived);
  if (onSale.length + count > max) throw new ApiError({ code: 'stall_full', params: { max } });
};

export const addProduct = async (productId, { photoUrls, ...fields }) => {
  checkRoomFor(1);
  await queueEdit({ type: 'add', productId, fields });
  if (photoUrls.length) await changeProduct(productId, { photoUrls });
};

export const stepStock = (productId, by) => queueEdit({ type: 'step', productId, by });

export const promoteProduct = (productId) =>
  queueEdit({ type: 'promote', productId, until: later(new Date(), MARKET_LIMITS.promotionDays * DAY).toISOString() });

export const endPromotion = (productId) => queueEdit({ type: 'promote', productId, until: null });

/** Saves reviewed entries, `{product, match?}`, in parts small enough for a weak signal. */
export const savePriceList = async (entries) => {
  checkRoomFor(entries.filter(({ match }) => !match || match.isArchived).length);
  const rows = entries.map(({ product, match }) => ({ ...product, id: match?.id ?? newId() }));
  const { rowsPerRequest } = MARKET_LIMITS;
  for (let start = 0; start < rows.length; start += rowsPerRequest) {
    await queueEdit({
      type: 'list',
      rows: rows.slice(start, start + rowsPerRequest),
      before: start,
      total: rows.length,
    });
  }
  await markPricesChecked();
};
