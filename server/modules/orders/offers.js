import { chatLink } from '../../../domain/chat/messages.js';
import { HOUR, later } from '../../../domain/durations.js';
import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { LIVE_OFFER_STATUSES, OFFER_STEPS, offerStatusAt } from '../../../domain/orders/offers.js';
import { sideOf } from '../../../domain/orders/steps.js';
import { itemsTotal } from '../../../domain/orders/totals.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { badField, conflict, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { openDirectChat } from '../chat/conversations.js';
import { postMessage } from '../chat/log.js';
import { requireUnblockedMember } from '../chat/members.js';
import { checkSupply, priceLines } from '../market/stock.js';
import { notify } from '../notifications/notify.js';
import { offerCard, reviseCardOf } from './cards.js';
import { checkBounds, snapshotOf } from './lines.js';
import { involving } from './record.js';

const OFFERS_PER_SWEEP = 2000;

const selectOffer = (ctx, id) => ctx.db.selectFrom('offers').selectAll().where('id', '=', id);
const otherSideOf = (offer, userId) => (userId === offer.buyerId ? offer.sellerId : offer.buyerId);
const expiryIn = (ctx, hours) => later(ctx.clock.now(), hours * HOUR);

async function findOwn(query, user) {
  const offer = await query.executeTakeFirst();
  if (!offer || !sideOf(offer, user.id)) throw notFound('offer_not_found');
  return offer;
}

const presentOffer = (ctx, offer) => ({
  ...offer,
  status: offerStatusAt(offer, ctx.clock.now()),
  totalMinor: itemsTotal(offer.items),
});

export const getOffer = async (ctx, user, id) => presentOffer(ctx, await findOwn(selectOffer(ctx, id), user));

async function saveOffer(ctx, offer, changes) {
  await ctx.db.updateTable('offers').set(changes).where('id', '=', offer.id).execute();
  const saved = { ...offer, ...changes };
  await reviseCardOf(ctx, offer, saved, offerCard);
  await announceChange(ctx, [offer.buyerId, offer.sellerId], 'offers', offer.id);
  return saved;
}

const alertOtherSide = (ctx, user, offer, code) =>
  notify(ctx, [otherSideOf(offer, user.id)], {
    module: 'market',
    kind: 'offer',
    code,
    params: { name: user.name, amountMinor: itemsTotal(offer.items), currency: offer.currency },
    link: chatLink(offer.conversationId),
  });

function requireOfferStep(ctx, user, offer, step) {
  const from = OFFER_STEPS[step][sideOf(offer, user.id)];
  const status = offerStatusAt(offer, ctx.clock.now());
  if (!from) throw forbidden('not_your_step');
  if (status === 'expired') throw conflict('offer_expired');
  if (status !== from) throw conflict(status === 'ordered' ? 'offer_used' : 'offer_not_open');
}

const lockOwn = (ctx, user, id) => findOwn(selectOffer(ctx, id).forNoKeyUpdate(), user);

async function moveOffer(ctx, user, offer, step, changes) {
  requireOfferStep(ctx, user, offer, step);
  return saveOffer(ctx, offer, { ...changes, status: OFFER_STEPS[step].to });
}

/** Uses up an offer, inside the transaction that places its order. */
export const redeemOffer = async (ctx, user, id, orderId) =>
  moveOffer(ctx, user, await lockOwn(ctx, user, id), 'order', { orderId });

/** `step` is `accept`, `decline` or `withdraw`. Taking it again changes nothing. */
export const answerOffer = (ctx, user, id, step) =>
  inTransaction(ctx, async (ctx) => {
    const offer = await lockOwn(ctx, user, id);
    const isRepeat = offer.status === OFFER_STEPS[step].to && OFFER_STEPS[step][sideOf(offer, user.id)];
    if (isRepeat) return presentOffer(ctx, offer);
    const changes = step === 'accept' && { expiresAt: expiryIn(ctx, ORDER_LIMITS.offerHours) };
    const answered = await moveOffer(ctx, user, offer, step, changes);
    if (step !== 'withdraw') await alertOtherSide(ctx, user, offer, `offer_${step}`);
    return presentOffer(ctx, answered);
  });

async function draftOffer(ctx, user, { buyerId = user.id, items: wanted, note = '', hours }) {
  const { stall, lines } = await priceLines(ctx, wanted);
  if (buyerId === stall.ownerId) throw forbidden('own_stall');
  if (user.id !== buyerId && user.id !== stall.ownerId) throw forbidden('stall_not_yours');
  if (lines.length < wanted.length) throw badField('items', 'field_invalid', { field: 'items' });
  for (const { product, qty } of lines) checkSupply(product, qty);
  const items = lines.map((line, index) => ({
    ...snapshotOf(line),
    listPriceMinor: line.product.priceMinor,
    priceMinor: wanted[index].priceMinor,
  }));
  checkBounds(items, itemsTotal(items));
  return {
    ...{ stallId: stall.id, sellerId: stall.ownerId, buyerId, authorId: user.id, items, currency: stall.currency },
    note: note.trim(),
    status: user.id === buyerId ? 'asked' : 'open',
    expiresAt: expiryIn(ctx, hours),
    createdAt: ctx.clock.now(),
  };
}

/** A buyer names a price, or a seller makes an offer to `buyerId`. Either may answer the other's with `replacesId`. */
export async function makeOffer(ctx, user, { id, replacesId, ...request }) {
  const offerId = await createOnce(ctx, { table: 'offers', id, by: { authorId: user.id } }, async (ctx, id) => {
    await ctx.limit(ORDER_LIMITS.offers, user.id);
    const offer = { id, ...(await draftOffer(ctx, user, request)) };
    offer.conversationId = await openDirectChat(ctx, user, otherSideOf(offer, user.id));
    await requireUnblockedMember(ctx, offer.conversationId, user.id);
    if (replacesId) {
      const earlier = await lockOwn(ctx, user, replacesId);
      if (earlier.buyerId !== offer.buyerId || earlier.stallId !== offer.stallId) throw notFound('offer_not_found');
      await moveOffer(ctx, user, earlier, 'counter');
    }
    offer.cardId = await postMessage(ctx, offer.conversationId, { senderId: user.id, card: offerCard(offer) });
    await ctx.db
      .insertInto('offers')
      .values({ ...offer, items: JSON.stringify(offer.items) })
      .execute();
    await alertOtherSide(ctx, user, offer, `offer_${offer.status}`);
  });
  return getOffer(ctx, user, offerId);
}

const liveOffers = (ctx) => ctx.db.selectFrom('offers').selectAll().where('status', 'in', LIVE_OFFER_STATUSES);

export async function withdrawOffersOf(ctx, user) {
  const own = liveOffers(ctx).where(involving(user));
  for (const offer of await own.forNoKeyUpdate().execute()) await saveOffer(ctx, offer, { status: 'withdrawn' });
}

export async function eraseOfferNotesOf(ctx, user) {
  const noted = ctx.db.selectFrom('offers').selectAll().where('authorId', '=', user.id).where('note', '<>', '');
  for (const offer of await noted.where(involving(user)).execute()) await saveOffer(ctx, offer, { note: '' });
}

export async function expireOffers(ctx) {
  const due = (ctx) => liveOffers(ctx).where('expiresAt', '<=', ctx.clock.now());
  for (const { id } of await due(ctx).limit(OFFERS_PER_SWEEP).execute()) {
    await inTransaction(ctx, async (ctx) => {
      const offer = await due(ctx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
      if (offer) await saveOffer(ctx, offer, { status: 'expired' });
    });
  }
}
