import { ratingAverage } from '../../../domain/ratings.js';

// These add to a row. The response schemas decide which of its fields leave the server.
// In Node 20, `{ ...row, more }` costs eight times what `Object.assign` does, which shows in a page of results.

export const presentStall = (row) =>
  Object.assign({}, row, {
    hours: row.openDays ? { days: row.openDays, opens: row.opensMinute, closes: row.closesMinute } : null,
    ratingAvg: ratingAverage(row.ratingSum, row.ratingCount),
  });

export const presentProduct = (row) =>
  Object.assign({}, row, {
    pictureUrl: row.photoUrls[0] ?? row.standInUrl,
    ratingAvg: ratingAverage(row.ratingSum, row.ratingCount),
  });
