import { randomUUID } from 'node:crypto';
import { isJoined } from '../../../domain/calls/outcome.js';
import { mayPost } from '../../../domain/chat/messages.js';
import { CALL_LIMITS } from '../../../domain/limits/calls.js';
import { inTransaction } from '../../core/database/transaction.js';
import { conflict, forbidden } from '../../core/refusal.js';
import { whoBlocks } from '../accounts/people.js';
import { postMessage } from '../chat/log.js';
import { lockConversation, memberIdsOf, requireUnblockedMember } from '../chat/members.js';
import { decideAlerts } from '../notifications/decide.js';
import { changeCall, recordOf, settleCall } from './change.js';
import { freeLine } from './leave.js';
import { findCall, findLine, findLiveCall, inSeconds, requireCall } from './rows.js';

const UNIQUE_VIOLATION = '23505';

/** Entering a call turns down another that is ringing, and gives up one whose device has gone. */
async function clearLine(ctx, userId, conversationId) {
  const line = await findLine(ctx, userId);
  if (!line || line.conversationId === conversationId) return;
  if (line.status === 'joined' && line.connectionId) throw conflict('already_in_call');
  await freeLine(ctx, userId);
}

async function takeSeat(ctx, callId, { id: connectionId, user }, { seat, isMuted, hasCamera, isSaving }) {
  const expiresAt = inSeconds(ctx, CALL_LIMITS.silenceSeconds);
  const values = { status: 'joined', seat, connectionId, isMuted, hasCamera, isSaving, expiresAt };
  await ctx.db
    .insertInto('callMembers')
    .values({ callId, userId: user.id, ...values })
    .onConflict((clash) => clash.columns(['callId', 'userId']).doUpdateSet(values))
    .execute()
    .catch((error) => {
      throw error.code === UNIQUE_VIOLATION ? conflict('already_in_call') : error;
    });
}

async function chooseWhoRings(ctx, { conversationId, callerId }, userIds) {
  if (userIds.length >= CALL_LIMITS.groupSizeToRing) return [];
  const decisions = await decideAlerts(ctx, userIds, { module: 'chat', kind: 'call', muteId: conversationId });
  const blockers = await whoBlocks(ctx, callerId, userIds);
  return userIds.filter((userId) => decisions.get(userId).alert && !blockers.includes(userId));
}

async function callOthers(ctx, call, userIds) {
  const rung = await chooseWhoRings(ctx, call, userIds);
  const insert = (describe) =>
    ctx.db
      .insertInto('callMembers')
      .values(userIds.map((userId) => ({ callId: call.id, userId, ...describe(userId) })))
      .onConflict((clash) => clash.doNothing())
      .execute();
  const expiresAt = inSeconds(ctx, CALL_LIMITS.ringSeconds);
  await insert((userId) => ({ status: rung.includes(userId) ? 'ringing' : 'silenced', expiresAt }));
  // The index that allows one line each has kept out whoever is on another.
  await insert(() => ({ status: 'busy' }));
}

async function openCall(ctx, connection, member, { callId, conversationId, ...device }) {
  const callerId = connection.user.id;
  if (!mayPost(member)) throw forbidden('calls_for_admins');
  if (await findCall(ctx, callId)) throw conflict('call_ended');
  const otherIds = (await memberIdsOf(ctx, conversationId)).filter((id) => id !== callerId);
  if (otherIds.length === 0) throw conflict('nobody_to_call');

  const row = { id: callId, conversationId, callerId, messageId: randomUUID(), isVideo: device.hasCamera };
  await ctx.db
    .insertInto('calls')
    .values({ ...row, startedAt: ctx.clock.now() })
    .execute();
  await takeSeat(ctx, callId, connection, device);
  await callOthers(ctx, row, otherIds);
  if (member.type === 'group') {
    await postMessage(ctx, conversationId, { id: row.messageId, senderId: callerId, call: recordOf(row) });
  }
  return settleCall(ctx, await findCall(ctx, callId), []);
}

async function enterCall(ctx, call, connection, device) {
  const entered = await changeCall(ctx, call, async (ctx, members) => {
    await requireUnblockedMember(ctx, call.conversationId, connection.user.id);
    const others = members.filter((member) => isJoined(member) && member.userId !== connection.user.id);
    if (others.length >= CALL_LIMITS.people) throw conflict('call_full', { limit: CALL_LIMITS.people });
    await takeSeat(ctx, call.id, connection, device);
  });
  if (!entered) throw conflict('call_ended');
  return entered;
}

/** Starts a call or, if the conversation has one, joins that: so two people who call at once are put through. */
export async function startCall(ctx, connection, frame) {
  const { conversationId } = frame;
  const member = await requireUnblockedMember(ctx, conversationId, connection.user.id);
  await ctx.limit(CALL_LIMITS.starts, connection.user.id);
  await clearLine(ctx, connection.user.id, conversationId);
  return inTransaction(ctx, async (ctx) => {
    await lockConversation(ctx, conversationId);
    const live = await findLiveCall(ctx, conversationId);
    return live ? enterCall(ctx, live, connection, frame) : openCall(ctx, connection, member, frame);
  });
}

/** Answers or joins. A device sends it again when its socket, microphone or camera changes. */
export async function joinCall(ctx, connection, frame) {
  const call = await requireCall(ctx, frame.callId);
  await requireUnblockedMember(ctx, call.conversationId, connection.user.id);
  if (call.outcome) throw conflict('call_ended');
  await clearLine(ctx, connection.user.id, call.conversationId);
  return enterCall(ctx, call, connection, frame);
}
