const CARTOON_ERROR_NAME = 'CartoonError';

/**
 * Returns the error of a cloud job. `reason` is one of:
 * - `'network'`: a request got no response
 * - `'busy'`: the server answered 429 or 503
 * - `'server'`: the server answered with another error status or an invalid body
 * - `'subjectNotFound'`: the job found no subject to cut out
 * - `'generation'`: the job ended without a result for another reason
 * - `'timeout'`: the job did not end in time
 * - `'storage'`: the device could not read the image, or store the hold or the result
 */
export function createCartoonError(reason, message, cause) {
    return Object.assign(new Error(message, { cause }), { name: CARTOON_ERROR_NAME, reason });
}

export function isCartoonError(error) {
    return error?.name === CARTOON_ERROR_NAME;
}
