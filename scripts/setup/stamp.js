import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const hashOfFile = (file) => createHash('sha256').update(readFileSync(file)).digest('hex');

const filesIn = (entry) =>
  statSync(entry).isDirectory() ? readdirSync(entry).flatMap((name) => filesIn(path.join(entry, name))) : [entry];

export function hashOfTree(root, entries) {
  const hash = createHash('sha256');
  for (const file of entries.flatMap((entry) => filesIn(path.resolve(root, entry)))) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Runs `make` unless the stamp file shows that it last finished on the same inputs. */
export async function whenStale(stampFile, hashInputs, make) {
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === hashInputs()) return;
  await make();
  writeFileSync(stampFile, hashInputs());
}
