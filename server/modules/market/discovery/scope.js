import { sql } from 'kysely';
import { distanceKm, toCartesian } from '../../../../domain/geo.js';
import { localClock } from '../../../../domain/opening-hours.js';
import { presentStall } from '../present.js';

// A scope is what the buyer chose: `{country, category?, openNow?, pin?, sort}`.

/** `isOpenNow` of domain/opening-hours.js, as SQL. */
const isOpenAt = ({ weekday, minute }) => sql`stalls.is_open AND CASE
  WHEN open_days IS NULL THEN true
  WHEN opens_minute < closes_minute THEN ${weekday} = ANY(open_days) AND ${minute} >= opens_minute AND ${minute} < closes_minute
  WHEN ${minute} >= opens_minute THEN ${weekday} = ANY(open_days)
  ELSE ${minute} < closes_minute AND ${weekday - 1 || 7} = ANY(open_days) END`;

/** `isAvailable` of domain/products.js, as SQL. */
export const isOnSale = sql`NOT products.is_archived AND NOT products.is_sold_out AND products.stock IS DISTINCT FROM 0`;

export const stallsIn = (ctx, { country, category, openNow }) =>
  ctx.db
    .selectFrom('stalls')
    .where(sql`stalls.is_listed`)
    .where('stalls.country', '=', country)
    .$if(Boolean(category), (query) => query.where('stalls.category', '=', category))
    .$if(Boolean(openNow), (query) => query.where(isOpenAt(localClock(ctx.clock.now(), country))));

function distanceTo(pin) {
  const point = toCartesian(pin);
  return sql`stalls.spot <-> ${`(${point.map((value) => value / Math.hypot(...point))})`}::cube`;
}

/**
 * The ids of one page of `query`: by rating, then count, then distance; or nearest first. `within` orders the rows of
 * one stall. Only ids are sorted, since thousands of unrated stalls may tie.
 */
export function pageOfIds(query, { pin, sort }, { offset = 0, limit, within = sql`stalls.id` }) {
  if (sort === 'rating') {
    const order = [
      sql`stalls.rating_tenths DESC, stalls.rating_count DESC`,
      pin && distanceTo(pin),
      sql`stalls.id`,
      within,
    ];
    return query
      .orderBy(sql.join(order.filter(Boolean)))
      .offset(offset)
      .limit(limit);
  }
  // Before version 17, PostgreSQL walks the index of pins only when nothing else is in the order, so ties are settled outside.
  const placed = query
    .select([distanceTo(pin).as('distance'), 'stalls.id as stall', within.as('place')])
    .orderBy('distance')
    .fetch(offset + limit, 'with ties');
  return sql`SELECT id FROM ${placed} nearest
    ORDER BY distance, stall, place OFFSET ${offset} LIMIT ${limit}`;
}

export const presentNear = (row, pin) => Object.assign(presentStall(row), pin && { distanceKm: distanceKm(pin, row) });
