// A service worker that answers requests under /files/ from the page's fileStore, so that an <img> can show a
// fileStore URI as it can on the phone.

async function requestFile({ clientId, request }) {
    const client = await self.clients.get(clientId);
    const channel = new MessageChannel();
    const reply = new Promise((resolve) => {
        channel.port1.onmessage = resolve;
    });
    client.postMessage(request.url, [channel.port2]);
    const { data: bytes } = await reply;
    return new Response(bytes, { status: bytes ? 200 : 404, headers: { 'Cache-Control': 'no-store' } });
}

self.addEventListener('install', () => self.skipWaiting());

// A page is not controlled after its first load or a hard reload, and sends a message then.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
    if (new URL(event.request.url).pathname.startsWith('/files/')) {
        event.respondWith(requestFile(event));
    }
});
