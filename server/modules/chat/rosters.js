import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../../domain/durations.js';
import { createBatcher } from '../../core/batcher.js';
import { afterCommit } from '../../core/database/transaction.js';
import { CHANGED } from './members.js';
import { perServer } from './state.js';

const CHANNEL = 'chat-members';

const rostersOf = perServer(({ bus }) => {
  const rosters = new LRUCache({
    maxSize: 200_000,
    sizeCalculation: ({ members }) => members.length + 1,
    // Bounds how long a node that missed an event passes on typing signals. Messages check `membersRev`.
    ttl: 10 * MINUTE,
  });
  bus.subscribe(CHANNEL, ({ conversationId }) => rosters.delete(conversationId));
  bus.onGap(() => rosters.clear());
  return rosters;
});

async function load(ctx, conversationIds) {
  const { rows } = await sql`
    SELECT id, type, members_rev, (
      SELECT coalesce(json_agg(json_build_object('userId', user_id, 'joinedSeq', joined_seq)), '[]')
      FROM conversation_members WHERE conversation_id = conversations.id AND NOT has_left
    ) AS members
    FROM conversations WHERE id = ANY (${conversationIds})`.execute(ctx.db);
  const rosters = new Map(rows.map(({ id, ...roster }) => [id, roster]));
  for (const [id, roster] of rosters) rostersOf(ctx).set(id, roster);
  return conversationIds.map((id) => rosters.get(id) ?? { members: [] });
}

// After a restart, every conversation in a batch of messages is new to this node.
const loaderOf = perServer((ctx) => createBatcher((conversationIds) => load(ctx, conversationIds)));

/** Who is in a conversation, from memory unless that is older than `membersRev`. Not for use in a transaction. */
export function rosterOf(ctx, conversationId, membersRev = 0) {
  const roster = rostersOf(ctx).get(conversationId);
  return roster?.membersRev >= membersRev ? roster : loaderOf(ctx)(conversationId);
}

export async function noteMembersChanged(ctx, conversationId) {
  await ctx.db
    .updateTable('conversations')
    .set((eb) => ({ membersRev: eb('membersRev', '+', 1), ...CHANGED }))
    .where('id', '=', conversationId)
    .execute();
  await afterCommit(ctx, ({ bus }) => bus.publish(CHANNEL, { conversationId }));
}
