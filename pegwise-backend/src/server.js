import { once } from 'node:events';
import sharp from 'sharp';
import { createApp } from './controller/createApp.js';
import { runProcess } from './lifecycle/runProcess.js';
import { createJobService } from './service/createJobService.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

// Uploads are untrusted, so libvips may parse only the accepted formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

await runProcess(async ({ config, logger, database, queue }) => {
    const app = createApp({ config, logger, jobService: createJobService({ database, queue }) });
    const server = app.listen(config.port, config.host);
    await once(server, 'listening');
    logger.info({ port: server.address().port }, 'started');

    return async function stopServer() {
        setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
        await once(server.close(), 'close');
    };
});
