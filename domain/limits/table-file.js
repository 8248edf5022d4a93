export const TABLE_LIMITS = {
  fileBytes: 5 * 1024 * 1024,
  unpackedBytes: 40 * 1024 * 1024,
  cells: 2_000_000,
  rows: 20_000,
  rowsAboveHeader: 30,
  readMs: 15_000,
};
