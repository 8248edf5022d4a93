/* global module */
// What `import()` runs in a browser; metro.config.js puts it in the place of Expo's own.
//
// Expo gathers all code that two lazy files share into one chunk, and has the page load it before anything shows.
// Our build only names that chunk in the page, and it is fetched here, ahead of the first import that may need it.
const expoImport = require('expo/src/async-require/asyncRequireModule');

const shared = document.querySelector('meta[name=shared-chunk]')?.content;
const CATALOGUE = /\/[a-z]{2,3}-words-\w+\.js$/;

const lazyImport = async (id, paths, name) => {
  if (shared && !CATALOGUE.test(paths?.[id])) await globalThis.__loadBundleAsync(shared);
  return expoImport(id, paths, name);
};

module.exports = Object.assign(lazyImport, expoImport);
