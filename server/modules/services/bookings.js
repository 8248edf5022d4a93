import { randomUUID } from 'node:crypto';
import { chatLink } from '../../../domain/chat/messages.js';
import { SERVICE_LIMITS } from '../../../domain/limits/services.js';
import {
  BOOKING_STEPS,
  bookingSideOf,
  OPEN_BOOKING_STATUSES,
  stepProblem,
  timeProblem,
} from '../../../domain/services.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { pageByTime } from '../../core/paging.js';
import { badField, badRequest, conflict, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { whoBlocks } from '../accounts/people.js';
import { personOf } from '../accounts/users.js';
import { openDirectChat } from '../chat/conversations.js';
import { postMessage, reviseMessage } from '../chat/log.js';
import { notify } from '../notifications/notify.js';
import { getService } from './directory.js';
import { addProviderRating } from './providers.js';

export const selectBookings = (ctx) =>
  ctx.db
    .selectFrom('bookings')
    .selectAll()
    .select([personOf('bookings.customerId').as('customer'), personOf('bookings.providerId').as('provider')]);

const lockBooking = (ctx, id) => selectBookings(ctx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

// The card holds what it shows, so a chat needs no request for it. Chat refuses this type from users.
const cardOf = ({ id, customerId, providerId, title, note, scheduledAt, status, stars = null }) => ({
  type: 'booking',
  data: { id, customerId, providerId, title, note, scheduledAt, status, stars },
});

const announce = (ctx, { id, customerId, providerId }) => announceChange(ctx, [customerId, providerId], 'bookings', id);

async function saveBooking(ctx, booking, changes) {
  const saved = { ...booking, ...changes };
  await ctx.db.updateTable('bookings').set(changes).where('id', '=', booking.id).execute();
  await reviseMessage(ctx, booking.cardId, { card: cardOf(saved) });
  await announce(ctx, booking);
  return saved;
}

/** Moves a booking on, and tells the side that did not. */
export async function setStatus(ctx, booking, status, side) {
  const saved = await saveBooking(ctx, booking, { status });
  const [userId, page] = side === 'provider' ? [booking.customerId, '/bookings'] : [booking.providerId, '/provider'];
  const link = `${page}?tab=${OPEN_BOOKING_STATUSES.includes(status) ? 'open' : 'past'}`;
  const params = { name: booking[side].name, title: booking.title };
  await notify(ctx, [userId], { module: 'services', kind: 'booking_update', code: `booking.${status}`, params, link });
  return saved;
}

function requireSide(booking, user) {
  const side = booking && bookingSideOf(booking, user.id);
  if (!side) throw notFound('booking_not_found');
  return side;
}

export async function getBooking(ctx, user, id) {
  const booking = await selectBookings(ctx).where('id', '=', id).executeTakeFirst();
  requireSide(booking, user);
  return booking;
}

/** Open bookings come soonest first, and any other list latest first. */
export function listBookings(ctx, user, { as, open, ...paging }) {
  const bookings = selectBookings(ctx)
    .where(`${as}Id`, '=', user.id)
    .$if(open !== undefined, (all) => all.where('status', open ? 'in' : 'not in', OPEN_BOOKING_STATUSES));
  return pageByTime(bookings, paging, { table: 'bookings', column: 'scheduledAt', order: open ? 'asc' : 'desc' });
}

export async function requestBooking(ctx, user, { id, serviceId, scheduledAt: asked, note = '' }) {
  const bookingId = await createOnce(ctx, { table: 'bookings', id, by: { customerId: user.id } }, async (ctx, id) => {
    const { providerId, title } = await getService(ctx, user, serviceId);
    if (providerId === user.id) throw badRequest('cannot_book_self');
    const [scheduledAt, createdAt] = [new Date(asked), ctx.clock.now()];
    const problem = timeProblem(scheduledAt, createdAt);
    if (problem) throw badField('scheduledAt', problem);
    // The note lands in their chat, so a provider who has blocked this person gets no requests either.
    if ((await whoBlocks(ctx, user.id, [providerId])).length > 0) throw forbidden('cannot_message_person');
    await ctx.limit(SERVICE_LIMITS.requests, user.id);

    const conversationId = await openDirectChat(ctx, user, providerId, { isAutomatic: true });
    const booking = {
      ...{ id, customerId: user.id, providerId, serviceId, title, note: note.trim(), scheduledAt, createdAt },
      ...{ status: 'requested', conversationId, cardId: randomUUID() },
    };
    await ctx.db.insertInto('bookings').values(booking).execute();
    await postMessage(ctx, conversationId, { id: booking.cardId, senderId: user.id, card: cardOf(booking) });
    await notify(ctx, [providerId], {
      module: 'services',
      kind: 'booking_request',
      code: `booking.${booking.status}`,
      params: { name: user.name, title },
      link: chatLink(conversationId),
    });
    await announce(ctx, booking);
  });
  return getBooking(ctx, user, bookingId);
}

/** A step that has just been taken succeeds again, so that a retry is safe. */
export const takeStep = (ctx, user, id, step) =>
  inTransaction(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, id);
    const side = requireSide(booking, user);
    const { to, sides } = BOOKING_STEPS[step];
    const problem = stepProblem(step, booking, side, ctx.clock.now());
    if (!sides.includes(side)) throw forbidden(problem);
    if (booking.status === to) return booking;
    if (problem) throw conflict(problem);
    return setStatus(ctx, booking, to, side);
  });

export const ratedBookings = {
  module: 'services',
  linkTo: ({ targetId }) => `/providers/${targetId}?tab=reviews`,

  async find(ctx, id) {
    const booking = await lockBooking(ctx, id);
    if (!booking) return undefined;
    const { customerId: raterId, providerId: ownerId, status } = booking;
    return { raterId, ownerId, isCompleted: status === 'completed', targetType: 'provider', targetId: ownerId };
  },

  async rated(ctx, { sourceId, targetId, stars }) {
    await addProviderRating(ctx, targetId, stars);
    await saveBooking(ctx, await lockBooking(ctx, sourceId), { stars });
  },
};
