import { sql } from 'kysely';
import { countryPack } from '../../../domain/countries.js';
import { addDays, startOfDay, todayIn, weekdayOf } from '../../../domain/dates.js';
import { notFound } from '../../core/refusal.js';
import { findStallOf } from '../market/stalls.js';
import { inGroup } from './read.js';

const BEST_SELLERS = 5;

const tradeSince = (ctx, sellerId, since) =>
  ctx.db
    .selectFrom('orders')
    .where('sellerId', '=', sellerId)
    .where('announcedAt', 'is not', null)
    .where(sql`greatest(announced_at, paid_at)`, '>=', since)
    .where('status', '<>', 'cancelled');

/** An order counts on the day that the seller got it, and its money on the day that it was paid. */
async function totalsSince(ctx, sellerId, since) {
  const taken = (method) =>
    sql`coalesce(sum(total_minor) FILTER (WHERE paid_at >= ${since} AND payment_method = ${method}), 0)`;
  const totals = await tradeSince(ctx, sellerId, since)
    .select([
      sql`count(*) FILTER (WHERE announced_at >= ${since})`.as('orders'),
      taken('gateway').as('gatewayMinor'),
      taken('direct').as('directMinor'),
    ])
    .executeTakeFirst();
  return { ...totals, takingsMinor: totals.gatewayMinor + totals.directMinor };
}

const bestSellersSince = (ctx, sellerId, since) =>
  tradeSince(ctx, sellerId, since)
    .where('announcedAt', '>=', since)
    .crossJoinLateral(sql`jsonb_array_elements(items)`.as('item'))
    .select([
      sql`item->>'productId'`.as('productId'),
      sql`max(item->>'title')`.as('title'),
      sql`sum((item->'qty')::int)`.as('qty'),
      sql`sum((item->'qty')::int * (item->'priceMinor')::bigint)`.as('takingsMinor'),
    ])
    .where(sql`(item->'qty')::int`, '>', 0)
    .groupBy('productId')
    .orderBy('qty', 'desc')
    .orderBy('takingsMinor', 'desc')
    .limit(BEST_SELLERS)
    .execute();

function countOpenOrders(ctx, sellerId) {
  const count = (eb, group) => eb.fn.countAll().filterWhere(inGroup(group));
  return ctx.db
    .selectFrom('orders')
    .select((eb) => [count(eb, 'new').as('waiting'), count(eb, 'active').as('open')])
    .where('sellerId', '=', sellerId)
    .where(sql`status NOT IN ('completed', 'cancelled')`)
    .executeTakeFirst();
}

/** Today, and the week since Monday, in the stall's time zone. */
export async function summarizeTrade(ctx, user) {
  const stall = await findStallOf(ctx, user.id);
  if (!stall) throw notFound('stall_not_found');
  const { timeZone } = countryPack(stall.country);
  const date = todayIn(timeZone, ctx.clock.now());
  const monday = startOfDay(addDays(date, -((weekdayOf(date) + 6) % 7)), timeZone);
  const [counts, today, week, bestSellers] = await Promise.all([
    countOpenOrders(ctx, user.id),
    totalsSince(ctx, user.id, startOfDay(date, timeZone)),
    totalsSince(ctx, user.id, monday),
    bestSellersSince(ctx, user.id, monday),
  ]);
  return { currency: stall.currency, ...counts, today, week, bestSellers };
}
