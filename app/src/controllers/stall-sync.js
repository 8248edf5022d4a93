import { mergeEdits } from '../../../domain/catalogue-edits.js';
import { ApiError } from '../helpers/api-error';
import { useConnection } from '../repository/connection';
import { isKeptFile, keptFileUri } from '../repository/files';
import { compactProduct, keepEdit, useSavedCatalogue } from '../repository/my-stall';
import { api } from './client';
import { outbox, registerKind } from './outbox';
import { queryClient, refresh } from './queries';

// Edits go in order, in one lane. Photos have their own, so that a slow upload never holds up a price.
const EDITS = 'stall';
const PHOTOS = 'stall-photos';

export const isStallItem = ({ kind }) => kind === EDITS || kind === PHOTOS;
const isWaitingEdit = ({ kind, status }) => kind === EDITS && status === 'sending';

let editsSent = 0;
const uploadedUrls = new Map();

/** All the products, though only those that changed are fetched, unless the two sides no longer count the same. */
const fetchCatalogue = async () => {
  const { since, products: saved } = useSavedCatalogue.getState();
  const answer = await api.get('/me/stall', { since: since ?? undefined });
  const listed = [...saved.filter(({ isUnconfirmed }) => !isUnconfirmed), ...answer.products.map(compactProduct)];
  const products = [...new Map(listed.map((product) => [product.id, product])).values()];
  if (products.length === answer.total) return { stall: answer.stall, since: answer.since, products };
  const whole = await api.get('/me/stall');
  return { stall: whole.stall, since: whole.since, products: whole.products.map(compactProduct) };
};

/** An answer that crossed an edit may or may not include it, so it is dropped. Sending the last edit asks again. */
export const syncCatalogue = async () => {
  const sentBefore = editsSent;
  const isSettled = () =>
    !useSavedCatalogue.getState().stall || (editsSent === sentBefore && !outbox.items().some(isWaitingEdit));
  if (!isSettled()) return null;
  const answer = await fetchCatalogue();
  if (isSettled()) useSavedCatalogue.setState(answer);
  return null;
};

const stallPath = () => {
  const { stall } = useSavedCatalogue.getState();
  if (!stall) throw new ApiError({ code: 'stall_not_opened', permanent: true });
  return `/stalls/${stall.id}`;
};

const REQUESTS = {
  open: ({ fields }) =>
    api.post('/stalls', fields).catch(async (error) => {
      // She opened one on another phone. What she has stocked here goes to that one.
      if (error.code === 'stall_exists') useSavedCatalogue.setState(await fetchCatalogue());
      throw error;
    }),
  stall: ({ fields }) => api.patch(stallPath(), fields),
  add: ({ productId, fields }) => api.post(`${stallPath()}/products`, { ...fields, id: productId }),
  list: ({ rows }, id) => api.post(`${stallPath()}/price-list`, { rows, id }),
  product: ({ productId, fields }) => api.patch(`/products/${productId}`, fields),
  step: ({ productId, by }, id) => api.post(`/products/${productId}/stock`, { by, id }),
  promote: ({ productId, until }) => api[until ? 'post' : 'delete'](`/products/${productId}/promote`),
};

const send = async (edit, { item }) => {
  await REQUESTS[edit.type](edit, item.id);
  editsSent += 1;
  for (const { uri, url } of item.files) uploadedUrls.set(uri, url);
  keepEdit(item.id, edit);
};

const catchUp = (item) => {
  if (!isStallItem(item)) return;
  // What buyers see is fetched again when she next looks at it.
  queryClient.invalidateQueries({ predicate: ({ meta }) => !!meta?.modules?.includes('market'), refetchType: 'none' });
  refresh(item.payload.type === 'open' ? 'market' : 'catalogue');
};

registerKind(EDITS, { send, merge: mergeEdits });
registerKind(PHOTOS, { send, canSend: () => useConnection.getState().online && !outbox.items().some(isWaitingEdit) });
outbox.on('sent', catchUp);
outbox.on('failed', catchUp);

/** Shows an edit at once, and resolves when it is safe on the phone. It keeps trying for as long as it takes. */
export const queueEdit = (edit) => outbox.enqueue({ kind: EDITS, lane: EDITS, payload: edit, patient: true });

// An earlier edit may own a `local:` file and will remove it, so this one takes a copy, or the address that it went to.
const sourceOf = async (uri) => uploadedUrls.get(uri) ?? (isKeptFile(uri) ? keptFileUri(uri) : uri);

/** Queues `editOf(photos)`, first uploading those of `uris` that the server does not have. */
export const queuePhotos = async (uris, editOf) => {
  const photos = (await Promise.all(uris.map(sourceOf))).filter(Boolean);
  const files = photos.filter((uri) => !uri.startsWith('/')).map((uri) => ({ uri, purpose: 'public' }));
  return outbox.enqueue({ kind: PHOTOS, lane: PHOTOS, payload: editOf(photos), files, patient: true });
};
