export const PLACE_LIMITS = { nameLength: 80, queryLength: 100, landmarkLength: 120, results: 20, nearbyKm: 50 };
