import { createCartoonError } from 'pegwise-frontend/src/core/cloudCartoon/cartoonError.js';
import { assertNotAborted } from 'pegwise-frontend/src/core/scheduling/abortError.js';

/** `'busy'` refuses submissions as a full queue does, and `'offline'` fails every call as a lost connection does. */
export const FAKE_CARTOON_OUTCOMES = ['succeed', 'fail', 'hang', 'busy', 'offline'];

const DEFAULT_DURATION_MS = 3000;

/**
 * Returns a `CartoonService` that needs no server. A job ends `durationMs` after its submission, with the outcome that
 * is set at that time. `createResult(imageUri)` returns the bytes of a job's result.
 */
export function createFakeCartoonService({ createResult, durationMs = DEFAULT_DURATION_MS }) {
    const jobs = [];
    let outcome = 'succeed';

    function assertConnected(signal) {
        assertNotAborted(signal);
        if (outcome === 'offline') {
            throw createCartoonError('network', 'outcome is "offline"');
        }
    }

    function getJob(field, value) {
        const job = jobs.find((candidate) => candidate[field] === value);
        if (!job) {
            throw createCartoonError('server', `no job has ${field} ${value}`);
        }
        return job;
    }

    function advanceJob(job) {
        if (job.status !== 'generating' || Date.now() < job.endTime) {
            return;
        }
        if (outcome === 'succeed') {
            Object.assign(job, { status: 'succeeded', resultUrl: `/cartoon/jobs/${job.jobId}/result` });
        } else if (outcome === 'fail') {
            Object.assign(job, { status: 'failed', error: 'outcome is "fail"' });
        }
    }

    return {
        async submit({ requestId, image, parameters }, { signal, onProgress } = {}) {
            assertConnected(signal);
            if (outcome === 'busy') {
                throw createCartoonError('busy', 'outcome is "busy"');
            }
            const resultBytes = await createResult(image.uri);
            onProgress?.(1);
            if (!jobs.some((job) => job.requestId === requestId)) {
                const jobId = `fake-job-${jobs.length + 1}`;
                const endTime = Date.now() + durationMs;
                jobs.push({ jobId, requestId, parameters, status: 'generating', endTime, resultBytes });
            }
            return { jobId: getJob('requestId', requestId).jobId };
        },

        async poll(jobId, { signal } = {}) {
            assertConnected(signal);
            const job = getJob('jobId', jobId);
            advanceJob(job);
            const { status, resultUrl, error } = job;
            return { status, ...(resultUrl && { resultUrl }), ...(error && { error }) };
        },

        async download(resultUrl, { signal } = {}) {
            assertConnected(signal);
            return getJob('resultUrl', resultUrl).resultBytes;
        },

        async cancel(jobId) {
            assertConnected();
            const job = getJob('jobId', jobId);
            if (job.status !== 'failed') {
                Object.assign(job, { status: 'cancelled', resultUrl: null, resultBytes: null });
            }
        },

        getOutcome: () => outcome,

        setOutcome(nextOutcome) {
            if (!FAKE_CARTOON_OUTCOMES.includes(nextOutcome)) {
                throw new RangeError(
                    `outcome must be one of ${FAKE_CARTOON_OUTCOMES.join(', ')}, received ${nextOutcome}`,
                );
            }
            outcome = nextOutcome;
        },

        /** Returns `{ parameters, status }` for each accepted job, oldest first. */
        getJobs: () => jobs.map(({ parameters, status }) => ({ parameters, status })),
    };
}
