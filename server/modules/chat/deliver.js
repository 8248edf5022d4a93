import { alertKindOf } from '../../../domain/chat/messages.js';
import { decideAlerts } from '../notifications/decide.js';
import { presentMessage } from './message-rows.js';
import { rosterOf } from './rosters.js';

const readersOf = ({ members }, { seq }) =>
  members.filter(({ joinedSeq }) => joinedSeq < seq).map(({ userId }) => userId);

/** Sends a committed message to every member's devices, `except` the connection that it came from. */
export async function deliverNew(ctx, row, { membersRev, except }) {
  const roster = await rosterOf(ctx, row.conversationId, membersRev);
  const message = presentMessage(row, roster);
  const readerIds = readersOf(roster, row);
  const otherIds = readerIds.filter((userId) => userId !== row.senderId);

  const alertKind = alertKindOf(message, roster.type);
  const decisions =
    alertKind &&
    (await decideAlerts(ctx, otherIds, { ...alertKind, muteId: row.conversationId, mentionIds: message.mentionIds }));
  const isAlerted = (userId) => Boolean(decisions?.get(userId)?.alert);

  const send = (userIds, alert) => {
    if (userIds.length > 0) ctx.sockets.send(userIds, { type: 'message.new', ...message, alert }, { except });
  };
  send(readerIds.filter(isAlerted), true);
  send(
    readerIds.filter((userId) => !isAlerted(userId)),
    false,
  );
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
