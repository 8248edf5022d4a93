import { DAY, later } from './durations.js';
import { SERVICE_LIMITS } from './limits/services.js';

export const SERVICE_CATEGORIES = [
  ...['plumbing', 'electrical', 'tailoring', 'beauty', 'mechanic', 'phone_repair', 'carpentry', 'building'],
  ...['cleaning', 'transport', 'tutoring', 'catering', 'photography', 'other'],
];

/** Each step of a booking: the statuses that it leaves, the one that it reaches, and who may take it. */
export const BOOKING_STEPS = {
  accept: { from: ['requested'], to: 'accepted', sides: ['provider'] },
  complete: { from: ['accepted'], to: 'completed', sides: ['provider', 'customer'] },
  cancel: { from: ['requested', 'accepted'], to: 'cancelled', sides: ['provider', 'customer'] },
};

export const OPEN_BOOKING_STATUSES = BOOKING_STEPS.cancel.from;

const OUT_OF_TURN = {
  requested: 'booking_not_accepted',
  accepted: 'booking_already_accepted',
  completed: 'booking_already_completed',
  cancelled: 'booking_already_cancelled',
};

export const bookingSideOf = ({ customerId, providerId }, userId) =>
  ({ [customerId]: 'customer', [providerId]: 'provider' })[userId];

/** The code of the reason why `side` cannot take `step` now, or nothing. */
export const stepProblem = (step, { status, scheduledAt }, side, now) => {
  const { from, sides } = BOOKING_STEPS[step];
  if (!sides.includes(side)) return 'booking_provider_only';
  if (!from.includes(status)) return OUT_OF_TURN[status];
  if (step === 'complete' && side === 'customer' && new Date(scheduledAt) > now) return 'booking_not_yet_due';
  return undefined;
};

/** The same for the time that a customer asks for. */
export const timeProblem = (scheduledAt, now) => {
  if (!(scheduledAt > now)) return 'booking_in_past';
  return scheduledAt > later(now, SERVICE_LIMITS.daysAhead * DAY) ? 'booking_too_far' : undefined;
};
