import { sql } from 'kysely';
import { isMemberRole, JUDGE_ROLES } from '../../../domain/communities.js';
import { forbidden, notFound } from '../../core/refusal.js';

/** Open communities, each with the viewer's `role` and how many cases there await the viewer. */
export const selectCommunities = (ctx, viewer) =>
  ctx.db
    .selectFrom('communities')
    .leftJoin('communityMembers', (join) =>
      join.onRef('communityId', '=', 'communities.id').on('userId', '=', viewer.id),
    )
    .selectAll('communities')
    .select([
      'role',
      sql`CASE WHEN role = ANY (${JUDGE_ROLES}) THEN (
        SELECT count(*) FROM moderation_items
        WHERE scope_id = communities.id AND status = 'open' AND ${viewer.id} <> ALL (party_ids)
      ) ELSE 0 END`.as('queueCount'),
    ])
    .where(sql`NOT is_closed`);

export const findCommunity = (ctx, viewer, id) =>
  selectCommunities(ctx, viewer).where('id', '=', id).executeTakeFirst();

export async function getCommunity(ctx, viewer, id) {
  const community = await findCommunity(ctx, viewer, id);
  if (!community) throw notFound('community_not_found');
  return community;
}

export function checkMember({ role }) {
  if (role === 'removed') throw forbidden('removed_from_community');
  if (!isMemberRole(role)) throw forbidden('join_first');
}

export async function requireOrganizer(ctx, user, id) {
  const community = await getCommunity(ctx, user, id);
  if (community.role !== 'organizer') throw forbidden('organizers_only');
  return community;
}

export async function idsWithRole(ctx, communityId, roles, limit) {
  const members = await ctx.db
    .selectFrom('communityMembers')
    .select('userId')
    .where('communityId', '=', communityId)
    .where('role', 'in', roles)
    .$if(Boolean(limit), (query) => query.orderBy('joinedAt').limit(limit))
    .execute();
  return members.map(({ userId }) => userId);
}

export const communityScopes = {
  judgesOf: (ctx, communityId) => idsWithRole(ctx, communityId, JUDGE_ROLES),
  async scopesOf(ctx, user) {
    const judged = await selectCommunities(ctx, user)
      .clearSelect()
      .select('id')
      .where('role', 'in', JUDGE_ROLES)
      .execute();
    return judged.map(({ id }) => id);
  },
};
