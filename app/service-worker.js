/* global BUILD */
// Keeps the web app's own files, so that it opens with no network. It never touches the API.
// The build prepends `BUILD`: its version, the files that the page needs to start, and all its files.

const ROOT = new URL('./', self.location).pathname;
const CACHE_PREFIX = 'app-';
const CACHE = CACHE_PREFIX + BUILD.version;
const FILES = new Set(BUILD.files.map((file) => ROOT + file));
const CONTENT_HASH = /[.-][0-9a-f]{16,}/;

const isPage = (response) => response.headers.get('content-type')?.includes('text/html');

/** A Wi-Fi sign-in page must never be kept in place of a script. */
const isOurFile = (response) => response.ok && !response.redirected && !isPage(response);

const olderCaches = async () => (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);

const fetchAndKeep = async (path) => {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(path, { ignoreVary: true });
  if (kept) return kept;
  const unchanged = CONTENT_HASH.test(path) && (await caches.match(path, { ignoreVary: true }));
  const response = unchanged || (await fetch(path));
  // A full disk should cost only the offline copy.
  if (isOurFile(response)) await cache.put(path, response.clone()).catch(() => {});
  return response;
};

/** This build's versions of the screens that the user has opened before, which must still open offline. */
const successorsOfKeptFiles = async () => {
  const previous = (await olderCaches()).at(-1);
  if (!previous) return [];
  const stem = (path) => path.replace(CONTENT_HASH, '');
  const kept = new Set((await (await caches.open(previous)).keys()).map(({ url }) => stem(new URL(url).pathname)));
  return [...FILES].filter((path) => kept.has(stem(path)));
};

/** All or nothing: if this fails, the build before stays in charge and the browser tries again later. */
const install = async () => {
  const page = await fetch(ROOT, { cache: 'no-cache' });
  const html = await page.clone().text();
  if (!BUILD.start.every((file) => html.includes(file))) throw new Error('The page belongs to another build');
  const paths = new Set([...BUILD.start.map((file) => ROOT + file), ...(await successorsOfKeptFiles())]);
  try {
    const responses = await Promise.all([...paths].map(fetchAndKeep));
    if (!responses.every(isOurFile)) throw new Error('A file is missing');
    await (await caches.open(CACHE)).put(ROOT, page);
  } catch (error) {
    await caches.delete(CACHE);
    throw error;
  }
  await self.skipWaiting();
};

/** The build before this one stays, for tabs that are still running it. */
const activate = async () => {
  await Promise.all((await olderCaches()).slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
};

const keptOrFetched = async (key, request, cacheName) =>
  (await caches.match(key, { cacheName, ignoreVary: true })) ?? fetch(request);

const openLink = async (link) => {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(ROOT + link.slice(1));
  tab.postMessage({ open: link });
  return tab.focus();
};

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || !pathname.startsWith(ROOT)) return;
  if (FILES.has(pathname)) event.respondWith(fetchAndKeep(pathname));
  else if (request.mode === 'navigate') event.respondWith(keptOrFetched(ROOT, request, CACHE));
  else event.respondWith(keptOrFetched(pathname, request));
});

self.addEventListener('message', (event) => {
  const paths = (event.data.keep ?? []).map((url) => new URL(url).pathname).filter((path) => FILES.has(path));
  event.waitUntil(Promise.allSettled(paths.map(fetchAndKeep)));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openLink(event.notification.data.link));
});
