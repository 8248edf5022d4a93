export const CALL_LIMITS = {
  people: 4,
  /** In a larger group nobody is rung, and members join from the call's message. */
  groupSizeToRing: 32,
  ringSeconds: 40,
  heartbeatSeconds: 10,
  /** How long a call waits for someone it no longer hears from. */
  silenceSeconds: 45,
  /** The same for a caller whose socket closed before anyone answered. */
  unansweredSilenceSeconds: 6,
  credentialSeconds: 600,
  descriptionLength: 16_000,
  starts: { name: 'call-starts', points: 20, seconds: 600, code: 'too_many_calls' },
  signals: { name: 'call-signals', points: 120, seconds: 60, isPerNode: true },
};
