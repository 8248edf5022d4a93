/**
 * A backup is a gzipped tar of `manifest.json`, then `tables/NAME.jsonl` with one JSON array of text values a row,
 * then `files/KEY`. Text values load into any PostgreSQL version, the embedded one included.
 */
export const BACKUP_FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const tableEntry = (name) => `tables/${name}.jsonl`;
export const fileEntry = (key) => `files/${key}`;
export const FILE_ENTRY = /^files\/([\w-]+)$/;
