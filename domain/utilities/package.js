import { strFromU8, unzipSync } from 'fflate';
import { DEFAULT_LANGUAGE } from '../languages.js';
import { UTILITY_LIMITS } from '../limits/utilities.js';

export const UTILITY_ID = /^[a-z][a-z0-9-]{1,39}$/;
export const MANIFEST = 'manifest.json';
export const SCRIPT = 'main.js';

const ICON_BYTES = 8000;
const ESCAPES = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
// Folders, and what file managers add unasked.
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;
const TYPES = new Map(
  Object.entries({
    ...{ svg: 'image/svg+xml', png: 'image/png', webp: 'image/webp', jpg: 'image/jpeg', jpeg: 'image/jpeg' },
    ...{ gif: 'image/gif', mp3: 'audio/mpeg', woff2: 'font/woff2' },
  }),
);

const typeOf = (path) => TYPES.get(path.split('.').pop().toLowerCase()) ?? 'text/plain';

export const textOf = (bytes) => strFromU8(bytes).replace(/^\ufeff/, '');

export const dataUrlOf = (path, bytes) => `data:${typeOf(path)};base64,${btoa(strFromU8(bytes, true))}`;

export const inLanguage = (texts, language) =>
  texts[language] ?? texts[DEFAULT_LANGUAGE] ?? Object.values(texts)[0] ?? '';

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const matches = (value, pattern) => typeof value === 'string' && pattern.test(value);

const isWorded = (texts, longest) =>
  isRecord(texts) &&
  Object.keys(texts).length > 0 &&
  Object.entries(texts).every(
    ([language, text]) =>
      /^[a-z]{2,3}$/.test(language) && matches(text, /^\s*[^\s\0][^\0]*$/) && text.length <= longest,
  );

const MANIFEST_RULES = {
  id: (id) => matches(id, UTILITY_ID),
  version: (version) => matches(version, /^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
  title: (texts) => isWorded(texts, UTILITY_LIMITS.titleLength),
  description: (texts) => texts === undefined || isWorded(texts, UTILITY_LIMITS.descriptionLength),
  icon: (path, files) => !path || (files.get(path)?.length <= ICON_BYTES && typeOf(path).startsWith('image/')),
  checksums: isRecord,
};

const TOO_LARGE = {
  error: 'package_too_large',
  params: {
    zipped: UTILITY_LIMITS.packageBytes / 1e6,
    unpacked: UTILITY_LIMITS.unpackedBytes / 1e6,
    files: UTILITY_LIMITS.files,
  },
};

/** Each entry is judged before it is inflated, and fflate never inflates past the size that an entry states. */
function unpack(zip) {
  if (zip.length > UTILITY_LIMITS.packageBytes) return TOO_LARGE;
  const pathOf = (name) => name.replace(/\\/g, '/');
  let [refusal, count, total] = [null, 0, 0];
  const filter = ({ name, size, originalSize }) => {
    if (ESCAPES.test(pathOf(name))) refusal ??= { error: 'package_bad_path', params: { path: name } };
    if (CLUTTER.test(pathOf(name))) return false;
    count += 1;
    total += Math.max(size, originalSize);
    if (count > UTILITY_LIMITS.files || total > UTILITY_LIMITS.unpackedBytes) refusal ??= TOO_LARGE;
    return !refusal;
  };
  try {
    const entries = Object.entries(unzipSync(zip, { filter })).map(([name, bytes]) => [pathOf(name), bytes]);
    // Zipping a folder, rather than its contents, puts that folder's name before every path.
    const folder = entries[0]?.[0].match(/^[^/]+\//)?.[0] ?? '';
    const start = entries.every(([path]) => path.startsWith(folder)) ? folder.length : 0;
    return refusal ?? { files: new Map(entries.map(([path, bytes]) => [path.slice(start), bytes])) };
  } catch {
    return { error: 'package_not_zip' };
  }
}

function readManifest(files) {
  const absent = [MANIFEST, SCRIPT].find((path) => !files.has(path));
  if (absent) return { error: 'package_file_missing', params: { path: absent } };
  let manifest;
  try {
    manifest = JSON.parse(textOf(files.get(MANIFEST)));
  } catch (error) {
    return { error: 'package_manifest_unreadable', params: { reason: error.message } };
  }
  const field = Object.keys(MANIFEST_RULES).find((name) => !MANIFEST_RULES[name](manifest?.[name], files));
  return field ? { error: 'package_manifest_field', params: { field } } : { manifest };
}

/**
 * Unpacks and checks a utility's zip: `{manifest, files}`, with `files` a Map of paths to bytes, or `{error, params}`.
 * `sha256(bytes)` gives, or resolves to, lower-case hex.
 */
export async function openPackage(zip, sha256) {
  const { files, ...refusal } = unpack(zip);
  if (!files) return refusal;
  const { manifest, ...fault } = readManifest(files);
  if (!manifest) return fault;
  files.delete(MANIFEST);

  const absent = Object.keys(manifest.checksums).find((path) => !files.has(path));
  if (absent) return { error: 'package_file_missing', params: { path: absent } };
  for (const [path, bytes] of files) {
    const stated = String(manifest.checksums[path]).toLowerCase();
    if (stated !== (await sha256(bytes))) return { error: 'package_checksum', params: { path } };
  }
  return { manifest, files };
}
