import { waitUntil } from './waitUntil.js';

/** Returns functions that call the API at `baseUrl` over HTTP. A response is `{ statusCode, headers, body }`. */
export function createApiDriver(baseUrl) {
    async function sendRequest(path, options) {
        const response = await fetch(new URL(path, baseUrl), options);
        const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
        const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
        return { statusCode: response.status, headers: response.headers, body };
    }

    function postJob({ imageBytes, idempotencyKey, ...fields }) {
        const body = new FormData();
        Object.entries({ style: 'pixelArt', tier: 'basic', ...fields }).forEach(([name, value]) =>
            body.set(name, value),
        );
        if (imageBytes) {
            body.set('image', new Blob([imageBytes]), 'private-name.jpg');
        }
        const headers = idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {};
        return sendRequest('/cartoon/jobs', { method: 'POST', headers, body });
    }

    async function getJob(jobId) {
        return (await sendRequest(`/cartoon/jobs/${jobId}`)).body;
    }

    return {
        sendRequest,
        postJob,
        getJob,
        deleteJob: (jobId) => sendRequest(`/cartoon/jobs/${jobId}`, { method: 'DELETE' }),

        /** Returns the id of a new job, and throws when the API refuses it. */
        async submitJob(submission) {
            const { statusCode, body } = await postJob(submission);
            if (!body.jobId) {
                throw new Error(`submission got status ${statusCode}: ${body.error}`);
            }
            return body.jobId;
        },

        /** Returns the job once it has succeeded, failed or been cancelled. */
        waitForJobEnd: (jobId) =>
            waitUntil(async () => {
                const job = await getJob(jobId);
                return ['succeeded', 'failed', 'cancelled'].includes(job.status) && job;
            }),
    };
}
