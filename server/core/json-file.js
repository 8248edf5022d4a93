import { readFileSync } from 'node:fs';
import { StartupError } from './startup-error.js';

const ENCODINGS = { 0xff: 'utf-16le', 0xfe: 'utf-16be' };

/** The object in a JSON file that a person edits, and so may save with a byte order mark or as UTF-16. */
export function readJsonFile(file) {
  let content;
  try {
    const bytes = readFileSync(file);
    content = JSON.parse(new TextDecoder(ENCODINGS[bytes[0]] ?? 'utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new StartupError(`${file} can't be read as JSON in UTF-8: ${error.message}`);
  }
  if (content?.constructor !== Object) throw new StartupError(`${file} must hold one JSON object.`);
  return content;
}
