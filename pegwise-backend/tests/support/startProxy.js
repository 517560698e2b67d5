import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a loopback TCP proxy to `targetUrl`. While it is unavailable, it drops every connection. */
export async function startProxy(targetUrl) {
    const { hostname, port } = new URL(targetUrl);
    const sockets = new Set();
    let isAvailable = true;
    const server = createServer((socket) => {
        if (!isAvailable) {
            socket.destroy();
            return;
        }
        sockets.add(socket);
        pipeline(socket, connect(port || DEFAULT_POSTGRES_PORT, hostname), socket, () => sockets.delete(socket));
    });
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');

    return {
        url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
        setAvailable(nextIsAvailable) {
            isAvailable = nextIsAvailable;
            sockets.forEach((socket) => socket.destroy());
        },
    };
}
