import { sql } from 'kysely';
import { conflict, forbidden, notFound } from '../../core/refusal.js';

/** Spread into every update of a conversation or a member, so that `/sync` reports it. */
export const CHANGED = { changedBy: sql`pg_current_xact_id()` };

export const currentMembers = (ctx, conversationId) =>
  ctx.db
    .selectFrom('conversationMembers as member')
    .where('member.conversationId', '=', conversationId)
    .where('member.hasLeft', '=', false);

/** The conversation as this member stands in it, or nothing. `peerId` is the other person of a direct chat. */
export const findMember = (ctx, conversationId, userId) =>
  currentMembers(ctx, conversationId)
    .innerJoin('conversations as chat', 'chat.id', 'member.conversationId')
    .select(['member.conversationId', 'userId', 'peerId', 'isAdmin', 'joinedSeq'])
    .select(['type', 'title', 'timeZone', 'isAnnounceOnly', 'inviteCode', 'lastSeq', 'rev'])
    .where('member.userId', '=', userId)
    .executeTakeFirst();

export function refusalOf(code) {
  if (code === 'id_taken') return conflict(code);
  return forbidden(code);
}

export async function requireMember(ctx, conversationId, userId) {
  const member = await findMember(ctx, conversationId, userId);
  if (!member) throw refusalOf('not_a_member');
  return member;
}

/** The same, but also refuses in a direct chat where either has blocked the other, or the other has gone. */
export async function requireUnblockedMember(ctx, conversationId, userId) {
  const member = await requireMember(ctx, conversationId, userId);
  if (!member.peerId) return member;
  const { refusal } = await ctx.db
    .selectFrom('postingRefusals')
    .select('refusal')
    .where((eb) => eb.and({ conversationId, userId }))
    .executeTakeFirst();
  if (refusal) throw refusalOf(refusal);
  return member;
}

/** Longest-standing first. */
export const listMembers = (ctx, conversationId) =>
  currentMembers(ctx, conversationId)
    .innerJoin('users', 'users.id', 'member.userId')
    .select(['users.id', 'name', 'photoUrl', 'isAdmin', 'joinedSeq', 'deliveredSeq', 'readSeq'])
    .orderBy('joinedSeq')
    .orderBy('joinedOrder')
    .execute();

export async function memberIdsOf(ctx, conversationId) {
  const members = await currentMembers(ctx, conversationId).select('userId').execute();
  return members.map(({ userId }) => userId);
}

/** Takes the lock that every write to a conversation takes. It lasts until the transaction ends. */
export async function lockConversation(ctx, id) {
  const chat = await ctx.db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!chat) throw refusalOf('not_a_member');
  return chat;
}

export async function requireUsers(ctx, userIds) {
  const found = await ctx.db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(userIds))))
    .where('deletedAt', 'is', null)
    .execute();
  if (found.length < userIds.length) throw notFound('user_not_found');
}
