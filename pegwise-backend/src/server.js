import { once } from 'node:events';
import sharp from 'sharp';
import { createApp } from './controller/createApp.js';
import { runProcess } from './lifecycle/runProcess.js';
import { createJobService } from './service/createJobService.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than a proxy's usual idle timeout of 60 s, so that it never reuses a connection that the API is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

// Uploads are untrusted, so libvips may parse only the accepted formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

await runProcess(async ({ config, logger, database, queue }) => {
    const app = createApp({ config, logger, jobService: createJobService({ database, queue }) });
    const server = app.listen(config.port, config.host);
    server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    await once(server, 'listening');
    logger.info({ port: server.address().port }, 'started');

    return async function stopServer() {
        setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
        await once(server.close(), 'close');
    };
});
