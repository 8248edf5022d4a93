export const DISCOVERY_LIMITS = {
  queryLength: 100,
  queryWords: 8,
  promotedSlots: 5,
  // The nearest promotions that share the slots, and how long each turn lasts.
  promotedPool: 30,
  promotedTurnMinutes: 10,
  follows: 500,
  hoursBetweenFollowAlerts: 20,
  recentSearches: 8,
};
