import { ratingAverage } from '../../../domain/ratings.js';

// These add to a row. The response schemas decide which of its fields leave the server.

export const presentStall = (row) => ({
  ...row,
  hours: row.openDays ? { days: row.openDays, opens: row.opensMinute, closes: row.closesMinute } : null,
  ratingAvg: ratingAverage(row.ratingSum, row.ratingCount),
});

export const presentProduct = (row) => ({
  ...row,
  pictureUrl: row.photoUrls[0] ?? row.standInUrl,
  ratingAvg: ratingAverage(row.ratingSum, row.ratingCount),
});
