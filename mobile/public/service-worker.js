// Stores the whole web app so that it opens with no connection. It never touches the API.
// scripts/build-web.js defines BUILD, the version and list of files, above this line.
/* global BUILD */

const PATIENCE_MS = 3000;

async function storeBuild() {
  const cache = await caches.open(BUILD.version);
  await cache.addAll(BUILD.files);
  await self.skipWaiting();
}

async function takeOver() {
  // The build before this one stays, for pages that are still running it.
  const older = (await caches.keys()).filter((name) => name !== BUILD.version).slice(0, -1);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server's page if it comes promptly, so that a new release shows at once; otherwise the stored one. */
async function openPage(request) {
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const fresh = await Promise.race([fetch(request).catch(() => null), tooSlow]);
  if (fresh?.ok) return fresh;
  return (await caches.match('index.html', { cacheName: BUILD.version, ignoreVary: true })) ?? fetch(request);
}

const openFile = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(self.registration.scope)) return;
  event.respondWith(request.mode === 'navigate' ? openPage(request) : openFile(request));
});
