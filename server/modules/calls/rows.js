import { SECOND, later } from '../../../domain/durations.js';
import { conflict } from '../../core/refusal.js';
import { personOf } from '../accounts/users.js';

export const inSeconds = (ctx, seconds) => later(ctx.clock.now(), seconds * SECOND);

const selectCalls = (ctx) =>
  ctx.db
    .selectFrom('calls')
    .innerJoin('conversations as chat', 'chat.id', 'calls.conversationId')
    .selectAll('calls')
    .select(['chat.title as groupTitle', 'chat.type', personOf('calls.callerId').as('caller')]);

export const findCall = (ctx, id) => selectCalls(ctx).where('calls.id', '=', id).executeTakeFirst();

export const findLiveCall = (ctx, conversationId) =>
  selectCalls(ctx).where('conversationId', '=', conversationId).where('outcome', 'is', null).executeTakeFirst();

/** Old calls are forgotten, so an unknown one has ended. */
export async function requireCall(ctx, id) {
  const call = await findCall(ctx, id);
  if (!call) throw conflict('call_ended');
  return call;
}

export const membersOf = (ctx, callId) =>
  ctx.db
    .selectFrom('callMembers')
    .innerJoin('users', 'users.id', 'callMembers.userId')
    .selectAll('callMembers')
    .select(['name', 'photoUrl'])
    .where('callId', '=', callId)
    .orderBy('userId')
    .execute();

/** The one call that a user is in or is being rung by. */
export const findLine = (ctx, userId) =>
  ctx.db
    .selectFrom('callMembers')
    .innerJoin('calls', 'calls.id', 'callMembers.callId')
    .select(['callId', 'conversationId', 'status', 'connectionId'])
    .where('userId', '=', userId)
    .where('status', 'in', ['joined', 'ringing'])
    .executeTakeFirst();

export const updateMembers = (ctx, callId, changes) =>
  ctx.db.updateTable('callMembers').set(changes).where('callId', '=', callId);

/** Takes the members for whom `filter(eb)` holds out of a call. Those still being called become `unanswered`. */
export const dropMembers = (ctx, callId, unanswered, filter) =>
  updateMembers(ctx, callId, (eb) => ({
    status: eb.case().when('status', '=', 'joined').then('left').else(unanswered).end(),
    expiresAt: null,
  }))
    .where('expiresAt', 'is not', null)
    .$if(Boolean(filter), (query) => query.where(filter))
    .execute();
