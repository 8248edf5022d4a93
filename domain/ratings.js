export const RATED_TYPES = ['stall', 'product', 'provider'];

/** The mean to one decimal, or 0 for no ratings. Rounded half up in integers, since 87 / 20 is 4.3499… as a float. */
export const ratingAverage = (sum, count) => (count ? Math.floor((20 * sum + count) / (2 * count)) / 10 : 0);
