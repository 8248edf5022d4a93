import { DISCOVERY_LIMITS } from '../../../../domain/limits/discovery.js';
import { countryOfPhone } from '../../../../domain/phone.js';
import { STALL_CATEGORIES } from '../../../../domain/stalls.js';
import { badField } from '../../../core/refusal.js';
import * as s from '../../../core/schema.js';
import { followAccounts } from '../../accounts/lifecycle.js';
import { country } from '../../accounts/schemas.js';
import { registerAlertKinds } from '../../notifications/kinds.js';
import { productFields, stallFields } from '../schemas.js';
import { alertFollowers, follow, followerAccounts, readFollowing, unfollow } from './follows.js';
import { searchProducts } from './product-search.js';
import { listPromoted } from './promoted.js';
import { listStalls } from './stall-list.js';

const where = { country, lat: s.latitude, lng: s.longitude };
const filters = {
  ...where,
  ...s.paging,
  q: s.text(DISCOVERY_LIMITS.queryLength),
  category: s.oneOf(STALL_CATEGORIES),
  openNow: s.boolean,
  sort: s.oneOf(['rating', 'distance']),
};

const nearStall = { ...stallFields, distanceKm: s.number };
const goods = s.array(s.record({ title: s.string, pictureUrl: s.nullable(s.string) }));
const foundProducts = s.pageOf(s.record({ ...productFields, stall: s.record(nearStall) }));
const followState = s.record({ following: s.boolean, followerCount: s.number });

function scopeOf({ user, query: { lat, lng, sort = 'rating', ...query } }) {
  const pin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  if (!pin && (sort === 'distance' || lat !== lng)) throw badField(lat === undefined ? 'lat' : 'lng', 'needs_pin');
  const country = query.country ?? user.country ?? (user.phone && countryOfPhone(user.phone));
  if (!country) throw badField('country', 'place_needs_country');
  return { ...query, country, pin, sort };
}

/** The buyer's side of the market: lists, search, promoted slots and following. */
export function startDiscovery(app, ctx) {
  registerAlertKinds(ctx, 'market', ['followed_stall']);
  followAccounts(ctx, 'followedStalls', followerAccounts);
  ctx.jobs.every('hour', 'followed-stalls', alertFollowers);

  app.get(
    '/stalls',
    s.route({
      summary: 'List or search the stalls of a country, by default the caller’s',
      query: s.object({}, { ...filters, following: s.boolean }),
      result: s.pageOf(s.record({ ...nearStall, goods })),
    }),
    (request) => listStalls(ctx, request.user, scopeOf(request)),
  );

  app.get(
    '/products',
    s.route({
      summary: 'Search the products on sale',
      query: s.object(
        {},
        { ...filters, stallId: s.id, limit: { ...s.paging.limit, default: DISCOVERY_LIMITS.productsAPage } },
      ),
      result: foundProducts,
    }),
    (request) => searchProducts(ctx, scopeOf(request)),
  );

  app.get(
    '/promoted',
    s.route({ summary: 'The promoted products whose turn it is', query: s.object({}, where), result: foundProducts }),
    async (request) => ({ items: await listPromoted(ctx, scopeOf(request)), next: null }),
  );

  const followRoutes = [
    ['get', 'Whether I follow a stall', readFollowing],
    ['put', 'Follow a stall', follow],
    ['delete', 'Stop following a stall', unfollow],
  ];
  for (const [method, summary, act] of followRoutes) {
    app[method]('/stalls/:id/follow', s.route({ summary, result: followState }), ({ user, params }) =>
      act(ctx, user, params.id),
    );
  }
}
