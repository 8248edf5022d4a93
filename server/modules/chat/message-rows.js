import { sql } from 'kysely';
import { notFound } from '../../core/refusal.js';
import { findMember } from './members.js';

// Names are looked up as messages are read, so that a deleted account's name is left nowhere.
export const selectMessages = (ctx) =>
  ctx.db
    .selectFrom('messages')
    .selectAll('messages')
    .select([
      sql`(SELECT name FROM users WHERE id = messages.sender_id)`.as('senderName'),
      sql`CASE WHEN messages.details ? 'userIds' THEN (
        SELECT array_agg(name ORDER BY place)
        FROM jsonb_array_elements_text(messages.details -> 'userIds') WITH ORDINALITY AS named (id, place)
        JOIN users ON users.id = named.id::uuid
      ) END`.as('userNames'),
    ]);

export const findMessage = (ctx, id) => selectMessages(ctx).where('messages.id', '=', id).executeTakeFirst();

function countReactions(reactions) {
  const counts = new Map();
  for (const emoji of Object.values(reactions)) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  return [...counts].map(([emoji, count]) => ({ emoji, count })).sort((a, b) => b.count - a.count);
}

export const showsSender = ({ senderId, kind }, { type }) => senderId && (type === 'group' || kind === 'system');

/** A row as `viewerId` receives it. Fields without a value are left out, because every byte is paid for. */
export function presentMessage(row, { viewerId, type }) {
  const { id, conversationId, senderId, kind, sentAt, seq, rev, removal, reactions } = row;
  const message = { id, conversationId, senderId, kind, body: '', sentAt, status: 'sent', seq, rev };
  if (showsSender(row, { type })) message.senderName = row.senderName;
  if (removal) return Object.assign(message, { removal });

  Object.assign(message, row.details, { body: row.body });
  if (row.userNames) message.userNames = row.userNames;
  if (row.editedAt) message.editedAt = row.editedAt;
  if (reactions) Object.assign(message, { reactions: countReactions(reactions), myReaction: reactions[viewerId] });
  return message;
}

/** `{ row, member, message }` if this user is in the message's conversation and had joined by then; or nothing. */
export async function findVisibleMessage(ctx, userId, id) {
  const row = await findMessage(ctx, id);
  const member = row && (await findMember(ctx, row.conversationId, userId));
  if (!member || row.seq <= member.joinedSeq) return undefined;
  return { row, member, message: presentMessage(row, { viewerId: userId, type: member.type }) };
}

export async function requireVisibleMessage(ctx, userId, id) {
  const found = await findVisibleMessage(ctx, userId, id);
  if (!found) throw notFound('message_not_found');
  return found;
}
