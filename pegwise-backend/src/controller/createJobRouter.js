import { Router } from 'express';
import { z } from 'zod';
import { RequestError } from '../service/RequestError.js';
import { createRateLimiter } from './createRateLimiter.js';
import { parseSubmission } from './parseSubmission.js';
import { receiveUpload } from './receiveUpload.js';

const jobIdSchema = z.uuid();

export function createJobRouter({ config, jobService }) {
    const router = Router();
    const limitSubmissions = createRateLimiter('submissionsPerMinute', config.submissionsPerMinute);
    router.use(createRateLimiter('requestsPerMinute', config.requestsPerMinute));

    router.param('jobId', (_request, _response, next, jobId) => {
        if (!jobIdSchema.safeParse(jobId).success) {
            throw new RequestError(404, 'jobId', 'jobId must be a UUID');
        }
        next();
    });

    router.post('/', limitSubmissions, receiveUpload, async (request, response) => {
        const jobId = await jobService.submitJob(await parseSubmission(request));
        response.status(202).json({ jobId });
    });

    router.get('/:jobId', async ({ baseUrl, params: { jobId } }, response) => {
        const { status, error } = await jobService.getJobStatus(jobId);
        response.json({
            status,
            ...(status === 'succeeded' && { resultUrl: `${baseUrl}/${jobId}/result` }),
            ...(error && { error }),
        });
    });

    router.get('/:jobId/result', async ({ params: { jobId } }, response) => {
        const resultBytes = await jobService.getJobResult(jobId);
        response.type('png').send(resultBytes);
    });

    router.delete('/:jobId', async ({ params: { jobId } }, response) => {
        await jobService.cancelJob(jobId);
        response.status(204).end();
    });

    return router;
}
