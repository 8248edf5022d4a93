import { sql } from 'kysely';
import { DAY, earlier, HOUR, later } from '../../../domain/durations.js';
import { FIREPLACE_LIMITS } from '../../../domain/limits/fireplace.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { pageByTime } from '../../core/paging.js';
import { badField, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { admitPosting } from '../moderation/posting.js';
import { findVideo, isPublic } from './videos.js';

const { eventHours, eventDaysAhead } = FIREPLACE_LIMITS;

/** A video or a stall that others can no longer see is left out. */
const selectEvents = (ctx) =>
  ctx.db
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.organizerId')
    .leftJoin('videos', (join) => join.onRef('videos.id', '=', 'events.videoId').on('videos.status', '=', 'visible'))
    .leftJoin('stalls', (join) => join.onRef('stalls.id', '=', 'events.stallId').on('stalls.isListed', '=', true))
    .select(['events.id', 'events.title', 'startsAt', 'place', 'organizerId', 'users.name as organizerName'])
    .select(['videos.id as videoId', 'videos.thumbUrl', 'stalls.id as stallId', 'stalls.name as stallName'])
    .select(sql`events.status = 'cancelled'`.as('isCancelled'))
    .where('events.status', '!=', 'removed')
    .where('users.isBlocked', '=', false);

const findEvent = (ctx, id) => selectEvents(ctx).where('events.id', '=', id).executeTakeFirst();

async function getEvent(ctx, id) {
  const event = await findEvent(ctx, id);
  if (!event) throw notFound();
  return event;
}

const setStatus = (ctx, id, status) => ctx.db.updateTable('events').set({ status }).where('id', '=', id).execute();

/** Soonest first. A cancelled one stays until its date, so that nobody travels to it. */
export function listEvents(ctx, user, paging) {
  const query = selectEvents(ctx)
    .where('events.country', '=', user.country)
    .where('startsAt', '>', earlier(ctx.clock.now(), eventHours * HOUR));
  return pageByTime(query, paging, { table: 'events', column: 'startsAt', order: 'asc' });
}

async function checkLinks(ctx, user, { videoId, stallId }) {
  const video = videoId && (await findVideo(ctx, user, videoId));
  if (videoId && !(video?.uploaderId === user.id && isPublic(video))) throw badField('videoId', 'video_not_yours');
  if (!stallId) return;
  const stall = await ctx.db.selectFrom('stalls').select('id').where('ownerId', '=', user.id).executeTakeFirst();
  if (stall?.id !== stallId) throw badField('stallId', 'event_stall_not_yours');
}

export async function addEvent(ctx, user, { id, title, place, startsAt: written, ...links }) {
  const eventId = await createOnce(ctx, { table: 'events', id, by: { organizerId: user.id } }, async (ctx, id) => {
    const [now, startsAt] = [ctx.clock.now(), new Date(written)];
    await admitPosting(ctx, user, { text: `${title} ${place}` });
    if (!(startsAt > now)) throw badField('startsAt', 'event_in_past');
    if (startsAt > later(now, eventDaysAhead * DAY)) throw badField('startsAt', 'event_too_far');
    await checkLinks(ctx, user, links);
    const row = { ...links, id, title: title.trim(), place: place.trim(), startsAt };
    await ctx.db
      .insertInto('events')
      .values({ ...row, organizerId: user.id, country: user.country, createdAt: now })
      .execute();
    await announceChange(ctx, [user.id], 'fireplace');
  });
  return getEvent(ctx, eventId);
}

export async function cancelEvent(ctx, user, id) {
  if ((await getEvent(ctx, id)).organizerId !== user.id) throw forbidden('event_not_yours');
  await setStatus(ctx, id, 'cancelled');
  await announceChange(ctx, [user.id], 'fireplace');
  return getEvent(ctx, id);
}

export const reportedEvent = {
  async find(ctx, id) {
    const event = await findEvent(ctx, id);
    return event && { authorId: event.organizerId, preview: { title: event.title, text: event.place } };
  },
  uphold: (ctx, id) => setStatus(ctx, id, 'removed'),
};
