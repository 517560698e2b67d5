import { create as createAxiosInstance } from 'axios';
import { z } from 'zod';
import { createCartoonError } from '../core/cloudCartoon/cartoonError.js';
import { inspectImage } from '../core/image/inspectImage.js';
import { assertNotAborted } from '../core/scheduling/abortError.js';

const JOBS_PATH = '/cartoon/jobs';
const BUSY_STATUS_CODES = [429, 503];
// `cancel` takes no `signal`, so it is the only request with a timeout of its own.
const CANCEL_TIMEOUT_MS = 10_000;

const submissionSchema = z.object({ jobId: z.uuid() });

const jobStatusSchema = z.discriminatedUnion('status', [
    z.object({ status: z.enum(['pending', 'generating', 'cancelled']) }),
    z.object({ status: z.literal('succeeded'), resultUrl: z.string() }),
    z.object({ status: z.literal('failed'), error: z.string() }),
]);

/** React Native streams a `FormData` part of this shape from its file. */
function createNativeFilePart({ uri, mimeType }) {
    return { uri, name: 'image', type: mimeType };
}

function getFailureReason(response) {
    if (!response) {
        return 'network';
    }
    return BUSY_STATUS_CODES.includes(response.status) ? 'busy' : 'server';
}

function parseBody(schema, body) {
    const { data, error } = schema.safeParse(body);
    if (error) {
        throw createCartoonError('server', `response body is invalid: ${z.prettifyError(error)}`, error);
    }
    return data;
}

function parseImage(body) {
    const bytes = new Uint8Array(body);
    try {
        inspectImage(bytes);
    } catch (error) {
        throw createCartoonError('server', `response body is not a complete image: ${error.message}`, error);
    }
    return bytes;
}

/**
 * Returns the `CartoonService` for the backend at `baseUrl`. Each method rejects with a `CartoonError`, or with an
 * `AbortError` when its `signal` is aborted. `createFilePart` converts `{ uri, mimeType }` to a `FormData` value.
 */
export function createCartoonService({ baseUrl, createFilePart = createNativeFilePart }) {
    const httpClient = createAxiosInstance({ baseURL: baseUrl });

    async function sendRequest(config) {
        try {
            return (await httpClient.request(config)).data;
        } catch (error) {
            assertNotAborted(config.signal);
            const message = `${config.method} ${config.url} failed: ${error.message}`;
            throw createCartoonError(getFailureReason(error.response), message, error);
        }
    }

    return {
        /** Uploads `image` and returns `{ jobId }`. A repeated `requestId` returns the same job. */
        async submit({ requestId, image, parameters }, { signal, onProgress } = {}) {
            const formData = new FormData();
            Object.entries(parameters).forEach(([name, value]) => formData.append(name, String(value)));
            formData.append('image', await createFilePart(image));
            const body = await sendRequest({
                method: 'POST',
                url: JOBS_PATH,
                headers: { 'Idempotency-Key': requestId },
                data: formData,
                signal,
                onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
            });
            return parseBody(submissionSchema, body);
        },

        /** Returns `{ status, resultUrl?, error? }`. */
        async poll(jobId, { signal } = {}) {
            return parseBody(
                jobStatusSchema,
                await sendRequest({ method: 'GET', url: `${JOBS_PATH}/${jobId}`, signal }),
            );
        },

        /** Returns the bytes of the PNG at `resultUrl`. */
        async download(resultUrl, { signal } = {}) {
            return parseImage(
                await sendRequest({ method: 'GET', url: resultUrl, responseType: 'arraybuffer', signal }),
            );
        },

        /** Stops the job, and deletes its upload and its result from the server. */
        async cancel(jobId) {
            await sendRequest({ method: 'DELETE', url: `${JOBS_PATH}/${jobId}`, timeout: CANCEL_TIMEOUT_MS });
        },
    };
}
