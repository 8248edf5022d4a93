export const FEED_LIMITS = {
  characters: 280,
  // One character can be many code points, so the stored text has a bound of its own.
  textLength: 3000,
  productsPerPost: 3,
  tagsPerPost: 10,
  tagLength: 60,
  trendingHours: 24,
  trendingTags: 10,
  trendingPosts: 30,
};
