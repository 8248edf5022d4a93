import { isRelayOnly } from '../../../domain/calls/quality.js';
import { CALL_LIMITS } from '../../../domain/limits/calls.js';
import { checkAccess } from '../../core/identity.js';
import { badRequest, conflict, unavailable } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { compileForJson, validationRefusal } from '../../core/validation.js';
import { requireMember } from '../chat/members.js';
import { reportOf } from './change.js';
import { joinCall, startCall } from './enter.js';
import { leaveCall } from './leave.js';
import { relayOf } from './relay/index.js';
import { findCall, findLine, inSeconds, membersOf, requireCall, updateMembers } from './rows.js';

const TYPE = 'call.signal';

const seated = { callId: s.id, seat: s.id };
const flag = { ...s.boolean, default: false };
const device = { isMuted: flag, hasCamera: flag, isSaving: flag };
const description = s.object({ type: s.oneOf(['offer', 'answer']), sdp: s.text(CALL_LIMITS.descriptionLength) });

async function refuseUnseated(ctx, userId, callId) {
  const call = await requireCall(ctx, callId);
  await requireMember(ctx, call.conversationId, userId);
  throw conflict(call.outcome ? 'call_ended' : 'not_in_call');
}

async function keepSeat(ctx, { user }, { callId, seat }) {
  const kept = await updateMembers(ctx, callId, { expiresAt: inSeconds(ctx, CALL_LIMITS.silenceSeconds) })
    .where((eb) => eb.and({ userId: user.id, status: 'joined', seat }))
    .returning((eb) => eb.selectFrom('calls').select('rev').where('id', '=', callId).as('rev'))
    .executeTakeFirst();
  return kept ?? refuseUnseated(ctx, user.id, callId);
}

async function passDescription(ctx, { user }, { callId, seat, to, attempt, description }) {
  const joined = await ctx.db
    .selectFrom('callMembers')
    .select(['userId', 'seat', 'connectionId'])
    .where((eb) => eb.and({ callId, status: 'joined' }))
    .execute();
  if (!joined.some((each) => each.userId === user.id && each.seat === seat)) await refuseUnseated(ctx, user.id, callId);
  if (!isRelayOnly(description.sdp)) throw badRequest('call_not_relayed');
  const peer = joined.find(({ userId }) => userId === to);
  if (!peer?.connectionId) return;
  const frame = { type: TYPE, action: 'describe', callId, from: user.id, seat, attempt, description };
  ctx.sockets.send([to], frame, { only: peer.connectionId });
}

async function findRinging(ctx, { user }) {
  const line = await findLine(ctx, user.id);
  if (line?.status !== 'ringing') return {};
  return { report: reportOf(await findCall(ctx, line.callId), await membersOf(ctx, line.callId), user.id) };
}

const replyTo = ({ id }, fields) => ({ type: TYPE, action: 'reply', ...(typeof id === 'string' && { id }), ...fields });

/** A frame with an `id` is answered with a `reply`, and so is any that is refused. */
export function handleSignals(ctx, deadlines) {
  const withRelay = (enter) => async (ctx, connection, frame) => {
    const { user } = connection;
    checkAccess('active', user);
    if (!relayOf(ctx)) throw unavailable('calls_unavailable');
    const { call, members } = await enter(ctx, connection, frame);
    deadlines.watch(connection);
    const relay = call.outcome ? undefined : relayOf(ctx).admit({ callId: call.id, userId: user.id });
    return { report: reportOf(call, members, user.id), relay };
  };
  const action = (handle, required, optional) => ({ handle, validate: compileForJson(s.object(required, optional)) });
  const actions = {
    start: action(withRelay(startCall), { ...seated, conversationId: s.id }, device),
    join: action(withRelay(joinCall), seated, device),
    leave: action(leaveCall, { callId: s.id }, { seat: s.id }),
    alive: action(keepSeat, seated),
    describe: action(passDescription, { ...seated, to: s.id, attempt: s.integer(1, 1e6), description }),
    sync: action(findRinging, {}),
  };

  const schema = {
    ...s.object({ action: s.oneOf(Object.keys(actions)) }, { id: s.text(40) }),
    additionalProperties: true,
  };
  const refusalFrame = (frame, error) => replyTo(frame, { error });
  ctx.sockets.on(TYPE, { schema, refusalFrame }, async (frame, connection) => {
    const { handle, validate } = actions[frame.action];

    await ctx.limit(CALL_LIMITS.signals, connection.user.id);
    const fields = { ...frame };
    if (!validate(fields)) throw validationRefusal(validate.errors);
    const result = await handle(ctx, connection, fields);
    if (frame.id) connection.send(replyTo(frame, result));
  });
}
