import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../../domain/durations.js';
import { afterCommit } from '../../core/database/transaction.js';
import { CHANGED, currentMembers } from './members.js';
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

async function load(ctx, conversationId) {
  const members = await currentMembers(ctx, conversationId)
    .innerJoin('conversations as chat', 'chat.id', 'member.conversationId')
    .select(['userId', 'joinedSeq', 'type', 'membersRev'])
    .execute();
  const [{ type, membersRev } = {}] = members;
  const roster = { type, membersRev, members: members.map(({ userId, joinedSeq }) => ({ userId, joinedSeq })) };
  if (members.length > 0) rostersOf(ctx).set(conversationId, roster);
  return roster;
}

/** Who is in a conversation, from memory unless that is older than `membersRev`. Not for use in a transaction. */
export function rosterOf(ctx, conversationId, membersRev = 0) {
  const roster = rostersOf(ctx).get(conversationId);
  return roster?.membersRev >= membersRev ? roster : load(ctx, conversationId);
}

export async function noteMembersChanged(ctx, conversationId) {
  await ctx.db
    .updateTable('conversations')
    .set((eb) => ({ membersRev: eb('membersRev', '+', 1), ...CHANGED }))
    .where('id', '=', conversationId)
    .execute();
  await afterCommit(ctx, ({ bus }) => bus.publish(CHANNEL, { conversationId }));
}
