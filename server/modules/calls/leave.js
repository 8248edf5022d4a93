import { requireMember } from '../chat/members.js';
import { changeCall } from './change.js';
import { dropMembers, findLine, findLiveCall, requireCall } from './rows.js';

const drop = (ctx, call, filter) => changeCall(ctx, call, (ctx) => dropMembers(ctx, call.id, 'declined', filter));

/** Declines, or hangs up. Only the device that holds the seat can hang up, and doing either twice is harmless. */
export async function leaveCall(ctx, { user }, { callId, seat = null }) {
  const call = await requireCall(ctx, callId);
  await requireMember(ctx, call.conversationId, user.id);
  await drop(ctx, call, (eb) => eb('userId', '=', user.id).and(eb('status', '<>', 'joined').or('seat', '=', seat)));
}

export async function freeLine(ctx, userId) {
  const line = await findLine(ctx, userId);
  if (line) await drop(ctx, { ...line, id: line.callId }, (eb) => eb('userId', '=', userId));
}

export async function leaveConversationCall(ctx, { conversationId, userId }) {
  const call = await findLiveCall(ctx, conversationId);
  if (call) await drop(ctx, call, (eb) => eb('userId', '=', userId));
}
