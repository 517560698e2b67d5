import { pino } from 'pino';

/** Other properties of an error can hold a request, a connection or the values of a row, so they are not logged. */
function serializeError(error) {
    return { message: error.message ?? String(error), code: error.code, stack: error.stack };
}

export function createLogger(level) {
    return pino({ level, serializers: { error: serializeError } });
}
