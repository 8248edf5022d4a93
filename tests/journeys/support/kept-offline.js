import assert from 'node:assert/strict';
import { eventually } from '../../support/eventually.js';

/** Resolves once the service worker has a copy of each of the app's files that the page has loaded. */
export const keptOffline = ({ page }) =>
  eventually(async () => {
    const missing = await page.evaluate(async () => {
      const urls = performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .filter((url) => /\/app\/.*\.(js|css|woff2)$/.test(url));
      const kept = await Promise.all(urls.map((url) => caches.match(url, { ignoreVary: true })));
      return navigator.serviceWorker.controller ? urls.filter((url, at) => !kept[at]) : ['the worker'];
    });
    assert.deepEqual(missing, []);
  });
