export const DISCOVERY_LIMITS = {
  queryLength: 100,
  queryWords: 8,
  // A screenful and a half, since a search is sent again as she types.
  productsAPage: 10,
  promotedSlots: 5,
  // The nearest promotions that share the slots, and how long each turn lasts.
  promotedPool: 30,
  promotedTurnMinutes: 10,
  follows: 500,
  hoursBetweenFollowAlerts: 20,
  recentSearches: 8,
};
