import { ApiError } from '../helpers/api-error';
import { newId } from '../helpers/ids';
import { clearScratch, forgetPictures, keptShelf, mediaShelf } from './file-shelves';

const LOCAL = 'local:';
const MEDIA_BYTES = 100_000_000;
// iOS picks a player by the file's ending.
const ENDINGS = {
  'audio/mp4': '.m4a',
  'audio/x-m4a': '.m4a',
  'audio/mpeg': '.mp3',
  'video/mp4': '.mp4',
  'application/pdf': '.pdf',
};

const keptName = (uri) => uri.slice(LOCAL.length);
const mediaName = (url) => url.replace(/\W/g, '_');

export const isKeptFile = (uri) => typeof uri === 'string' && uri.startsWith(LOCAL);

/** Copies a picked or recorded file to where it survives a restart, and returns its `local:` address. */
export const keepFile = async (uri) => {
  if (isKeptFile(uri)) return uri;
  const name = newId() + (uri.match(/^file:.*(\.\w{2,5})$/)?.[1] ?? '');
  try {
    await keptShelf.copyIn(name, uri);
  } catch {
    throw new ApiError({ code: 'storage_full' });
  }
  return LOCAL + name;
};

/** An address that an image or a player can open, or null if the file has gone. */
export const keptFileUri = (uri) => keptShelf.uriOf(keptName(uri));

export const dropKeptFile = (uri) => keptShelf.remove(keptName(uri));

export const savedMediaUri = async (url) => {
  const names = ['', ...new Set(Object.values(ENDINGS))].map((ending) => mediaName(url) + ending);
  for (const name of names) {
    const uri = await mediaShelf.uriOf(name);
    if (uri) return uri;
  }
  return null;
};

export const saveMedia = async (url, { bytes, type }) => {
  const name = mediaName(url) + (ENDINGS[type] ?? '');
  await mediaShelf.write(name, bytes, type);
  return mediaShelf.uriOf(name);
};

/** Saves the sender from downloading what they have just uploaded. */
export const keepAsMedia = async (keptUri, url) => {
  const ending = Object.values(ENDINGS).find((known) => keptUri.endsWith(known)) ?? '';
  await mediaShelf.copyIn(mediaName(url) + ending, await keptFileUri(keptUri));
};

export const pruneMedia = async () => {
  await clearScratch();
  let total = 0;
  for (const { name, size } of (await mediaShelf.list()).sort((a, b) => b.savedAt - a.savedAt)) {
    total += size;
    if (total > MEDIA_BYTES) await mediaShelf.remove(name);
  }
};

export const wipeFiles = () => Promise.all([keptShelf.clear(), mediaShelf.clear(), clearScratch(), forgetPictures()]);
