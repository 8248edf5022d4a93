import { sql } from 'kysely';
import { statusOf } from '../../../domain/chat/messages.js';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { pageByTime } from '../../core/paging.js';
import { personOf } from '../accounts/users.js';
import { refusalOf } from './members.js';
import { presentMessage, selectMessages } from './message-rows.js';

const unread = sql`(SELECT count(*) FROM (
  SELECT FROM messages WHERE conversation_id = chat.id AND seq > member.read_seq
    AND sender_id IS DISTINCT FROM member.user_id AND removal IS NULL AND details -> 'isQuiet' IS NULL
  LIMIT ${sql.lit(CHAT_LIMITS.unreadCounted)}) counted)`;

const idsOfMembers = (condition) => sql`ARRAY(
  SELECT user_id FROM conversation_members WHERE conversation_id = chat.id AND ${sql.raw(condition)}
  ORDER BY joined_seq, joined_order)`;

const MEMBER_LISTS = [
  idsOfMembers('NOT has_left').as('memberIds'),
  idsOfMembers('NOT has_left AND is_admin').as('adminIds'),
];

/** Every conversation that the user is or was in, with `member` their row and `peer` the other's in a direct chat. */
export const conversationsOf = (ctx, userId) =>
  ctx.db
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations as chat', 'chat.id', 'member.conversationId')
    .leftJoin('conversationMembers as peer', (join) =>
      join.onRef('peer.conversationId', '=', 'member.conversationId').onRef('peer.userId', '=', 'member.peerId'),
    )
    .where('member.userId', '=', userId);

export const OTHERS_CURSORS = [
  sql`coalesce(peer.delivered_seq, member.others_delivered_seq)`.as('othersDeliveredSeq'),
  sql`coalesce(peer.read_seq, member.others_read_seq)`.as('othersReadSeq'),
];

export const selectSummaries = (ctx, userId) =>
  conversationsOf(ctx, userId)
    .select(['chat.id', 'type', 'title', 'photoUrl', 'isAnnounceOnly', 'timeZone', 'lastMessageAt', 'lastSeq'])
    .select(['rev', 'membersRev', 'member.hasLeft', 'member.isAdmin', 'member.pinnedAt', 'member.joinedSeq'])
    .select(['member.deliveredSeq', 'member.readSeq', ...OTHERS_CURSORS, personOf('member.peerId').as('peer')])
    .select([
      unread.as('unread'),
      sql`(SELECT count(*) FROM conversation_members WHERE conversation_id = chat.id AND NOT has_left)`.as(
        'memberCount',
      ),
      sql`(SELECT id FROM messages
        WHERE conversation_id = chat.id AND seq = chat.last_seq AND seq > member.joined_seq)`.as('lastMessageId'),
    ]);

/** `chat` has the conversation's `type` and the others' cursors, which give the viewer's own messages their status. */
export function presentWithStatus(row, viewerId, chat) {
  const message = presentMessage(row, { viewerId, type: chat.type });
  if (row.senderId === viewerId) message.status = statusOf(row.seq, chat);
  return message;
}

export async function withLastMessages(ctx, userId, summaries) {
  if (summaries.length === 0) return summaries;
  const ids = summaries.map(({ lastMessageId }) => lastMessageId);
  const rows = await selectMessages(ctx)
    .where((eb) => eb('messages.id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return summaries.map((chat) => ({
    ...chat,
    ...(chat.lastMessageId && { lastMessage: presentWithStatus(byId.get(chat.lastMessageId), userId, chat) }),
  }));
}

const currentSummaries = (ctx, userId) =>
  selectSummaries(ctx, userId).select(MEMBER_LISTS).where('member.hasLeft', '=', false);

export async function getConversation(ctx, userId, id) {
  const summary = await currentSummaries(ctx, userId).where('chat.id', '=', id).executeTakeFirst();
  if (!summary) throw refusalOf('not_a_member');
  const [chat] = await withLastMessages(ctx, userId, [summary]);
  return chat;
}

export async function listConversations(ctx, userId, paging) {
  const page = await pageByTime(currentSummaries(ctx, userId), paging, { table: 'chat', column: 'lastMessageAt' });
  return { ...page, items: await withLastMessages(ctx, userId, page.items) };
}
