import { rateLimit } from 'express-rate-limit';
import { RequestError } from '../service/RequestError.js';

const WINDOW_MS = 60_000;

/** Returns middleware that allows `limit` requests a minute from one address. The counts stay in process memory. */
export function createRateLimiter(parameter, limit) {
    return rateLimit({
        windowMs: WINDOW_MS,
        limit,
        // This check logs the client's address when a proxy has appended a port to it.
        validate: { ip: false },
        handler: (_request, _response, next) =>
            next(new RequestError(429, parameter, `${parameter} must be at most ${limit}`)),
    });
}
