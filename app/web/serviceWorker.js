/* global ASSETS, self, caches */

// Lets the app start with no network. It keeps only the build's own files, which
// the build lists above as ASSETS, and leaves every other request to the browser.

const CACHE = 'hrms.app';
const PAGE = new URL('./', self.location).href;
const FILES = [PAGE, ...ASSETS.map((name) => PAGE + name)];

/** The server leads these to the page. `/app` is also Home's address. */
const ENTRANCES = ['/', '/app'];

const kept = (url) => caches.match(url, {cacheName: CACHE, ignoreVary: true});

/** All or nothing, so the kept page never lacks one of its scripts. */
async function keepThisBuild() {
  await (await caches.open(CACHE)).addAll(FILES);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const cache = await caches.open(CACHE);
  const older = (await cache.keys()).filter(({url}) => !FILES.includes(url));
  await Promise.all(older.map((request) => cache.delete(request)));
}

/** The server's page whenever it answers. A proxy with no server behind it gives 502 to 504. */
async function page(request, standIn) {
  const reply = await fetch(request).catch(() => Response.error());
  const unreachable = reply.type === 'error' || reply.status >= 502;
  return (unreachable && (await standIn())) || reply;
}

/** An asset's name holds its hash, so a kept one is never out of date. */
const asset = async (request) => (await kept(request.url)) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(keepThisBuild()));
self.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderBuilds()),
);
self.addEventListener('fetch', (event) => {
  const {request} = event;
  if (request.mode !== 'navigate') {
    if (request.url.startsWith(`${PAGE}assets/`))
      event.respondWith(asset(request));
  } else if (request.url.startsWith(PAGE)) {
    event.respondWith(page(request, () => kept(PAGE)));
  } else if (ENTRANCES.includes(new URL(request.url).pathname)) {
    event.respondWith(page(request, () => Response.redirect(PAGE)));
  }
});
