import { createHash } from 'node:crypto';
import { zipSync } from 'fflate';

/** Zips `files`, a map of paths to text or bytes, with a manifest that has their checksums. */
export function packUtility(manifest, files) {
  const entries = Object.entries(files).map(([path, content]) => [path, Buffer.from(content)]);
  const sums = entries.map(([path, bytes]) => [path, createHash('sha256').update(bytes).digest('hex')]);
  const described = Buffer.from(JSON.stringify({ checksums: Object.fromEntries(sums), ...manifest }));
  // A fixed date makes the same sources give the same zip.
  return zipSync(
    { 'manifest.json': described, ...Object.fromEntries(entries) },
    { level: 9, mtime: '2027-01-01T12:00' },
  );
}
