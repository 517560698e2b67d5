import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');

/**
 * Exports the browser preview with the fake cartoon service, serves it on a free port and returns its URL.
 * The server does not keep the process running.
 */
export async function servePreview() {
    execSync('npm run export:preview', {
        cwd: DEV_DIRECTORY,
        env: { ...process.env, EXPO_PUBLIC_CARTOON_API_URL: '' },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    const server = createServer(sirv(path.join(DEV_DIRECTORY, 'output/preview')));
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${server.address().port}`;
}
