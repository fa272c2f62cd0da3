/* eslint-env serviceworker, browser */

// Serves files from the origin private file system (OPFS) under the URLs of `getFileUrl`.
const URL_PREFIX = '/stored-files/';

async function getStoredFile(pathname) {
  const names = pathname.slice(URL_PREFIX.length).split('/').map(decodeURIComponent);
  let directory = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) {
    directory = await directory.getDirectoryHandle(name);
  }
  return (await directory.getFileHandle(names.at(-1))).getFile();
}

async function createFileResponse(request) {
  const file = await getStoredFile(new URL(request.url).pathname);
  // Images and media are sniffed. With this type an imported HTML or SVG file is never a page.
  const headers = { 'Accept-Ranges': 'bytes', 'Content-Type': 'application/octet-stream' };
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get('Range'));
  if (range === null) {
    return new Response(file, { headers: { ...headers, 'Content-Length': file.size } });
  }
  const start = Number(range[1]);
  const body = file.slice(start, range[2] === '' ? file.size : Number(range[2]) + 1);
  const contentRange = `bytes ${start}-${start + body.size - 1}/${file.size}`;
  return new Response(body, {
    status: 206,
    headers: { ...headers, 'Content-Length': body.size, 'Content-Range': contentRange },
  });
}

self.addEventListener('install', event => {
  self.skipWaiting();
  // Without static routes, every module request would also pass through this worker.
  event.waitUntil(
    event.addRoutes?.([
      { condition: { urlPattern: `${URL_PREFIX}*` }, source: 'fetch-event' },
      { condition: { urlPattern: '/*' }, source: 'network' },
    ]),
  );
});

self.addEventListener('message', event => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith(URL_PREFIX)) {
    event.respondWith(
      createFileResponse(event.request).catch(() => new Response(null, { status: 404 })),
    );
  }
});
