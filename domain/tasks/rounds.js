import { mayRunRound } from './permissions.js';

/** A member's share of a round: not ticked, ticked and waiting for an admin to confirm, or counted. */
export const SHARE_STATUSES = ['missing', 'waiting', 'paid'];

/** What setting `done` on a share makes of it: `{status}`, or `{error}`. An admin's tick is also the confirmation. */
export const decideShare = (round, share, member, done) => {
  if (mayRunRound(round, member)) return { status: done ? 'paid' : 'missing' };
  if (share.id !== member.id) return { error: 'round_admin_only' };
  if (done) return { status: round.needsConfirmation && share.status !== 'paid' ? 'waiting' : 'paid' };
  return round.needsConfirmation && share.status === 'paid' ? { error: 'round_tick_confirmed' } : { status: 'missing' };
};

/** A tick that waits for confirmation is not collected yet. */
export const roundTotals = ({ amountMinor, missingCount, waitingCount, paidCount }) => {
  const memberCount = missingCount + waitingCount + paidCount;
  return {
    memberCount,
    collectedMinor: amountMinor && amountMinor * paidCount,
    expectedMinor: amountMinor && amountMinor * memberCount,
  };
};

/** The round's counts once one share has gone from one status to another. */
export const withShareMoved = (round, from, to) =>
  from === to
    ? round
    : { ...round, [`${from}Count`]: round[`${from}Count`] - 1, [`${to}Count`]: round[`${to}Count`] + 1 };

/** A repeating round that was due yesterday would be over before anyone could tick it. */
export const checkRoundDate = ({ repeat, dueDate }, today) =>
  repeat && dueDate < today ? { error: 'round_date_past' } : undefined;
