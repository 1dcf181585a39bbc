// Keeps the app's own files, so that it starts with no network. It never touches the API or anyone's data.
// The build appends its hash to this file, and a changed worker installs the new files beside the old.
const PREFIX = 'proof-app-';
const SHELL = '/app/index.html';
const START_DEADLINE_MS = 1000;

const cacheNames = async () => (await caches.keys()).filter((name) => name.startsWith(PREFIX));

async function install() {
  const urls = await (await fetch('/app/precache.json', { cache: 'no-store' })).json();
  const name = PREFIX + Date.now();
  // One `addAll` stores every file or none.
  await (await caches.open(name)).addAll(urls).catch(async (error) => {
    await caches.delete(name);
    throw error;
  });
  await self.skipWaiting();
}

// The build before this one stays, since an open tab may still ask for its screens.
async function activate() {
  await Promise.all((await cacheNames()).slice(0, -2).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function kept(url) {
  for (const cacheName of (await cacheNames()).reverse()) {
    const response = await caches.match(url, { cacheName, ignoreVary: true });
    if (response) return response;
  }
}

// The server's page if it comes quickly, so that an update shows at once. Weak signal must not delay the start.
async function page(request) {
  const fresh = fetch(request).then(
    (response) => (response.status < 500 ? response : null),
    () => null,
  );
  const late = new Promise((resolve) => setTimeout(resolve, START_DEADLINE_MS));
  return (await Promise.race([fresh, late])) ?? (await kept(SHELL)) ?? (await fresh) ?? Response.error();
}

const file = async (request) => (await kept(request.url)) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (pathname.startsWith('/app/')) event.respondWith(request.mode === 'navigate' ? page(request) : file(request));
  else if (pathname === '/' || pathname === '/app') event.respondWith(Response.redirect('/app/'));
});
