export const MODERATION_LIMITS = {
  noteLength: 1000,
  reportsPerDay: 20,
  reportsToHide: 3,
};
