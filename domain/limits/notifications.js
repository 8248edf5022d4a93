export const NOTIFICATION_LIMITS = {
  mutes: 300,
  muteNameLength: 120,
  readAtOnce: 100,
  /** A device that has been away gets at most this many of the newest alerts. The inbox has the rest. */
  missedAtOnce: 50,
  inboxDays: 60,
  inboxSize: 500,
  tests: { name: 'test-notifications', points: 30, seconds: 60 },
};
