/**
 * One device's call, or null. The app rings, opens the microphone and connects according to `phase` alone.
 *
 *   incoming → preparing → calling → connecting → active ⇄ reconnecting → ended
 *
 * `seat` is an id that the device makes each time it enters a call. It tells a user's devices apart.
 */
const SEATED = ['calling', 'connecting', 'active', 'reconnecting'];

export const isSeated = (call) => SEATED.includes(call?.phase);

export const isEngaged = (call) => call?.phase === 'preparing' || isSeated(call);

const end = (call, reason) => ({ ...call, phase: 'ended', reason, others: [] });

const ringFor = ({ id, rev, conversationId, isVideo, groupTitle, caller }) => ({
  ...{ phase: 'incoming', id, rev, conversationId, isVideo, others: [] },
  title: groupTitle ?? caller.name,
  ...(groupTitle ? { isGroup: true, callerName: caller.name } : { photoUrl: caller.photoUrl }),
});

function phaseWith(others, { phase }) {
  if (others.length === 0) return 'calling';
  return phase === 'preparing' || phase === 'calling' ? 'connecting' : phase;
}

/** Takes in the server's account of a call. These may come twice, or out of order. */
function follow(call, { report, userId }) {
  const own = report.people.find(({ id }) => id === userId);
  const hasSeat = Boolean(own) && own.seat === call?.seat;
  // When two people call each other at once, the later is seated in the earlier's call.
  const isThisCall = report.id === call?.id || hasSeat;
  if (!isThisCall) return report.isRinging && !isEngaged(call) ? ringFor(report) : call;
  if (call.phase === 'ended' || (report.id === call.id && report.rev <= call.rev)) return call;

  const latest = { ...call, id: report.id, rev: report.rev };
  if (call.phase === 'incoming') return report.isRinging ? latest : null;
  if (report.outcome) return end(latest, report.caller.id === userId ? report.outcome : 'completed');
  if (!hasSeat) return call.phase === 'preparing' ? latest : end(latest, own ? 'moved' : 'lost');
  const others = report.people.filter((person) => person !== own);
  return { ...latest, others, phase: phaseWith(others, call) };
}

const EVENTS = {
  report: follow,
  dial: (call, { details }) => (isEngaged(call) ? call : { ...details, phase: 'preparing', rev: 0, others: [] }),
  accept: (call, { seat }) => (call?.phase === 'incoming' ? { ...call, phase: 'preparing', seat } : call),
  connected: (call, { now }) =>
    ['connecting', 'reconnecting'].includes(call?.phase)
      ? { ...call, phase: 'active', since: call.since ?? now }
      : call,
  disconnected: (call) => (call?.phase === 'active' ? { ...call, phase: 'reconnecting' } : call),
  end: (call, { reason }) => (isEngaged(call) ? end(call, reason) : call),
  dismiss: (call) => (isEngaged(call) ? call : null),
};

/** The call after an event. An event that does not apply gives the same object back. */
export const advanceCall = (call, event) => EVENTS[event.type](call, event);
