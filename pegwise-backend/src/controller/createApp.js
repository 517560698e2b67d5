import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { RequestError } from '../service/RequestError.js';
import { createJobRouter } from './createJobRouter.js';

function disableCaching(_request, response, next) {
    response.set('Cache-Control', 'no-store');
    next();
}

export function createApp({ config, logger, jobService }) {
    const app = express();
    app.set('trust proxy', config.trustedProxyCount);
    app.set('etag', false);
    // The API takes no cookies or credentials, so any origin may call it.
    app.use(helmet(), cors(), disableCaching);

    app.get('/health', async (_request, response) => {
        try {
            response.json({ status: 'ok', workerCount: await jobService.getWorkerCount() });
        } catch (error) {
            logger.warn({ error }, 'health check failed');
            response.status(503).json({ status: 'databaseUnavailable' });
        }
    });

    app.use('/cartoon/jobs', createJobRouter({ config, jobService }));

    app.use(({ method, path }) => {
        throw new RequestError(404, 'path', `path ${path} has no ${method} route`);
    });

    app.use((error, _request, response, _next) => {
        if (error instanceof RequestError) {
            response.status(error.statusCode).json({ error: error.message, parameter: error.parameter });
        } else if (error instanceof URIError) {
            response.status(400).json({ error: 'path has an invalid percent-encoding', parameter: 'path' });
        } else {
            logger.error({ error }, 'request failed');
            response.status(500).json({ error: 'internal server error' });
        }
    });

    return app;
}
