import { sql } from 'kysely';
import { DISCOVERY_LIMITS } from '../../../domain/limits/discovery.js';
import { FARM_LIMITS } from '../../../domain/limits/farms.js';
import { isPromoted } from '../../../domain/products.js';
import { takeTurns } from '../../../domain/promotion.js';
import { pictureFor } from '../../../domain/starter.js';
import { pageByOffset } from '../../core/paging.js';
import { notFound } from '../../core/refusal.js';
import { personOf } from '../accounts/users.js';
import { fewHits, matchesRow } from '../market/discovery/matching.js';
import { toSearchQuery } from '../market/discovery/query.js';
import { isWithin, nearestPage, presentPrivatePin, readWhereabouts } from '../places/nearest.js';

const COLUMNS = [
  ...['farms.id', 'ownerId', 'name', 'produce', 'area', 'isListed', 'promotedProduce', 'promotedUntil'],
  ...['lat', 'lng', 'gridLat', 'gridLng'],
];

function present(ctx, row, user, from) {
  const promoted = isPromoted(row, ctx.clock.now());
  const promotedProduce = promoted ? row.promotedProduce : null;
  return {
    ...row,
    ...presentPrivatePin(row, { isOwner: row.ownerId === user.id, from }),
    promoted,
    promotedProduce,
    pictureUrl: pictureFor(promotedProduce ?? row.produce[0] ?? '') ?? null,
  };
}

export async function getFarm(ctx, user, id) {
  const farms = ctx.db.selectFrom('farms').select([...COLUMNS, personOf('farms.ownerId').as('owner')]);
  const row = await farms.where('id', '=', id).executeTakeFirst();
  if (!row || !(row.isListed || row.ownerId === user.id)) throw notFound('farm_not_found');
  return present(ctx, row, user);
}

export async function farmsOf(ctx, user) {
  const own = ctx.db.selectFrom('farms').select(COLUMNS).where('ownerId', '=', user.id).orderBy('createdAt');
  return (await own.execute()).map((row) => present(ctx, row, user));
}

async function loadNearest(ctx, user, farms, { pin, centre }, window) {
  const rows = await ctx.db
    .selectFrom(nearestPage(farms, centre, window))
    .innerJoin('farms', 'farms.id', 'page.id')
    .select(COLUMNS)
    .orderBy('page.place')
    .execute();
  return rows.map((row) => present(ctx, row, user, pin));
}

const listed = (ctx) => ctx.db.selectFrom('farms').where(sql`is_listed`);

/** `q` is read as in Market, so "nyanya" finds tomatoes. A rare crop is looked up, and a common one met on the way out. */
async function grows(ctx, country, q) {
  const search = await toSearchQuery(ctx, country ?? '', q);
  const hits = search ? await fewHits(ctx, 'farms', search) : [];
  return hits ? sql`id = ANY(ARRAY(SELECT unnest(${hits}::uuid[])))` : matchesRow('farms', search);
}

export async function listFarms(ctx, user, query) {
  const where = readWhereabouts(user, query);
  const farms = query.q?.trim() ? listed(ctx).where(await grows(ctx, where.country, query.q)) : listed(ctx);
  return pageByOffset(query, (window) => loadNearest(ctx, user, farms, where, window));
}

export async function listPromotedFarms(ctx, user, query) {
  const now = ctx.clock.now();
  const where = readWhereabouts(user, query);
  const running = listed(ctx).where('promotedUntil', '>', now).where(isWithin(where.centre, FARM_LIMITS.promotedKm));
  const pool = await loadNearest(ctx, user, running, where, { limit: DISCOVERY_LIMITS.promotedPool });
  return { items: takeTurns(pool, now), next: null };
}
