export const MODERATION_LIMITS = {
  noteLength: 1000,
  reportsPerDay: 20,
  reportsToHide: 3,
  postingsPerHour: { post: 20, reply: 60 },
  repeatMinutes: 10,
  // Shorter texts, such as "Thank you", are spam only when one author repeats them.
  copiedTextLength: 30,
};
