import { sql } from 'kysely';
import { countryPack } from '../../../domain/countries.js';
import { countryOfPhone } from '../../../domain/phone.js';
import { STALL_DEFAULTS } from '../../../domain/stalls.js';
import { findById } from '../../core/database/by-id.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { requireServed } from '../../core/http/served-countries.js';
import { badField, conflict, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { addRole } from '../accounts/roles.js';
import { attachMedia } from '../media/access.js';
import { presentStall } from './present.js';
import { searchTextOf } from './search-text.js';

/** Listed or not, and with its private fields. */
export async function findStall(ctx, id) {
  const row = await findById(ctx, 'stalls', id);
  return row && presentStall(row);
}

export async function findStallOf(ctx, userId) {
  const row = await ctx.db.selectFrom('stalls').selectAll().where('ownerId', '=', userId).executeTakeFirst();
  return row && presentStall(row);
}

export const canSeeStall = (user, stall) => Boolean(stall) && (stall.isListed || stall.ownerId === user?.id);

export async function getStall(ctx, user, id) {
  const stall = await findStall(ctx, id);
  if (!canSeeStall(user, stall)) throw notFound('stall_not_found');
  return stall;
}

export async function getOwnStall(ctx, user, id) {
  const stall = await getStall(ctx, user, id);
  if (stall.ownerId !== user.id) throw forbidden('stall_not_yours');
  return stall;
}

/** Makes a seller's own changes take turns. Sales do not wait for it. */
export const lockSeller = (ctx, userId) => lockKey(ctx, `seller:${userId}`);

const announceStall = (ctx, stall) => announceChange(ctx, [stall.ownerId], 'market');

/** Under a name of its own, so that a step in stock does not make the seller's phone fetch the whole Market again. */
export const announceProducts = (ctx, stall) => announceChange(ctx, [stall.ownerId], 'catalogue');

/** The columns that `changes` set, given the stall as it stood. */
async function columnsOf(ctx, user, before, { hours, ...changes }) {
  const after = { ...before, ...changes };
  if (!after.offersPickup && !after.offersDelivery) throw badField('offersPickup', 'stall_needs_handover');
  if (after.photoUrl && after.photoUrl !== before.photoUrl) {
    await attachMedia(ctx, user, after.photoUrl, { purpose: 'public' });
  }
  return {
    ...changes,
    ...(after.category !== 'artist' && { linkedFrameMakerIds: [] }),
    name: after.name.trim(),
    searchText: searchTextOf(`${after.name} ${after.landmark}`),
    ...(hours !== undefined && {
      openDays: hours && [...new Set(hours.days)].sort(),
      opensMinute: hours && hours.opens,
      closesMinute: hours && hours.closes,
    }),
    // The phone says when, since it may have been offline for a day. Its clock may also run fast.
    ...(changes.pricesCheckedAt && {
      pricesCheckedAt: new Date(Math.min(Date.parse(changes.pricesCheckedAt) || 0, ctx.clock.now())),
    }),
  };
}

export async function openStall(ctx, user, { id, country: chosen, ...fields }) {
  const pack = countryPack(chosen ?? user.country ?? (user.phone && countryOfPhone(user.phone)));
  if (!pack) throw badField('country', 'stall_needs_country');
  requireServed(ctx, pack.code);
  const stallId = await createOnce(ctx, { table: 'stalls', id, by: { ownerId: user.id } }, async (ctx, id) => {
    await lockSeller(ctx, user.id);
    if (await findStallOf(ctx, user.id)) throw conflict('stall_exists');
    const columns = await columnsOf(ctx, user, STALL_DEFAULTS, fields);
    const fixed = { id, ownerId: user.id, country: pack.code, currency: pack.currency, createdAt: ctx.clock.now() };
    await ctx.db
      .insertInto('stalls')
      .values({ ...columns, ...fixed })
      .execute();
    await addRole(ctx, user, 'seller');
    await announceStall(ctx, fixed);
  });
  return findStall(ctx, stallId);
}

export const updateStall = (ctx, user, id, changes) =>
  inTransaction(ctx, async (ctx) => {
    await lockSeller(ctx, user.id);
    const stall = await getOwnStall(ctx, user, id);
    return setStallColumns(ctx, stall, await columnsOf(ctx, user, stall, changes));
  });

export const linking = (frameMakerId) => sql`linked_frame_maker_ids @> ARRAY[${frameMakerId}::uuid]`;

const leaveGalleries = (ctx, { id }) =>
  ctx.db
    .updateTable('stalls')
    .set({ linkedFrameMakerIds: sql`array_remove(linked_frame_maker_ids, ${id}::uuid)` })
    .where(linking(id))
    .execute();

export async function setStallColumns(ctx, stall, columns) {
  const row = await ctx.db
    .updateTable('stalls')
    .set(columns)
    .where('id', '=', stall.id)
    .returningAll()
    .executeTakeFirst();
  if (stall.category === 'frame_maker' && (row.category !== stall.category || row.isRemoved))
    await leaveGalleries(ctx, row);
  await announceStall(ctx, stall);
  return presentStall(row);
}
