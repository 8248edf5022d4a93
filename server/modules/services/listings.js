import { countryPack } from '../../../domain/countries.js';
import { SERVICE_LIMITS } from '../../../domain/limits/services.js';
import { countryOfPhone } from '../../../domain/phone.js';
import { isPromoted } from '../../../domain/products.js';
import { promotionEnd } from '../../../domain/promotion.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { requireServed } from '../../core/http/served-countries.js';
import { badField, conflict, forbidden } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { privatePinColumns } from '../places/nearest.js';
import { getService } from './directory.js';
import { becomeProvider, lockProvider, standingOf } from './providers.js';

export const ARCHIVED = { isArchived: true, isListed: false, promotedUntil: null };

export const servicesOf = (ctx, userId) => ctx.db.updateTable('services').where('providerId', '=', userId);

async function columnsOf(ctx, user, before, { promoted, ...changes }) {
  const after = { ...before, ...changes };
  const columns = { ...changes, title: after.title.trim(), ...privatePinColumns(after) };
  const now = ctx.clock.now();
  // Asking again does not lengthen a promotion, and a new one takes the place of the provider's other.
  if (promoted === undefined || promoted === isPromoted(before, now)) return columns;
  await servicesOf(ctx, user.id).set({ promotedUntil: null }).execute();
  return { ...columns, promotedUntil: promoted ? promotionEnd(now) : null };
}

async function checkRoom(ctx, user) {
  const own = ctx.db.selectFrom('services').select('id').where('providerId', '=', user.id);
  const limit = SERVICE_LIMITS.servicesPerProvider;
  if ((await own.where('isArchived', '=', false).execute()).length >= limit)
    throw conflict('too_many_services', { limit });
}

export async function addService(ctx, user, { id, ...fields }) {
  const pack = countryPack(user.country ?? (user.phone && countryOfPhone(user.phone)));
  if (!pack) throw badField('country', 'place_needs_country');
  requireServed(ctx, pack.code);
  const serviceId = await createOnce(ctx, { table: 'services', id, by: { providerId: user.id } }, async (ctx, id) => {
    const standing = standingOf(await becomeProvider(ctx, user));
    await checkRoom(ctx, user);
    const fixed = { id, providerId: user.id, country: pack.code, currency: pack.currency, createdAt: ctx.clock.now() };
    const columns = await columnsOf(ctx, user, {}, fields);
    await ctx.db
      .insertInto('services')
      .values({ ...columns, ...fixed, standing })
      .execute();
    await announceChange(ctx, [user.id], 'services');
  });
  return getService(ctx, user, serviceId);
}

const changeOwnService = (ctx, user, id, columnsFor) =>
  inTransaction(ctx, async (ctx) => {
    await lockProvider(ctx, user.id);
    const service = await getService(ctx, user, id);
    if (service.providerId !== user.id) throw forbidden('service_not_yours');
    const columns = await columnsFor(ctx, service);
    await servicesOf(ctx, user.id).where('id', '=', id).set(columns).execute();
    await announceChange(ctx, [user.id], 'services');
  });

export async function updateService(ctx, user, id, changes) {
  await changeOwnService(ctx, user, id, (ctx, service) => columnsOf(ctx, user, service, changes));
  return getService(ctx, user, id);
}

/** The row stays for the bookings that name it. */
export const archiveService = (ctx, user, id) => changeOwnService(ctx, user, id, () => ARCHIVED);
