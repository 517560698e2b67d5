import { createHash, randomUUID } from 'node:crypto';
import { TIERS } from '../config/cartoonOptions.js';
import { MAX_QUEUE_SECONDS } from '../config/limits.js';
import {
    findJobId,
    findJobResult,
    findJobStatus,
    getBacklogSeconds,
    insertJob,
    lockSubmissions,
    markJobCancelled,
} from '../repository/jobRepository.js';
import { countWorkers } from '../repository/workerRepository.js';
import { RequestError } from './RequestError.js';

/** The app's key is not a secret. Hashing it with the image keeps a guessed key from revealing another's `jobId`. */
function hashRequest({ idempotencyKey, parameters, imageBytes }) {
    return createHash('sha256')
        .update(JSON.stringify([idempotencyKey, parameters]))
        .update(imageBytes)
        .digest('hex');
}

async function assertQueueCapacity(transaction, estimatedSeconds) {
    const workerCount = await countWorkers(transaction);
    if (workerCount === 0) {
        throw new RequestError(503, 'workerCount', 'workerCount is 0, so no job can finish');
    }
    const queueSeconds = Math.ceil((await getBacklogSeconds(transaction)) / workerCount) + estimatedSeconds;
    if (queueSeconds > MAX_QUEUE_SECONDS) {
        const message = `queueSeconds must be at most ${MAX_QUEUE_SECONDS}, estimated ${queueSeconds}`;
        throw new RequestError(503, 'queueSeconds', message);
    }
}

/** Returns the operations behind the API. */
export function createJobService({ database, queue }) {
    async function getJobStatus(jobId) {
        const jobStatus = await findJobStatus(database, jobId);
        if (!jobStatus) {
            throw new RequestError(404, 'jobId', `jobId ${jobId} is unknown or has expired`);
        }
        return jobStatus;
    }

    return {
        /** Stores and queues a job, and returns its id. A repeat with the same `idempotencyKey` returns the first id. */
        submitJob(submission) {
            const { idempotencyKey, parameters, imageBytes } = submission;
            const requestHash = idempotencyKey ? hashRequest(submission) : null;
            const { estimatedSeconds } = TIERS[parameters.tier];
            return database.runTransaction(async (transaction) => {
                await lockSubmissions(transaction);
                const existingJobId = await findJobId(transaction, requestHash);
                if (existingJobId) {
                    return existingJobId;
                }
                await assertQueueCapacity(transaction, estimatedSeconds);
                const jobId = randomUUID();
                await insertJob(transaction, { jobId, requestHash, parameters, estimatedSeconds, imageBytes });
                await queue.enqueueJobId(transaction, jobId);
                return jobId;
            });
        },

        getJobStatus,

        async getJobResult(jobId) {
            const resultBytes = await findJobResult(database, jobId);
            if (!resultBytes) {
                throw new RequestError(404, 'jobId', `jobId ${jobId} has no result`);
            }
            return resultBytes;
        },

        async cancelJob(jobId) {
            await getJobStatus(jobId);
            await markJobCancelled(database, jobId);
        },

        getWorkerCount: () => countWorkers(database),
    };
}
