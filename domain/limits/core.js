export const CORE_LIMITS = {
  bodyBytes: 256 * 1024,
  pageSize: 20,
  maxPageSize: 100,
  requestsPerUser: { name: 'requests-per-user', points: 3000, seconds: 60, isPerNode: true },
  // Mobile networks put whole districts behind one address.
  requestsPerAddress: { name: 'requests-per-address', points: 12_000, seconds: 60, isPerNode: true },
  frameBytes: 256 * 1024,
  socketBurst: 600,
  socketFramesPerSecond: 50,
  socketUnsentBytes: 2 * 1024 * 1024,
  socketSignInSeconds: 20,
  socketSilenceSeconds: 150,
};
