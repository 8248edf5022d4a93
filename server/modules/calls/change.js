import { isJoined, outcomeOf } from '../../../domain/calls/outcome.js';
import { chatLink } from '../../../domain/chat/messages.js';
import { SECOND } from '../../../domain/durations.js';
import { afterCommit, inTransaction } from '../../core/database/transaction.js';
import { postMessage, reviseMessage } from '../chat/log.js';
import { lockConversation } from '../chat/members.js';
import { notify } from '../notifications/notify.js';
import { relayOf } from './relay/index.js';
import { dropMembers, findCall, membersOf } from './rows.js';

const isRinging = ({ status }) => status === 'ringing';
const idsOf = (members) => members.map(({ userId }) => userId);

const presentPerson = ({ userId, name, photoUrl, seat, isMuted, hasCamera, isSaving }) => ({
  id: userId,
  ...{ name, photoUrl, seat, isMuted, hasCamera, isSaving },
});

/** What one user's devices are told of a call. Who declined, and whose phone stayed silent, is told to nobody. */
export function reportOf({ id, rev, conversationId, isVideo, type, groupTitle, caller, outcome }, members, userId) {
  return {
    ...{ id, rev, conversationId, isVideo, caller, outcome },
    ...(type === 'group' && { groupTitle }),
    isRinging: members.some((member) => member.userId === userId && isRinging(member)),
    people: members.filter(isJoined).map(presentPerson),
  };
}

export const recordOf = ({ id, isVideo }, ending) => ({ id, isVideo, ...ending });

/** A group's call has had its message from the start, so that members could join from it. */
function leaveMessage(ctx, call, outcome) {
  const seconds = call.answeredAt ? Math.round((ctx.clock.now() - call.answeredAt) / SECOND) : undefined;
  const record = recordOf(call, { outcome, seconds });
  if (call.type === 'group') return reviseMessage(ctx, call.messageId, { call: record });
  const isQuiet = outcome === 'completed' || outcome === 'declined';
  return postMessage(ctx, call.conversationId, { id: call.messageId, senderId: call.callerId, call: record, isQuiet });
}

async function alertMissed(ctx, { conversationId, type, groupTitle, caller }, before, after) {
  const earlier = new Map(before.map(({ userId, status }) => [userId, status]));
  const hasJustMissed = ({ userId, status }) =>
    status === 'busy' ? !earlier.has(userId) : status === 'missed' && earlier.get(userId) === 'ringing';
  await notify(ctx, idsOf(after.filter(hasJustMissed)), {
    module: 'chat',
    kind: 'missed_call',
    ...(type === 'group' && { code: 'missed_group_call' }),
    params: { name: caller.name, group: groupTitle },
    link: chatLink(conversationId),
    muteId: conversationId,
  });
}

function announce(ctx, call, before, after) {
  const stillIn = idsOf(after.filter(isJoined));
  for (const userId of idsOf(before.filter(isJoined))) {
    if (!stillIn.includes(userId)) relayOf(ctx)?.revoke({ callId: call.id, userId });
  }
  for (const userId of new Set(idsOf([...before, ...after].filter((each) => isJoined(each) || isRinging(each))))) {
    ctx.sockets.send([userId], { type: 'call.signal', action: 'report', report: reportOf(call, after, userId) });
  }
}

/** Draws the consequences of a change to a call's members, and tells their devices. Needs the conversation locked. */
export async function settleCall(ctx, call, before) {
  let members = await membersOf(ctx, call.id);
  const answeredAt = call.answeredAt ?? (members.filter(isJoined).length > 1 ? ctx.clock.now() : null);
  const outcome = outcomeOf({ ...call, answeredAt }, members);
  const changes = { answeredAt, outcome, rev: call.rev + 1 };
  await ctx.db.updateTable('calls').set(changes).where('id', '=', call.id).execute();
  if (outcome) {
    await dropMembers(ctx, call.id, 'missed');
    await leaveMessage(ctx, call, outcome);
    members = await membersOf(ctx, call.id);
  }
  await alertMissed(ctx, call, before, members);
  const settled = { ...call, ...changes };
  await afterCommit(ctx, (ctx) => announce(ctx, settled, before, members));
  return { call: settled, members };
}

/** Runs `change(ctx, members)` on a call that is still going on, and resolves to its new state; else to nothing. */
export const changeCall = (ctx, { id, conversationId }, change) =>
  inTransaction(ctx, async (ctx) => {
    await lockConversation(ctx, conversationId);
    const call = await findCall(ctx, id);
    if (call.outcome) return undefined;
    const before = await membersOf(ctx, id);
    await change(ctx, before);
    return settleCall(ctx, call, before);
  });
