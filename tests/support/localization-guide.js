import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { packagePath } from '../../server/core/package-path.js';

const GUIDE = readFileSync(packagePath('docs/localization.md'), 'utf8');

/** The guide's one example in this language, such as `json`. */
export const exampleIn = (language) => new RegExp(`\`\`\`${language}\n([^\`]+)`).exec(GUIDE)[1];

/** A folder that holds these files until the tests end. */
export function folderWith(files = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'localization-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(folder, name), content);
  return folder;
}
