export const UTILITY_LIMITS = {
  packageBytes: 2_000_000,
  unpackedBytes: 5_000_000,
  files: 300,
  titleLength: 60,
  descriptionLength: 200,
  progressLength: 16_000,
};
