// Keeps every file of one web build, so that any route opens with no network. The API is never cached here.
// scripts/build-service-worker.mjs declares `build` above this text.
/* global build */

const cacheName = `app-${build.version}`;
const page = "/index.html";

// A build is stored whole or not at all, and takes over only once it is stored.
self.addEventListener("install", (event) => {
  const requests = build.files.map((file) => new Request(file, { cache: file === page ? "reload" : "default" }));
  event.waitUntil(
    caches
      .open(cacheName)
      .then((cache) => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

// The build before this one stays, since a tab that is still running it will ask for its scripts.
async function dropOldBuilds() {
  const others = (await caches.keys()).filter((name) => name !== cacheName);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds().then(() => self.clients.claim())));

/** The stored page, so that a weak signal holds nothing up. An update is stored meanwhile, for the next opening. */
async function openPage(request) {
  return (await caches.match(page, { cacheName, ignoreVary: true })) ?? fetch(request);
}

async function openFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin || pathname.startsWith("/api/")) return;
  if (request.mode === "navigate" && !pathname.includes(".")) event.respondWith(openPage(request));
  // These names hold a hash of their content, so a stored copy is never stale.
  else if (/^\/(_expo|assets)\//.test(pathname)) event.respondWith(openFile(request));
});
