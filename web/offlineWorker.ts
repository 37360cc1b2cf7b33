// Keeps the browser app's own files, so that it reloads without the server.
declare const self: ServiceWorkerGlobalScope;
declare const APP_FILES: string[];
declare const APP_HASH: string;

const CACHE_PREFIX = 'app-';
const CACHE = CACHE_PREFIX + APP_HASH;
const PATHS = APP_FILES.map(file => (file === 'index.html' ? '/' : `/${file}`));

async function storeFiles(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll(PATHS.map(path => new Request(path, {cache: 'no-cache'})));
  await self.skipWaiting();
}

async function dropOlderReleases(): Promise<void> {
  for (const name of await caches.keys()) {
    if (name.startsWith(CACHE_PREFIX) && name !== CACHE)
      await caches.delete(name);
  }
  await self.clients.claim();
}

async function answer(path: string, request: Request): Promise<Response> {
  const stored = await caches.match(path, {cacheName: CACHE, ignoreVary: true});
  return stored ?? fetch(request);
}

self.addEventListener('install', event => event.waitUntil(storeFiles()));
self.addEventListener('activate', event =>
  event.waitUntil(dropOlderReleases()),
);
self.addEventListener('fetch', event => {
  const {pathname} = new URL(event.request.url);
  // The app's screens are all the one page.
  const path = pathname.startsWith('/app/') ? '/' : pathname;
  if (event.request.method === 'GET' && PATHS.includes(path)) {
    event.respondWith(answer(path, event.request));
  }
});

export {};
