// A service worker that answers requests under /files/ from the page's fileStore, so that an <img> can show a
// fileStore URI as it can on the phone.

// A screen that closes deletes its temporary image, which may still be loading. The phone cancels that load with the
// view. A browser completes it and would log a 404 as an error.
function getMissingFileStatus(url) {
    return url.includes('/temporary/') ? 204 : 404;
}

async function requestFile({ clientId, request }) {
    const client = await self.clients.get(clientId);
    const channel = new MessageChannel();
    const reply = new Promise((resolve) => {
        channel.port1.onmessage = resolve;
    });
    client.postMessage(request.url, [channel.port2]);
    const { data: bytes } = await reply;
    const status = bytes ? 200 : getMissingFileStatus(request.url);
    return new Response(bytes, { status, headers: { 'Cache-Control': 'no-store' } });
}

self.addEventListener('install', () => self.skipWaiting());

// A page is not controlled after its first load or a hard reload, and sends a message then.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
    if (new URL(event.request.url).pathname.startsWith('/files/')) {
        event.respondWith(requestFile(event));
    }
});
