import { sql } from 'kysely';
import { MARKET_LIMITS } from '../../../domain/limits/market.js';
import { inTransaction } from '../../core/database/transaction.js';
import { pageByTime } from '../../core/paging.js';
import { badRequest, conflict, forbidden } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { announceChange } from '../../core/socket/hub.js';
import { notify } from '../notifications/notify.js';
import { presentStall } from './present.js';
import { stall } from './schemas.js';
import { findStall, getOwnStall, getStall, linking, lockSeller, setStallColumns } from './stalls.js';

async function setLinks(ctx, artist, frameMaker, linkedFrameMakerIds) {
  await announceChange(ctx, [frameMaker.ownerId], 'market');
  return setStallColumns(ctx, artist, { linkedFrameMakerIds });
}

const link = (ctx, user, { id, frameMakerId }) =>
  inTransaction(ctx, async (ctx) => {
    await lockSeller(ctx, user.id);
    const artist = await getOwnStall(ctx, user, id);
    if (artist.category !== 'artist') throw conflict('only_artists_link');
    const frameMaker = await getStall(ctx, user, frameMakerId);
    if (frameMaker.category !== 'frame_maker') throw badRequest('not_a_frame_maker', { name: frameMaker.name });
    if (artist.linkedFrameMakerIds.includes(frameMakerId)) return artist;
    const limit = MARKET_LIMITS.frameMakersPerArtist;
    if (artist.linkedFrameMakerIds.length >= limit) throw conflict('too_many_frame_makers', { limit });
    await notify(ctx, [frameMaker.ownerId], {
      module: 'market',
      kind: 'frame_link',
      code: 'frame_linked',
      params: { name: artist.name },
      link: '/my-stall/artists',
      onceKey: `frame link ${id}`,
    });
    return setLinks(ctx, artist, frameMaker, sql`array_append(linked_frame_maker_ids, ${frameMakerId}::uuid)`);
  });

/** Either side may end a link. */
async function unlink(ctx, user, { id, frameMakerId }) {
  const artist = await getStall(ctx, user, id);
  const frameMaker = await findStall(ctx, frameMakerId);
  if (![artist.ownerId, frameMaker?.ownerId].includes(user.id)) throw forbidden('stall_not_yours');
  if (!frameMaker) return artist;
  return setLinks(ctx, artist, frameMaker, sql`array_remove(linked_frame_maker_ids, ${frameMakerId}::uuid)`);
}

async function listArtists(ctx, frameMakerId, paging) {
  const artists = ctx.db.selectFrom('stalls').selectAll().where(linking(frameMakerId)).where('isListed', '=', true);
  const { items, next } = await pageByTime(artists, paging, { table: 'stalls' });
  return { items: items.map(presentStall), next };
}

export function addFrameLinkRoutes(app, ctx) {
  const path = '/stalls/:id/frame-makers/:frameMakerId';

  app.put(
    path,
    s.route({ summary: 'Link a frame maker to my gallery', access: 'active', result: stall }),
    ({ user, params }) => link(ctx, user, params),
  );

  app.delete(
    path,
    s.route({ summary: 'End a link, as the artist or the frame maker', result: stall }),
    ({ user, params }) => unlink(ctx, user, params),
  );

  app.get(
    '/stalls/:id/artists',
    s.route({ summary: 'The artists who link a frame maker', query: s.object({}, s.paging), result: s.pageOf(stall) }),
    ({ params, query }) => listArtists(ctx, params.id, query),
  );
}
