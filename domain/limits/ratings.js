export const RATING_LIMITS = { minStars: 1, maxStars: 5, commentLength: 500, replyLength: 500 };
