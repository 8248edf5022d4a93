import { sql } from 'kysely';
import { isMemberRole, MEMBER_ROLES } from '../../../domain/communities.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { cursorReader, toPage } from '../../core/paging.js';
import { forbidden, notFound } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { announceChange } from '../../core/socket/hub.js';
import { personOf } from '../accounts/users.js';
import { logModeration } from '../moderation/log.js';
import { checkMember, getCommunity, requireOrganizer } from './access.js';
import { alert } from './alerts.js';
import { discardEntries } from './entries.js';

const LISTED_ROLES = [...MEMBER_ROLES, 'removed'];
const RANK = sql`array_position(${LISTED_ROLES}::text[], role)`;
const readCursor = cursorReader(s.integer(1, LISTED_ROLES.length), s.dateTime, s.id);

const membersOf = (ctx, communityId) =>
  ctx.db.selectFrom('communityMembers').selectAll('communityMembers').where('communityId', '=', communityId);

const roleOf = async (ctx, communityId, userId) =>
  (await membersOf(ctx, communityId).where('userId', '=', userId).executeTakeFirst())?.role;

const withMembersLocked = (ctx, communityId, work) =>
  inTransaction(ctx, async (ctx) => {
    await lockKey(ctx, `community ${communityId}`);
    await work(ctx);
    return {};
  });

/** Gives someone a role or, with none, takes them off the list. What a leaver had waiting for approval goes too. */
export async function writeRole(ctx, communityId, userId, role) {
  const step = Number(isMemberRole(role)) - Number(isMemberRole(await roleOf(ctx, communityId, userId)));
  const write = role
    ? ctx.db
        .insertInto('communityMembers')
        .values({ communityId, userId, role, joinedAt: ctx.clock.now() })
        .onConflict((clash) => clash.columns(['communityId', 'userId']).doUpdateSet({ role }))
    : ctx.db.deleteFrom('communityMembers').where((eb) => eb.and({ communityId, userId }));
  await write.execute();
  await ctx.db
    .updateTable('communities')
    .set((eb) => ({ memberCount: eb('memberCount', '+', step) }))
    .where('id', '=', communityId)
    .execute();
  if (step < 0) await discardEntries(ctx, { communityId, authorId: userId, state: 'pending' });
  await announceChange(ctx, [userId], 'communities');
}

export async function closeCommunity(ctx, id) {
  await ctx.db.updateTable('communities').set({ isClosed: true }).where('id', '=', id).execute();
  await discardEntries(ctx, { communityId: id, state: 'pending' });
}

// The longest-standing moderator, or else member, takes over from the last organizer. Blocked accounts come last.
async function keepAnOrganizer(ctx, communityId) {
  const first = await membersOf(ctx, communityId)
    .innerJoin('users', 'users.id', 'userId')
    .where('role', 'in', MEMBER_ROLES)
    .orderBy('isBlocked')
    .orderBy(RANK)
    .orderBy('joinedAt')
    .limit(1)
    .executeTakeFirst();
  if (!first) await closeCommunity(ctx, communityId);
  else if (first.role !== 'organizer') await writeRole(ctx, communityId, first.userId, 'organizer');
}

export const join = (ctx, user, id) =>
  withMembersLocked(ctx, id, async (ctx) => {
    const community = await getCommunity(ctx, user, id);
    if (community.role) checkMember(community);
    else await writeRole(ctx, id, user.id, 'member');
  });

export const leave = (ctx, user, id) =>
  withMembersLocked(ctx, id, async (ctx) => {
    const role = await roleOf(ctx, id, user.id);
    if (isMemberRole(role)) await writeRole(ctx, id, user.id, null);
    if (role === 'organizer') await keepAnOrganizer(ctx, id);
  });

export async function leaveAll(ctx, user) {
  const memberships = await ctx.db
    .selectFrom('communityMembers')
    .select('communityId')
    .where('userId', '=', user.id)
    .execute();
  for (const { communityId } of memberships) await leave(ctx, user, communityId);
}

/** An organizer appoints, demotes, removes or readmits someone. Organizers have no say over each other. */
export const setRole = (ctx, organizer, id, userId, { role, reason }) =>
  withMembersLocked(ctx, id, async (ctx) => {
    const community = await requireOrganizer(ctx, organizer, id);
    const before = await roleOf(ctx, id, userId);
    if (!before) throw notFound('community_member_not_found');
    if (before === role) return;
    if (before === 'organizer') throw forbidden('organizer_stays');

    await writeRole(ctx, id, userId, role);
    const about = { targetType: 'user', targetId: userId, authorId: userId, scopeId: id };
    await logModeration(ctx, { ...about, actorId: organizer.id, action: `make_${role}`, reason });
    await alert(ctx, [userId], community, { kind: 'decision', code: `community_role_${role}`, params: { reason } });
  });

/** Organizers first. Only they see who was removed. */
export async function listMembers(ctx, viewer, id, { cursor, limit }) {
  const { role } = await getCommunity(ctx, viewer, id);
  const last = readCursor(cursor);
  const rows = await membersOf(ctx, id)
    .select([personOf('communityMembers.userId').as('person'), RANK.as('rank')])
    .where('role', 'in', role === 'organizer' ? LISTED_ROLES : MEMBER_ROLES)
    .$if(Boolean(last), (rest) => rest.where(sql`(${RANK}, joined_at, user_id) > (${sql.join(last)})`))
    .orderBy('rank')
    .orderBy('joinedAt')
    .orderBy('userId')
    .limit(limit + 1)
    .execute();
  const members = rows.map((row) => ({ ...row, ...row.person }));
  return toPage(members, limit, ({ rank, joinedAt, userId }) => [rank, joinedAt, userId]);
}
