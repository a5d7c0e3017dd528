// Keeps the app's own files, so that it opens with no network. The API's replies never pass through here.
// The build puts `VERSION` and `FILES` above this line.

const CACHE = `app-${VERSION}`;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(['/', ...FILES])));
});

// A new version takes over only once every tab of the old one has closed, so no open page loses its files.
self.addEventListener('activate', (event) => {
  const dropOld = async () => {
    for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
    await self.clients.claim();
  };
  event.waitUntil(dropOld());
});

const PAGE_TIMEOUT_MS = 8000;

async function pageOrSaved(request) {
  const timeout = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const reply = await Promise.race([fetch(request).catch(() => undefined), timeout]);
  return reply && reply.status < 500 ? reply : caches.match('/', { cacheName: CACHE, ignoreVary: true });
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || /^\/(api|staff)(\/|$)/.test(pathname)) return;
  if (request.mode === 'navigate' && request.method === 'GET') event.respondWith(pageOrSaved(request));
  else if (FILES.includes(pathname))
    event.respondWith(caches.match(pathname, { ignoreVary: true }).then((saved) => saved ?? fetch(request)));
});
