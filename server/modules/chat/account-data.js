import { sql } from 'kysely';
import { CHANGED, lockConversation } from './members.js';
import { announceToMembers, dismiss } from './membership.js';
import { presentMessage, selectMessages } from './message-rows.js';
import { conversationsOf } from './summaries.js';

/** Erases what the user wrote and their reactions. Cards and lines that the server made in their name stay. */
async function eraseContributions(ctx, { id: conversationId, rev }, userId) {
  const { numAffectedRows } = await sql`
    WITH theirs AS (
      SELECT id, is_own, ${rev} + row_number() OVER (ORDER BY seq) AS rev
      FROM messages, LATERAL (
        SELECT sender_id = ${userId} AND coalesce(removal, 'hidden') = 'hidden' AND kind NOT IN ('system', 'call')
          AND (kind <> 'card' OR details -> 'card' ? 'isShared') AS is_own
      ) authorship
      WHERE conversation_id = ${conversationId} AND (is_own OR reactions ? ${userId})
    )
    UPDATE messages SET rev = theirs.rev,
      removal = CASE WHEN is_own THEN 'deleted' ELSE removal END,
      body = CASE WHEN is_own THEN '' ELSE body END,
      details = CASE WHEN is_own THEN NULL ELSE details END,
      reactions = CASE WHEN is_own THEN NULL ELSE nullif(reactions - ${userId}::text, '{}') END
    FROM theirs WHERE messages.id = theirs.id`.execute(ctx.db);
  await ctx.db
    .updateTable('conversations')
    .set({ rev: rev + Number(numAffectedRows), ...CHANGED })
    .where('id', '=', conversationId)
    .execute();
}

export async function deleteChatData(ctx, user) {
  const memberships = await conversationsOf(ctx, user.id)
    .select(['chat.id', 'member.hasLeft'])
    .orderBy('chat.id')
    .execute();
  for (const { id, hasLeft } of memberships) {
    const chat = await lockConversation(ctx, id);
    await eraseContributions(ctx, chat, user.id);
    await (hasLeft ? announceToMembers(ctx, id) : dismiss(ctx, chat, user.id));
  }
}

export async function exportChatData(ctx, user) {
  const conversations = await conversationsOf(ctx, user.id)
    .select(['chat.id', 'type', 'title', 'member.peerId', 'member.hasLeft'])
    .execute();
  const rows = await selectMessages(ctx)
    .where('conversationId', '=', sql`ANY (${conversations.map(({ id }) => id)})`)
    .where('senderId', '=', user.id)
    .orderBy('conversationId')
    .orderBy('seq')
    .execute();
  return { conversations, messages: rows.map((row) => presentMessage(row, { viewerId: user.id })) };
}
