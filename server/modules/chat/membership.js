import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { defineHandIn } from '../../core/hand-ins.js';
import { conflict } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { stopWaitingFor } from './group-progress.js';
import { postMessage } from './log.js';
import { CHANGED, currentMembers, memberIdsOf } from './members.js';
import { noteMembersChanged } from './rosters.js';

const followers = defineHandIn();

/**
 * Says what a module does as people come and go: `{ joined(ctx, { conversationId, userIds }),
 * removed(ctx, { conversationId, userId }) }`, each optional and run inside the transaction.
 */
export const followMembers = followers.add;

async function tellModules(ctx, event, change) {
  for (const [, module] of followers.all(ctx)) await module[event]?.(ctx, change);
}

export const postLine = (ctx, conversationId, code, { actorId, userIds, params }) =>
  postMessage(ctx, conversationId, { senderId: actorId, userIds, system: { code, params } });

export const announceToMembers = async (ctx, conversationId) =>
  announceChange(ctx, await memberIdsOf(ctx, conversationId), 'chat', conversationId);

const updateMember = (ctx, conversationId, userId, changes) =>
  ctx.db
    .updateTable('conversationMembers')
    .set({ ...changes, ...CHANGED })
    .where((eb) => eb.and({ conversationId, userId }))
    .execute();

// Everything below needs the conversation locked.

/** Adds people who are not in the group. They see what follows `lastSeq`, and so does someone who returns. */
export async function admit(ctx, { id: conversationId, lastSeq }, userIds, { adminId } = {}) {
  const size = (await memberIdsOf(ctx, conversationId)).length + userIds.length;
  if (size > CHAT_LIMITS.groupSize) throw conflict('group_full', { limit: CHAT_LIMITS.groupSize });
  const cursors = ['joinedSeq', 'deliveredSeq', 'readSeq', 'othersDeliveredSeq', 'othersReadSeq'];
  const start = Object.fromEntries(cursors.map((cursor) => [cursor, lastSeq]));
  await ctx.db
    .insertInto('conversationMembers')
    .values(
      userIds.map((userId, joinedOrder) => ({
        conversationId,
        userId,
        joinedOrder,
        isAdmin: userId === adminId,
        ...start,
      })),
    )
    .onConflict((clash) =>
      clash
        .columns(['conversationId', 'userId'])
        .doUpdateSet((eb) => ({ hasLeft: false, joinedOrder: eb.ref('excluded.joinedOrder'), ...start, ...CHANGED })),
    )
    .execute();
  await noteMembersChanged(ctx, conversationId);
  await tellModules(ctx, 'joined', { conversationId, userIds });
}

export async function setAdmin(ctx, conversationId, userId, isAdmin) {
  await updateMember(ctx, conversationId, userId, { isAdmin });
  await noteMembersChanged(ctx, conversationId);
}

/** When a group has no admin left, its longest-standing member takes over; `formerId` only if nobody else can. */
export async function ensureAdmin(ctx, conversationId, formerId) {
  const first = await currentMembers(ctx, conversationId)
    .select(['userId', 'isAdmin'])
    .orderBy('isAdmin', 'desc')
    .orderBy((eb) => eb('userId', '=', formerId))
    .orderBy('joinedSeq')
    .orderBy('joinedOrder')
    .limit(1)
    .executeTakeFirst();
  // An empty group must not be joined through an old link.
  if (!first)
    await ctx.db.updateTable('conversations').set({ inviteCode: null }).where('id', '=', conversationId).execute();
  if (!first || first.isAdmin) return;
  await setAdmin(ctx, conversationId, first.userId, true);
  await postLine(ctx, conversationId, 'admin_succeeded', { userIds: [first.userId] });
}

export async function dismiss(ctx, { id: conversationId, type }, userId, actorId = userId) {
  await updateMember(ctx, conversationId, userId, {
    hasLeft: true,
    wasRemoved: actorId !== userId,
    isAdmin: false,
    pinnedAt: null,
  });
  await noteMembersChanged(ctx, conversationId);
  if (type === 'group') {
    await postLine(ctx, conversationId, actorId === userId ? 'left' : 'removed', { actorId, userIds: [userId] });
    await ensureAdmin(ctx, conversationId, userId);
    await stopWaitingFor(ctx, conversationId, userId);
  }
  await tellModules(ctx, 'removed', { conversationId, userId });
  await announceChange(ctx, [userId], 'chat', conversationId);
  await announceToMembers(ctx, conversationId);
}
