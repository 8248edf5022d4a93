/**
 * A member of a call is `joined`, `ringing` or `silenced` (called, but not rung), and afterwards `left`, `declined`,
 * `busy` or `missed`.
 */
export const isCalled = ({ status }) => status === 'ringing' || status === 'silenced';

export const isJoined = ({ status }) => status === 'joined';

/** How a call with these members has ended: `completed`, `declined`, `busy` or `missed`. Null while it goes on. */
export function outcomeOf({ callerId, answeredAt }, members) {
  const joined = members.filter(isJoined).length;
  if (answeredAt) return joined > 1 ? null : 'completed';
  if (joined > 0 && members.some(isCalled)) return null;
  const called = members.filter(({ userId }) => userId !== callerId);
  return ['declined', 'busy'].find((reply) => called.every(({ status }) => status === reply)) ?? 'missed';
}
