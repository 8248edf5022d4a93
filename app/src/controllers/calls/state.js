import { advanceCall, isEngaged } from '../../../../domain/calls/machine.js';
import { ApiError } from '../../helpers/api-error';
import { currentCall, FRESH_STAGE, useCall } from '../../repository/call';
import { currentUser } from '../../repository/session';
import { socket } from '../socket';

export const SIGNAL = 'call.signal';

let lastRequest = 0;
/** A refusal or a hang-up that the server has not confirmed. */
let leaving = null;

export const dispatch = (event) => {
  const before = currentCall();
  const call = advanceCall(before, event);
  if (call === before) return;
  const isAnother = !isEngaged(before) && call?.id !== before?.id;
  useCall.setState({ ...((isAnother || event.type === 'dial') && FRESH_STAGE), call });
};

export const takeReport = (report) => {
  const isTurnedDown = report.isRinging && report.id === leaving?.callId;
  if (!isTurnedDown) dispatch({ type: 'report', report, userId: currentUser()?.id });
};

/** Resolves to the server's reply, or rejects with its refusal. */
export const ask = async (action, fields) => {
  const id = String(++lastRequest);
  const { error, ...reply } = await socket.request({ type: SIGNAL, id, action, ...fields }, SIGNAL, (r) => r.id === id);
  if (error) throw new ApiError(error);
  return reply;
};

/** Without a connection this waits for the next `catchUpOnCalls`. */
export const leave = async (fields) => {
  leaving = fields;
  const { offline } = await ask('leave', fields).catch((error) => error);
  if (leaving === fields && !offline) leaving = null;
};

/** Learns of a call that began, or stopped, ringing while the socket was down. */
export const catchUpOnCalls = async () => {
  if (leaving) await leave(leaving);
  const before = currentCall();
  const { report } = await ask('sync');
  if (report) takeReport(report);
  else if (before?.phase === 'incoming' && currentCall() === before) dispatch({ type: 'dismiss' });
};

export const endCall = (reason) => {
  const call = currentCall();
  if (!isEngaged(call)) return;
  dispatch({ type: 'end', reason });
  leave({ callId: call.id, seat: call.seat });
};

export const forgetCall = () => {
  endCall('completed');
  dispatch({ type: 'dismiss' });
  leaving = null;
};
