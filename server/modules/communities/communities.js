import { sql } from 'kysely';
import { MEMBER_ROLES } from '../../../domain/communities.js';
import { countryPack } from '../../../domain/countries.js';
import { isTimeZone } from '../../../domain/dates.js';
import { COMMUNITY_LIMITS } from '../../../domain/limits/communities.js';
import { foldForSearch } from '../../../domain/text.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { cursorReader, toPage } from '../../core/paging.js';
import { badField, conflict } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { attachMedia } from '../media/access.js';
import { getCommunity, idsWithRole, requireOrganizer, selectCommunities } from './access.js';
import { writeRole } from './members.js';

const readCursor = cursorReader(s.integer(0, 2 ** 31 - 1), s.id);

export async function describeCommunity(ctx, user, id) {
  const community = await getCommunity(ctx, user, id);
  return {
    ...community,
    organizerIds: await idsWithRole(ctx, id, ['organizer']),
    moderatorIds: await idsWithRole(ctx, id, ['moderator']),
    memberIds: await idsWithRole(ctx, id, MEMBER_ROLES, COMMUNITY_LIMITS.memberIdsShown),
  };
}

/** The largest first. Every word of `q` must be found in the name or the topic. */
export async function listCommunities(ctx, user, { q = '', country, joined, cursor, limit }) {
  let query = selectCommunities(ctx, user);
  if (country) query = query.where('country', '=', country);
  if (joined) query = query.where('role', 'in', MEMBER_ROLES);
  for (const word of foldForSearch(q).split(' ').filter(Boolean))
    query = query.where('searchText', 'like', `%${word}%`);
  const last = readCursor(cursor);
  if (last) query = query.where(sql`(member_count, id) < (${last[0]}, ${last[1]})`);
  const rows = await query
    .orderBy('memberCount', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ memberCount, id }) => [memberCount, id]);
}

async function columnsOf(ctx, user, { name, topic, coverUrl, timeZone }, before = {}) {
  if (!isTimeZone(timeZone)) throw badField('timeZone', 'field_invalid', { field: 'timeZone' });
  if (coverUrl && coverUrl !== before.coverUrl) await attachMedia(ctx, user, coverUrl, { purpose: 'public' });
  return {
    name: name.trim(),
    topic: topic.trim(),
    coverUrl: coverUrl || null,
    timeZone,
    searchText: foldForSearch(`${name} ${topic}`),
  };
}

export async function foundCommunity(ctx, user, { id, ...fields }) {
  const { country } = user;
  const communityId = await createOnce(
    ctx,
    { table: 'communities', id, by: { founderId: user.id } },
    async (ctx, id) => {
      await lockKey(ctx, `founder ${user.id}`);
      const founded = await ctx.db
        .selectFrom('communities')
        .select('id')
        .where((eb) => eb.and({ founderId: user.id, isClosed: false }))
        .execute();
      const limit = COMMUNITY_LIMITS.foundedPerUser;
      if (founded.length >= limit) throw conflict('too_many_communities', { limit });

      const columns = await columnsOf(ctx, user, {
        timeZone: country ? countryPack(country).timeZone : 'UTC',
        ...fields,
      });
      await ctx.db
        .insertInto('communities')
        .values({ id, founderId: user.id, country, createdAt: ctx.clock.now(), ...columns })
        .execute();
      await writeRole(ctx, id, user.id, 'organizer');
    },
  );
  return describeCommunity(ctx, user, communityId);
}

export const editCommunity = (ctx, user, id, changes) =>
  inTransaction(ctx, async (ctx) => {
    const before = await requireOrganizer(ctx, user, id);
    const columns = await columnsOf(ctx, user, { ...before, ...changes }, before);
    await ctx.db.updateTable('communities').set(columns).where('id', '=', id).execute();
    return describeCommunity(ctx, user, id);
  });
