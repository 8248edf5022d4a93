import { sql } from 'kysely';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { createBatcher } from '../../core/batcher.js';
import { reportGroupProgress, statusFrame } from './group-progress.js';
import { refusalOf } from './members.js';
import { rosterOf } from './rosters.js';
import { perServer } from './state.js';

const COALESCE_MS = 100;

const keyOf = ({ conversationId, userId }) => conversationId + userId;

function coalesce(receipts) {
  const cursors = new Map();
  for (const { conversationId, userId, status, seq, connectionId } of receipts) {
    const key = keyOf({ conversationId, userId });
    if (!cursors.has(key)) cursors.set(key, { conversationId, userId, deliveredSeq: 0, readSeq: 0 });
    const cursor = cursors.get(key);
    cursor.deliveredSeq = Math.max(cursor.deliveredSeq, seq);
    if (status === 'read' && seq > cursor.readSeq) Object.assign(cursor, { readSeq: seq, connectionId });
  }
  return cursors;
}

const sendersBetween = (from, to) => sql`ARRAY(
  SELECT DISTINCT sender_id FROM messages
  WHERE conversation_id = asked.conversation_id AND seq > ${sql.raw(from)} AND seq <= ${sql.raw(to)}
    AND sender_id <> asked.user_id)`;

/** Gives a row for each cursor whose user is a member, with the senders of what it newly covers. */
async function moveCursors(ctx, cursors) {
  const column = (name) => cursors.map((cursor) => cursor[name]);
  const { rows } = await sql`
    WITH asked AS MATERIALIZED (
      SELECT given.conversation_id, given.user_id, member.peer_id,
        member.delivered_seq AS was_delivered, member.read_seq AS was_read,
        least(given.delivered_seq, chat.last_seq) AS delivered_seq, least(given.read_seq, chat.last_seq) AS read_seq
      FROM (
        SELECT * FROM unnest(${column('conversationId')}::uuid[], ${column('userId')}::uuid[],
          ${column('deliveredSeq')}::integer[], ${column('readSeq')}::integer[])
          AS given (conversation_id, user_id, delivered_seq, read_seq)
        ORDER BY conversation_id, user_id
      ) given,
      LATERAL (SELECT * FROM conversation_members
        WHERE conversation_id = given.conversation_id AND user_id = given.user_id AND NOT has_left
        FOR NO KEY UPDATE) member,
      LATERAL (SELECT last_seq FROM conversations WHERE id = given.conversation_id LIMIT 1) chat
    ), moved AS (
      UPDATE conversation_members member
      SET delivered_seq = greatest(was_delivered, asked.delivered_seq), read_seq = greatest(was_read, asked.read_seq),
        changed_by = pg_current_xact_id()
      FROM asked
      WHERE member.conversation_id = asked.conversation_id AND member.user_id = asked.user_id
        AND (asked.delivered_seq > was_delivered OR asked.read_seq > was_read)
    )
    SELECT conversation_id, user_id, peer_id IS NULL AS is_group, delivered_seq, read_seq,
      read_seq > was_read AS has_read_more,
      ${sendersBetween('greatest(was_delivered, asked.read_seq)', 'asked.delivered_seq')} AS delivered_from,
      ${sendersBetween('was_read', 'asked.read_seq')} AS read_from
    FROM asked`.execute(ctx.db);
  return rows;
}

async function tellSenders(ctx, { conversationId, userId, isGroup, deliveredSeq, readSeq, deliveredFrom, readFrom }) {
  const { members = [] } = isGroup ? await rosterOf(ctx, conversationId) : {};
  if (members.length > CHAT_LIMITS.groupSizeForEachReceipt) return;
  const isMember = (senderId) => !isGroup || members.some((member) => member.userId === senderId);
  const tell = (senderIds, status, seq) =>
    senderIds.length > 0 &&
    ctx.sockets.send(senderIds.filter(isMember), statusFrame(conversationId, userId, status, seq));
  tell(readFrom, 'read', readSeq);
  tell(deliveredFrom, 'delivered', deliveredSeq);
}

async function storeReceipts(ctx, receipts) {
  const cursors = coalesce(receipts);
  const moves = await moveCursors(ctx, [...cursors.values()]);
  const sendersByGroup = new Map();
  for (const move of moves) {
    const { conversationId, userId, readSeq } = move;
    if (move.hasReadMore) {
      const except = cursors.get(keyOf(move)).connectionId;
      ctx.sockets.send([userId], { type: 'conversation.read', conversationId, seq: readSeq }, { except });
    }
    if (move.readFrom.length + move.deliveredFrom.length === 0) continue;
    await tellSenders(ctx, move);
    if (!move.isGroup) continue;
    const senderIds = [...(sendersByGroup.get(conversationId) ?? []), ...move.readFrom, ...move.deliveredFrom];
    sendersByGroup.set(conversationId, new Set(senderIds));
  }
  for (const [conversationId, senderIds] of sendersByGroup)
    await reportGroupProgress(ctx, conversationId, [...senderIds]);
  const accepted = new Set(moves.map(keyOf));
  return receipts.map((receipt) => accepted.has(keyOf(receipt)));
}

const storeOf = perServer((ctx) => createBatcher((receipts) => storeReceipts(ctx, receipts), { restMs: COALESCE_MS }));

/** Takes `{ conversationId, userId, status, seq, connectionId? }`. Cursors never go back, nor past the last message. */
export async function recordReceipt(ctx, receipt) {
  if (!(await storeOf(ctx)(receipt))) throw refusalOf('not_a_member');
}
