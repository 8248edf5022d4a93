// Listens for calls while someone is signed in. WebRTC is loaded only when one is made or answered.
import { CALL_LIMITS } from '../../../../domain/limits/calls.js';
import { reportCrash } from '../../helpers/crashes';
import { setCallOwnsSound } from '../../helpers/sound-owner';
import { useCall } from '../../repository/call';
import { onSession } from '../session';
import { socket } from '../socket';
import { startRinging } from './ringing';
import { catchUpOnCalls, dispatch, forgetCall, SIGNAL, takeReport } from './state';

const GOODBYE_MS = 1500;
/** Long enough to read why a call did not go through, and to try again. */
const EXPLANATION_MS = 15_000;

const dismissAfter = (ms) => {
  const timer = setTimeout(dispatch, ms, { type: 'dismiss' });
  return () => clearTimeout(timer);
};

/** What runs for as long as a phase lasts, as the functions that stop it. */
const DURING = {
  // The timer is for a phone that loses its signal, and so never hears that the caller gave up.
  incoming: (call) => [startRinging(call), dismissAfter(CALL_LIMITS.ringSeconds * 1000)],
  ended: ({ reason }) => [dismissAfter(reason === 'completed' ? GOODBYE_MS : EXPLANATION_MS)],
};

const sync = () => catchUpOnCalls().catch((error) => error.name === 'ApiError' || reportCrash(error));

onSession(() => {
  let running = [];
  const follow = ({ call }, { call: before }) => {
    if (call?.phase === before?.phase && call?.id === before?.id) return;
    running.forEach((stop) => stop());
    setCallOwnsSound(Boolean(call) && call.phase !== 'ended');
    running = DURING[call?.phase]?.(call) ?? [];
  };
  const stops = [
    useCall.subscribe(follow),
    socket.on(SIGNAL, ({ action, report }) => action === 'report' && takeReport(report)),
    socket.on('ready', sync),
  ];
  if (socket.isReady()) sync();
  return () => {
    forgetCall();
    stops.forEach((stop) => stop());
  };
});
