import { sql } from 'kysely';
import { DISCOVERY_LIMITS } from '../../../domain/limits/discovery.js';
import { takeTurns } from '../../../domain/promotion.js';
import { pageByOffset } from '../../core/paging.js';
import { badField, notFound } from '../../core/refusal.js';
import { findUserBy } from '../accounts/users.js';
import { isWithin, nearestPage, presentPrivatePin, readWhereabouts } from '../places/nearest.js';
import { presentProvider, readProvider } from './providers.js';

const COLUMNS = [
  ...['id', 'providerId', 'title', 'category', 'description', 'priceFromMinor', 'country', 'currency', 'area'],
  ...['lat', 'lng', 'gridLat', 'gridLng', 'promotedUntil', 'isListed', 'isArchived'],
].map((column) => `services.${column}`);

const withProviders = (query) =>
  query
    .innerJoin('providers', 'providers.userId', 'services.providerId')
    .innerJoin('users', 'users.id', 'services.providerId')
    .select([...COLUMNS, 'verification', 'ratingSum', 'ratingCount', 'users.name', 'users.photoUrl']);

function present(row, user, from) {
  const isOwner = row.providerId === user.id;
  const provider = presentProvider({ ...row, userId: row.providerId }, isOwner);
  return { ...row, ...presentPrivatePin(row, { isOwner, from }), provider };
}

export async function getService(ctx, user, id) {
  const row = await withProviders(ctx.db.selectFrom('services')).where('services.id', '=', id).executeTakeFirst();
  if (!row || row.isArchived || !(row.isListed || row.providerId === user.id)) throw notFound('service_not_found');
  return present(row, user);
}

/** A provider with their services. One who is blocked or gone is shown to nobody else. */
export async function getProviderPage(ctx, user, userId) {
  const isOwner = userId === user.id;
  const person = isOwner ? user : await findUserBy(ctx, 'id', userId);
  if (!isOwner && (!person?.roles.includes('provider') || person.isBlocked)) throw notFound('provider_not_found');
  const services = await withProviders(ctx.db.selectFrom('services'))
    .where('providerId', '=', userId)
    .where('isArchived', '=', false)
    .orderBy('services.createdAt')
    .execute();
  return {
    ...presentProvider(await readProvider(ctx, userId), isOwner),
    name: person.name,
    photoUrl: person.photoUrl,
    services: services.map((row) => present(row, user)),
  };
}

function scopeOf(ctx, user, query, column) {
  const { country, pin, centre } = readWhereabouts(user, query);
  if (!country) throw badField('country', 'place_needs_country');
  const services = ctx.db
    .selectFrom('services')
    .where(sql`is_listed`)
    .where('country', '=', country)
    .$if(Boolean(query.category), (all) => all.where('category', '=', query.category))
    .$if(Boolean(query.withinKm), (all) => all.where(isWithin(pin, query.withinKm, column)));
  async function load(chosen, window) {
    const page = ctx.db
      .selectFrom(nearestPage(chosen, centre, { ...window, column }))
      .innerJoin('services', 'services.id', 'page.id');
    return (await withProviders(page).orderBy('page.place').execute()).map((row) => present(row, user, pin));
  }
  return { services, load };
}

/** Verified first, then by rating, then by distance: see `ranked_spot` in the migration. */
export function listServices(ctx, user, query) {
  const { services, load } = scopeOf(ctx, user, query, 'rankedSpot');
  return pageByOffset(query, (window) => load(services, window));
}

export async function listPromotedServices(ctx, user, query) {
  const now = ctx.clock.now();
  const { services, load } = scopeOf(ctx, user, query, 'spot');
  const pool = await load(services.where('promotedUntil', '>', now), { limit: DISCOVERY_LIMITS.promotedPool });
  return { items: takeTurns(pool, now), next: null };
}
