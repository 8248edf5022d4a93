import { LANGUAGE_CODES } from '../../../domain/languages.js';

const CATALOGUE = new RegExp(`/(${LANGUAGE_CODES.join('|')})-\\w+\\.js$`);

/**
 * Expo gathers all code that two lazy screens share into one file, and has the page load it before anything shows.
 * Our build only names that file, and it is fetched here, ahead of the first lazy screen.
 */
export const deferSharedChunk = () => {
  const shared = document.querySelector('meta[name=shared-chunk]')?.content;
  const load = globalThis.__loadBundleAsync;
  if (!shared) return;
  globalThis.__loadBundleAsync = (file) => (CATALOGUE.test(file) ? load(file) : load(shared).then(() => load(file)));
};
