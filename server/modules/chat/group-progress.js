import { sql } from 'kysely';
import { afterCommit, inTransaction } from '../../core/database/transaction.js';

export const statusFrame = (conversationId, userId, status, seq) => ({
  type: 'message.status',
  conversationId,
  userId,
  status,
  seq,
});

// The lowest cursor among the others is the lowest of all, or for the member who holds that, the second lowest.
const lowestOfOthers = (cursor) =>
  sql.raw(`CASE WHEN member.${cursor} = lowest.${cursor}[1] THEN lowest.${cursor}[2] ELSE lowest.${cursor}[1] END`);

const hasSentUpTo = (cursor) =>
  sql.raw(`(reached.${cursor} > member.others_${cursor} AND EXISTS (
    SELECT FROM messages WHERE conversation_id = member.conversation_id AND sender_id = member.user_id
      AND seq > member.others_${cursor} AND seq <= reached.${cursor}))`);

/** Tells these senders if everyone else in a group now has their messages, or has read them. The frames name no user. */
export const reportGroupProgress = (ctx, conversationId, senderIds) =>
  inTransaction(ctx, async (ctx) => {
    const { rows } = await sql`
      WITH lowest AS MATERIALIZED (
        SELECT (array_agg(delivered_seq ORDER BY delivered_seq))[1:2] AS delivered_seq,
          (array_agg(read_seq ORDER BY read_seq))[1:2] AS read_seq
        FROM conversation_members WHERE conversation_id = ${conversationId} AND NOT has_left
      ), senders AS MATERIALIZED (
        SELECT * FROM conversation_members
        WHERE conversation_id = ${conversationId} AND user_id = ANY (${senderIds}) AND NOT has_left
        ORDER BY user_id FOR NO KEY UPDATE
      ), progress AS MATERIALIZED (
        SELECT member.conversation_id, member.user_id, reached.*,
          ${hasSentUpTo('delivered_seq')} AS is_delivered, ${hasSentUpTo('read_seq')} AS is_read
        FROM senders member, lowest, LATERAL (
          SELECT ${lowestOfOthers('delivered_seq')} AS delivered_seq, ${lowestOfOthers('read_seq')} AS read_seq
        ) reached
      )
      UPDATE conversation_members member
      SET others_delivered_seq = greatest(others_delivered_seq, progress.delivered_seq),
        others_read_seq = greatest(others_read_seq, progress.read_seq), changed_by = pg_current_xact_id()
      FROM progress
      WHERE member.conversation_id = progress.conversation_id AND member.user_id = progress.user_id
        AND (is_delivered OR is_read)
      RETURNING progress.*`.execute(ctx.db);

    await afterCommit(ctx, ({ sockets }) => {
      for (const { userId, deliveredSeq, readSeq, isDelivered, isRead } of rows) {
        const tell = (status, seq) => sockets.send([userId], statusFrame(conversationId, undefined, status, seq));
        if (isDelivered && deliveredSeq > readSeq) tell('delivered', deliveredSeq);
        if (isRead) tell('read', readSeq);
      }
    });
  });

/** The member who has just left may have been the only one that senders were waiting for. */
export async function stopWaitingFor(ctx, conversationId, userId) {
  const { rows } = await sql`
    SELECT DISTINCT sender_id FROM messages JOIN conversation_members member USING (conversation_id)
    WHERE conversation_id = ${conversationId} AND member.user_id = ${userId} AND seq > member.read_seq`.execute(ctx.db);
  const senderIds = rows.map(({ senderId }) => senderId);
  await reportGroupProgress(ctx, conversationId, senderIds);
}
