import { randomBytes } from 'node:crypto';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { inTransaction } from '../../core/database/transaction.js';
import { forbidden, notFound } from '../../core/refusal.js';
import { inGroup } from './groups.js';
import { lockConversation, memberIdsOf } from './members.js';
import { admit, announceToMembers, postLine } from './membership.js';

const setCode = (ctx, id, inviteCode) =>
  ctx.db.updateTable('conversations').set({ inviteCode }).where('id', '=', id).execute();

export const readInvite = (ctx, user, id) => inGroup(ctx, user, id, (ctx, group) => ({ code: group.inviteCode }));

/** Gives the group's code, making one if it has none. */
export const createInvite = (ctx, user, id) =>
  inGroup(ctx, user, id, async (ctx, group) => {
    const code = group.inviteCode ?? randomBytes(12).toString('base64url');
    await setCode(ctx, id, code);
    return { code };
  });

export const revokeInvite = (ctx, user, id) =>
  inGroup(ctx, user, id, async (ctx, group) => {
    if (group.inviteCode) {
      await setCode(ctx, id, null);
      await postLine(ctx, id, 'invite_revoked', { actorId: user.id });
    }
    return { code: null };
  });

export async function previewInvite(ctx, user, code) {
  await ctx.limit(CHAT_LIMITS.inviteTries, user.id);
  const group = await ctx.db
    .selectFrom('conversations')
    .select(['id', 'title', 'photoUrl'])
    .where('inviteCode', '=', code)
    .executeTakeFirst();
  if (!group) throw notFound('invite_not_found');
  const memberIds = await memberIdsOf(ctx, group.id);
  return { ...group, memberCount: memberIds.length, isMember: memberIds.includes(user.id) };
}

export async function joinByInvite(ctx, user, code) {
  const { id } = await previewInvite(ctx, user, code);
  await inTransaction(ctx, async (ctx) => {
    const group = await lockConversation(ctx, id);
    if (group.inviteCode !== code) throw notFound('invite_not_found');
    const before = await ctx.db
      .selectFrom('conversationMembers')
      .select(['hasLeft', 'wasRemoved'])
      .where((eb) => eb.and({ conversationId: id, userId: user.id }))
      .executeTakeFirst();
    if (before && !before.hasLeft) return;
    if (before?.wasRemoved) throw forbidden('removed_from_group');
    await admit(ctx, group, [user.id]);
    await postLine(ctx, id, 'joined', { actorId: user.id });
    await announceToMembers(ctx, id);
  });
  return id;
}
