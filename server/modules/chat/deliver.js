import { alertKindOf } from '../../../domain/chat/messages.js';
import { loadDecider } from '../notifications/decide.js';
import { presentMessage } from './message-rows.js';
import { rosterOf } from './rosters.js';

const readersOf = ({ members }, { seq }) =>
  members.filter(({ joinedSeq }) => joinedSeq < seq).map(({ userId }) => userId);

/**
 * Sends committed messages, in order, to every member's devices. Each is `{ row, membersRev, except? }`, where `except`
 * is the connection that it came from. Everyone's notification settings are read at once.
 */
export async function deliverNew(ctx, stored) {
  const rosters = await Promise.all(stored.map(({ row, membersRev }) => rosterOf(ctx, row.conversationId, membersRev)));
  const readers = stored.map(({ row }, at) => readersOf(rosters[at], row));
  const mayAlert = stored.some(({ row }) => !row.details?.isSilent);
  const decide = mayAlert && (await loadDecider(ctx, [...new Set(readers.flat())]));

  stored.forEach(({ row, except }, at) => {
    const message = presentMessage(row, rosters[at]);
    const alertKind = alertKindOf(message, rosters[at].type);
    const cause = alertKind && { muteId: row.conversationId, mentionIds: message.mentionIds, ...alertKind };
    const [alerted, spared] = [[], []];
    for (const userId of readers[at]) {
      (cause && userId !== row.senderId && decide(userId, cause).alert ? alerted : spared).push(userId);
    }
    if (alerted.length > 0) ctx.sockets.send(alerted, { type: 'message.new', alert: true, ...message });
    if (spared.length > 0) ctx.sockets.send(spared, { type: 'message.new', alert: false, ...message }, { except });
  });
}

/** Sends a message again after it has changed. Members get the same frame unless their own reactions differ. */
export async function deliverRevised(ctx, row, { membersRev }) {
  const roster = await rosterOf(ctx, row.conversationId, membersRev);
  const byReaction = new Map();
  for (const userId of readersOf(roster, row)) {
    const emoji = row.reactions?.[userId];
    if (!byReaction.has(emoji)) byReaction.set(emoji, []);
    byReaction.get(emoji).push(userId);
  }
  for (const userIds of byReaction.values()) {
    const message = presentMessage(row, { viewerId: userIds[0], type: roster.type });
    ctx.sockets.send(userIds, { type: 'message.changed', ...message });
  }
}
