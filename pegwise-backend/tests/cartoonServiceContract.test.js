import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { createFakeCartoonService } from '../../dev/fakes/createFakeCartoonService.js';
import { createCartoonService } from '../../pegwise-frontend/src/api/createCartoonService.js';
import { startBackend } from './support/startBackend.js';
import { startProxy } from './support/startProxy.js';
import { FACE_PNG, TRUNCATED_PNG } from './support/testImages.js';
import { waitUntil } from './support/waitUntil.js';

async function openFakeService(outcome) {
    const service = createFakeCartoonService({ createResult: async () => FACE_PNG, durationMs: 0 });
    service.setOutcome(outcome);
    return { service };
}

/** Returns the real client, with a real server in the condition that causes `outcome`. */
async function openRealService(outcome) {
    const backend = await startBackend({ workerCount: ['succeed', 'fail'].includes(outcome) ? 1 : 0 });
    const network = await startProxy(backend.baseUrl);
    network.setAvailable(outcome !== 'offline');
    if (outcome === 'hang') {
        await backend.addStalledWorker();
    }
    const createFilePart = () => new Blob([outcome === 'fail' ? TRUNCATED_PNG : FACE_PNG]);
    return {
        service: createCartoonService({ baseUrl: network.url, createFilePart }),
        closeService: backend.stopBackend,
    };
}

function defineContractTests(openService) {
    let service;

    function describeOutcome(outcome, defineTests) {
        describe(`outcome ${outcome}`, () => {
            let closeService;
            before(async () => {
                ({ service, closeService } = await openService(outcome));
            });
            after(() => closeService?.());
            defineTests();
        });
    }

    async function submitJob({ requestId = randomUUID(), signal } = {}) {
        const image = { uri: 'file:///photo.png', mimeType: 'image/png' };
        const parameters = { style: 'pixelArt', tier: 'basic', gridSize: 29 };
        return (await service.submit({ requestId, image, parameters }, { signal })).jobId;
    }

    function waitForJobEnd(jobId) {
        return waitUntil(async () => {
            const job = await service.poll(jobId);
            return !['pending', 'generating'].includes(job.status) && job;
        });
    }

    describeOutcome('succeed', () => {
        test('download returns a PNG', async () => {
            const { resultUrl } = await waitForJobEnd(await submitJob());

            const resultBytes = await service.download(resultUrl);

            assert.equal((await sharp(resultBytes).metadata()).format, 'png');
        });

        test('cancel deletes the result', async () => {
            const jobId = await submitJob();
            const { resultUrl } = await waitForJobEnd(jobId);

            await service.cancel(jobId);

            await assert.rejects(service.download(resultUrl), { reason: 'server' });
        });
    });

    describeOutcome('fail', () => {
        test('poll returns the status failed with an error', async () => {
            const { status, error } = await waitForJobEnd(await submitJob());

            assert.deepEqual([status, typeof error], ['failed', 'string']);
        });
    });

    describeOutcome('hang', () => {
        test('poll returns an open status', async () => {
            assert.match((await service.poll(await submitJob())).status, /^(pending|generating)$/);
        });

        test('cancel ends the job', async () => {
            const jobId = await submitJob();

            await service.cancel(jobId);

            assert.deepEqual(await service.poll(jobId), { status: 'cancelled' });
        });

        test('submit returns the same job for a repeated requestId', async () => {
            assert.equal(await submitJob({ requestId: 'repeated' }), await submitJob({ requestId: 'repeated' }));
        });

        test('submit returns a new job for a new requestId', async () => {
            assert.notEqual(await submitJob(), await submitJob());
        });

        test('submit rejects with an AbortError when its signal is aborted', async () => {
            await assert.rejects(submitJob({ signal: AbortSignal.abort() }), { name: 'AbortError' });
        });

        test('poll rejects an unknown jobId with the reason server', async () => {
            await assert.rejects(service.poll(randomUUID()), { reason: 'server' });
        });
    });

    describeOutcome('busy', () => {
        test('submit rejects with the reason busy', () => assert.rejects(submitJob(), { reason: 'busy' }));
    });

    describeOutcome('offline', () => {
        test('submit rejects with the reason network', () => assert.rejects(submitJob(), { reason: 'network' }));
    });
}

describe('the fake CartoonService', () => defineContractTests(openFakeService));
describe('the real CartoonService and server', () => defineContractTests(openRealService));
