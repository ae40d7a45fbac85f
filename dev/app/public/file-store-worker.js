// Serves the files of browser/browser-file-store.ts by URL. Metro does not bundle a service worker,
// so these constants repeat that module's.
const URL_PREFIX = '/file-store/';
const DATABASE_NAME = 'panelwise-files';
const STORE_NAME = 'files';

function promisifyRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function createFileResponse(path) {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await promisifyRequest(openRequest);
  const entry = await promisifyRequest(database.transaction(STORE_NAME).objectStore(STORE_NAME).get(path));
  database.close();
  return new Response(entry?.blob, { status: entry ? 200 : 404, headers: { 'Cache-Control': 'no-store' } });
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(URL_PREFIX)) {
    event.respondWith(createFileResponse(decodeURI(pathname.slice(URL_PREFIX.length))));
  }
});
