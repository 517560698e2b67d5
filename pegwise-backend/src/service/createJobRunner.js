import { Piscina } from 'piscina';
// sharp must load on the main thread first, or its shared libraries unload when the render thread is terminated.
import sharp from 'sharp';
import { DEFAULT_OPTIONS, STYLES } from '../config/cartoonOptions.js';
import { finishJob, startJob } from '../repository/jobRepository.js';

const WARM_UP_IMAGE = { width: 50, height: 3, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 40 } };

/** Renders a thin image in each style, so that the first job does not wait for OpenCV to load and code to compile. */
async function warmUpThread(renderThread) {
    const imageBytes = await sharp({ create: WARM_UP_IMAGE }).png().toBuffer();
    for (const style of STYLES) {
        await renderThread.run({ imageBytes, parameters: { ...DEFAULT_OPTIONS, style, tier: 'basic' } });
    }
}

/** Resolves to the runner of queued jobs. It renders on a thread, so heartbeats continue and a timeout can stop it. */
export async function createJobRunner({ config, database, queue, logger }) {
    const renderThread = new Piscina({
        filename: new URL('../filters/renderCartoon.js', import.meta.url).href,
        name: 'renderCartoon',
        minThreads: 1,
        maxThreads: 1,
    });
    await warmUpThread(renderThread);

    async function renderJob(job) {
        try {
            return await renderThread.run(job, { signal: AbortSignal.timeout(config.attemptTimeoutSeconds * 1000) });
        } catch (error) {
            logger.error({ error }, 'rendering failed');
            return { error: 'renderingFailed' };
        }
    }

    async function runJob(jobId) {
        const startTime = Date.now();
        const job = await startJob(database, jobId);
        if (!job) {
            return;
        }
        const outcome = await renderJob(job);
        await finishJob(database, jobId, outcome);
        // `jobId` grants access to the result, so it is not logged.
        const { style, tier } = job.parameters;
        logger.info({ style, tier, failure: outcome.error, durationMs: Date.now() - startTime }, 'job finished');
    }

    return {
        /** Runs jobs, one at a time, until the queue is empty or `signal` is aborted. */
        async runQueuedJobs(signal) {
            while (!signal.aborted) {
                const jobId = await queue.fetchJobId();
                if (!jobId) {
                    return;
                }
                await runJob(jobId);
                await queue.acknowledgeJobId(jobId);
            }
        },

        closeRunner: () => renderThread.destroy(),
    };
}
