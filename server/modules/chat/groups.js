import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { checkAccess } from '../../core/identity.js';
import { badField, badRequest, forbidden, notFound } from '../../core/refusal.js';
import { whoBlocks } from '../accounts/people.js';
import { attachMedia } from '../media/access.js';
import { insertConversation, limitStrangers } from './conversations.js';
import { CHANGED, findMember, lockConversation, memberIdsOf, requireMember, requireUsers } from './members.js';
import { admit, announceToMembers, dismiss, ensureAdmin, postLine, setAdmin } from './membership.js';

/** Runs `work(ctx, group)` with the group locked, for one of its members, who must be an admin unless `anyMember`. */
export const inGroup = (ctx, user, id, work, { anyMember = false } = {}) =>
  inTransaction(ctx, async (ctx) => {
    const group = await lockConversation(ctx, id);
    const member = await requireMember(ctx, id, user.id);
    if (group.type !== 'group') throw badRequest('not_a_group');
    if (!anyMember && !member.isAdmin) throw forbidden('admins_only');
    return work(ctx, group);
  });

/** Leaves out those who have blocked the user, and refuses if that is all of them. */
async function thoseWhoMayBeAdded(ctx, user, userIds) {
  await requireUsers(ctx, userIds);
  const blockerIds = new Set(await whoBlocks(ctx, user.id, userIds));
  const allowedIds = userIds.filter((userId) => !blockerIds.has(userId));
  if (blockerIds.size > 0 && allowedIds.length === 0) throw forbidden('cannot_add_person');
  await limitStrangers(ctx, user, allowedIds);
  return allowedIds;
}

const attachPhoto = (ctx, user, photoUrl) => photoUrl && attachMedia(ctx, user, photoUrl, { purpose: 'public' });

export function createGroup(ctx, user, { id, title, memberIds, photoUrl, timeZone }) {
  if (!title) throw badField('title', 'group_needs_title');
  const by = { creatorId: user.id, type: 'group' };
  return createOnce(ctx, { table: 'conversations', id, by }, async (ctx, id) => {
    const otherIds = await thoseWhoMayBeAdded(ctx, user, memberIds);
    await attachPhoto(ctx, user, photoUrl);
    await insertConversation(ctx, user, { id, type: 'group', title: title.trim(), photoUrl, timeZone });
    await admit(ctx, { id, lastSeq: 0 }, [user.id, ...otherIds], { adminId: user.id });
    await postLine(ctx, id, 'created', { actorId: user.id, params: { title: title.trim() } });
    await announceToMembers(ctx, id);
  });
}

const LINES = {
  title: (title) => ['renamed', { title }],
  photoUrl: (url) => [url ? 'photo_changed' : 'photo_removed'],
  isAnnounceOnly: (isOn) => [isOn ? 'announce_only_on' : 'announce_only_off'],
  timeZone: (timeZone) => ['time_zone_changed', { timeZone }],
};

export const updateGroup = (ctx, user, id, fields) =>
  inGroup(ctx, user, id, async (ctx, group) => {
    const wanted = { ...fields, title: fields.title?.trim() };
    const changes = Object.entries(wanted).filter(([name, value]) => value !== undefined && value !== group[name]);
    if (changes.length === 0) return;
    const columns = Object.fromEntries(changes);
    await attachPhoto(ctx, user, columns.photoUrl);
    await ctx.db
      .updateTable('conversations')
      .set({ ...columns, ...CHANGED })
      .where('id', '=', id)
      .execute();
    for (const [name, value] of changes) {
      const [code, params] = LINES[name](value);
      await postLine(ctx, id, code, { actorId: user.id, params });
    }
    await announceToMembers(ctx, id);
  });

export const addMembers = (ctx, user, id, userIds) =>
  inGroup(ctx, user, id, async (ctx, group) => {
    const present = new Set(await memberIdsOf(ctx, id));
    const absentIds = [...new Set(userIds)].filter((userId) => !present.has(userId));
    if (absentIds.length === 0) return;
    const addedIds = await thoseWhoMayBeAdded(ctx, user, absentIds);
    await admit(ctx, group, addedIds);
    await postLine(ctx, id, 'added', { actorId: user.id, userIds: addedIds });
    await announceToMembers(ctx, id);
  });

export async function removeMember(ctx, user, id, userId) {
  const isLeaving = userId === user.id;
  if (!isLeaving) checkAccess('active', user);
  const remove = async (ctx, group) => (await findMember(ctx, id, userId)) && dismiss(ctx, group, userId, user.id);
  await inGroup(ctx, user, id, remove, { anyMember: isLeaving });
}

export const changeRole = (ctx, user, id, userId, isAdmin) =>
  inGroup(ctx, user, id, async (ctx) => {
    const member = await findMember(ctx, id, userId);
    if (!member) throw notFound('member_not_found');
    if (member.isAdmin === isAdmin) return;
    await setAdmin(ctx, id, userId, isAdmin);
    await postLine(ctx, id, isAdmin ? 'promoted' : 'demoted', { actorId: user.id, userIds: [userId] });
    await ensureAdmin(ctx, id, userId);
    await announceToMembers(ctx, id);
  });
